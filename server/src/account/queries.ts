import type { Account, Plan } from "@lab-tracker/core";
import { eq } from "drizzle-orm";
import type { Database } from "../db/database";
import type { OwnerScope } from "../db/owners";
import { users } from "../db/schema";
import { signedOut } from "../errors";
import { subscriptionOf } from "../readings/quota";

const { id, email, createdAt, disclaimerAcceptedAt } = users;
export const USER_COLUMNS = { id, email, createdAt, disclaimerAcceptedAt };

export async function accountOf(scope: OwnerScope, defaultPlan: Plan): Promise<Account> {
  const [user] = await scope.db.select(USER_COLUMNS).from(users);
  if (!user) throw signedOut();
  return { ...user, subscription: await subscriptionOf(scope, defaultPlan) };
}

/** False if no account has that address. */
export async function setPlan(database: Database, address: string, plan: Plan) {
  const changed = await database.use(({ db }) =>
    db.update(users).set({ plan }).where(eq(users.email, address)).returning({ id }),
  );
  return changed.length > 0;
}
