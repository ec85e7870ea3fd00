import { documentFormSchema, documentWithSameFile, isCalendarDate, type DocumentWithRows } from "@lab-tracker/core";
import { router } from "expo-router";
import { FormikProvider } from "formik";
import { Button, FormRefusal, LeaveGuard, Notice, Screen, Text } from "@/components/ui";
import { useForm } from "@/hooks/use-form";
import { useProfiles } from "@/hooks/use-profiles";
import { useRecords } from "@/hooks/use-records";
import { useRemoveCapture } from "@/hooks/use-remove-capture";
import { useUpload } from "@/hooks/use-upload";
import { requestReading, submit } from "@/lib/actions";
import { finishDocument, nextParam, openDetails, waitingIds } from "@/lib/capture/routes";
import { formatDate, joinFacts, today } from "@/lib/format";
import { documentTitle } from "@/lib/labels";
import { DocumentFields } from "./document-fields";
import { ReadingsLeft } from "./readings-left";
import { RefusedFile } from "./refused-file";
import { UploadCard } from "./upload-card";

interface DetailsProps {
  document: DocumentWithRows;
  next?: string;
}

/** The type and date, filled in while the file uploads. */
export function DetailsScreen({ document, next }: DetailsProps) {
  const { id, profileId } = document;
  const profile = useProfiles().find((profile) => profile.id === profileId);
  const upload = useUpload(id);
  const twin = documentWithSameFile(document, useRecords("documents", profileId).records);
  const waiting = waitingIds(next);

  const form = useForm({
    initialValues: {
      type: document.type ?? "lab",
      eventDate: document.eventDate ?? today(),
      title: document.title,
      note: document.note ?? "",
    },
    validationSchema: documentFormSchema,
    async save(values) {
      const details = documentFormSchema.cast(values);
      const isLab = details.type === "lab";
      await Promise.all([submit("editDocument", { id, ...details }), isLab && !document.locked && requestReading(id)]);
      if (isLab) router.replace({ pathname: "/review/[id]", params: { id, ...nextParam(next) } });
      else finishDocument(id, next);
    },
  });

  const removal = useRemoveCapture(id, () => twin && finishDocument(twin.id, next));

  const caption = joinFacts(profile && `For ${profile.name}`, waiting.length > 0 && `${waiting.length} more to come`);
  if (upload?.state === "refused") {
    return (
      <Screen title="Details" caption={caption}>
        <RefusedFile
          documentId={id}
          message={upload.message}
          onRemoved={() => (next ? openDetails(waiting) : router.replace("/add"))}
        />
      </Screen>
    );
  }

  const { type, eventDate } = form.values;
  const isLab = type === "lab";
  const proceed = isLab ? "Read report" : "Save document";
  return (
    <FormikProvider value={form}>
      <Screen
        title="Details"
        caption={caption}
        footer={
          <>
            <FormRefusal />
            <Button
              label={twin ? `${proceed} anyway` : proceed}
              variant={twin ? "secondary" : "primary"}
              busy={form.isSubmitting}
              onPress={form.submitForm}
            />
            {isLab ? (
              <ReadingsLeft />
            ) : (
              isCalendarDate(eventDate) && (
                <Text variant="caption" className="text-center">{`Filed under ${formatDate(eventDate)}`}</Text>
              )
            )}
          </>
        }
      >
        {twin && (
          <Notice
            tone="attention"
            icon="copy-outline"
            title="You already have this file"
            message={
              removal.error ??
              `It was added as “${documentTitle(twin)}”${twin.eventDate ? `, dated ${formatDate(twin.eventDate)}` : ""}.`
            }
          >
            <Button size="small" label="Remove this copy" busy={removal.busy} onPress={removal.run} />
          </Notice>
        )}
        <UploadCard document={document} />
        <DocumentFields
          dateHint={
            isLab
              ? "If the report shows another date, you can choose it next."
              : "When it happened, not when you add it."
          }
        />
        <LeaveGuard unsaved={form.dirty && !form.isSubmitting && !removal.busy} />
      </Screen>
    </FormikProvider>
  );
}
