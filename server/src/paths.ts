import { existsSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

/** The same walk serves the source tree and the bundle, which lie at different depths. */
function findPackage(folder: string): { root: string; version: string } {
  const file = join(folder, "package.json");
  const manifest = existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : {};
  if (manifest.name === "lab-results-tracker") return { root: folder, version: manifest.version };
  if (dirname(folder) === folder) throw new Error("The package.json of lab-results-tracker is missing.");
  return findPackage(dirname(folder));
}

const { root, version } = findPackage(dirname(fileURLToPath(import.meta.url)));

export const VERSION = version;
export const PACKAGE_DIR = root;
export const MIGRATIONS_DIR = join(root, "server", "migrations");
export const SAMPLES_DIR = join(root, "samples");
export const WEB_BUILD_DIR = join(root, "mobile", "dist");
export const EMPTY_DATABASE = join(MIGRATIONS_DIR, "empty-database.tar.br");
