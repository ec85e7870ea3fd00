import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "@/lib/actions";

export async function pickPdfs(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: "application/pdf", multiple: true, base64: false });
  return assets?.map(({ uri, name, size, mimeType = "application/pdf" }) => ({ uri, name, size, mimeType })) ?? [];
}
