import type { Server } from "node:http";

/** How long requests under way may take to finish once the server is asked to stop. */
const GRACE_MS = 10_000;

/**
 * Returns a function that ends all connections as soon as no request is under way.
 * Node would otherwise wait for clients to hang up, which those that keep connections alive do not.
 */
export function trackRequests(server: Server) {
  let underWay = 0;
  let isDraining = false;
  const endIfIdle = () => isDraining && underWay === 0 && server.closeAllConnections();

  server.on("request", (_, response) => {
    underWay++;
    response.once("close", () => {
      underWay--;
      endIfIdle();
    });
  });

  return () => {
    isDraining = true;
    endIfIdle();
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  };
}
