import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Node's arguments for `lab-tracker`. */
const LAB_TRACKER = ["dist/server/lab-tracker.js"];

type Settings = Record<string, string>;

/** The real demo server in a process of its own, on a free port and an empty data folder. */
export class DemoServer {
  url = "";
  private child?: ChildProcess;

  private constructor(
    readonly dataDir: string,
    private readonly settings: Settings,
  ) {}

  static async start(settings: Settings = {}) {
    const server = new DemoServer(await mkdtemp(join(tmpdir(), "lab-tracker-e2e-")), settings);
    await server.restart();
    return server;
  }

  /** Keeps the port and the data. The settings, such as `{ READER: "failing" }`, last until the next restart. */
  async restart(settings: Settings = {}) {
    await this.stop();
    const PORT = this.url ? new URL(this.url).port : "0";
    const env = { ...process.env, ...this.settings, ...settings, PORT, DEMO_DIR: this.dataDir };
    const child = spawn(process.execPath, [...LAB_TRACKER, "demo"], {
      cwd: ROOT,
      env,
      stdio: ["ignore", "pipe", "inherit"],
    });
    this.child = child;
    this.url = await new Promise((resolve, reject) => {
      child.once("exit", () => reject(new Error("The demo server did not start.")));
      createInterface(child.stdout).on("line", (line) => {
        const url = /running at (\S+)/.exec(line)?.[1];
        if (url) resolve(url);
      });
    });
  }

  async stop() {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill();
    await once(child, "exit");
  }

  async dispose() {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
