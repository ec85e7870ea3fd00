import { useLocalSearchParams } from "expo-router";
import { DetailsScreen } from "@/components/capture/details-screen";
import { WithDocument } from "@/components/review/with-document";

export default function DetailsRoute() {
  const { id, next } = useLocalSearchParams<{ id: string; next?: string }>();
  return (
    <WithDocument key={id} id={id} title="Details">
      {(document) => <DetailsScreen document={document} next={next} />}
    </WithDocument>
  );
}
