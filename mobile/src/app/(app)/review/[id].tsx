import { useLocalSearchParams } from "expo-router";
import { ReviewScreen } from "@/components/review/review-screen";
import { WithDocument } from "@/components/review/with-document";

export default function ReviewRoute() {
  const { id, next } = useLocalSearchParams<{ id: string; next?: string }>();
  return (
    <WithDocument key={id} id={id} title="Review">
      {(document) => <ReviewScreen document={document} next={next} />}
    </WithDocument>
  );
}
