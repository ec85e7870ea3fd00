import { confirmRow, editRow, hasFaults, needsCheck, type HealthDocument, type ReviewRow } from "@lab-tracker/core";
import { View } from "react-native";
import { Button } from "@/components/ui";
import type { Review } from "@/hooks/use-review";
import { RowCrop } from "./row-crop";
import { ConcernNotes, markedFields, Note } from "./row-notes";
import { RowSummary } from "./row-summary";

interface ReviewItemProps {
  row: ReviewRow;
  document?: HealthDocument;
  update: Review["update"];
  onOpen: (rowId: string) => void;
}

/** A row in a list. One that holds up the Save also shows why, its line of the original, and the tap that settles it. */
export function ReviewItem({ row, document, update, onOpen }: ReviewItemProps) {
  const open = () => onOpen(row.id);
  const [fault] = Object.values(row.faults);
  return (
    <View role="group" aria-label={row.typed.name}>
      <RowSummary
        row={row}
        onOpen={open}
        onInclude={(include) => update((draft) => editRow(draft, row.id, { include }))}
      />
      {needsCheck(row) ? (
        <View className="gap-3 px-3 pb-3">
          {document && row.read && (
            <RowCrop document={document} read={row.read} field={markedFields(row)[0] ?? "value"} />
          )}
          {fault && (
            <Note icon="close-circle-outline" tone="danger">
              {fault}
            </Note>
          )}
          <ConcernNotes row={row} />
          <View className="flex-row gap-2">
            <Button
              size="small"
              variant="secondary"
              icon="create-outline"
              label="Edit"
              className="flex-1"
              onPress={open}
            />
            {!hasFaults(row) && (
              <Button
                size="small"
                variant="secondary"
                icon="checkmark"
                label="Looks right"
                className="flex-1"
                onPress={() => update((draft) => confirmRow(draft, row))}
              />
            )}
          </View>
        </View>
      ) : (
        row.include &&
        row.concerns.length > 0 && (
          <View className="pb-2.5 pl-12 pr-3">
            <Note icon="checkmark-circle-outline" tone="accent">
              Checked by you
            </Note>
          </View>
        )
      )}
    </View>
  );
}
