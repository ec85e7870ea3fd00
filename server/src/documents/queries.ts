import { buffer } from "node:stream/consumers";
import { and, eq, ne } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { OwnerScope } from "../db/owners";
import { documents, files } from "../db/schema";
import type { FileStore } from "../files/store";

/** For the fields that only the server sets. Returns the number of the document's latest reading. */
export async function updateDocument({ db }: OwnerScope, id: string, fields: PgUpdateSetSource<typeof documents>) {
  const [updated] = await db
    .update(documents)
    .set(fields)
    .where(eq(documents.id, id))
    .returning({ attempt: documents.readingAttempt });
  return updated!.attempt;
}

/** The files to give the reader, in order: a locked PDF's unlocked copy, or else the originals. */
export async function readableKeys({ db }: OwnerScope, documentId: string) {
  const stored = await db
    .select({ key: files.key, kind: files.kind })
    .from(files)
    .where(and(eq(files.documentId, documentId), ne(files.kind, "page")))
    .orderBy(files.position);
  const unlocked = stored.filter(({ kind }) => kind === "unlocked");
  return (unlocked.length > 0 ? unlocked : stored).map(({ key }) => key);
}

export const loadFiles = (store: FileStore, keys: string[]) =>
  Promise.all(keys.map(async (key) => buffer(await store.open(key))));
