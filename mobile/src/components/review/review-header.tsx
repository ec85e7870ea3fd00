import { includableRows, includeAll, type DocumentWithRows, type ReviewRow } from "@lab-tracker/core";
import { router } from "expo-router";
import { View } from "react-native";
import { PageThumbnail } from "@/components/original/page-thumbnail";
import { Button, Card, Checkbox, Notice, Text } from "@/components/ui";
import type { Review } from "@/hooks/use-review";
import { countOf, formatDate, joinFacts } from "@/lib/format";
import { PatientNotice } from "./patient-notice";

function UnreadPages({ document: { id, unreadPages } }: { document: DocumentWithRows }) {
  const [first] = unreadPages;
  if (!first) return null;
  const names = unreadPages.join(", ").replace(/, (\d+)$/, " and $1");
  return (
    <Notice
      tone="attention"
      title={`${unreadPages.length > 1 ? "Pages" : "Page"} ${names} could not be read`}
      message="Any results there are missing below. You can add them as rows."
    >
      <Button
        size="small"
        variant="secondary"
        label={`Open page ${first}`}
        onPress={() => router.push({ pathname: "/original/[id]", params: { id, page: first } })}
      />
    </Notice>
  );
}

interface ReviewHeaderProps {
  document: DocumentWithRows;
  review: Review;
  rows: ReviewRow[];
  onRedate: (rows: ReviewRow[]) => void;
}

/** The report as a whole: its original, its date, and what to know before going through the rows. */
export function ReviewHeader({ document, review: { draft, update }, rows, onRedate }: ReviewHeaderProps) {
  const dates = [...new Set(rows.map((row) => row.takenOn))];
  const duplicates = rows.filter((row) => row.duplicate).length;
  const isAllIncluded = includableRows(rows).every((row) => row.include);

  return (
    <View className="gap-3 pt-1">
      <Card className="gap-1 pb-1">
        <View className="flex-row items-center gap-4">
          <PageThumbnail document={document} />
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{`${countOf(document.rows.length, "result")} found`}</Text>
            <Text variant="caption">
              {joinFacts(
                dates.length === 1 && dates[0] ? formatDate(dates[0]) : countOf(dates.length, "date"),
                countOf(document.pageCount, "page"),
              )}
            </Text>
            <Text variant="caption" tone="quiet">
              Tap a row to see its line in the original
            </Text>
          </View>
        </View>
        <View className="-mr-2 flex-row flex-wrap items-center justify-between">
          <View className="min-w-36 flex-1">
            <Checkbox
              label="Include all"
              checked={isAllIncluded}
              onChange={(include) => update((draft) => includeAll(draft, rows, include))}
            />
          </View>
          <Button size="small" variant="plain" label="Set date for all" onPress={() => onRedate(rows)} />
        </View>
      </Card>
      {!draft.patientConfirmed && (
        <PatientNotice
          document={document}
          onConfirm={() => update((draft) => ({ ...draft, patientConfirmed: true }))}
        />
      )}
      <UnreadPages document={document} />
      {duplicates > 0 && (
        <Notice
          icon="copy-outline"
          message={`${duplicates === 1 ? "1 row is a duplicate, and starts" : `${duplicates} rows are duplicates, and start`} unchecked.`}
        />
      )}
    </View>
  );
}
