import { fork, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import type { Socket } from "node:net";
import { pathToFileURL } from "node:url";
import { ReaderError } from "../errors";
import type { ReadOptions } from "../types";
import { OVER_MEMORY, type Reply, type Request, type Tasks } from "./protocol";

export interface Limits {
  /** For each page, or for a whole task that has no pages. */
  timeLimitMs: number;
  memoryLimitBytes: number;
  /** After this long without work the process ends, which gives all its memory back. */
  idleMs: number;
}

type Watching = Omit<ReadOptions, "locale">;

const cancelled = () => new ReaderError("cancelled", "The reading was cancelled.");

function startChild({ memoryLimitBytes }: Limits) {
  const { resolve } = createRequire(import.meta.url);
  const file = resolve("#reading-process");
  return fork(file, [String(memoryLimitBytes)], {
    execArgv: file.endsWith(".ts") ? ["--import", pathToFileURL(resolve("tsx")).href] : [],
    // It opens strangers' files, so it gets none of the server's settings and secrets.
    env: { OCR_MODELS_DIR: process.env.OCR_MODELS_DIR, TMPDIR: process.env.TMPDIR, MALLOC_ARENA_MAX: "2" },
    serialization: "advanced",
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
}

/** A child process that does one task at a time. It starts on demand, and is replaced when it fails or overruns. */
export class ReadingProcess {
  private child?: ChildProcess;
  private queue: Promise<unknown> = Promise.resolve();
  private idleTimer?: NodeJS.Timeout;
  private ending: Promise<unknown> = Promise.resolve();
  private readonly closing = new AbortController();

  constructor(private readonly limits: Limits) {}

  run<Task extends keyof Tasks>(request: Request<Task>, { signal, onPage }: Watching = {}) {
    const signals = signal ? [signal, this.closing.signal] : [this.closing.signal];
    return new Promise<Awaited<ReturnType<Tasks[Task]>>>((resolve, reject) => {
      const cancel = () => reject(cancelled());
      // A task that is still waiting for its turn is cancelled at once too.
      signal?.addEventListener("abort", cancel);
      this.queue = this.queue
        .then(() =>
          signals.some(({ aborted }) => aborted) ? Promise.reject(cancelled()) : this.perform(request, signals, onPage),
        )
        .then(resolve as (result: unknown) => void, reject)
        .finally(() => signal?.removeEventListener("abort", cancel));
    });
  }

  async close() {
    this.closing.abort();
    await this.queue;
    this.stop();
    await this.ending;
  }

  private start() {
    const child = startChild(this.limits);
    const forget = () => this.child === child && (this.child = undefined);
    child.on("error", forget).on("exit", forget);
    // While a task runs, its timer keeps the program alive. An idle process should not.
    for (const handle of [child, child.channel, child.stdout as Socket | null]) handle?.unref();
    return child;
  }

  private stop() {
    const { child } = this;
    this.child = undefined;
    clearTimeout(this.idleTimer);
    if (!child) return;
    child.ref();
    this.ending = new Promise((resolve) => child.once("exit", resolve).once("error", resolve).kill("SIGKILL"));
  }

  private perform(request: Request, signals: AbortSignal[], onPage: Watching["onPage"]) {
    clearTimeout(this.idleTimer);
    const child = (this.child ??= this.start());
    let cleanUp = () => {};
    return new Promise((resolve, reject) => {
      const fail = (error: ReaderError) => {
        this.stop();
        reject(error);
      };
      const timer = setTimeout(
        () => fail(new ReaderError("out_of_time", "This report took too long to read.")),
        this.limits.timeLimitMs,
      );
      const onAbort = () => fail(cancelled());
      const onEnd = () => fail(new ReaderError("reader_failed", "The reader stopped unexpectedly on this report."));
      const onOutput = (output: Buffer) =>
        output.includes(OVER_MEMORY) &&
        fail(new ReaderError("out_of_memory", "This report needs too much memory to read."));
      const onReply = (reply: Reply) => {
        if ("error" in reply) return reject(new ReaderError(reply.error.code, reply.error.message));
        if ("progress" in reply) {
          timer.refresh();
          return onPage?.(...reply.progress);
        }
        // What one large report left behind must not count against the next.
        if (reply.memoryBytes > 0.7 * this.limits.memoryLimitBytes) this.stop();
        resolve(reply.result);
      };
      child.on("message", onReply).on("close", onEnd).on("error", onEnd).stdout?.on("data", onOutput);
      for (const signal of signals) signal.addEventListener("abort", onAbort);
      cleanUp = () => {
        clearTimeout(timer);
        child.off("message", onReply).off("close", onEnd).off("error", onEnd).stdout?.off("data", onOutput);
        for (const signal of signals) signal.removeEventListener("abort", onAbort);
        this.idleTimer = setTimeout(() => this.stop(), this.limits.idleMs).unref();
      };
      // A send fails only when the process has ended, and its end says why.
      child.send(request, () => {});
    }).finally(() => cleanUp());
  }
}
