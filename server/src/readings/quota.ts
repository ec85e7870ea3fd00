import { FREE_READINGS_PER_MONTH, type Plan, type Subscription } from "@lab-tracker/core";
import { and, eq, exists, inArray } from "drizzle-orm";
import { isAmong } from "../db/bulk";
import type { OwnerScope } from "../db/owners";
import { documents, readings, users } from "../db/schema";
import { ApiError } from "../errors";

export const BEING_READ = ["queued", "processing"] as const;

const firstOfMonth = (now: Date, monthsAhead = 0) =>
  new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthsAhead)).toISOString().slice(0, 10);

export async function subscriptionOf({ db, ownerId, now }: OwnerScope, defaultPlan: Plan): Promise<Subscription> {
  const periodStart = firstOfMonth(now);
  const [user] = await db
    .select({ plan: users.plan, used: db.$count(readings, eq(readings.periodStart, periodStart)) })
    .from(users);
  const [plan, used] = [user?.plan ?? defaultPlan, user?.used ?? 0];
  return {
    userId: ownerId,
    plan,
    extractionsThisMonth: used,
    periodStart,
    extractionsLeft: plan === "free" ? Math.max(0, FREE_READINGS_PER_MONTH - used) : null,
    resetsOn: firstOfMonth(now, 1),
  };
}

/** Needs the account's write lock, so that two starts cannot both take the last reading. */
export async function reserveReading(scope: OwnerScope, defaultPlan: Plan, documentId: string, attempt: number) {
  const { extractionsLeft, periodStart } = await subscriptionOf(scope, defaultPlan);
  if (extractionsLeft === 0) {
    const message = `The free plan reads ${FREE_READINGS_PER_MONTH} reports a month, and this month's are used. You can enter the results by hand, or read this report next month.`;
    throw new ApiError(402, "quota_reached", message);
  }
  await scope.db.insert(readings).values({ documentId, attempt, periodStart });
}

/** Gives back what was reserved for these documents' readings that have not ended. A finished one stays counted. */
export async function giveBackReadings({ db }: OwnerScope, documentIds: string[]) {
  const unfinished = db
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(documents.id, readings.documentId),
        eq(documents.readingAttempt, readings.attempt),
        inArray(documents.extractionStatus, BEING_READ),
      ),
    );
  await db.delete(readings).where(and(isAmong(readings.documentId, documentIds), exists(unfinished)));
}
