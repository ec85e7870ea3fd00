import {
  choiceField,
  documentCreateSchema,
  documentEditSchema,
  documentMoveSchema,
  unlockSchema,
} from "@lab-tracker/core";
import { object } from "yup";
import { idParams, type Api } from "../http/api";
import { withRows } from "../readings/rows";
import { standingEdit } from "../records/edits";
import { liveRecord } from "../records/queries";
import { recordRoutes } from "../records/routes";
import type { Services } from "../services";
import { uploadedFiles } from "./multipart";
import { replaceOriginals, unlockOriginal } from "./originals";

export function documentRoutes(api: Api, services: Services) {
  const routes = recordRoutes(api, services, "documents", withRows);

  routes.create(documentCreateSchema, (scope, input) => scope.run("createDocument", input));

  routes.edit(documentEditSchema, async (scope, { id }, { moveResults, ...edit }) =>
    scope.run("editDocument", { id, moveResults, ...(await standingEdit(scope, "documents", id, edit)) }),
  );

  routes.remove(
    (scope, id, { results }) => scope.run("deleteDocument", { id, keepResults: results !== "delete" }),
    object({ results: choiceField(["keep", "delete"]) }),
  );

  routes.action("discard", "End the review without results", object(), (scope, { id }) =>
    scope.run("discardReview", { id }),
  );

  routes.action("move", "Move it to another profile", documentMoveSchema, async (scope, { id }, move) => {
    await liveRecord(scope, "profiles", move.profileId);
    const { profileId } = await standingEdit(scope, "documents", id, move);
    if (profileId) await scope.run("moveDocument", { id, profileId });
  });

  const current = (ownerId: string, id: string) =>
    services.owners.read(ownerId, async (scope) => withRows(scope, await liveRecord(scope, "documents", id)));
  const shared = { params: idParams, answer: "DocumentWithRows" };

  api.post(
    "/documents/:id/files",
    { schema: { ...shared, summary: "Upload the originals: one PDF, or a picture for each page" } },
    async (request) => {
      const { ownerId, params } = request;
      await current(ownerId, params.id);
      await replaceOriginals(services, ownerId, params.id, await uploadedFiles(request));
      return current(ownerId, params.id);
    },
  );

  api.post(
    "/documents/:id/unlock",
    { schema: { ...shared, summary: "Open a locked PDF with its password", body: unlockSchema } },
    async ({ ownerId, params, body }) => {
      await unlockOriginal(services, ownerId, params.id, body.password);
      return current(ownerId, params.id);
    },
  );
}
