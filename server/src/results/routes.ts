import { resultCreateSchema, resultEditSchema, saveSchema } from "@lab-tracker/core";
import type { Api } from "../http/api";
import { standingEdit } from "../records/edits";
import { liveRecord } from "../records/queries";
import { recordRoutes } from "../records/routes";
import { writeOnce } from "../records/writes";
import type { Services } from "../services";
import { save, savedRecords } from "./save";

export function resultRoutes(api: Api, services: Services) {
  const routes = recordRoutes(api, services, "results");

  routes.create(resultCreateSchema, async (scope, input) => {
    await liveRecord(scope, "biomarkers", input.biomarkerId);
    await scope.run("createResult", input);
  });

  routes.edit(resultEditSchema, async (scope, { id }, edit) =>
    scope.run("editResult", { id, ...(await standingEdit(scope, "results", id, edit)) }),
  );

  routes.remove((scope, id) => scope.run("deleteResult", { id }));

  const schema = { summary: "Save checked rows as results, all or none", body: saveSchema, answer: "Saved" };
  api.post("/results/save", { schema }, (request) =>
    writeOnce(services, request, {
      change: (scope) => save(scope, request.body),
      answer: (scope) => savedRecords(scope, request.body.rows),
    }),
  );
}
