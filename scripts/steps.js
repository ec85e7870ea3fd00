// Runs before anything is installed, so it imports only from Node.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/** Prints to standard error, which keeps the output of `npm run read` clean. */
export function run(commandLine, { cwd = root, env = {} } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, shell: true, stdio: ["ignore", 2, 2] };
  const { status } = spawnSync(commandLine, options);
  if (status !== 0) process.exit(status ?? 1);
}

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Calls `make` unless `output` was already made from these very inputs. */
export async function whenChanged({ label, inputs, output }, make) {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap((input) => filesUnder(join(root, input)))) {
    if (!file.includes(".test.")) hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest("hex");
  const stamp = join(root, "node_modules/.cache/steps", encodeURIComponent(output));
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;

  console.error(`${label}…`);
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
