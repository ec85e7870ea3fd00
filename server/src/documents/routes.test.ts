import { randomUUID } from "node:crypto";
import { MAX_UPLOAD_BYTES } from "@lab-tracker/core";
import { tableReport } from "@lab-tracker/reader/generator";
import { describe, expect, test } from "vitest";
import { formOf, rowsToSave, sample, until } from "../testing/client";
import { testServer } from "../testing/test-server";

const server = await testServer({ environment: { ACCOUNT_STORAGE_MB: "1" } });
const keysOf = ({ fileKeys, pages }) => [...fileKeys, ...pages.map(({ key }) => key)];
const stillStored = async (keys) => (await server.storedKeys()).filter((key) => keys.includes(key));
const pdf = sample("earlier-report.pdf");

test("a report is uploaded, read, corrected and saved, and is all there after a restart", async () => {
  const { api, profileId } = await server.newAccount();
  const original = sample("two-page-report.pdf");
  const uploaded = await api.upload(profileId, [original]);
  expect(uploaded).toMatchObject({ mimeType: "application/pdf", pageCount: 2, sizeBytes: original.length });

  const document = await api.read(uploaded.id);
  expect(document).toMatchObject({ extractionStatus: "review", reportDate: "2026-03-12", pagesRead: 2 });
  expect(document.rows).toHaveLength(40);
  expect(await api.get("/results")).toEqual([]);

  const rows = rowsToSave(document).map((row) => ({ ...row, editedByUser: true }));
  const corrected = rows.findIndex(({ name }) => name === "Hemoglobin A1c");
  Object.assign(rows[corrected], { value: 5.6, editedByUser: false });
  const { results } = await api.save(profileId, rows, document.id);
  expect(results.filter(({ editedByUser }) => editedByUser)).toMatchObject([{ value: 5.6 }]);
  expect(results).toMatchObject(document.rows.map(({ page, box }) => ({ page, box })));

  await server.restart();
  const { pages, rows: matched, extractionStatus } = await api.pictured(document.id);
  expect([extractionStatus, pages.length, (await api.get("/results")).length]).toEqual(["done", 2, 40]);
  expect(matched.map((row) => row.matchedBiomarkerId)).toEqual(results.map((result) => result.biomarkerId));
  expect(await api.get(`/files/${uploaded.fileKeys[0]}`)).toEqual(original);
  expect((await api.get(`/files/${pages[1].key}`)).subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
});

describe("a bad upload is refused with its cause, and leaves nothing", async () => {
  const row = { name: "Glucose", value: "90", unit: "mg/dL", range: "70-99" };
  const elevenPages = await tableReport({ patientName: "A", date: "", rows: Array(11).fill(row), rowsPerPage: 1 });
  const padded = (size) => Buffer.concat([pdf], size);

  test.each([
    ["no file", [], 422, /Choose a file/],
    ["an empty file", [Buffer.alloc(0)], 422, /empty/],
    ["a web page", [Buffer.from("<html><script>alert(1)</script>")], 422, /PDF/],
    ["a damaged PDF", [pdf.subarray(0, 300)], 422, /damaged/],
    ["eleven pages", [elevenPages], 413, /10 pages/],
    ["eleven pictures", Array(11).fill(Buffer.from([0xff, 0xd8, 0xff])), 413, /10 pages/],
    ["one byte too many", [padded(MAX_UPLOAD_BYTES + 1)], 413, /20 MB/],
    ["files that are too large together", [padded(15e6), padded(15e6)], 413, /20 MB/],
    ["more than the account may store", [padded(2e6)], 413, /exceed 1 MB/],
  ])("%s", async (_, files, status, message) => {
    const { api, profileId } = await server.newAccount();
    const document = await api.addDocument(profileId);
    const before = await server.storedKeys();
    const answer = await api.send("POST", `/documents/${document.id}/files`, formOf(...files));
    expect([answer.status, answer.body.message]).toEqual([status, expect.stringMatching(message)]);
    expect([await api.document(document.id), await server.storedKeys()]).toEqual([document, before]);
  });
});

test("the same upload again changes nothing, and another replaces the files and what was read from them", async () => {
  const { api, profileId } = await server.newAccount();
  const { id } = await api.upload(profileId, [pdf]);
  await api.read(id);
  const first = await api.pictured(id);
  expect(await api.post(`/documents/${id}/files`, formOf(pdf))).toEqual(first);

  const second = await api.post(`/documents/${id}/files`, formOf(sample("two-page-report.pdf")));
  expect(second).toMatchObject({ extractionStatus: "none", rows: [], pageCount: 2, reportDate: null });
  expect(second.contentHash).not.toBe(first.contentHash);
  expect(await stillStored(keysOf(first))).toEqual([]);
  expect((await api.pictured(id)).pages).toHaveLength(2);
});

test("an original cannot run script, and its title stays text in the download header", async () => {
  const { api, profileId } = await server.newAccount();
  const { fileKeys } = await api.upload(profileId, [pdf], { title: '../../x"\r\nSet-Cookie: <b>Schilddrüse</b>' });
  expect(Object.fromEntries((await api.fetch("GET", `/files/${fileKeys[0]}`)).headers)).toMatchObject({
    "content-type": "application/pdf",
    "content-security-policy": "default-src 'none'; sandbox",
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
    "content-disposition": expect.stringMatching(
      /^attachment; filename="2026-03-12 x [\w -]+\.pdf"; .*Schilddr%C3%BCse/,
    ),
  });
});

test("a locked PDF is kept, uses no quota, and is read once its password is given", async () => {
  const { api, profileId } = await server.newAccount();
  const locked = sample("locked-report.pdf");
  const { id, fileKeys, ...uploaded } = await api.upload(profileId, [locked]);
  expect(uploaded.locked).toBe(true);
  expect(await api.send("POST", `/documents/${id}/extract`)).toMatchObject({
    status: 409,
    body: { code: "password_needed" },
  });
  const wrong = await api.send("POST", `/documents/${id}/unlock`, { password: "guess" });
  expect([wrong.status, wrong.body.code, await api.readingsUsed()]).toEqual([422, "wrong_password", 0]);

  const unlocked = await api.post(`/documents/${id}/unlock`, { password: "sample" });
  expect(unlocked).toMatchObject({ locked: false, pageCount: 1, fileKeys });
  expect((await api.read(id)).rows).toHaveLength(16);
  expect((await api.pictured(id)).pages).toHaveLength(1);
  expect(await api.get(`/files/${fileKeys[0]}`)).toEqual(locked);
});

test("a moved document's rows are matched in its new profile, and a saved one stays put", async () => {
  const { api, profileId } = await server.newAccount();
  const child = await api.addProfile("Bo");
  const glucose = await api.post("/biomarkers", { profileId: child.id, name: "Glucose", defaultUnit: "mg/dL" });
  const { id } = await api.read((await api.upload(profileId)).id);
  const moved = await api.post(`/documents/${id}/move`, { profileId: child.id });
  expect(moved.rows.filter((row) => row.matchedBiomarkerId)).toMatchObject([{ matchedBiomarkerId: glucose.id }]);
  await api.save(child.id, rowsToSave(moved), id);
  expect((await api.send("POST", `/documents/${id}/move`, { profileId })).status).toBe(409);
});

describe("deleting", () => {
  async function savedReport(api, profileId) {
    const document = await api.read((await api.upload(profileId)).id);
    await api.save(profileId, rowsToSave(document), document.id);
    return api.pictured(document.id);
  }

  test.each([
    ["", 16],
    ["?results=delete", 0],
  ])("a document%s removes its files at once and leaves %i results", async (query, resultCount) => {
    const { api, profileId } = await server.newAccount();
    const document = await savedReport(api, profileId);
    await api.delete(`/documents/${document.id}${query}`);
    expect(await stillStored(keysOf(document))).toEqual([]);
    expect(await api.get("/results")).toMatchObject(Array(resultCount).fill({ documentId: null, box: null }));
    expect((await api.send("POST", `/documents/${document.id}/files`, formOf(pdf))).status).toBe(410);
  });

  test("a profile removes all that is under it, and nothing of another's", async () => {
    const { api, profileId } = await server.newAccount();
    const other = await api.addProfile("Bo");
    const [doomed, kept] = [await savedReport(api, profileId), await savedReport(api, other.id)];
    const keptResults = await api.get(`/results?profileId=${other.id}`);
    await api.delete(`/profiles/${profileId}`);
    expect(await stillStored([...keysOf(doomed), ...keysOf(kept)])).toEqual(keysOf(kept).sort());
    expect([await api.get("/results"), await api.document(kept.id)]).toEqual([keptResults, kept]);
  });

  test("an account during a reading stops it, and leaves no row, job, file or session", async () => {
    const { api, profileId, ownerId } = await server.newAccount();
    const saved = await savedReport(api, profileId);
    await api.delete(
      `/reminders/${(await api.post("/reminders", { id: randomUUID(), profileId, title: "A", category: "exam", dueAt: saved.uploadedAt }, { "idempotency-key": "a" })).id}`,
    );
    let signal;
    server.readWith(
      (_, options) => new Promise((_, stop) => (signal = options.signal).addEventListener("abort", stop)),
    );
    const reading = await api.pictured((await api.upload(profileId)).id);
    await api.post(`/documents/${reading.id}/extract`);
    await until(() => signal);

    await api.delete("/account");
    expect(await stillStored([...keysOf(saved), ...keysOf(reading)])).toEqual([]);
    expect((await api.send("GET", "/account")).status).toBe(401);
    expect(await server.sql("select id from pgboss.job where data->>'ownerId' = $1", [ownerId])).toEqual([]);
    const owned = await server.sql("select table_name from information_schema.columns where column_name = 'owner_id'");
    for (const { table_name: table } of owned) {
      const leftovers = `select * from ${table} where owner_id = '${ownerId}'`;
      expect(await (table === "sessions" ? server.sql(leftovers) : server.sqlAs(ownerId, leftovers))).toEqual([]);
    }
    await until(() => signal.aborted);
  });
});
