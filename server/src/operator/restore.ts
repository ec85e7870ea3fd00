import { buffer } from "node:stream/consumers";
import { crc32 } from "node:zlib";
import yauzl from "yauzl";
import { hasDatabase, openEmbedded } from "../db/embedded";
import { openStore } from "../files/store";
import { OperatorError } from "../operator-error";
import type { Settings } from "../settings";
import { BACKUP, NOT_FOR_POSTGRES } from "./backup";

/** Each file of the archive, checked against its checksum. */
async function* contentsOf(path: string) {
  try {
    const zip = await yauzl.openPromise(path);
    for await (const entry of zip.eachEntry()) {
      const bytes = await buffer(await zip.openReadStreamPromise(entry));
      if (crc32(bytes) !== entry.crc32) throw new Error(`${entry.fileName} is damaged`);
      yield { name: entry.fileName, bytes };
    }
  } catch (error) {
    throw new OperatorError(`${path} cannot be read as a backup: ${(error as Error).message}`);
  }
}

/** Fills an unused data folder. The database comes last, so a restore that fails leaves none, and can be repeated. */
export async function restoreBackup(settings: Settings, path: string) {
  const { dataDir } = settings;
  if (settings.databaseUrl) throw new OperatorError(NOT_FOR_POSTGRES);
  if (hasDatabase(dataDir)) {
    throw new OperatorError(`${dataDir} already holds a database. Move it away, or set DATA_DIR to a new folder.`);
  }
  const store = await openStore(settings);
  const keys: string[] = [];
  let format: unknown;
  let dump: Buffer | undefined;
  try {
    for await (const { name, bytes } of contentsOf(path)) {
      const key = name.slice(BACKUP.filesFolder.length);
      if (name === BACKUP.manifest) format = JSON.parse(bytes.toString()).format;
      else if (format !== BACKUP.format) break;
      else if (name === BACKUP.database) dump = bytes;
      else if (/^[0-9a-f]+$/.test(key)) {
        keys.push(key);
        await store.put(key, bytes);
      }
    }
    if (!dump) throw new OperatorError(`${path} is not a backup that this release can restore.`);
    await (await openEmbedded(dataDir, dump)).close();
    return keys.length;
  } catch (error) {
    // In a bucket these may be the very files that the backup was made from.
    if (!settings.s3) for (const key of keys) await store.remove(key);
    throw error;
  }
}
