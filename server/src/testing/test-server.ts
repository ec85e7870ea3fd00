import { randomUUID } from "node:crypto";
import { createReader, type ReportReader } from "@lab-tracker/reader";
import { afterAll, afterEach } from "vitest";
import { startSession } from "../auth/sessions";
import { standInReader } from "../demo/stand-in-reader";
import type { Mailer } from "../mail/mailer";
import { startServer } from "../server";
import { readSettings } from "../settings";
import { Client } from "./client";
import { testStorage, type Storage } from "./storage";

interface Options {
  environment?: Record<string, string>;
  storage?: Storage;
}

/** A real server in this process, which is stopped and removed after the file's tests. */
export async function testServer({ environment = {}, storage }: Options = {}) {
  const place = storage ?? (await testStorage());
  const codes = new Map<string, string>();
  const mailer: Mailer = { delivery: "mail", sendCode: async (email, code) => void codes.set(email, code) };

  const real = createReader();
  let read = real.read;
  const reader = { ...real, close: async () => {}, read: (...given: Parameters<typeof read>) => read(...given) };

  const start = (more = {}) =>
    startServer(readSettings({ PORT: "0", LOG_LEVEL: "silent", ...place.environment, ...environment, ...more }), {
      mailer,
      reader,
    });
  let running = await start();
  const clients: Client[] = [];

  afterEach(() => void (read = real.read));
  afterAll(async () => {
    await running.close();
    await Promise.all([real.close(), place.remove()]);
  });

  function client(token?: string) {
    clients.push(new Client(running.url, token));
    return clients.at(-1)!;
  }

  return {
    ...place,
    codes,
    client,
    fixedRead: standInReader("fixed", real).read,
    running: () => running,

    /** Stands in for the reader until the test ends. */
    readWith: (standIn: ReportReader["read"]) => void (read = standIn),

    /** A signed-in account with one profile. */
    async newAccount(email = `${randomUUID()}@example.com`) {
      const { token, user } = await startSession(running.services, email);
      const api = client(token);
      return { api, email, ownerId: user.id, profileId: (await api.addProfile()).id };
    },

    /** SQL as the server itself, for what a test cannot bring about from outside, such as the passing of time. */
    sql: async (text: string, values?: unknown[]) =>
      (await running.services.database.use(({ executeSql }) => executeSql(text, values))).rows,

    sqlAs: async (ownerId: string, text: string) =>
      (await running.services.owners.write(ownerId, ({ executeSql }) => executeSql(text))).rows,

    async restart(moreEnvironment?: Record<string, string>) {
      await running.close();
      running = await start(moreEnvironment);
      for (const known of clients) known.url = running.url;
    },
  };
}
