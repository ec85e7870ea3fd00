import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { hasCode, notFound } from "../errors";
import { ensureRoom, syncToDisk } from "./disk-space";
import type { FileStore } from "./store";

export async function openDiskStore(dataDir: string): Promise<FileStore> {
  const folder = join(dataDir, "files");
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await syncToDisk(dataDir);

  return {
    // A half-written file needs no temporary name: nothing refers to a key until this has resolved.
    async put(key, bytes) {
      await ensureRoom(folder, bytes.length);
      await writeFile(join(folder, key), bytes, { mode: 0o600, flush: true });
      await syncToDisk(folder);
    },
    async open(key) {
      try {
        return (await open(join(folder, key))).createReadStream();
      } catch (error) {
        throw hasCode(error, /^ENOENT$/) ? notFound("file") : error;
      }
    },
    remove: (key) => rm(join(folder, key), { force: true }),
    check: () => ensureRoom(folder),
  };
}
