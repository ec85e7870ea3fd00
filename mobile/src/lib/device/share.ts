import { shareAsync } from "expo-sharing";
import type { PickedFile } from "@/lib/actions";

/** Opens the phone's share sheet, which can also save the file. */
export function shareFile({ uri, name, mimeType }: PickedFile) {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}
