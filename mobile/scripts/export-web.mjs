// Builds the web app: `node scripts/export-web.mjs [FOLDER]`.
import { Buffer } from "node:buffer";
import { execFileSync } from "node:child_process";
import { hash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const app = fileURLToPath(new URL("..", import.meta.url));
const out = resolve(process.argv[2] ?? join(app, "dist"));
const SERVICE_WORKER = "service-worker.js";

async function bundle() {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  execFileSync(process.execPath, [expo, "export", "--platform", "web", "--output-dir", out], {
    cwd: app,
    stdio: "inherit",
  });
  const names = await readdir(out, { recursive: true });
  return names
    .map((name) => name.replaceAll("\\", "/"))
    .filter((name) => /\.(html|js|css|ttf|png|webmanifest)$/.test(name));
}

/** Names the release in the service worker. A browser installs a worker anew whenever its bytes change. */
async function fillServiceWorker(names) {
  const files = names.filter((name) => name !== SERVICE_WORKER).sort();
  const contents = await Promise.all(files.map((name) => readFile(join(out, name))));
  const release = { id: hash("sha256", Buffer.concat(contents)), files: files.map((name) => `/${name}`) };
  const template = await readFile(join(out, SERVICE_WORKER), "utf8");
  await writeFile(
    join(out, SERVICE_WORKER),
    template.replace(/(?<=^const RELEASE = ).*/m, () => `${JSON.stringify(release)};`),
  );
}

/** Browsers ask for Brotli only over HTTPS, so gzip is there too. */
async function compress(name) {
  const path = join(out, name);
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}

const names = await bundle();
await fillServiceWorker(names);
await Promise.all(names.filter((name) => /^(_expo|assets)\/.*(js|css|ttf)$/.test(name)).map(compress));
