import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { KeyValueStore } from "@/lib/sync/ports";
import { createQueue } from "@/lib/sync/turns";

const UNDER_PREFIX = "key >= ? AND key < ?";
const boundsOf = (prefix: string) => [prefix, `${prefix}\uffff`];

async function open() {
  const database = await openDatabaseAsync("records.db");
  // Without secure_delete, cleared records would stay readable in the file's free pages.
  await database.execAsync(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS pairs (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `);
  return database;
}

// A transaction takes in every statement that its connection runs meanwhile, so they take turns.
const inTurn = createQueue();
let opened: SQLiteDatabase | undefined;
const withDatabase = <Value>(task: (database: SQLiteDatabase) => Promise<Value>) =>
  inTurn(async () => task((opened ??= await open())));

export const storage: KeyValueStore = {
  read: (prefix) =>
    withDatabase(async (database) => {
      const query = `SELECT key, value FROM pairs WHERE ${UNDER_PREFIX} ORDER BY key`;
      const rows = await database.getAllAsync<{ key: string; value: string }>(query, boundsOf(prefix));
      return rows.map(({ key, value }) => [key, value]);
    }),

  write: (pairs) =>
    withDatabase((database) =>
      database.withTransactionAsync(async () => {
        for (const [key, value] of pairs) {
          if (value === null) await database.runAsync("DELETE FROM pairs WHERE key = ?", [key]);
          else await database.runAsync("INSERT OR REPLACE INTO pairs VALUES (?, ?)", [key, value]);
        }
      }),
    ),

  clear: (prefix) =>
    withDatabase(async (database) => {
      await database.runAsync(`DELETE FROM pairs WHERE ${UNDER_PREFIX}`, boundsOf(prefix));
    }),
};
