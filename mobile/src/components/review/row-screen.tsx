import { needsCheck, openConcerns, type DocumentWithRows, type Doubt, type ReviewRow } from "@lab-tracker/core";
import { router } from "expo-router";
import { FormikProvider } from "formik";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { Button, IconButton, LoadingState, Screen } from "@/components/ui";
import { useJustChanged } from "@/hooks/use-just-changed";
import { useReview, type Review } from "@/hooks/use-review";
import { useRowEditor } from "@/hooks/use-row-editor";
import { joinFacts } from "@/lib/format";
import { DateInput } from "./date-input";
import { MatchField } from "./match-field";
import { OriginalPane } from "./original-pane";
import { RowCrop } from "./row-crop";
import { RowFields } from "./row-fields";
import { EditorNotes, markedFields } from "./row-notes";

interface RowScreenProps {
  document: DocumentWithRows;
  rowId: string;
}

function RowForm({ document, rowId, review }: RowScreenProps & { review: Review }) {
  const editor = useRowEditor(review, rowId);
  const { form, row, rows } = editor;
  // Opened on a doubtful row, the editor steps through them all.
  const [isStepping] = useState(() => needsCheck(row));
  const [focus, setFocus] = useState<{ rowId: string; field: Doubt["field"] }>();
  const { setFieldValue } = form;
  const setDate = useCallback((date: string) => setFieldValue("takenOn", date), [setFieldValue]);
  const isUnseen = useJustChanged(row.id);
  const index = rows.indexOf(row);
  const [before, after] = [rows[index - 1], rows[index + 1]];
  const marked = markedFields(row);
  const toCheck = rows.filter(needsCheck).length;

  function close() {
    if (router.canGoBack()) router.back();
    else router.replace({ pathname: "/review/[id]", params: { id: document.id } });
  }

  function goOn(latest: ReviewRow[] | null) {
    if (!latest) return;
    const doubtful = isStepping ? latest.find(needsCheck) : undefined;
    if (doubtful) editor.open(doubtful.id);
    else close();
  }
  const accept = () => goOn(editor.accept());

  return (
    <FormikProvider value={form}>
      <Screen
        title={row.read ? "Edit row" : "Add row"}
        caption={
          row.read
            ? joinFacts(
                isStepping && toCheck > 0 ? `${toCheck} left to check` : `Row ${index + 1} of ${rows.length}`,
                `Page ${row.read.page}`,
              )
            : "One that the reading missed"
        }
        back={close}
        actions={
          row.read && (
            <>
              <IconButton
                icon="chevron-up"
                label="Previous row"
                disabled={!before}
                onPress={() => before && editor.open(before.id)}
              />
              <IconButton
                icon="chevron-down"
                label="Next row"
                disabled={!after}
                onPress={() => after && editor.open(after.id)}
              />
            </>
          )
        }
        pinned={
          row.read ? (
            <RowCrop
              document={document}
              read={row.read}
              field={focus?.rowId === row.id ? focus.field : (marked[0] ?? "value")}
            />
          ) : (
            <OriginalPane document={document} />
          )
        }
        footer={
          <>
            <EditorNotes row={row} />
            <View className="flex-row gap-2">
              {!row.include && (row.read || row.duplicate) ? (
                <Button variant="secondary" label="Include" className="flex-1" onPress={() => editor.include(true)} />
              ) : row.read ? (
                <Button
                  variant="secondary"
                  label="Leave out"
                  disabled={isUnseen}
                  className="flex-1"
                  onPress={() => goOn(editor.include(false))}
                />
              ) : (
                <Button variant="secondary" label="Remove" className="flex-1" onPress={() => goOn(editor.remove())} />
              )}
              <Button
                label={openConcerns(row).length > 0 ? "Looks right" : "Done"}
                className="flex-1"
                disabled={isUnseen}
                onPress={accept}
              />
            </View>
          </>
        }
      >
        <RowFields
          review={review}
          editor={editor}
          onFocusField={(field) => setFocus({ rowId: row.id, field })}
          onSubmit={accept}
        />
        <MatchField row={row} setValues={form.setValues} biomarkers={review.biomarkers} />
        <DateInput
          key={row.id}
          label="Date"
          marked={marked.includes("date")}
          date={form.values.takenOn ?? row.takenOn}
          onChoose={setDate}
        />
      </Screen>
    </FormikProvider>
  );
}

/** One row's fields, under its line of the original. */
export function RowScreen(props: RowScreenProps) {
  const review = useReview(props.document);
  if (!review.isLoading) return <RowForm {...props} review={review} />;
  return (
    <Screen title="Edit row">
      <LoadingState />
    </Screen>
  );
}
