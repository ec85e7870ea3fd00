import { profileCreateSchema, profileEditSchema } from "@lab-tracker/core";
import type { Api } from "../http/api";
import { standingEdit } from "../records/edits";
import { recordRoutes } from "../records/routes";
import type { Services } from "../services";

export function profileRoutes(api: Api, services: Services) {
  const routes = recordRoutes(api, services, "profiles");

  routes.create(profileCreateSchema, (scope, input) =>
    scope.run("createProfile", { ...input, ownerId: scope.ownerId }),
  );

  routes.edit(profileEditSchema, async (scope, { id }, edit) =>
    scope.run("editProfile", { id, ...(await standingEdit(scope, "profiles", id, edit)) }),
  );

  routes.remove((scope, id) => scope.run("deleteProfile", { id }));
}
