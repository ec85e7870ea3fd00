import { subscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { afterEach, expect, test } from "vitest";
import { createReader } from ".";
import { drawTable, pdfOf, photoOf, ROWS } from "./pages/test-files";

const pdf = await pdfOf(drawTable);
const photo = await (await photoOf(pdf)).jpeg().toBuffer();
const longReport = Array(10).fill(photo);
const locale = "en-US";

let lastChild;
subscribe("child_process", ({ process }) => (lastChild = process));

let reader;
afterEach(() => reader.close());

async function expectNormalReading() {
  const { rows, pageCount } = await reader.read([pdf], { locale });
  expect(rows.map(({ rawName }) => rawName)).toEqual(ROWS.map(([name]) => name));
  expect(pageCount).toBe(1);
}

test("reads pictures as it reads a PDF, reporting each page, in one warm process", async () => {
  reader = createReader();
  await expectNormalReading();
  const child = lastChild;
  const progress = [];
  const { rows } = await reader.read([photo, photo], { locale, onPage: (...step) => progress.push(step) });
  expect(progress).toEqual([
    [1, 2],
    [2, 2],
  ]);
  expect(rows[0]).toMatchObject({
    page: 1,
    rawName: "Haemoglobin",
    value: 13.6,
    unit: "g/dL",
    refLow: 12,
    refHigh: 15.5,
  });
  expect(await reader.pictures([pdf])).toMatchObject([{ width: 1800 }]);
  await expect(reader.read([Buffer.from("hello")], { locale })).rejects.toMatchObject({ code: "wrong_type" });
  expect(lastChild).toBe(child);
});

test("a crash has a name, and the next report is read normally", async () => {
  reader = createReader();
  const reading = reader.read(longReport, { locale, onPage: () => lastChild.kill("SIGKILL") });
  await expect(reading).rejects.toMatchObject({ name: "ReaderError", code: "reader_failed" });
  await expectNormalReading();
});

test("a reading that hangs is ended, and the next report is read normally", async () => {
  reader = createReader({ timeLimitMs: 8000 });
  await expectNormalReading();
  lastChild.kill("SIGSTOP");
  await expect(reader.read([pdf], { locale })).rejects.toMatchObject({ code: "out_of_time" });
  await expectNormalReading();
});

test("a reading that needs too much memory is ended, and the next report is read normally", async () => {
  reader = createReader({ memoryLimitBytes: 300e6 });
  await expect(reader.read([photo], { locale })).rejects.toMatchObject({ code: "out_of_memory" });
  await expectNormalReading();
});

test("inspecting does not wait for a reading, and running and waiting readings can be cancelled", async () => {
  reader = createReader();
  await expectNormalReading();
  lastChild.kill("SIGSTOP");
  const [running, waiting] = [new AbortController(), new AbortController()];
  const readings = [running, waiting].map(({ signal }) =>
    reader.read([pdf], { locale, signal }).catch(({ code }) => code),
  );
  expect(await reader.inspect([pdf])).toMatchObject({ pageCount: 1 });
  waiting.abort();
  expect(await readings[1]).toBe("cancelled");
  running.abort();
  expect(await readings[0]).toBe("cancelled");
  await expectNormalReading();
});

test("an idle process ends, and another starts when needed", async () => {
  reader = createReader({ idleMs: 50 });
  await expectNormalReading();
  await once(lastChild, "exit");
  await expectNormalReading();
});

test("closing ends the process and cancels what was asked of it", async () => {
  reader = createReader();
  await reader.warm({ ocr: false });
  const reading = reader.read(longReport, { locale }).catch(({ code }) => code);
  await reader.close();
  expect(await reading).toBe("cancelled");
  expect(lastChild.signalCode).toBe("SIGKILL");
});
