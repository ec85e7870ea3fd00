import { reminderCompletionSchema, reminderCreateSchema, reminderEditSchema } from "@lab-tracker/core";
import { object } from "yup";
import type { Api } from "../http/api";
import { standingEdit } from "../records/edits";
import { recordRoutes } from "../records/routes";
import type { WriteScope } from "../records/writes";
import type { Services } from "../services";

/** Completing and reopening edit the same field, so the later of the two wins. */
const isLatestWord = async (scope: WriteScope, id: string) =>
  "completedAt" in (await standingEdit(scope, "reminders", id, { completedAt: null }));

export function reminderRoutes(api: Api, services: Services) {
  const routes = recordRoutes(api, services, "reminders");

  routes.create(reminderCreateSchema, (scope, input) => scope.run("createReminder", input));

  routes.edit(reminderEditSchema, async (scope, { id }, edit) =>
    scope.run("editReminder", { id, ...(await standingEdit(scope, "reminders", id, edit)) }),
  );

  routes.remove((scope, id) => scope.run("deleteReminder", { id }));

  const summary = "Mark it done, and make the next one if it repeats";
  routes.action("complete", summary, reminderCompletionSchema, async (scope, { id }, body) => {
    const completedAt = body.completedAt ?? new Date(Math.max(0, scope.editedAt)).toISOString();
    if (await isLatestWord(scope, id)) await scope.run("completeReminder", { id, completedAt });
  });

  routes.action("reopen", "Mark it not done", object(), async (scope, { id }) => {
    if (await isLatestWord(scope, id)) await scope.run("reopenReminder", { id });
  });
}
