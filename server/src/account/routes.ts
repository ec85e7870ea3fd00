import { accountEditSchema } from "@lab-tracker/core";
import { isNull } from "drizzle-orm";
import { users } from "../db/schema";
import type { Api } from "../http/api";
import type { Services } from "../services";
import { accountOf } from "./queries";

export function accountRoutes(api: Api, { owners, settings, queue, keeper }: Services) {
  api.get("/account", { schema: { summary: "Get the account and its quota", answer: "Account" } }, ({ ownerId }) =>
    owners.read(ownerId, (scope) => accountOf(scope, settings.defaultPlan)),
  );

  api.patch(
    "/account",
    { schema: { summary: "Accept the notice. The first time stands", body: accountEditSchema, answer: "Account" } },
    ({ ownerId, body }) =>
      owners.write(ownerId, async (scope) => {
        if (body.disclaimerAcceptedAt) await scope.db.update(users).set(body).where(isNull(users.disclaimerAcceptedAt));
        return accountOf(scope, settings.defaultPlan);
      }),
  );

  api.delete(
    "/account",
    { schema: { summary: "Delete the account with all its records, files and sessions", status: 204 } },
    async ({ ownerId }, reply) => {
      await owners.write(ownerId, async (scope) => {
        await queue.cancel(scope);
        await scope.db.delete(users);
        scope.afterCommit(keeper.sweep);
      });
      return reply.status(204).send();
    },
  );
}
