import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { hasCode, unavailable } from "../errors";
import { DRIZZLE_OPTIONS, MIGRATIONS, refuseNewerSchema, type Connection, type Database } from "./database";

const MIGRATION_LOCK = 4310;
const CONNECTION_LOST = /^(08...|57P0.|ECONNRESET|EPIPE|ETIMEDOUT)$/;

function connectionOf(client: pg.PoolClient) {
  return {
    db: drizzle({ client, ...DRIZZLE_OPTIONS }),
    async executeSql<Row>(text: string, values?: unknown[]) {
      return { rows: [await client.query(text, values)].flat().flatMap(({ rows }) => rows as Row[]) };
    },
  } satisfies Connection;
}

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    application_name: "lab-tracker",
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A process that freezes inside a transaction must not keep an account locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A broken connection is an error event, which would end the process. Its next query fails, and the pool drops it.
  const broken = new WeakSet<pg.PoolClient>();
  pool.on("connect", (client) => client.on("error", () => broken.add(client)));
  pool.on("error", (_, client) => broken.add(client));

  async function use<Outcome>(work: (connection: ReturnType<typeof connectionOf>) => Promise<Outcome>) {
    const client = await pool.connect().catch((error) => Promise.reject(unavailable("database", error)));
    try {
      return await work(connectionOf(client));
    } catch (error) {
      if (hasCode(error, CONNECTION_LOST)) broken.add(client);
      throw broken.has(client) ? unavailable("database", error) : error;
    } finally {
      client.release(broken.has(client));
    }
  }

  return {
    use,
    transaction: (work) =>
      use(async (connection) => {
        await connection.executeSql("begin");
        try {
          const outcome = await work(connection);
          await connection.executeSql("commit");
          return outcome;
        } catch (error) {
          await connection.executeSql("rollback");
          throw error;
        }
      }),
    migrate: (setUp) =>
      use(async (connection) => {
        await connection.executeSql(`select pg_advisory_lock(${MIGRATION_LOCK})`);
        try {
          await migrate(connection.db, MIGRATIONS);
          await refuseNewerSchema(connection);
          await setUp();
        } finally {
          await connection.executeSql(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
        }
      }),
    close: () => pool.end(),
  };
}
