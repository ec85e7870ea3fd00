import { useLocalSearchParams } from "expo-router";
import { RowScreen } from "@/components/review/row-screen";
import { WithDocument } from "@/components/review/with-document";

export default function RowRoute() {
  const { id, rowId } = useLocalSearchParams<{ id: string; rowId: string }>();
  return (
    <WithDocument key={id} id={id} title="Edit row">
      {(document) => <RowScreen document={document} rowId={rowId} />}
    </WithDocument>
  );
}
