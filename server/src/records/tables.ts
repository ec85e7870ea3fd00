import { COLLECTIONS, type Collection } from "@lab-tracker/core";
import { getTableColumns } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { biomarkers, documents, profiles, reminders, results } from "../db/schema";

export const TABLES = { profiles, documents, biomarkers, results, reminders };

export const nounOf = (collection: Collection) => collection.slice(0, -1);

const SERVER_ONLY = ["editTimes", "readingAttempt", "readingLocale"];

function recordColumns(collection: Collection) {
  const hidden = collection === "profiles" ? SERVER_ONLY : [...SERVER_ONLY, "ownerId"];
  return Object.fromEntries(
    Object.entries(getTableColumns(TABLES[collection])).filter(([name]) => !hidden.includes(name)),
  );
}

/** The columns that make up each kind of record as core knows it. */
export const COLUMNS = Object.fromEntries(COLLECTIONS.map((name) => [name, recordColumns(name)])) as Record<
  Collection,
  Record<string, PgColumn>
>;
