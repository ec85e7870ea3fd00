import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIR } from "../paths";

export type Queries = PgDatabase<PgQueryResultHKT>;

export interface Connection {
  db: Queries;
  /** SQL as text, for pg-boss and its tables. Without values it may hold several statements. */
  executeSql<Row>(text: string, values?: unknown[]): Promise<{ rows: Row[] }>;
}

export type Work<Outcome> = (connection: Connection) => Promise<Outcome>;

/** For the server's own tables. An account's records are reached through `owners.ts`. */
export interface Database {
  /** Never call `use` or `transaction` from inside a transaction: the embedded database has one connection. */
  use<Outcome>(work: Work<Outcome>): Promise<Outcome>;
  transaction<Outcome>(work: Work<Outcome>): Promise<Outcome>;
  /** Applies the migrations and then `setUp`, while no other process does. */
  migrate(setUp: () => Promise<void>): Promise<void>;
  /** Present when the database lives in this process, which is then the only one. */
  embedded?: {
    /** Checkpoints and vacuums, as a PostgreSQL server would by itself. */
    maintain(): Promise<void>;
    /** The database's folder as a tar file, with what `work` read at that same instant. */
    dump<Outcome>(work: Work<Outcome>): Promise<{ tar: Buffer; outcome: Outcome }>;
  };
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** An older release would misread, and might damage, what a newer one has migrated. */
export async function refuseNewerSchema({ executeSql }: Connection) {
  const { rows } = await executeSql<{ applied: number }>(
    "select count(*)::int as applied from drizzle.__drizzle_migrations",
  );
  if ((rows[0]?.applied ?? 0) > readMigrationFiles(MIGRATIONS).length) {
    throw new OperatorError("This database was last used by a newer release. Upgrade, or restore an older backup.");
  }
}

export const fromNow = (seconds: number) => sql<string>`now() + make_interval(secs => ${seconds})`;
