import {
  chooseDate,
  dateQuestions,
  isBlank,
  MAIN_DATE,
  needsCheck,
  redateRows,
  type DocumentWithRows,
  type ReviewRow,
} from "@lab-tracker/core";
import { router, useIsFocused } from "expo-router";
import { memo, useCallback, useMemo, useState } from "react";
import { Button, ConfirmDialog, LoadingState, Notice, Screen } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useJustChanged } from "@/hooks/use-just-changed";
import { useProfiles } from "@/hooks/use-profiles";
import { useReading } from "@/hooks/use-reading";
import { useReview, type Review } from "@/hooks/use-review";
import { useSaveResults } from "@/hooks/use-save-results";
import { newId, submit } from "@/lib/actions";
import { finishDocument } from "@/lib/capture/routes";
import { countOf, joinFacts } from "@/lib/format";
import { documentTitle } from "@/lib/labels";
import { DateDialog } from "./date-dialog";
import { DatePrompt } from "./date-prompt";
import { ReadingScreen } from "./reading-screen";
import { ReviewHeader } from "./review-header";
import { ReviewList } from "./review-list";

interface ReviewProps {
  document: DocumentWithRows;
  next?: string;
}

function Rows({ document, next, review }: ReviewProps & { review: Review; isCovered: boolean }) {
  const { id } = document;
  const profile = useProfiles().find((profile) => profile.id === document.profileId);
  const { source, draft, update, rowsOf } = review;
  const saving = useSaveResults(review, { document, eventDate: draft.dates[MAIN_DATE], next });
  const { rowsBeingSaved } = saving;
  const rows = useMemo(
    () => rowsBeingSaved ?? rowsOf(draft).filter((row) => !isBlank(row)),
    [rowsBeingSaved, rowsOf, draft],
  );
  const [question] = rowsBeingSaved ? [] : dateQuestions(source, draft);
  const wasJustAnswered = useJustChanged(question?.key);
  const [redating, setRedating] = useState<ReviewRow[]>();
  const [isDiscarding, setDiscarding] = useState(false);
  const discard = useAction(async () => {
    await submit("discardReview", { id });
    setDiscarding(false);
    finishDocument(id, next);
    await review.clear();
  });
  const openRow = useCallback((rowId: string) => router.push({ pathname: "/row/[id]", params: { id, rowId } }), [id]);

  if (review.isLoading) {
    return (
      <Screen title="Review">
        <LoadingState />
      </Screen>
    );
  }

  const toCheck = rows.filter(needsCheck);
  const included = rows.filter((row) => row.include).length;
  const [firstToCheck] = toCheck;
  const nextStep = question ? (
    <DatePrompt
      key={question.key}
      question={question}
      documentDate={source.eventDate}
      onChoose={(date) => update((draft) => chooseDate(draft, question.key, date))}
    />
  ) : firstToCheck ? (
    <Button
      icon="eye-outline"
      label={`Check ${countOf(toCheck.length, "row")} before saving`}
      onPress={() => openRow(firstToCheck.id)}
    />
  ) : (
    <Button
      label={`Save ${countOf(included, "result")}`}
      disabled={included === 0 || wasJustAnswered}
      busy={saving.busy}
      onPress={() => saving.save(rows)}
    />
  );

  return (
    <Screen
      title="Review"
      caption={joinFacts(profile && `For ${profile.name}`, documentTitle(document))}
      scroll={false}
      actions={<Button size="small" variant="plain" label="Discard" onPress={() => setDiscarding(true)} />}
      footer={
        <>
          {saving.error ? <Notice tone="danger" title="Not saved" message={saving.error} /> : null}
          {nextStep}
        </>
      }
    >
      <ReviewList
        document={document}
        rows={rows}
        update={update}
        onOpen={openRow}
        onRedate={setRedating}
        header={<ReviewHeader document={document} review={review} rows={rows} onRedate={setRedating} />}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label="Add a missed row"
            className="mt-4"
            onPress={() => openRow(newId())}
          />
        }
      />
      {redating?.[0] && (
        <DateDialog
          title={`Date for ${countOf(redating.length, "row")}`}
          message={
            redating.some((row) => row.dateKey === MAIN_DATE && !row.typed.takenOn)
              ? "The document takes this date too."
              : undefined
          }
          date={redating[0].takenOn}
          onChoose={(date) => update((draft) => redateRows(draft, redating, date))}
          onClose={() => setRedating(undefined)}
        />
      )}
      {isDiscarding && (
        <ConfirmDialog
          title="Discard these rows?"
          message="Nothing is saved from them, and your edits are dropped. The document is kept, and you can reopen its rows without using a reading."
          actions={[{ label: "Discard rows", variant: "danger", busy: discard.busy, onPress: discard.run }]}
          cancelLabel="Keep reviewing"
          error={discard.error}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

// Under the row editor the list waits, so that it takes no time from typing.
const RowsUnlessCovered = memo(Rows, (_before, { isCovered }) => isCovered);

export function ReviewScreen(props: ReviewProps) {
  const reading = useReading(props.document);
  const review = useReview(props.document);
  const isFocused = useIsFocused();
  if (reading.phase !== "review" && reading.phase !== "reviewed") return <ReadingScreen {...props} reading={reading} />;
  return <RowsUnlessCovered {...props} review={review} isCovered={!isFocused} />;
}
