import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import { Worker } from "node:worker_threads";
import type { Patch } from "./sample";

export const CORES = Math.min(2, availableParallelism());

/** Takes one grey plane, which it gives to each of the model's three colours. */
export type Model = (patch: Patch) => Promise<Float32Array>;

// The runtime blocks the thread that calls it. As text, this needs no file of its own in a bundle.
const THREAD = `
  const { parentPort, workerData: { runtime, model, threads } } = require("node:worker_threads");
  const { InferenceSession, Tensor } = require(runtime);
  InferenceSession.create(model, {
    intraOpNumThreads: threads,
    logSeverityLevel: 3,
    // Each size of input is seen about once, so a memory plan for it would only pile up.
    enableMemPattern: false,
    // Otherwise one model's idle thread spins on the core that the next model needs.
    extra: { session: { force_spinning_stop: "1" } },
  }).then((session) => {
    parentPort.on("message", async ({ data, width, height }) => {
      const colours = new Float32Array(3 * data.length);
      for (const colour of [0, 1, 2]) colours.set(data, colour * data.length);
      const outputs = await session.run({ [session.inputNames[0]]: new Tensor(colours, [1, 3, height, width]) });
      parentPort.postMessage(outputs[session.outputNames[0]].data);
    });
    parentPort.postMessage("ready");
  });`;

interface Waiting {
  pixels: number;
  resolve(output: Float32Array): void;
  reject(error: Error): void;
}

/** One copy of a model on its own thread. It answers in the order in which it was asked. */
class ModelThread {
  readonly ready: Promise<unknown>;
  private readonly worker: Worker;
  private readonly waiting: Waiting[] = [];
  private failure?: Error;

  constructor(model: Uint8Array, threads: number) {
    const runtime = createRequire(import.meta.url).resolve("#onnxruntime");
    this.worker = new Worker(THREAD, { eval: true, execArgv: [], workerData: { runtime, model, threads } });
    this.ready = this.answer(0);
    this.worker.on("message", (output: Float32Array) => {
      this.waiting.shift()!.resolve(output);
      if (this.waiting.length === 0) this.worker.unref();
    });
    this.worker.on("error", (error: Error) => {
      this.failure = error;
      for (const { reject } of this.waiting.splice(0)) reject(error);
    });
  }

  get backlog() {
    return this.waiting.reduce((total, { pixels }) => total + pixels, 0);
  }

  run(patch: Patch) {
    if (this.failure) return Promise.reject(this.failure);
    this.worker.postMessage(patch);
    return this.answer(patch.data.length);
  }

  private answer(pixels: number) {
    this.worker.ref();
    return new Promise<Float32Array>((resolve, reject) => this.waiting.push({ pixels, resolve, reject }));
  }
}

/** Large inputs are best shared by the cores, in one copy. Small ones go almost twice as fast with a copy for each core. */
export async function startModel(file: Uint8Array, copies: number): Promise<Model> {
  const threads = Array.from({ length: copies }, () => new ModelThread(file, CORES / copies));
  await Promise.all(threads.map(({ ready }) => ready));
  return (patch) => threads.reduce((freest, thread) => (thread.backlog < freest.backlog ? thread : freest)).run(patch);
}
