// Packs a small data folder as this release writes it, with the API's answers. Later releases must open it unchanged.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import { COLLECTIONS, type Reminder } from "@lab-tracker/core";
import { zipSync } from "fflate";
import { startSession } from "../src/auth/sessions";
import { PACKAGE_DIR, VERSION } from "../src/paths";
import { startServer } from "../src/server";
import { readSettings } from "../src/settings";
import { Client, rowsToSave, sample, typedRow } from "../src/testing/client";
import { embeddedStorage } from "../src/testing/storage";

const storage = await embeddedStorage();
const settings = readSettings({ ...storage.environment, PORT: "0" });
const server = await startServer(settings);
const email = "ada@example.com";
const api = new Client(server.url, (await startSession(server.services, email)).token);

const { id: profileId } = await api.addProfile();
const { id } = await api.upload(profileId, [sample("locked-report.pdf")], { title: "Schilddrüse" });
await api.post(`/documents/${id}/unlock`, { password: "sample" });
const { results } = await api.save(profileId, rowsToSave(await api.read(id)), id);
await api.patch(`/results/${results[0]!.id}`, { valueText: "<0.01" });
await api.delete(`/results/${results[1]!.id}`);
const pet = await api.post<{ id: string }>("/profiles", { name: "Rex", kind: "pet", species: "Dog" });
await api.save(pet.id, [typedRow("Glucose", 92)]);
const due = { dueAt: "2027-01-31T07:00:00Z", repeat: "monthly", timeZone: "Europe/Berlin", linkedDocumentId: id };
const reminder = await api.post<Reminder>("/reminders", { profileId, title: "Test", category: "blood_test", ...due });
await api.post(`/reminders/${reminder.id}/complete`);

const { fileKeys, pages } = await api.pictured(id);
const files = [fileKeys[0], pages[0]!.key].map((key) => `/files/${key}`);
const answers: Record<string, unknown> = {};
for (const path of [...COLLECTIONS.map((name) => `/${name}`), `/documents/${id}`, ...files]) {
  const body = await api.get(path);
  answers[path] = Buffer.isBuffer(body) ? body.toString("base64") : body;
}
// A fresh log segment compresses to nothing.
await server.services.database.use(({ executeSql }) => executeSql("select pg_switch_wal()"));
await server.close();

const contents: Record<string, Uint8Array> = { "expected.json": Buffer.from(JSON.stringify({ email, answers })) };
for (const entry of readdirSync(settings.dataDir, { recursive: true, withFileTypes: true })) {
  const path = join(entry.parentPath, entry.name);
  const name = relative(settings.dataDir, path);
  if (entry.isDirectory()) contents[`${name}/`] = new Uint8Array();
  else contents[name] = readFileSync(path);
}
const packed = brotliCompressSync(zipSync(contents, { level: 0 }), { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } });
// A release's fixture is never replaced.
writeFileSync(join(PACKAGE_DIR, `server/fixtures/data-${VERSION}.zip.br`), packed, { flag: "wx" });
await storage.remove();
