import {
  Refusal,
  runCommand,
  type Changes,
  type CommandContext,
  type CommandInput,
  type CommandName,
} from "@lab-tracker/core";
import { sql } from "drizzle-orm";
import { idList, insertAll, isAmong } from "../db/bulk";
import type { OwnerScope } from "../db/owners";
import { tombstones } from "../db/schema";
import { giveBackReadings } from "../readings/quota";
import type { Services } from "../services";
import { deletedAmong } from "./queries";
import { loadSlice } from "./slices";
import { COLUMNS, TABLES } from "./tables";

// These orders satisfy the foreign keys. Documents are written last: one moves only after its links are cleared.
const WRITE_ORDER = ["profiles", "biomarkers", "results", "reminders", "documents"] as const;
const REMOVAL_ORDER = ["results", "reminders", "biomarkers", "documents", "profiles"] as const;

function changesOrRefusal(decide: () => Changes) {
  try {
    return decide();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/**
 * Only the command knows which ids it will ask about. So it runs as if none were deleted, the ids that it asked about
 * are looked up, and it runs again if one was.
 */
async function withTombstones(scope: OwnerScope, decide: (context: CommandContext) => Changes) {
  const gone = new Set<string>();
  for (;;) {
    const asked = new Set<string>();
    const wasDeleted = (id: string) => {
      if (!gone.has(id)) asked.add(id);
      return gone.has(id);
    };
    const outcome = changesOrRefusal(() => decide({ now: scope.now.toISOString(), wasDeleted }));
    const found = await deletedAmong(scope, [...asked]);
    for (const id of found) gone.add(id);
    if (found.length > 0) continue;
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }
}

async function storeChanges({ queue, keeper }: Services, scope: OwnerScope, { put = {}, remove = {} }: Changes) {
  const { db } = scope;
  for (const collection of WRITE_ORDER) {
    await insertAll(db, TABLES[collection], Object.keys(COLUMNS[collection]), put[collection] ?? [], { replace: true });
  }
  if (remove.documents?.length) {
    await giveBackReadings(scope, remove.documents);
    await queue.cancel(scope, remove.documents);
    scope.afterCommit(keeper.sweep);
  }
  for (const collection of REMOVAL_ORDER) {
    const [table, ids] = [TABLES[collection], remove[collection]];
    if (!ids?.length) continue;
    await db.delete(table).where(isAmong(table.id, ids));
    await db.execute(sql`insert into ${tombstones} (id) select unnest(${idList(ids)}) on conflict do nothing`);
  }
}

/** Runs one of core's commands on the records that it needs, and stores what it changed. */
export async function carryOut<Name extends CommandName>(
  services: Services,
  scope: OwnerScope,
  name: Name,
  input: CommandInput<Name>,
) {
  const records = await loadSlice(scope, name, input);
  await storeChanges(
    services,
    scope,
    await withTombstones(scope, (context) => runCommand(name, records, input, context)),
  );
}
