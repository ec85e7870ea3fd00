import { needsDetails, type DocumentWithRows } from "@lab-tracker/core";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { rangeLine, ResultRow, withBiomarkers } from "@/components/biomarkers/result-row";
import { Disclaimer } from "@/components/records/disclaimer";
import { ReminderRow } from "@/components/reminders/reminder-row";
import { ReadingAction } from "@/components/review/reading-action";
import { Button, Card, IconButton, ListCard, ListRow, Notice, Screen, Section, Text } from "@/components/ui";
import { useProfileRecords } from "@/hooks/use-profile-records";
import { useUpload, type Upload } from "@/hooks/use-upload";
import { countOf, formatDate, formatShortDate, formatSize, joinFacts, localDate } from "@/lib/format";
import { DOCUMENT_TYPE_LABELS, documentTitle } from "@/lib/labels";
import { DeleteDocumentDialog } from "./delete-document-dialog";
import { DocumentGate } from "./document-gate";
import { Original } from "./original";
import { ShareButton } from "./share-button";

const uploadMessage = ({ state, progress }: Upload) =>
  state === "sending"
    ? `Uploading: ${Math.round(progress * 100)}%`
    : "Kept on this device. It uploads when the server can be reached.";

function Facts({ document }: { document: DocumentWithRows }) {
  const { type, eventDate, uploadedAt, mimeType, pageCount, sizeBytes, note } = document;
  const file =
    mimeType &&
    joinFacts(
      mimeType === "application/pdf" ? "PDF" : "Scan",
      pageCount > 0 && countOf(pageCount, "page"),
      formatSize(sizeBytes),
    );
  const facts = Object.entries({
    Type: type && DOCUMENT_TYPE_LABELS[type].label,
    Date: eventDate && formatDate(eventDate),
    Added: formatDate(localDate(uploadedAt)),
    File: file,
  });
  return (
    <Card className="gap-2">
      {facts.map(
        ([label, text]) =>
          text && (
            <View key={label} className="flex-row items-baseline justify-between gap-4">
              <Text variant="caption">{label}</Text>
              <Text className="shrink text-right">{text}</Text>
            </View>
          ),
      )}
      {note ? (
        <Text selectable tone="secondary" className="mt-1 border-t border-hairline pt-3">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

function DocumentDetail({ document }: { document: DocumentWithRows }) {
  const { id, eventDate } = document;
  const records = useProfileRecords(document.profileId);
  const results = withBiomarkers(
    records.results.filter(({ documentId }) => documentId === id),
    records.biomarkers,
  );
  const reminders = records.reminders.filter(({ linkedDocumentId }) => linkedDocumentId === id);
  const upload = useUpload(id);
  const [deleting, setDeleting] = useState(false);

  return (
    <Screen
      title={documentTitle(document)}
      caption={eventDate ? formatDate(eventDate) : undefined}
      actions={
        <>
          <ShareButton document={document} />
          <IconButton icon="create-outline" label="Edit document" onPress={() => router.push(`/document/${id}/edit`)} />
        </>
      }
    >
      {upload && upload.state !== "refused" && <Notice icon="cloud-upload-outline" message={uploadMessage(upload)} />}
      {needsDetails(document) ? (
        <Button label="Add its type and date" onPress={() => router.push(`/details/${id}`)} />
      ) : (
        <ReadingAction document={document} />
      )}
      <Original document={document} />
      <Facts document={document} />
      {results.length > 0 && (
        <Section title="Results">
          <ListCard>
            {results.map((result) => (
              <ResultRow
                key={result.id}
                result={result}
                hint={joinFacts(result.takenOn !== eventDate && formatShortDate(result.takenOn), rangeLine(result))}
              />
            ))}
          </ListCard>
          <Disclaimer />
        </Section>
      )}
      <Section title="Reminders">
        <ListCard>
          {reminders.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
          <ListRow icon="add" label="Add a reminder" onPress={() => router.push(`/reminder/new?documentId=${id}`)} />
        </ListCard>
      </Section>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete document"
        className="mt-4"
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteDocumentDialog id={id} resultCount={results.length} onCancel={() => setDeleting(false)} />}
    </Screen>
  );
}

export const DocumentScreen = () => <DocumentGate screen={DocumentDetail} />;
