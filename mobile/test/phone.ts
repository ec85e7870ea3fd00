// What the phone's native modules hold and can be made to do.
import { Directory, File, Paths } from "expo-file-system";

export const keychain = new Map<string, string>();
export const networkListeners = new Set<() => void>();

/** A file as a picker leaves it in the cache folder. */
export function pickedFile(name: string, mimeType: string, content: string | Uint8Array = `the bytes of ${name}`) {
  const folder = new Directory(Paths.cache, "DocumentPicker");
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(content);
  return { uri: file.uri, name, mimeType, size: file.size };
}

/** The uri of every file that the app has left on the phone. */
export function filesOnPhone(folders = [Paths.document, Paths.cache]): string[] {
  const entries = folders.flatMap((folder) => folder.list());
  return entries.flatMap((entry) => (entry instanceof File ? [entry.uri] : filesOnPhone([entry])));
}
