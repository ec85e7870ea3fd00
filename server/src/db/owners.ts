import type { Connection, Database } from "./database";

export const ACCOUNT_ROLE = "lab_tracker_account";

/** A transaction in which row-level security shows and accepts one account's rows, and no others. */
export interface OwnerScope extends Connection {
  ownerId: string;
  /** When the transaction began, by the database's clock, which every server shares. */
  now: Date;
  /** Runs once the transaction has committed, before its outcome is returned. */
  afterCommit(action: () => unknown): void;
}

export type ScopedWork<Outcome> = (scope: OwnerScope) => Promise<Outcome>;
export type Owners = ReturnType<typeof createOwners>;

const ENTER = `select set_config('role', '${ACCOUNT_ROLE}', true), set_config('app.owner_id', $1, true),
  set_config('TimeZone', 'UTC', true), (extract(epoch from now()) * 1000)::float8 as now`;
const ENTER_ALONE = `${ENTER}, pg_advisory_xact_lock(hashtextextended($1, 0))`;

/** The only way to an account's records. */
export function createOwners(database: Database) {
  const enterWith =
    (statement: string) =>
    async <Outcome>(ownerId: string, work: ScopedWork<Outcome>) => {
      const actions = new Set<() => unknown>();
      const outcome = await database.transaction(async (connection) => {
        const { rows } = await connection.executeSql<{ now: number }>(statement, [ownerId]);
        return work({ ...connection, ownerId, now: new Date(rows[0]!.now), afterCommit: (add) => actions.add(add) });
      });
      for (const action of actions) await action();
      return outcome;
    };

  return {
    read: enterWith(ENTER),
    /** One account's writes take turns, so each sees all that came before it. */
    write: enterWith(ENTER_ALONE),
  };
}
