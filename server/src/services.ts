import { createReader, type WarmableReader } from "@lab-tracker/reader";
import type { Database } from "./db/database";
import { createOwners } from "./db/owners";
import { standInReader } from "./demo/stand-in-reader";
import { createFileKeeper } from "./files/keeper";
import { openStore } from "./files/store";
import { createQueue } from "./jobs/queue";
import { createLog, type Log } from "./log";
import { openMailer, type Mailer } from "./mail/mailer";
import type { Settings } from "./settings";

export type Services = Awaited<ReturnType<typeof openServices>>;

/** Parts that a test brings along. */
export interface Parts {
  log?: Log;
  mailer?: Mailer;
  reader?: WarmableReader;
}

async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (databaseUrl) return (await import("./db/postgres")).openPostgres(databaseUrl);
  return (await import("./db/embedded")).openEmbedded(dataDir);
}

function openReader(settings: Settings, { reader = createReader() }: Parts) {
  return settings.reader === "real" ? reader : standInReader(settings.reader, reader);
}

/** Everything that routes and jobs stand on, with the database migrated. */
export async function openServices(settings: Settings, parts: Parts = {}) {
  const log = parts.log ?? createLog(settings.logLevel);
  const database = await openDatabase(settings);
  try {
    const queue = createQueue(database);
    await database.migrate(queue.install);
    const owners = createOwners(database);
    const store = await openStore(settings);
    const keeper = createFileKeeper(database, owners, store, log);
    const mailer = parts.mailer ?? (await openMailer(settings));
    // A reader does one thing at a time. PDFs have their own, so that they wait for neither photos nor page pictures.
    const [reader, pdfReader] = [openReader(settings, parts), openReader(settings, parts)];
    const close = async () => void (await Promise.all([reader.close(), pdfReader.close(), database.close()]));
    return { settings, log, database, owners, queue, store, keeper, mailer, reader, pdfReader, close };
  } catch (error) {
    await database.close();
    throw error;
  }
}
