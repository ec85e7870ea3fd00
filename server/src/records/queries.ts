import type { Collection, RecordTypes } from "@lab-tracker/core";
import { eq, sql, type SQL } from "drizzle-orm";
import { idList, isAmong } from "../db/bulk";
import type { OwnerScope } from "../db/owners";
import { biomarkers, documents, profiles, tombstones } from "../db/schema";
import { deleted, notFound } from "../errors";
import { COLUMNS, nounOf, TABLES } from "./tables";

export function withIds(collection: Collection, ...given: (string | null | undefined)[]) {
  const ids = given.filter((id) => typeof id === "string");
  const own = isAmong(TABLES[collection].id, ids);
  return collection === "biomarkers" ? sql`(${own} or ${biomarkers.formerIds} && ${idList(ids)})` : own;
}

export const inProfile = (collection: Collection, profileId: string) =>
  eq(collection === "profiles" ? profiles.id : TABLES[collection].profileId, profileId);

/** Oldest first. */
export async function selectRecords<C extends Collection>({ db }: OwnerScope, collection: C, where?: SQL) {
  const table = TABLES[collection as Collection];
  const made = "createdAt" in table ? table.createdAt : documents.uploadedAt;
  const rows = await db.select(COLUMNS[collection]).from(table).where(where).orderBy(made, table.id);
  return rows as unknown as RecordTypes[C][];
}

export const listRecords = <C extends Collection>(scope: OwnerScope, collection: C, profileId?: string) =>
  selectRecords(scope, collection, profileId ? inProfile(collection, profileId) : undefined);

/** A biomarker's former id is followed. */
export async function findRecord<C extends Collection>(scope: OwnerScope, collection: C, id: string) {
  return (await selectRecords(scope, collection, withIds(collection, id))).at(0);
}

export async function deletedAmong({ db }: OwnerScope, ids: string[]) {
  if (ids.length === 0) return [];
  const found = await db.select({ id: tombstones.id }).from(tombstones).where(isAmong(tombstones.id, ids));
  return found.map(({ id }) => id);
}

export const wasDeleted = async (scope: OwnerScope, id: string) => (await deletedAmong(scope, [id])).length > 0;

/** The record that a write needs. Its sender learns whether it was deleted or never existed. */
export async function liveRecord<C extends Collection>(scope: OwnerScope, collection: C, id: string) {
  const record = await findRecord(scope, collection, id);
  if (record) return record;
  throw ((await wasDeleted(scope, id)) ? deleted : notFound)(nounOf(collection));
}
