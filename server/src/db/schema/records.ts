import {
  DOCUMENT_TYPES,
  EXTRACTION_STATUSES,
  PROFILE_KINDS,
  REMINDER_CATEGORIES,
  REPEATS,
  RESULT_STATUSES,
  SEXES,
  SPECIMENS,
  type Biomarker,
  type Box,
  type DocumentPage,
  type EditTimes,
} from "@lab-tracker/core";
import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { ownerId } from "./accounts";
import { moment, ownerOnly } from "./columns";

type Keys<Name extends string> = Record<Name, AnyPgColumn>;

// Phones choose ids, so an id is unique only within its account: no account can learn of or collide with another's.
const owned = () => ({
  ownerId: ownerId(),
  id: uuid().notNull(),
  editTimes: jsonb().$type<EditTimes>().notNull().default({}),
});

const ownedKeys = (record: Keys<"ownerId" | "id">) => [
  primaryKey({ columns: [record.ownerId, record.id] }),
  ownerOnly(record.ownerId),
];

const inProfile = () => ({ ...owned(), profileId: uuid().notNull() });

const profileKeys = (name: string, record: Keys<"ownerId" | "id" | "profileId">) => [
  ...ownedKeys(record),
  foreignKey({
    name: `${name}_profile`,
    columns: [record.ownerId, record.profileId],
    foreignColumns: [profiles.ownerId, profiles.id],
  }).onDelete("cascade"),
];

/** A link that cannot leave its account or its profile. */
const link = (
  name: string,
  record: Keys<"ownerId" | "profileId">,
  column: AnyPgColumn,
  target: Keys<"ownerId" | "profileId" | "id">,
) => [
  foreignKey({
    name,
    columns: [record.ownerId, column, record.profileId],
    foreignColumns: [target.ownerId, target.id, target.profileId],
  }),
  index(`${name}_index`).on(record.ownerId, column),
];

export const profiles = pgTable(
  "profiles",
  {
    ...owned(),
    name: text().notNull(),
    kind: text({ enum: PROFILE_KINDS }).notNull(),
    birthDate: date(),
    sex: text({ enum: SEXES }),
    species: text(),
    createdAt: moment().notNull(),
  },
  ownedKeys,
);

export const documents = pgTable(
  "documents",
  {
    ...inProfile(),
    type: text({ enum: DOCUMENT_TYPES }),
    title: text().notNull(),
    eventDate: date(),
    uploadedAt: moment().notNull(),
    note: text(),
    fileKeys: text().array().notNull(),
    mimeType: text(),
    pageCount: integer().notNull(),
    sizeBytes: integer().notNull(),
    pages: jsonb().$type<DocumentPage[]>().notNull(),
    contentHash: text(),
    locked: boolean().notNull(),
    extractionStatus: text({ enum: EXTRACTION_STATUSES }).notNull(),
    extractionError: text(),
    pagesRead: integer().notNull(),
    unreadPages: integer().array().notNull(),
    reportDate: date(),
    reportDateDoubt: text(),
    patientName: text(),
    savedAt: moment(),
    /** Counts the readings asked for. Only the latest may write. */
    readingAttempt: integer().notNull().default(0),
    readingLocale: text().notNull().default("en-US"),
  },
  (document) => [
    ...profileKeys("documents", document),
    unique("documents_in_profile").on(document.ownerId, document.id, document.profileId),
  ],
);

export const biomarkers = pgTable(
  "biomarkers",
  {
    ...inProfile(),
    name: text().notNull(),
    normalizedName: text().notNull(),
    aliases: text().array().notNull(),
    specimen: text({ enum: SPECIMENS }).notNull(),
    quantity: text().$type<Biomarker["quantity"]>().notNull(),
    defaultUnit: text().notNull(),
    loincCode: text(),
    formerIds: uuid().array().notNull(),
    createdAt: moment().notNull(),
  },
  (biomarker) => [
    ...profileKeys("biomarkers", biomarker),
    unique("biomarkers_in_profile").on(biomarker.ownerId, biomarker.id, biomarker.profileId),
    unique("biomarkers_identity").on(
      biomarker.ownerId,
      biomarker.profileId,
      biomarker.normalizedName,
      biomarker.specimen,
      biomarker.quantity,
    ),
  ],
);

export const results = pgTable(
  "results",
  {
    ...inProfile(),
    biomarkerId: uuid().notNull(),
    documentId: uuid(),
    value: doublePrecision(),
    valueText: text(),
    unit: text().notNull(),
    refLow: doublePrecision(),
    refHigh: doublePrecision(),
    takenOn: date().notNull(),
    status: text({ enum: RESULT_STATUSES }).notNull(),
    editedByUser: boolean().notNull(),
    page: integer(),
    box: jsonb().$type<Box>(),
    createdAt: moment().notNull(),
  },
  (result) => [
    ...profileKeys("results", result),
    ...link("results_biomarker", result, result.biomarkerId, biomarkers),
    ...link("results_document", result, result.documentId, documents),
  ],
);

export const reminders = pgTable(
  "reminders",
  {
    ...inProfile(),
    title: text().notNull(),
    category: text({ enum: REMINDER_CATEGORIES }).notNull(),
    dueAt: moment().notNull(),
    repeat: text({ enum: REPEATS }).notNull(),
    repeatMonths: integer(),
    linkedDocumentId: uuid(),
    linkedBiomarkerId: uuid(),
    completedAt: moment(),
    seriesId: uuid().notNull(),
    occurrence: integer().notNull(),
    anchorAt: moment().notNull(),
    timeZone: text().notNull(),
    createdAt: moment().notNull(),
  },
  (reminder) => [
    ...profileKeys("reminders", reminder),
    ...link("reminders_biomarker", reminder, reminder.linkedBiomarkerId, biomarkers),
    ...link("reminders_document", reminder, reminder.linkedDocumentId, documents),
  ],
);
