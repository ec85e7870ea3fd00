import { needsDetails, type HealthDocument } from "@lab-tracker/core";
import { router, type Href } from "expo-router";
import { View } from "react-native";
import { Chip, IconButton, ListRow, type ChipProps } from "@/components/ui";
import { useReadingRequest } from "@/hooks/use-reading-request";
import { useUpload } from "@/hooks/use-upload";
import { countOf, formatShortDate, joinFacts } from "@/lib/format";
import { DOCUMENT_TYPE_LABELS, documentTitle } from "@/lib/labels";

/** What a document waits for, and the screen where the user can see to it. */
function useNextStep(document: HealthDocument): { chip?: ChipProps; href?: Href } {
  const { id, extractionStatus, locked } = document;
  const request = useReadingRequest(id);
  if (needsDetails(document)) return { chip: { label: "Needs details", tone: "accent" }, href: `/details/${id}` };
  if (extractionStatus === "review") return { chip: { label: "To review", tone: "accent" }, href: `/review/${id}` };
  if (extractionStatus === "queued" || extractionStatus === "processing") return { chip: { label: "Reading…" } };
  if (locked) return { chip: { label: "Needs password", tone: "accent" } };
  if (extractionStatus === "failed") return { chip: { label: "Could not be read" } };
  if (extractionStatus !== "none" || document.type !== "lab") return {};
  return { chip: { label: request?.state === "waiting" ? "Waiting to be read" : "Not read yet" } };
}

function useUploadChip(documentId: string): ChipProps | undefined {
  const upload = useUpload(documentId);
  if (!upload) return undefined;
  if (upload.state === "refused") return { label: "Upload refused", tone: "danger" };
  const label = upload.state === "sending" ? `Uploading ${Math.round(upload.progress * 100)}%` : "Waiting to upload";
  return { label, icon: "cloud-upload-outline" };
}

export function DocumentRow({ document, resultCount }: { document: HealthDocument; resultCount?: number }) {
  const { id, type, title, eventDate } = document;
  const { chip, href } = useNextStep(document);
  const uploadChip = useUploadChip(id);
  const label = documentTitle(document);
  const kind = type && DOCUMENT_TYPE_LABELS[type];
  const openDetail = () => router.push(`/document/${id}`);

  return (
    <ListRow
      icon={kind?.icon ?? "document-outline"}
      label={label}
      hint={joinFacts(
        eventDate && formatShortDate(eventDate),
        resultCount ? countOf(resultCount, "result") : title && kind?.label,
      )}
      onPress={href ? () => router.push(href) : openDetail}
      action={
        href && (
          <IconButton icon="ellipsis-horizontal" tone="secondary" label={`More about ${label}`} onPress={openDetail} />
        )
      }
    >
      {(chip || uploadChip) && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {chip && <Chip {...chip} />}
          {uploadChip && <Chip {...uploadChip} />}
        </View>
      )}
    </ListRow>
  );
}
