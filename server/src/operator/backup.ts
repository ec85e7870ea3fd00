import type { Readable } from "node:stream";
import { files } from "../db/schema";
import { zipStream } from "../files/zip";
import { OperatorError } from "../operator-error";
import { VERSION } from "../paths";
import type { Services } from "../services";

export const BACKUP = { format: 1, manifest: "backup.json", database: "database.tar", filesFolder: "files/" };

export const NOT_FOR_POSTGRES =
  "With DATABASE_URL, back up and restore with pg_dump, pg_restore and a copy of the files.";

/** A ZIP of the database at one instant and of the files that it then held. The server goes on working meanwhile. */
export async function backupStream({ database, store, keeper }: Services): Promise<Readable> {
  if (!database.embedded) throw new OperatorError(NOT_FOR_POSTGRES);
  const resumeRemovals = keeper.pauseRemovals();
  try {
    const { tar, outcome } = await database.embedded.dump(({ db }) => db.select({ key: files.key }).from(files));
    const manifest = { format: BACKUP.format, release: VERSION, madeAt: new Date().toISOString() };
    return zipStream(store, [
      { path: BACKUP.manifest, bytes: Buffer.from(JSON.stringify(manifest)) },
      { path: BACKUP.database, bytes: tar },
      ...outcome.map(({ key }) => ({ path: BACKUP.filesFolder + key, key })),
    ]).once("close", resumeRemovals);
  } catch (error) {
    resumeRemovals();
    throw error;
  }
}
