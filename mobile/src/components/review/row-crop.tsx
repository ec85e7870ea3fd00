import type { Doubt, ExtractedRow, HealthDocument } from "@lab-tracker/core";
import { router } from "expo-router";
import { memo } from "react";
import { LineCrop } from "@/components/original/line-crop";
import { usePageUris } from "@/hooks/use-page-uris";

interface RowCropProps {
  document: HealthDocument;
  read: ExtractedRow;
  field: Doubt["field"];
}

/** The row's own line. Its place is known only on the server's picture, which may be turned from the photo. */
export const RowCrop = memo(function RowCrop({ document, read, field }: RowCropProps) {
  const { uri, width, height } = usePageUris(document)[read.page - 1] ?? {};
  if (!uri || !width || !height) return null;
  const openPage = () => router.push({ pathname: "/original/[id]", params: { id: document.id, rowId: read.id } });
  return <LineCrop page={{ uri, width, height }} line={read.box} field={field} onPress={openPage} />;
});
