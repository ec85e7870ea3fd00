import type { DocumentWithRows } from "@lab-tracker/core";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { RecordGate } from "@/components/records/record-gate";
import { useDocument } from "@/hooks/use-document";

/** Gives a screen the document that its route names. */
export function DocumentGate({ screen: Content }: { screen: ComponentType<{ document: DocumentWithRows }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useDocument(id);
  return (
    <RecordGate title="Document" record={source.document} source={source}>
      {(document) => <Content document={document} />}
    </RecordGate>
  );
}
