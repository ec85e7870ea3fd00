import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { MAX_UPLOAD_BYTES } from "@lab-tracker/core";
import { createReader, ReaderError, type WarmableReader } from "../index";
import { fileTypeOf, PDF } from "../pages/file-type";
import { formatReading } from "./table";

const USAGE = `Usage: lab-tracker read [--json] [--locale en-US] FILE...

Reads the results in lab reports: PDFs, or JPEG, PNG, WebP or HEIC pictures. Nothing is stored or sent anywhere.

  --json          Print one line of JSON for each file, in place of a table
  --locale TAG    Settles the order of day and month where a report does not (default: this computer's)
  -h, --help      Show this text

The exit code is 1 if any file could not be read, and 2 for a mistake in the command.`;

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: "There is no such file.",
  EISDIR: "This is a folder, not a file.",
  EACCES: "You do not have permission to read this file.",
};

function parse(args: string[]) {
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      json: { type: "boolean", default: false },
      locale: { type: "string" },
      help: { type: "boolean", short: "h", default: false },
    },
  });
  if (files.length === 0 && !values.help) throw new Error("Name at least one file.");
  const tag = values.locale?.replace("_", "-") ?? new Intl.DateTimeFormat().resolvedOptions().locale;
  try {
    return { ...values, files, locale: new Intl.Locale(tag).toString() };
  } catch {
    throw new Error(`"${tag}" is not a locale. Write one like en-US or de-DE.`);
  }
}

async function readOne(reader: WarmableReader, file: string, locale: string, warmed: Set<boolean>) {
  // One byte past the limit is enough for the reader to refuse it.
  const bytes = await buffer(createReadStream(file, { end: MAX_UPLOAD_BYTES }));
  const ocr = fileTypeOf(bytes) !== PDF;
  if (!warmed.has(ocr)) await reader.warm({ ocr });
  warmed.add(ocr);
  const start = performance.now();
  const reading = await reader.read([bytes], { locale });
  return { ms: Math.round(performance.now() - start), ...reading };
}

function problemOf(error: unknown) {
  if (error instanceof ReaderError) return { error: error.message, code: error.code };
  const { code = "", message } = error as NodeJS.ErrnoException;
  return { error: FILE_PROBLEMS[code] ?? message, code: "unreadable_file" };
}

/** Runs `read` with these arguments, and gives its exit code. */
export async function readCommand(args: string[]): Promise<number> {
  let options;
  try {
    options = parse(args);
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    return 2;
  }
  if (options.help) {
    console.log(USAGE);
    return 0;
  }
  const reader = createReader();
  const warmed = new Set<boolean>();
  let exitCode = 0;
  for (const file of options.files) {
    try {
      const reading = await readOne(reader, file, options.locale, warmed);
      console.log(options.json ? JSON.stringify({ file, ...reading }) : formatReading(file, reading));
    } catch (error) {
      exitCode = 1;
      const problem = problemOf(error);
      if (options.json) console.log(JSON.stringify({ file, ...problem, rows: [] }));
      else console.error(`${file}: ${problem.error}`);
    }
  }
  await reader.close();
  return exitCode;
}
