import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { ENTRY_ID_HEADER, resultIdForRow } from "@lab-tracker/core";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { formOf, rowsToSave, sample, typedRow } from "../src/testing/client";
import { BUILT, launch } from "../src/testing/processes";
import { embeddedStorage } from "../src/testing/storage";

const KILLS = 50;
const pdf = sample("earlier-report.pdf");
const delays = fc.sample(fc.noBias(fc.nat(120)), { seed: 50, numRuns: KILLS });

/** The steps of the core job after which the server is killed, in turn, a random moment later. */
const MOMENTS = ["create", "extract", "read", "create", "upload", "save"];

test(`${KILLS} kills during uploads, readings and saves lose nothing that was acknowledged`, async () => {
  const storage = await embeddedStorage();
  const start = () => launch([BUILT, "serve"], { ...storage.environment, DEFAULT_PLAN: "premium" });
  let server = start();
  onTestFinished(() => server.stop().then(storage.remove));
  const api = await server.signIn("ada@example.com");
  const { id: profileId } = await api.addProfile();

  /** Like the phone's outbox: a write is sent until it is acknowledged, and never after that. */
  async function persist(method, path, body?) {
    const headers = { [ENTRY_ID_HEADER]: randomUUID() };
    for (;;) {
      const answer = await api.send(method, path, body, headers).catch(() => setTimeout(10));
      if (!answer) continue;
      expect(answer.status, `${method} ${path}`).toBeLessThan(300);
      return answer.body;
    }
  }

  const expected = { documents: [], results: [], readings: 0 };
  let [running, reached] = [true, (step) => step];

  async function captureReports() {
    for (let count = 1; running; count++) {
      const { id } = await persist("POST", "/documents", { profileId });
      reached("create");
      await persist("POST", `/documents/${id}/files`, formOf(pdf));
      reached("upload");
      let document = await persist("POST", `/documents/${id}/extract`);
      reached("extract");
      while (/queued|processing/.test(document.extractionStatus)) {
        document = await setTimeout(20).then(() => persist("GET", `/documents/${id}`));
      }
      expect([document.extractionStatus, document.rows.length]).toEqual(["review", 16]);
      expected.readings++;
      reached("read");
      await persist("POST", "/results/save", { profileId, documentId: id, rows: rowsToSave(document) });
      expected.results.push(...document.rows.map((row) => resultIdForRow(row.id)));
      reached("save");
      if (count % 3 === 0) await persist("DELETE", `/documents/${id}`);
      else expected.documents.push(id);
    }
  }

  async function typeResults() {
    while (running) {
      const rows = [typedRow("Iron", 1), typedRow("Zinc", 2)];
      await persist("POST", "/results/save", { profileId, rows });
      expected.results.push(...rows.map((row) => resultIdForRow(row.id)));
      await setTimeout(30);
    }
  }

  async function kill() {
    for (const [index, delay] of delays.entries()) {
      await new Promise((resolve) => (reached = (step) => step === MOMENTS[index % MOMENTS.length] && resolve(step)));
      await setTimeout(delay);
      await server.stop("SIGKILL");
      server = start();
      api.url = await server.url();
    }
    running = false;
  }

  await Promise.all([captureReports(), captureReports(), typeResults(), kill()]).finally(() => (running = false));

  const idsOf = async (path) => (await api.get(path)).map(({ id }) => id).sort();
  expect(await idsOf("/results")).toEqual(expected.results.sort());
  expect(await idsOf("/documents")).toEqual(expected.documents.sort());
  expect(await api.readingsUsed()).toBe(expected.readings);
  const held = [];
  for (const id of expected.documents) {
    const { fileKeys, pages, extractionStatus } = await api.pictured(id);
    expect([extractionStatus, await api.get(`/files/${fileKeys[0]}`)]).toEqual(["done", pdf]);
    expect((await api.get(`/files/${pages[0].key}`)).subarray(-2)).toEqual(Buffer.from([0xff, 0xd9]));
    held.push(...fileKeys, pages[0].key);
  }
  await expect.poll(storage.storedKeys, { timeout: 15_000 }).toEqual(held.sort());
}, 900_000);
