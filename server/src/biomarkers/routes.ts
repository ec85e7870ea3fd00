import { biomarkerCreateSchema, biomarkerEditSchema, biomarkerMergeSchema } from "@lab-tracker/core";
import type { Api } from "../http/api";
import { standingEdit } from "../records/edits";
import { liveRecord } from "../records/queries";
import { recordRoutes } from "../records/routes";
import type { Services } from "../services";

export function biomarkerRoutes(api: Api, services: Services) {
  const routes = recordRoutes(api, services, "biomarkers");

  routes.create(biomarkerCreateSchema, (scope, input) => scope.run("createBiomarker", input));

  // Aliases merge as a set, so even an old edit adds its own.
  routes.edit(biomarkerEditSchema, async (scope, { id }, { aliases, ...edit }) =>
    scope.run("editBiomarker", { id, aliases, ...(await standingEdit(scope, "biomarkers", id, edit)) }),
  );

  routes.remove((scope, id) => scope.run("deleteBiomarker", { id }));

  routes.action(
    "merge",
    "Merge it into another, which is the answer",
    biomarkerMergeSchema,
    async (scope, { id }, body) => {
      const target = await liveRecord(scope, "biomarkers", body.intoId);
      await scope.run("mergeBiomarkers", { id, intoId: target.id });
    },
  );
}
