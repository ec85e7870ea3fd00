import { pino, type DestinationStream } from "pino";
import { causesOf } from "./errors";
import type { Settings } from "./settings";

export type Log = ReturnType<typeof createLog>;

/** Messages can quote a query's parameters or a report, so an error is logged as its kinds, codes and call sites. */
function withoutMessages(error: unknown) {
  return causesOf(error).map(({ constructor, code, message, stack = "" }) => ({
    type: constructor.name,
    code,
    at: stack.replace(message, "").match(/(?<=^ {4}at ).*(?::\d+|<anonymous>)\)?$/gm),
  }));
}

export function createLog(level: Settings["logLevel"], destination?: DestinationStream) {
  const serializers = { err: withoutMessages, req: () => undefined, res: () => undefined };
  return pino({ level, base: { pid: process.pid }, serializers }, destination);
}
