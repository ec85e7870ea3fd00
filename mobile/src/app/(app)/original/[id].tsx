import { useLocalSearchParams } from "expo-router";
import { OriginalScreen } from "@/components/original/original-screen";
import { WithDocument } from "@/components/review/with-document";

export default function OriginalRoute() {
  const { id, page, resultId, rowId } = useLocalSearchParams<{
    id: string;
    page?: string;
    resultId?: string;
    rowId?: string;
  }>();
  return (
    <WithDocument key={id} id={id} title="Original">
      {(document) => (
        <OriginalScreen document={document} page={Number(page) || undefined} resultId={resultId} rowId={rowId} />
      )}
    </WithDocument>
  );
}
