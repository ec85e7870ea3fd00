import { SPECIMENS, type Box, type Doubt } from "@lab-tracker/core";
import {
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { ownerId } from "./accounts";
import { moment, ownerOnly } from "./columns";
import { documents } from "./records";

const documentKeys = (name: string, part: Record<"ownerId" | "documentId", AnyPgColumn>) => [
  ownerOnly(part.ownerId),
  foreignKey({
    name: `${name}_document`,
    columns: [part.ownerId, part.documentId],
    foreignColumns: [documents.ownerId, documents.id],
  }).onDelete("cascade"),
];

/** Rows as the reader found them. Their matches are worked out when they are asked for, so they are never stale. */
export const extractedRows = pgTable(
  "extracted_rows",
  {
    ownerId: ownerId(),
    documentId: uuid().notNull(),
    position: integer().notNull(),
    id: uuid().notNull(),
    page: integer().notNull(),
    box: jsonb().$type<Box>().notNull(),
    rawName: text().notNull(),
    value: doublePrecision(),
    valueText: text(),
    unit: text(),
    refLow: doublePrecision(),
    refHigh: doublePrecision(),
    rangeText: text(),
    flag: text(),
    specimen: text({ enum: SPECIMENS }).notNull(),
    testDate: date(),
    doubts: jsonb().$type<Doubt[]>().notNull(),
  },
  (row) => [primaryKey({ columns: [row.ownerId, row.documentId, row.position] }), ...documentKeys("rows", row)],
);

/** A trigger moves the key of every deleted row to `looseFiles`, so that no way of deleting can leave bytes behind. */
export const files = pgTable(
  "files",
  {
    key: text().primaryKey(),
    ownerId: ownerId(),
    documentId: uuid().notNull(),
    kind: text({ enum: ["original", "unlocked", "page"] }).notNull(),
    position: integer().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  (file) => [index().on(file.ownerId, file.documentId), ...documentKeys("files", file)],
);

/** Bytes in the store that no document holds: not yet, or no longer. */
export const looseFiles = pgTable("loose_files", { key: text().primaryKey(), removeAfter: moment().notNull() });
