import { sql, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Queries } from "./database";

// Lists travel as one parameter. One for each value is slow to build, and a statement holds only so many.

export const idList = (ids: string[]) => sql`${sql.param(ids)}::uuid[]`;

export const isAmong = (column: SQLWrapper, ids: string[]) => sql`${column} = any(${idList(ids)})`;

/** Writes the rows' named fields. With `replace`, a row whose owner and id exist is updated. */
export async function insertAll(
  db: Queries,
  table: PgTable,
  fields: string[],
  rows: object[],
  { replace = false } = {},
) {
  if (rows.length === 0) return;
  const names = fields.map(toSnakeCase);
  const columns = sql.raw(names.map((name) => `"${name}"`).join(", "));
  const values = (rows as Record<string, unknown>[]).map((row) =>
    Object.fromEntries(fields.map((field, index) => [names[index], row[field]])),
  );
  const updates = sql.raw(names.map((name) => `"${name}" = excluded."${name}"`).join(", "));
  await db.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(values)}::text::json)
    ${replace ? sql`on conflict (owner_id, id) do update set ${updates}` : undefined}`);
}
