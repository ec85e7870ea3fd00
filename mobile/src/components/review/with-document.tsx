import type { DocumentWithRows } from "@lab-tracker/core";
import type { ReactNode } from "react";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/components/ui";
import { useDocument } from "@/hooks/use-document";

interface WithDocumentProps {
  id: string;
  /** The screen's title until there is a document. */
  title: string;
  children: (document: DocumentWithRows) => ReactNode;
}

export function WithDocument({ id, title, children }: WithDocumentProps) {
  const { document, isLoading, error, refresh } = useDocument(id);
  if (document && !isLoading) return children(document);
  return (
    <Screen title={title}>
      {isLoading ? (
        <LoadingState />
      ) : error ? (
        <ErrorState message={error.message} onRetry={refresh} />
      ) : (
        <EmptyState icon="document-outline" message="This document no longer exists." />
      )}
    </Screen>
  );
}
