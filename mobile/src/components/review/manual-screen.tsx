import {
  chooseDate,
  dateFor,
  dateQuestions,
  hasFaults,
  isBlank,
  MAIN_DATE,
  needsCheck,
  openConcerns,
  type DocumentWithRows,
} from "@lab-tracker/core";
import { FormikProvider } from "formik";
import { useRef, useState } from "react";
import { View, type ScrollView, type TextInput } from "react-native";
import { Button, IconButton, ListCard, LoadingState, Notice, Screen, Section } from "@/components/ui";
import { useActiveProfile } from "@/hooks/use-active-profile";
import { useProfiles } from "@/hooks/use-profiles";
import { useManualEntry, type Review } from "@/hooks/use-review";
import { useRowEditor } from "@/hooks/use-row-editor";
import { useSaveResults } from "@/hooks/use-save-results";
import { newId } from "@/lib/actions";
import { countOf, formatDate, joinFacts } from "@/lib/format";
import { DateInput } from "./date-input";
import { DatePrompt } from "./date-prompt";
import { MatchField } from "./match-field";
import { OriginalPane } from "./original-pane";
import { ReviewItem } from "./review-item";
import { RowFields } from "./row-fields";
import { EditorNotes } from "./row-notes";

const TITLE = "Enter results";

interface ManualProps {
  document?: DocumentWithRows;
  next?: string;
}

function ManualForm({ document, next, review }: ManualProps & { review: Review }) {
  const { source, draft, update } = review;
  const profile = useProfiles().find(({ id }) => id === review.profileId);
  const [firstId] = useState(() => review.rowsOf(draft).find(hasFaults)?.id ?? newId());
  const editor = useRowEditor(review, firstId);
  const date = dateFor(MAIN_DATE, source, draft);
  // A document that has results keeps its date, which they stand on.
  const saving = useSaveResults(review, {
    document,
    eventDate: document && !document.savedAt ? date : undefined,
    next,
  });
  const [question] = saving.rowsBeingSaved ? [] : dateQuestions(source, draft);
  const rows = saving.rowsBeingSaved ?? editor.rows;
  const row = rows.find(({ id }) => id === editor.row.id) ?? editor.row;
  const entered = rows.filter((other) => other !== row && !isBlank(other)).reverse();
  const included = rows.filter((row) => row.include).length;
  const scroll = useRef<ScrollView>(null);
  const name = useRef<TextInput>(null);
  const setDate = (date: string) => update((draft) => chooseDate(draft, MAIN_DATE, date));

  function open(rowId: string) {
    editor.open(rowId);
    scroll.current?.scrollTo({ y: 0 });
  }

  function addAnother() {
    const after = editor.accept();
    if (!after) return;
    if (after.every((other) => other.id !== row.id || isBlank(other))) return editor.showFaults();
    // A draft that is finished tomorrow must not move to tomorrow.
    if (!question) setDate(date);
    editor.open(newId());
    name.current?.focus();
  }

  function save() {
    const after = editor.accept();
    const doubtful = after?.find(needsCheck);
    if (doubtful) open(doubtful.id);
    else if (after?.some((row) => row.include)) saving.save(after);
    else editor.showFaults();
  }

  function remove() {
    editor.remove();
    open(newId());
  }

  return (
    <FormikProvider value={editor.form}>
      <Screen
        title={TITLE}
        caption={joinFacts(profile && `For ${profile.name}`, formatDate(date))}
        scrollRef={scroll}
        actions={!isBlank(row) && <IconButton icon="trash-outline" label="Remove this row" onPress={remove} />}
        pinned={document && <OriginalPane document={document} />}
        footer={
          <>
            {saving.error ? <Notice tone="danger" title="Not saved" message={saving.error} /> : null}
            <EditorNotes row={row} />
            {question ? (
              <DatePrompt question={question} documentDate={source.eventDate} onChoose={setDate} />
            ) : row.include && openConcerns(row).length > 0 ? (
              <Button icon="checkmark" label="Looks right" onPress={editor.accept} />
            ) : (
              <View className="flex-row gap-2">
                <Button variant="secondary" label="Add another" className="flex-1" onPress={addAnother} />
                <Button
                  label={included > 0 ? `Save ${countOf(included, "result")}` : "Save"}
                  busy={saving.busy}
                  className="flex-1"
                  onPress={save}
                />
              </View>
            )}
          </>
        }
      >
        <DateInput label="Date of all these results" date={date} onChoose={setDate} />
        <RowFields review={review} editor={editor} nameRef={name} onSubmit={addAnother} />
        <MatchField row={editor.row} setValues={editor.form.setValues} biomarkers={review.biomarkers} />
        {entered.length > 0 && (
          <Section title={`Entered · ${entered.length}`}>
            <ListCard>
              {entered.map((other) => (
                <ReviewItem key={other.id} row={other} update={update} onOpen={open} />
              ))}
            </ListCard>
          </Section>
        )}
      </Screen>
    </FormikProvider>
  );
}

/** Many rows for one date, typed one after another. */
export function ManualScreen(props: ManualProps) {
  const active = useActiveProfile();
  const review = useManualEntry(props.document?.profileId ?? active.id, props.document);
  if (!review.isLoading) return <ManualForm {...props} review={review} />;
  return (
    <Screen title={TITLE}>
      <LoadingState />
    </Screen>
  );
}
