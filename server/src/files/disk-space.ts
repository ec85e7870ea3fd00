import { open, statfs } from "node:fs/promises";
import { diskFull, hasCode } from "../errors";
import { MEGABYTE } from "../settings";

/** Left free, so that the embedded database can always write its log, and records can still be read and deleted. */
const RESERVE_BYTES = 100 * MEGABYTE;
const SYNCS_AT_ONCE = 64;

export async function ensureRoom(folder: string, bytes = 0) {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < RESERVE_BYTES + bytes) throw diskFull();
}

async function syncOne(path: string) {
  try {
    const handle = await open(path, "r");
    await handle.sync().finally(() => handle.close());
  } catch (error) {
    // Windows syncs neither folders nor files opened for reading.
    if (process.platform !== "win32" || !hasCode(error, /^(EPERM|EISDIR)$/)) throw error;
  }
}

/** Files or folders. A file's name lasts through a power cut only once its folder is synced. */
export async function syncToDisk(...paths: string[]) {
  for (let start = 0; start < paths.length; start += SYNCS_AT_ONCE) {
    await Promise.all(paths.slice(start, start + SYNCS_AT_ONCE).map(syncOne));
  }
}
