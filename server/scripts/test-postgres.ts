// Runs the server's tests on PostgreSQL and an S3 store, with the tests of several machines. Arguments go to Vitest.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { PACKAGE_DIR } from "../src/paths";
import { withSharedParts } from "./shared-parts";

const vitest = join(PACKAGE_DIR, "node_modules/vitest/vitest.mjs");
const args = [vitest, "run", "--config", "server/faults/vitest.config.ts", "--project", "postgres"];

process.exitCode = await withSharedParts(async () => {
  const [exitCode] = await once(
    spawn(process.execPath, [...args, ...process.argv.slice(2)], { cwd: PACKAGE_DIR, stdio: "inherit" }),
    "exit",
  );
  return exitCode ?? 1;
});
