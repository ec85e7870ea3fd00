import { hash, randomBytes } from "node:crypto";
import type { SignedIn } from "@lab-tracker/core";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { USER_COLUMNS } from "../account/queries";
import { fromNow, type Database } from "../db/database";
import { instance, sessions, signInCodes, signInCounts, users } from "../db/schema";
import { signedOut } from "../errors";
import type { Services } from "../services";
import { isAllowed } from "./codes";

const DAY_SECONDS = 24 * 60 * 60;
const now = sql`now()`;

const hashToken = (token: string) => hash("sha256", token);

function sessionNamedBy(authorization = "") {
  const [, token] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
  if (!token) throw signedOut();
  return eq(sessions.tokenHash, hashToken(token));
}

/** Makes the account too, on a first visit. */
export function startSession({ database, settings }: Services, email: string): Promise<SignedIn> {
  const token = randomBytes(32).toString("base64url");
  return database.transaction(async ({ db }) => {
    const [user] = await db
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(USER_COLUMNS);
    const expiresAt = fromNow(settings.sessionDays * DAY_SECONDS);
    await db.insert(sessions).values({ tokenHash: hashToken(token), ownerId: user!.id, expiresAt });
    const [server] = await db.select().from(instance);
    return { token, user: user!, firstVisit: user!.disclaimerAcceptedAt === null, instanceId: server!.id };
  });
}

/** The account that a request speaks for. A session lasts for as long as it keeps being used. */
export function ownerOf({ database, settings }: Services, authorization?: string) {
  const named = sessionNamedBy(authorization);
  const lifetime = settings.sessionDays * DAY_SECONDS;
  return database.use(async ({ db }) => {
    const isDueRenewal = sql<boolean>`${sessions.expiresAt} < ${fromNow(lifetime - DAY_SECONDS / 2)}`;
    const [session] = await db
      .select({ ownerId: users.id, email: users.email, isDueRenewal })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.ownerId))
      .where(and(named, gt(sessions.expiresAt, now)));
    if (!session || !isAllowed(settings, session.email)) throw signedOut();
    if (session.isDueRenewal)
      await db
        .update(sessions)
        .set({ expiresAt: fromNow(lifetime) })
        .where(named);
    return session.ownerId;
  });
}

export async function endSession(database: Database, authorization?: string) {
  await database.use(({ db }) => db.delete(sessions).where(sessionNamedBy(authorization)));
}

export async function endAllSessions(database: Database, ownerId: string) {
  await database.use(({ db }) => db.delete(sessions).where(eq(sessions.ownerId, ownerId)));
}

export function forgetExpired(database: Database) {
  return database.use(async ({ db }) => {
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await db.delete(signInCounts).where(lt(signInCounts.resetsAt, now));
  });
}
