import { randomBytes } from "node:crypto";
import { and, gt, inArray, lte, sql } from "drizzle-orm";
import { fromNow, type Database } from "../db/database";
import type { Owners, OwnerScope } from "../db/owners";
import { files, looseFiles } from "../db/schema";
import type { Log } from "../log";
import type { FileStore } from "./store";

export type FileKind = typeof files.$inferSelect.kind;

interface NewFiles {
  ownerId: string;
  documentId: string;
  kind: FileKind;
  contents: { bytes: Uint8Array; mimeType: string }[];
}

/** Gives the files to their document and returns their keys. Files that are never attached are removed. */
type Attach = () => Promise<string[]>;

const SECONDS_TO_ATTACH = 15 * 60;
const REMOVALS_AT_ONCE = 50;

export type FileKeeper = ReturnType<typeof createFileKeeper>;

/** Keeps the store and the database in step: every key is in `files` or in `looseFiles`, whenever a crash comes. */
export function createFileKeeper(database: Database, owners: Owners, store: FileStore, log: Log) {
  let pauses = 0;

  async function removeDueFiles() {
    while (pauses === 0) {
      const due = await database.use(({ db }) =>
        db
          .select({ key: looseFiles.key })
          .from(looseFiles)
          .where(lte(looseFiles.removeAfter, sql`now()`))
          .limit(REMOVALS_AT_ONCE),
      );
      const keys = due.map(({ key }) => key);
      if (keys.length === 0) return;
      await Promise.all(keys.map(store.remove));
      await database.use(({ db }) => db.delete(looseFiles).where(inArray(looseFiles.key, keys)));
    }
  }

  /** Never rejects: what cannot be removed now stays queued for the next sweep. */
  const sweep = () => removeDueFiles().catch((err) => log.warn({ err }, "Files could not be removed yet"));

  async function abandon(keys?: string[]) {
    const chosen = keys && inArray(looseFiles.key, keys);
    await database.use(({ db }) => db.update(looseFiles).set({ removeAfter: "-infinity" }).where(chosen));
    await sweep();
  }

  async function attach({ db }: OwnerScope, keys: string[], { documentId, kind, contents }: NewFiles) {
    const stillThere = and(inArray(looseFiles.key, keys), gt(looseFiles.removeAfter, fromNow(60)));
    const claimed = await db.delete(looseFiles).where(stillThere).returning({ key: looseFiles.key });
    if (claimed.length < keys.length) throw new Error("The files waited too long for their document.");
    await db.insert(files).values(
      contents.map(({ bytes, mimeType }, position) => {
        return { key: keys[position]!, documentId, kind, position, mimeType, sizeBytes: bytes.length };
      }),
    );
    return keys;
  }

  return {
    sweep,
    /** For a server that is the only one: whatever was on its way in when it last stopped will never be attached. */
    sweepAll: () => abandon(),

    /** Stores the bytes, then runs `work` as a write of their owner. */
    async add<Outcome>(added: NewFiles, work: (scope: OwnerScope, attach: Attach) => Promise<Outcome>) {
      const keys = added.contents.map(() => randomBytes(16).toString("hex"));
      const removeAfter = fromNow(SECONDS_TO_ATTACH);
      await database.use(({ db }) => db.insert(looseFiles).values(keys.map((key) => ({ key, removeAfter }))));
      try {
        const puts = await Promise.allSettled(added.contents.map(({ bytes }, index) => store.put(keys[index]!, bytes)));
        for (const put of puts) if (put.status === "rejected") throw put.reason;
        return await owners.write(added.ownerId, (scope) => work(scope, () => attach(scope, keys, added)));
      } finally {
        // Attached keys are no longer loose, so this touches only the others, and those that `work` replaced.
        await abandon(keys).catch((err) => log.warn({ err }, "Unused files are left for a later sweep"));
      }
    },

    /** Holds removals back while files are being copied. Returns the function that lets the next sweep go ahead. */
    pauseRemovals() {
      pauses++;
      return () => void pauses--;
    },
  };
}
