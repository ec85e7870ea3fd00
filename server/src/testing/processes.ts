import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import type { SignedIn } from "@lab-tracker/core";
import { PACKAGE_DIR } from "../paths";
import { Client, until } from "./client";

/** Node's arguments for running the command line from source. */
export const fromSource = () => [
  "--import",
  pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href,
  join(PACKAGE_DIR, "server/src/cli/main.ts"),
];

/** The bundled command line, which starts several times quicker. */
export const BUILT = join(PACKAGE_DIR, "dist/server/lab-tracker.js");

/** Builds it if it is out of date. */
export function buildServer() {
  execFileSync(process.execPath, ["scripts/build.js", "server"], { cwd: PACKAGE_DIR });
}

export type Launched = ReturnType<typeof launch>;

/** Runs `lab-tracker` with these settings alone: it inherits none, and starts away from the project's .env. */
export function launch(args: string[], environment: Record<string, string> = {}, cwd = tmpdir()) {
  const child = spawn(process.execPath, args, { cwd, env: { PORT: "0", ...environment } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const ended = once(child, "close").then(([exitCode]) => ({ exitCode: exitCode as number | null, output }));

  const printed = (pattern: RegExp) =>
    until(
      () => {
        if (child.exitCode !== null) throw new Error(`It ended with: ${output}`);
        return pattern.exec(output);
      },
      { everyMs: 5 },
    );
  const url = async () => (await printed(/running at (\S+)/))[1]!;

  return {
    pid: child.pid!,
    ended,
    printed,
    url,
    output: () => output,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },

    /** With the code that a server without mail prints. */
    async signIn(email: string) {
      const api = new Client(await url());
      await api.post("/auth/code", { email });
      const [, code] = await printed(new RegExp(`code for ${email}: (\\d+)`));
      api.token = (await api.post<SignedIn>("/auth/verify", { email, code })).token;
      return api;
    },
  };
}
