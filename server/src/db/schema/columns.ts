import { sql } from "drizzle-orm";
import { customType, pgPolicy, type AnyPgColumn } from "drizzle-orm/pg-core";

/** A point in time, read and written as core writes it: ISO 8601 in UTC. */
export const moment = customType<{ data: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (text) => new Date(text as string).toISOString(),
});

/** The account whose handle runs the query. Null outside one. */
export const currentOwner = sql`nullif(current_setting('app.owner_id', true), '')::uuid`;

export const ownerOnly = (owner: AnyPgColumn) => pgPolicy("owner_only", { using: sql`${owner} = ${currentOwner}` });
