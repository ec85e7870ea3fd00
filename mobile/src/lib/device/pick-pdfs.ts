import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "@/lib/actions";
import { loadPdfLib } from "./pdf-lib";

export async function pickPdfs(): Promise<PickedFile[]> {
  // Fetched while the user chooses. If that fails, the server counts the pages.
  loadPdfLib().catch(() => {});
  const { assets } = await getDocumentAsync({ type: "application/pdf", multiple: true, base64: false });
  return assets?.map(({ uri, name, size, mimeType = "application/pdf" }) => ({ uri, name, size, mimeType })) ?? [];
}
