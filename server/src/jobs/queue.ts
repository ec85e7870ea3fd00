import { EventEmitter } from "node:events";
import PgBoss from "pg-boss";
import type { Database } from "../db/database";
import { ACCOUNT_ROLE, type OwnerScope } from "../db/owners";

export const QUEUE_NAMES = ["pdf-readings", "photo-readings", "pictures"] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** All that a job carries. */
export interface Task {
  ownerId: string;
  documentId: string;
  attempt: number;
}

export type Job = PgBoss.JobWithMetadata<Task>;
export type JobQueue = ReturnType<typeof createQueue>;

/** A job whose worker has not renewed it for this long goes to another. */
export const LEASE_SECONDS = 12;

// pg-boss never drops a job here: only its handler knows how to give up and leave the document in order.
const RETRIES = { retryLimit: 1_000_000, retryDelay: 1, retryBackoff: true, expireInSeconds: LEASE_SECONDS };

export function createQueue(database: Database) {
  const executeSql = <Row>(text: string, values?: unknown[]) =>
    database.use((connection) => connection.executeSql<Row>(text, values));
  const boss = new PgBoss({ db: { executeSql }, supervise: false, schedule: false });
  /** Emits a queue's name when this process adds to it, and "cancelled" when it removes jobs. */
  const events = new EventEmitter().setMaxListeners(0);
  const announceCancelled = () => events.emit("cancelled");

  return {
    events,

    async install() {
      await boss.start();
      for (const name of QUEUE_NAMES) await boss.createQueue(name);
      await executeSql(`
        grant usage on schema pgboss to ${ACCOUNT_ROLE};
        grant select on pgboss.queue to ${ACCOUNT_ROLE};
        grant select, insert, delete on pgboss.job to ${ACCOUNT_ROLE}`);
    },

    /** Each job that an account already has lowers its next one's priority, so that accounts take turns. */
    async add(scope: OwnerScope, name: QueueName, documentId: string, attempt = 0) {
      const { rows } = await scope.executeSql<{ waiting: number }>(
        "select coalesce(max(1 - priority), 0) as waiting from pgboss.job where name = $1 and data->>'ownerId' = $2",
        [name, scope.ownerId],
      );
      const task: Task = { ownerId: scope.ownerId, documentId, attempt };
      await boss.send(name, task, { ...RETRIES, priority: 0 - rows[0]!.waiting, db: scope });
      scope.afterCommit(() => events.emit(name));
    },

    /** Removes the account's jobs, or those of the given documents. A running one is stopped. */
    async cancel(scope: OwnerScope, documentIds?: string[]) {
      await scope.executeSql(
        `delete from pgboss.job
         where data->>'ownerId' = $1 and ($2::text[] is null or data->>'documentId' = any($2))`,
        [scope.ownerId, documentIds ?? null],
      );
      scope.afterCommit(announceCancelled);
    },

    async take(name: QueueName): Promise<Job | undefined> {
      return (await boss.fetch<Task>(name, { includeMetadata: true }))[0];
    },

    /** Extends the lease, which pg-boss counts from the start. False if the job was cancelled or went to another. */
    async renew({ name, id, retryCount }: Job) {
      const { rows } = await executeSql(
        `update pgboss.job set started_on = now()
         where name = $1 and id = $2 and retry_count = $3 and state = 'active' returning id`,
        [name, id, retryCount],
      );
      return rows.length > 0;
    },

    finish: ({ name, id }: Job) => boss.deleteJob(name, id),
    retryLater: ({ name, id }: Job) => boss.fail(name, id),

    /** Offers again the jobs whose workers have died. */
    reclaimExpired: () => boss.expire(),
    /** For a server that is the only one: whatever was running when it last stopped has no worker. */
    reclaimAll: () => executeSql("update pgboss.job set state = 'retry', start_after = created_on"),
  };
}
