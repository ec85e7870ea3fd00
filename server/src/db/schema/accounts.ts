import type { Plan } from "@lab-tracker/core";
import { sql } from "drizzle-orm";
import { date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { currentOwner, moment, ownerOnly } from "./columns";

/** One row, made by the first migration. */
export const instance = pgTable("instance", { id: uuid().primaryKey().defaultRandom() });

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    createdAt: moment()
      .notNull()
      .default(sql`now()`),
    disclaimerAcceptedAt: moment(),
    /** Null follows the server's default plan. */
    plan: text().$type<Plan>(),
  },
  (user) => [ownerOnly(user.id)],
);

export const ownerId = () =>
  uuid()
    .notNull()
    .default(currentOwner)
    .references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), ownerId: ownerId(), expiresAt: moment().notNull() },
  (session) => [index().on(session.ownerId), ownerOnly(session.ownerId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

/** Counters that every server shares. A key is a hash of the limit's name and an address. */
export const signInCounts = pgTable("sign_in_counts", {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});

/** The quota's ledger. It has no foreign key to documents, since an entry outlives its document. */
export const readings = pgTable(
  "readings",
  { ownerId: ownerId(), documentId: uuid().notNull(), attempt: integer().notNull(), periodStart: date().notNull() },
  (reading) => [
    primaryKey({ columns: [reading.ownerId, reading.documentId, reading.attempt] }),
    ownerOnly(reading.ownerId),
  ],
);

export const tombstones = pgTable("tombstones", { ownerId: ownerId(), id: uuid().notNull() }, (tombstone) => [
  primaryKey({ columns: [tombstone.ownerId, tombstone.id] }),
  ownerOnly(tombstone.ownerId),
]);

/** The writes that were carried out, by the id that their sender gave them. */
export const entries = pgTable("entries", { ownerId: ownerId(), id: text().notNull(), recordId: uuid() }, (entry) => [
  primaryKey({ columns: [entry.ownerId, entry.id] }),
  ownerOnly(entry.ownerId),
]);
