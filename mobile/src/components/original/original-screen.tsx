import type { DocumentWithRows } from "@lab-tracker/core";
import { Screen } from "@/components/ui";
import { useRecords } from "@/hooks/use-records";
import { documentTitle } from "@/lib/labels";
import { PageViewer } from "./page-viewer";

interface OriginalScreenProps {
  document: DocumentWithRows;
  page?: number;
  /** A saved result, or a row under review, whose line to mark. */
  resultId?: string;
  rowId?: string;
}

export function OriginalScreen({ document, page, resultId, rowId }: OriginalScreenProps) {
  const result = useRecords("results", document.profileId).records.find(({ id }) => id === resultId);
  const place = result ?? document.rows.find(({ id }) => id === rowId);
  const startPage = Math.min(place?.page ?? page ?? 1, Math.max(1, document.pageCount));
  return (
    <Screen title="Original" caption={documentTitle(document)} scroll={false}>
      <PageViewer
        key={`${startPage} ${place?.id}`}
        document={document}
        startPage={startPage}
        line={place?.box ?? undefined}
      />
    </Screen>
  );
}
