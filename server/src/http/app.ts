import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import Fastify, { LogController, type FastifyBaseLogger } from "fastify";
import { ApiError } from "../errors";
import type { Services } from "../services";
import { MEGABYTE } from "../settings";
import { trackRequests } from "./draining";
import { answerError } from "./error-answers";
import { parseJson, parseQuery, validateWithYup } from "./input";
import { apiRoutes } from "./routes";
import { WEB_POLICY, webApp } from "./web-app";

export function buildApp(services: Services) {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: 4 * MEGABYTE,
    // Enough for the largest report on a slow link.
    requestTimeout: 15 * 60_000,
    routerOptions: { querystringParser: parseQuery },
    frameworkErrors: answerError,
    return503OnClosing: false,
  });

  const drain = trackRequests(app.server);
  app.addHook("preClose", async () => drain());

  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, parseJson);
  // Some clients label a POST without a body as a form.
  app.addContentTypeParser("application/x-www-form-urlencoded", { parseAs: "string" }, parseJson);
  app.setValidatorCompiler(validateWithYup);
  app.setErrorHandler(answerError);

  // The route's pattern stands for the address, which can hold ids and keys.
  app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, "Answered");
  });

  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: WEB_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  if (settings.corsOrigins.length > 0) {
    app.register(cors, { origin: settings.corsOrigins, methods: ["GET", "POST", "PATCH", "DELETE"] });
  }
  app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false, threshold: 4096 });
  app.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: () => new ApiError(429, "too_many_requests", "Too many requests. Try again in a minute."),
  });
  // As the first hook, the limit also counts requests that have no session.
  app.after(() => void app.addHook("onRequest", app.rateLimit()));

  app.register((api) => apiRoutes(api, services), { prefix: "/api" });
  app.register(webApp, { folder: settings.webDir });
  return app;
}
