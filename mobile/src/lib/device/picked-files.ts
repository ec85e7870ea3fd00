import { File, Paths } from "expo-file-system";

// Pickers and the camera leave their files in the cache, which the system may empty at any time.

export const readPicked = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Undefined when the file is gone. */
export async function sizeOfPicked(uri: string): Promise<number | undefined> {
  const file = new File(uri);
  return file.exists ? file.size : undefined;
}

/** Removes the app's own copy, and never a file of the user's. */
export function dropPicked(uri: string) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
