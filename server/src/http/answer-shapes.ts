import { PLANS } from "@lab-tracker/core";
import type { PgColumn } from "drizzle-orm/pg-core";
import { USER_COLUMNS } from "../account/queries";
import { ROW_COLUMNS } from "../readings/rows";
import { COLUMNS } from "../records/tables";

const [text, integer, number, flag] = ["string", "integer", "number", "boolean"].map((type) => ({ type }));
const [id, date, moment] = ["uuid", "date", "date-time"].map((format) => ({ type: "string", format }));

const listOf = (items: unknown) => ({ type: "array", items });
const shape = (properties: object) => ({ type: "object", properties, required: Object.keys(properties) });
const orNull = (schema: unknown) => ({ anyOf: [schema, { type: "null" }] });

/** A shape by its name, or a list of them as "Name[]". */
export function named(name: string): object {
  return name.endsWith("[]") ? listOf(named(name.slice(0, -2))) : { $ref: `#/components/schemas/${name}` };
}

const SQL_TYPES: Record<string, unknown> = {
  text,
  integer,
  "double precision": number,
  boolean: flag,
  uuid: id,
  date,
  "timestamp (3) with time zone": moment,
};

const JSON_FIELDS: Record<string, unknown> = {
  box: shape({ x: number, y: number, width: number, height: number }),
  pages: listOf(shape({ key: text, width: integer, height: integer })),
  doubts: listOf(shape({ field: text, reason: text })),
};

function fieldsOf(columns: Record<string, PgColumn>) {
  const fields = Object.entries(columns).map(([name, column]) => {
    const sqlType = column.getSQLType();
    const item = column.enumValues ? { ...text, enum: column.enumValues } : SQL_TYPES[sqlType.replace("[]", "")];
    const schema = JSON_FIELDS[name] ?? (sqlType.endsWith("[]") ? listOf(item) : item);
    return [name, column.notNull ? schema : orNull(schema)];
  });
  return Object.fromEntries(fields);
}

/** What the routes answer with, as JSON Schema. Records are described by the columns that they are read from. */
export const ANSWER_SHAPES = {
  Profile: shape(fieldsOf(COLUMNS.profiles)),
  Document: shape(fieldsOf(COLUMNS.documents)),
  DocumentWithRows: { allOf: [named("Document"), shape({ rows: named("ExtractedRow[]") })] },
  ExtractedRow: shape({ ...fieldsOf(ROW_COLUMNS), matchedBiomarkerId: orNull(id), include: flag }),
  Biomarker: shape(fieldsOf(COLUMNS.biomarkers)),
  Result: shape(fieldsOf(COLUMNS.results)),
  Reminder: shape(fieldsOf(COLUMNS.reminders)),
  Saved: shape({ results: named("Result[]"), biomarkers: named("Biomarker[]") }),
  User: shape(fieldsOf(USER_COLUMNS)),
  Account: { allOf: [named("User"), shape({ subscription: named("Subscription") })] },
  Subscription: shape({
    userId: id,
    plan: { ...text, enum: PLANS },
    extractionsThisMonth: integer,
    extractionsLeft: orNull(integer),
    periodStart: date,
    resetsOn: date,
  }),
  CodeSent: shape({ delivery: { ...text, enum: ["mail", "terminal", "demo"] } }),
  SignedIn: shape({ token: text, firstVisit: flag, user: named("User"), instanceId: id }),
  Sample: shape({ name: text, title: text, mimeType: text }),
  Health: shape({ status: text }),
  Error: {
    ...shape({ code: text, message: text, fields: { type: "object", additionalProperties: text } }),
    required: ["code", "message"],
  },
};
