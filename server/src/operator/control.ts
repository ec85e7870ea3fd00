import { once } from "node:events";
import { mkdir, rm } from "node:fs/promises";
import { createServer, request, type IncomingMessage } from "node:http";
import { join, relative } from "node:path";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { Plan } from "@lab-tracker/core";
import { setPlan } from "../account/queries";
import { OperatorError } from "../operator-error";
import type { Services } from "../services";
import { backupStream } from "./backup";

// Only one process can open the embedded database, so the command line hands its orders to the server that has it.

export type Order = { name: "plan"; email: string; plan: Plan } | { name: "backup" };

/** A longer one would silently be cut short. */
const MAX_SOCKET_PATH = 100;

export async function obey(services: Services, order: Order): Promise<Readable> {
  if (order.name === "backup") return backupStream(services);
  const { email, plan } = order;
  if (await setPlan(services.database, email, plan)) return Readable.from([`${email} is now on the ${plan} plan.`]);
  throw new OperatorError(`No account has the address ${email}. It is made at the first sign-in.`);
}

function socketPathIn(dataDir: string) {
  const path = join(dataDir, "control", "socket");
  if (process.platform === "win32") return join("\\\\.\\pipe", path);
  const fitting = [path, relative("", path)].find((spelling) => Buffer.byteLength(spelling) <= MAX_SOCKET_PATH);
  if (!fitting) throw new OperatorError(`The path ${dataDir} is too long for a socket.`);
  return fitting;
}

/** Listens on a socket in a folder that only this user can enter. Returns a function that stops it. */
export async function takeOrders(services: Services) {
  const { settings, log } = services;
  const folder = join(settings.dataDir, "control");
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { mode: 0o700 });

  const server = createServer(async (incoming, response) => {
    try {
      await pipeline(await obey(services, JSON.parse(await text(incoming))), response);
    } catch (err) {
      if (!(err instanceof OperatorError)) log.error({ err }, "An operator's command failed");
      if (response.destroyed) return;
      response.writeHead(500).end(err instanceof OperatorError ? err.message : "It failed. See the server's log.");
    }
  });
  try {
    await once(server.listen(socketPathIn(settings.dataDir)), "listening");
  } catch (err) {
    log.warn({ err }, "No socket could be made in DATA_DIR, so plan and backup work only while the server is stopped");
  }
  return () => server.close().closeAllConnections();
}

export async function sendOrder(dataDir: string, order: Order): Promise<Readable> {
  const sent = request({ socketPath: socketPathIn(dataDir), method: "POST", agent: false }).end(JSON.stringify(order));
  const [response] = (await once(sent, "response").catch(() => {
    throw new OperatorError(`The server that uses ${dataDir} does not answer. Try again, or stop it first.`);
  })) as [IncomingMessage];
  if (response.statusCode !== 200) throw new OperatorError(await text(response));
  return response;
}
