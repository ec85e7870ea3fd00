import { settleEdit, type Collection } from "@lab-tracker/core";
import { eq } from "drizzle-orm";
import { TABLES } from "./tables";
import type { WriteScope } from "./writes";

/** The part of an edit that no later edit has overtaken. Notes its time for the edits still to come. */
export async function standingEdit<Edit extends object>(
  { db, editedAt }: WriteScope,
  collection: Collection,
  id: string,
  edit: Edit,
) {
  const table = TABLES[collection];
  const [record] = await db.select({ times: table.editTimes }).from(table).where(eq(table.id, id));
  const settled = settleEdit(edit, editedAt, record?.times ?? {});
  await db.update(table).set({ editTimes: settled.times }).where(eq(table.id, id));
  return settled.edit;
}
