import type { AddressInfo } from "node:net";
import { hasCode } from "./errors";
import { buildApp } from "./http/app";
import { startBackground } from "./jobs/background";
import { OperatorError } from "./operator-error";
import { takeOrders } from "./operator/control";
import { openServices, type Parts } from "./services";
import type { Settings } from "./settings";

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer(settings: Settings, parts?: Parts) {
  const { host, port } = settings;
  const services = await openServices(settings, parts);
  const stopBackground = await startBackground(services);
  const stopOrders = services.database.embedded && (await takeOrders(services));
  const app = buildApp(services);

  async function close() {
    stopOrders?.();
    await Promise.all([app.close(), stopBackground()]);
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
