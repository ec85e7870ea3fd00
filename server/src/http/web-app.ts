import { existsSync } from "node:fs";
import { join } from "node:path";
import serveStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { ApiError, notFound } from "../errors";

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** The web build loads nothing from elsewhere. React Native Web writes styles inline, and shows files as blobs. */
export const WEB_POLICY = {
  "default-src": ["'self'"],
  "style-src": ["'self'", "'unsafe-inline'"],
  "img-src": ["'self'", "blob:", "data:"],
  "font-src": ["'self'", "data:"],
  "connect-src": ["'self'", "blob:", "data:"],
  "object-src": ["'none'"],
  "base-uri": ["'none'"],
  "form-action": ["'self'"],
  "frame-ancestors": ["'none'"],
};

export async function webApp(app: FastifyInstance, { folder }: { folder: string }) {
  await app.register(serveStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    // Expo names assets after their path, which can hold a dot folder.
    dotfiles: "allow",
    setHeaders(response, path) {
      response.setHeader("cache-control", CONTENT_HASH.test(path) ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  // The app has one page, which routes by itself. A missing file stays missing, lest the page be cached as a script.
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      ["GET", "HEAD"].includes(request.method) && !/^[^?]*\.\w+(\?|$)|^\/(api|_expo|assets)([/?]|$)/.test(request.url);
    if (!isPage) throw notFound("address");
    if (existsSync(join(folder, "index.html"))) return reply.sendFile("index.html");
    throw new ApiError(404, "not_found", "The web app is not built. The API is under /api.");
  });
}
