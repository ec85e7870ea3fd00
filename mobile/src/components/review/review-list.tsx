import { groupRows, needsCheck, type DocumentWithRows, type ReviewRow, type RowGroup } from "@lab-tracker/core";
import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Button, CardSlice, SectionLabel } from "@/components/ui";
import type { Review } from "@/hooks/use-review";
import { formatDate } from "@/lib/format";
import { sizes } from "@/lib/tokens";
import { ReviewItem } from "./review-item";

type Item = { group: RowGroup } | { row: ReviewRow; first: boolean; last: boolean };

const itemsOf = (groups: RowGroup[]) =>
  groups.flatMap((group): Item[] => [
    { group },
    ...group.rows.map((row, index) => ({ row, first: index === 0, last: index === group.rows.length - 1 })),
  ]);

const keyOf = (item: Item) => ("row" in item ? item.row.id : String(item.group.date));
const typeOf = (item: Item) => ("row" in item ? (needsCheck(item.row) ? "doubtful" : "row") : "group");
const PADDING = { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter };
// Rows that move to the top as they become doubtful must not drag the view after them.
const STILL = { disabled: true };

function GroupLabel({ group, onRedate }: { group: RowGroup; onRedate?: (rows: ReviewRow[]) => void }) {
  const { date, rows } = group;
  return (
    <View className="min-h-touch flex-row items-center justify-between pt-1">
      <SectionLabel className="shrink">{`${date ? formatDate(date) : "Check these first"} · ${rows.length}`}</SectionLabel>
      {date && onRedate && (
        <Button
          size="small"
          variant="plain"
          label="Change"
          aria-label={`Change ${formatDate(date)}`}
          className="-mr-2"
          onPress={() => onRedate(rows)}
        />
      )}
    </View>
  );
}

interface ReviewListProps {
  document: DocumentWithRows;
  rows: ReviewRow[];
  update: Review["update"];
  header: ReactElement;
  footer: ReactElement;
  onOpen: (rowId: string) => void;
  onRedate: (rows: ReviewRow[]) => void;
}

export function ReviewList({ document, rows, update, header, footer, onOpen, onRedate }: ReviewListProps) {
  const items = useMemo(() => itemsOf(groupRows(rows)), [rows]);
  const hasSeveralDates = rows.some((row) => row.takenOn !== rows[0]?.takenOn);
  // The date's doubtful rows stand in the first group, and change with it.
  const redateGroup = ([first]: ReviewRow[]) => onRedate(rows.filter((row) => row.takenOn === first?.takenOn));

  return (
    <FlashList
      testID="review-rows"
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={STILL}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) =>
        "row" in item ? (
          <CardSlice first={item.first} last={item.last}>
            <ReviewItem row={item.row} document={document} update={update} onOpen={onOpen} />
          </CardSlice>
        ) : (
          <GroupLabel group={item.group} onRedate={hasSeveralDates ? redateGroup : undefined} />
        )
      }
    />
  );
}
