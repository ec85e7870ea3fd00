import { useLocalSearchParams } from "expo-router";
import { ManualScreen } from "@/components/review/manual-screen";
import { WithDocument } from "@/components/review/with-document";

export default function ManualRoute() {
  const { documentId, next } = useLocalSearchParams<{ documentId?: string; next?: string }>();
  if (!documentId) return <ManualScreen />;
  return (
    <WithDocument id={documentId} title="Enter results">
      {(document) => <ManualScreen document={document} next={next} />}
    </WithDocument>
  );
}
