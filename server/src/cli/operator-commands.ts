import { createWriteStream, existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { PLANS } from "@lab-tracker/core";
import { hasDatabase } from "../db/embedded";
import { FolderInUse } from "../db/folder-lock";
import { syncToDisk } from "../files/disk-space";
import { OperatorError } from "../operator-error";
import { obey, sendOrder, type Order } from "../operator/control";
import { restoreBackup } from "../operator/restore";
import { openServices } from "../services";
import { readSettings } from "../settings";

/** Carries the order out here, or through the server if one has the data folder open. */
async function give(order: Order, consume: (output: Readable) => Promise<void>) {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && !hasDatabase(settings.dataDir)) {
    throw new OperatorError(`There is no database in ${settings.dataDir}. Set DATA_DIR to the server's data folder.`);
  }
  const services = await openServices(settings).catch((error) => {
    if (!(error instanceof FolderInUse)) throw error;
  });
  try {
    await consume(await (services ? obey(services, order) : sendOrder(settings.dataDir, order)));
  } finally {
    await services?.close();
  }
}

export async function plan(email: string, name: string) {
  const plan = PLANS.find((known) => known === name.toLowerCase());
  if (!plan) throw new OperatorError(`The plan must be one of: ${PLANS.join(", ")}.`);
  await give({ name: "plan", email: email.trim().toLowerCase(), plan }, async (output) =>
    console.log(await text(output)),
  );
}

export async function backup(path: string) {
  if (existsSync(path)) throw new OperatorError(`${path} exists. Choose another name.`);
  if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)}.`);
  // Only a whole backup gets its name.
  const partial = `${path}.partial`;
  try {
    await give({ name: "backup" }, (output) =>
      pipeline(output, createWriteStream(partial, { mode: 0o600, flush: true })),
    );
    await rename(partial, path);
    await syncToDisk(dirname(path));
  } finally {
    await rm(partial, { force: true });
  }
  console.log(`Wrote ${path}. It holds every account's records, unencrypted.`);
}

export async function restore(path: string) {
  const settings = readSettings(process.env);
  const fileCount = await restoreBackup(settings, path);
  console.log(`Restored the database and ${fileCount} files into ${settings.dataDir}.`);
}
