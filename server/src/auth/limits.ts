import { hash } from "node:crypto";
import { inArray, sql } from "drizzle-orm";
import { fromNow, type Database } from "../db/database";
import { signInCounts } from "../db/schema";
import { ApiError } from "../errors";

export const SIGN_IN_LIMITS = {
  codesForAddress: { max: 5, minutes: 15 },
  dailyCodesForAddress: { max: 20, minutes: 24 * 60 },
  codesForClient: { max: 60, minutes: 15 },
  triesForClient: { max: 120, minutes: 15 },
};

/** Whom each limit is counted against: an e-mail address, or a client's network address. */
type Subjects = Partial<Record<keyof typeof SIGN_IN_LIMITS, string>>;

const limitsOf = (subjects: Subjects) =>
  Object.entries(subjects).map(([name, subject]) => ({
    ...SIGN_IN_LIMITS[name as keyof Subjects],
    key: hash("sha256", `${name} ${subject}`),
  }));

function tooMany(seconds: number) {
  const minutes = Math.ceil(seconds / 60);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : "a minute";
  return new ApiError(429, "too_many_requests", `Too many sign-in attempts. Try again in ${wait}.`, {
    retryAfterSeconds: seconds,
  });
}

/** Counts one attempt against all of the limits, or refuses it and counts it against none. */
export function countAttempt(database: Database, subjects: Subjects) {
  const { count, resetsAt } = signInCounts;
  return database.transaction(async ({ db }) => {
    for (const { key, max, minutes } of limitsOf(subjects)) {
      const [counted] = await db
        .insert(signInCounts)
        .values({ key, count: 1, resetsAt: fromNow(minutes * 60) })
        .onConflictDoUpdate({
          target: signInCounts.key,
          set: {
            count: sql`case when ${resetsAt} > now() then ${count} + 1 else 1 end`,
            resetsAt: sql`case when ${resetsAt} > now() then ${resetsAt} else excluded.resets_at end`,
          },
        })
        .returning({ count, secondsLeft: sql<number>`ceil(extract(epoch from ${resetsAt} - now()))::int` });
      if (counted!.count > max) throw tooMany(counted!.secondsLeft);
    }
  });
}

/** Takes back an attempt that failed through no fault of the user's. */
export async function uncountAttempt(database: Database, subjects: Subjects) {
  const keys = limitsOf(subjects).map(({ key }) => key);
  await database.use(({ db }) =>
    db
      .update(signInCounts)
      .set({ count: sql`${signInCounts.count} - 1` })
      .where(inArray(signInCounts.key, keys)),
  );
}
