import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test, vi } from "vitest";
import { drawTable, pdfOf } from "../pages/test-files";
import { readCommand } from "./read-command";

const folder = await mkdtemp(join(tmpdir(), "read-command-"));
afterAll(() => rm(folder, { recursive: true }));
const [report, empty, missing] = ["report.jpg", "empty.pdf", "missing.pdf"].map((name) => join(folder, name));
await writeFile(report, await pdfOf(drawTable));
await writeFile(empty, "");

async function run(...args) {
  const [out, errors] = ["log", "error"].map((method) => vi.spyOn(console, method).mockImplementation(() => {}));
  const exitCode = await readCommand(args);
  const printed = { exitCode, out: out.mock.calls.flat(), errors: errors.mock.calls.flat() };
  vi.restoreAllMocks();
  return printed;
}

test("prints a table", async () => {
  const { exitCode, out } = await run(report);
  expect(exitCode).toBe(0);
  expect(out[0]).toMatch(/Haemoglobin +13\.6 +g\/dL +12 to 15\.5/);
  expect(out[0]).toMatch(/Troponin +<0\.01 +ng\/mL +< 0\.04/);
});

test("prints a line of JSON for each file, and goes on after those that fail", async () => {
  const { exitCode, out } = await run("--json", "--locale", "de_DE", missing, empty, folder, report);
  expect(exitCode).toBe(1);
  expect(out.map((line) => JSON.parse(line))).toMatchObject([
    { file: missing, error: "There is no such file.", rows: [] },
    { file: empty, code: "empty_file" },
    { file: folder, error: "This is a folder, not a file." },
    { file: report, ms: expect.any(Number), rows: { length: 6 } },
  ]);
});

test.each([[[]], [["--jsn", report]], [["--locale", "!", report]]])("explains the mistake in %j", async (args) => {
  expect(await run(...args)).toMatchObject({ exitCode: 2, out: [], errors: [expect.stringContaining("Usage:")] });
});

test("has help", async () =>
  expect(await run("--help")).toMatchObject({ exitCode: 0, out: [expect.stringContaining("--locale")] }));
