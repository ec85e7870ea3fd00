import type { AddressInfo } from "node:net";
import { hasCode } from "./errors";
import { buildApp } from "./http/app";
import { startBackground } from "./jobs/background";
import { OperatorError } from "./operator-error";
import { takeOrders } from "./operator/control";
import { openServices, type Parts } from "./services";
import type { Settings } from "./settings";

/** How long requests under way may take to finish once the server is asked to stop. */
const GRACE_MS = 10_000;

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer(settings: Settings, parts?: Parts) {
  const { host, port } = settings;
  const services = await openServices(settings, parts);
  const stopBackground = await startBackground(services);
  const stopOrders = services.database.embedded && (await takeOrders(services));
  const app = buildApp(services);

  async function close() {
    stopOrders?.();
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await Promise.all([app.close(), stopBackground()]);
    clearTimeout(deadline);
    await services.close();
  }

  try {
    await app.listen({ host, port });
  } catch (error) {
    await close();
    if (!hasCode(error, /^(EADDRINUSE|EADDRNOTAVAIL|EACCES|ENOTFOUND)$/)) throw error;
    throw new OperatorError(`Cannot listen on ${host}:${port}. Is it in use? Set HOST or PORT.`, { cause: error });
  }
  const url = `http://${host.includes(":") ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  return { url, app, services, close };
}
