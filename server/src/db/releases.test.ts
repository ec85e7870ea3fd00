import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { strFromU8, unzipSync } from "fflate";
import { expect, onTestFinished, test } from "vitest";
import { startSession } from "../auth/sessions";
import { PACKAGE_DIR } from "../paths";
import { startServer } from "../server";
import { readSettings } from "../settings";
import { Client, typedRow } from "../testing/client";
import { embeddedStorage } from "../testing/storage";

// scripts/write-data-fixture.ts adds one for a new release.
const FIXTURES = join(PACKAGE_DIR, "server/fixtures");

test.each(readdirSync(FIXTURES))("the data folder %s opens whole, and takes new records", async (fixture) => {
  const { environment, remove } = await embeddedStorage();
  const { "expected.json": expected, ...contents } = unzipSync(
    brotliDecompressSync(readFileSync(join(FIXTURES, fixture))),
  );
  for (const [name, bytes] of Object.entries(contents)) {
    const path = join(environment.DATA_DIR, name);
    mkdirSync(name.endsWith("/") ? path : dirname(path), { recursive: true, mode: 0o700 });
    if (!name.endsWith("/")) writeFileSync(path, bytes);
  }
  const server = await startServer(readSettings({ ...environment, PORT: "0", LOG_LEVEL: "error" }));
  onTestFinished(() => server.close().then(remove));

  const { email, answers } = JSON.parse(strFromU8(expected));
  const api = new Client(server.url, (await startSession(server.services, email)).token);
  for (const [path, answer] of Object.entries(answers)) {
    const body = await api.get(path);
    if (Buffer.isBuffer(body)) expect(body.toString("base64")).toBe(answer);
    else expect(body).toMatchObject(answer);
  }
  const { biomarkers } = await api.save(answers["/profiles"][0].id, [typedRow("Glucose", 95)]);
  expect(answers["/biomarkers"].map(({ id }) => id)).toContain(biomarkers[0].id);
});
