import { COLLECTIONS, type Records } from "@lab-tracker/core";
import { ne } from "drizzle-orm";
import { accountOf } from "../account/queries";
import type { OwnerScope } from "../db/owners";
import { files } from "../db/schema";
import { attachmentHeader, documentName, fileName, safeName } from "../files/names";
import { zipStream } from "../files/zip";
import type { Api } from "../http/api";
import { readRows } from "../readings/rows";
import { listRecords } from "../records/queries";
import type { Services } from "../services";
import { resultsCsv } from "./results-csv";

const FORMAT_VERSION = 1;

/** Numbers a name that is taken, also by one that differs only in case, as it would be on most disks. */
function uniqueNames() {
  const taken = new Set<string>();
  const folded = (name: string) => name.normalize().toLowerCase();
  return (name: string) => {
    let unique = name;
    for (let count = 2; taken.has(folded(unique)); count++) unique = `${name} (${count})`;
    taken.add(folded(unique));
    return unique;
  };
}

async function originalsOf({ db }: OwnerScope, { profiles, documents }: Records) {
  const unique = uniqueNames();
  const folders = new Map(profiles.map(({ id, name }) => [id, unique(`originals/${safeName(name, "Profile")}`)]));
  const names = new Map(
    documents.map((document) => [document.id, unique(`${folders.get(document.profileId)}/${documentName(document)}`)]),
  );
  const stored = await db.select().from(files).where(ne(files.kind, "page")).orderBy(files.documentId, files.position);
  return stored.map((file) => {
    return { documentId: file.documentId, key: file.key, path: fileName(names.get(file.documentId)!, file) };
  });
}

export function exportRoutes(api: Api, { owners, settings, store }: Services) {
  const schema = { summary: "Download everything as a ZIP: originals, results.csv and records.json", answer: "bytes" };

  api.get("/export", { schema, compress: false, exposeHeadRoute: false }, async ({ ownerId }, reply) => {
    // The write lock keeps the lists consistent with each other. It is released before any file is sent.
    const contents = await owners.write(ownerId, async (scope) => {
      const lists = [];
      for (const collection of COLLECTIONS) lists.push([collection, await listRecords(scope, collection)]);
      const records = Object.fromEntries(lists) as Records;
      return {
        formatVersion: FORMAT_VERSION,
        exportedAt: scope.now.toISOString(),
        account: await accountOf(scope, settings.defaultPlan),
        ...records,
        extractedRows: await readRows(scope),
        originals: await originalsOf(scope, records),
      };
    });
    // Once the archive has begun, a failure can only cut it short. So a store that is down is found out first.
    if (contents.originals[0]) (await store.open(contents.originals[0].key)).destroy();

    const archive = zipStream(store, [
      { path: "results.csv", bytes: Buffer.from(resultsCsv(contents)) },
      { path: "records.json", bytes: Buffer.from(JSON.stringify(contents, null, 1)) },
      ...contents.originals,
    ]);
    return reply
      .type("application/zip")
      .header("content-disposition", attachmentHeader(`lab-results-${contents.exportedAt.slice(0, 10)}.zip`))
      .send(archive);
  });
}
