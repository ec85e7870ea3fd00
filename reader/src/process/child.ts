import { Worker } from "node:worker_threads";
import { ReaderError } from "../errors";
import { OVER_MEMORY, type Reply, type Request } from "./protocol";
import { tasks } from "./tasks";

// PDFium and the OCR models block the main thread, so another one watches memory, and watches for the parent's death.
const WATCHDOG = `
  const { limitBytes, parent } = require("node:worker_threads").workerData;
  setInterval(() => {
    const over = process.memoryUsage.rss() > limitBytes;
    if (over) require("node:fs").writeSync(1, "${OVER_MEMORY}");
    if (over || process.ppid !== parent) process.kill(process.pid, "SIGKILL");
  }, 50);`;

const workerData = { limitBytes: Number(process.argv[2]), parent: process.ppid };
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData }).unref();

const reply = (message: Reply) => process.send!(message);

process.on("message", async ({ task, args }: Request) => {
  try {
    const result = await (tasks[task] as (...given: unknown[]) => Promise<unknown>)(...args);
    reply({ result, memoryBytes: process.memoryUsage.rss() });
  } catch (error) {
    if (error instanceof ReaderError) return reply({ error: { code: error.code, message: error.message } });
    // The message could quote the report, so the operator gets the kind of fault and its place alone.
    const { name, code, stack = "" } = error as NodeJS.ErrnoException;
    console.error(
      [`The reader failed: ${code ?? name}`, ...stack.split("\n").filter((line) => /^\s+at /.test(line))].join("\n"),
    );
    // A library that has thrown may be left in any state.
    process.exit(1);
  }
});
