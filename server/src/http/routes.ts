import multipart from "@fastify/multipart";
import { accountRoutes } from "../account/routes";
import { authRoutes } from "../auth/routes";
import { ownerOf } from "../auth/sessions";
import { biomarkerRoutes } from "../biomarkers/routes";
import { sampleRoutes } from "../demo/routes";
import { documentRoutes } from "../documents/routes";
import { exportRoutes } from "../export/routes";
import { ensureRoom } from "../files/disk-space";
import { fileRoutes } from "../files/routes";
import { profileRoutes } from "../profiles/routes";
import { readingRoutes } from "../readings/routes";
import { reminderRoutes } from "../reminders/routes";
import { resultRoutes } from "../results/routes";
import type { Services } from "../services";
import type { Api } from "./api";
import { healthRoutes } from "./health";

const RESOURCES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  exportRoutes,
  profileRoutes,
  documentRoutes,
  readingRoutes,
  fileRoutes,
  biomarkerRoutes,
  resultRoutes,
  reminderRoutes,
  sampleRoutes,
];

export async function apiRoutes(api: Api, services: Services) {
  await api.register(multipart);
  api.decorateRequest("ownerId", "");

  api.addHook("onRequest", async (request, reply) => {
    // Nothing under /api is a page: opened as one, an original can neither run script nor load anything.
    reply.headers({ "cache-control": "no-store", "content-security-policy": "default-src 'none'; sandbox" });
    if (request.routeOptions.config.public) return;
    request.ownerId = await ownerOf(services, request.headers.authorization);
    const addsData = ["POST", "PATCH"].includes(request.method) && !request.url.startsWith("/api/auth/");
    if (addsData && services.database.embedded) await ensureRoom(services.settings.dataDir);
  });

  for (const addRoutes of RESOURCES) addRoutes(api, services);
}
