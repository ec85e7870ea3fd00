import { ReaderError } from "@lab-tracker/reader";
import { describe, expect, test } from "vitest";
import { setPlan } from "../account/queries";
import { formOf, sample, until } from "../testing/client";
import { testServer } from "../testing/test-server";

const server = await testServer();
const start = (api, { id }, body) => api.send("POST", `/documents/${id}/extract`, body);
const uploadMany = (api, profileId, count) => Promise.all(Array.from({ length: count }, () => api.upload(profileId)));

async function accountWithFourUsed() {
  const account = await server.newAccount();
  for (const { id } of await uploadMany(account.api, account.profileId, 4)) await account.api.read(id);
  return account;
}

/** Readings wait until the test lets each go on. */
function holdReadings() {
  const held = [];
  server.readWith(async (files, options) => {
    await new Promise((release, stop) => {
      held.push({ ...options, release });
      options.signal.addEventListener("abort", stop);
    });
    return server.fixedRead(files, options);
  });
  return (index) => until(() => held[index]);
}

describe("the quota", () => {
  test("with four used, a failed reading and its retry end at five, and the sixth is refused but kept", async () => {
    const { api, profileId, ownerId, email } = await accountWithFourUsed();
    const [fifth, sixth] = await uploadMany(api, profileId, 2);
    server.readWith(() => Promise.reject(new ReaderError("out_of_time", "This report took too long to read.")));
    const failed = await api.read(fifth.id);
    expect(failed).toMatchObject({ extractionStatus: "failed", extractionError: expect.stringMatching(/too long/) });
    expect(await api.readingsUsed()).toBe(4);

    server.readWith(server.fixedRead);
    expect(await api.read(fifth.id)).toMatchObject({ extractionStatus: "review", extractionError: null });
    await api.delete(`/documents/${fifth.id}`);
    expect((await api.get("/account")).subscription).toMatchObject({ extractionsThisMonth: 5, extractionsLeft: 0 });
    expect(await start(api, sixth)).toMatchObject({ status: 402, body: { code: "quota_reached" } });
    expect(await api.document(sixth.id)).toMatchObject({ extractionStatus: "none", fileKeys: sixth.fileKeys });

    await setPlan(server.running().services.database, email, "premium");
    expect((await api.read(sixth.id)).extractionStatus).toBe("review");
    expect((await api.get("/account")).subscription).toMatchObject({ extractionsThisMonth: 6, extractionsLeft: null });
    await server.sqlAs(ownerId, "update readings set period_start = period_start - interval '1 month'");
    expect(await api.readingsUsed()).toBe(0);
  });

  test("with four used, one of two starts at once is refused", async () => {
    const { api, profileId } = await accountWithFourUsed();
    const answers = await Promise.all((await uploadMany(api, profileId, 2)).map((document) => start(api, document)));
    expect(answers.map(({ status }) => status).sort()).toEqual([202, 402]);
    await api.settled(answers.find(({ status }) => status === 202).body.id);
  });

  test("asking twice, and reopening a discarded review, count once", async () => {
    const { api, profileId } = await server.newAccount();
    const document = await api.upload(profileId);
    await Promise.all([start(api, document), start(api, document)]);
    const { rows } = await api.settled(document.id);
    expect(await api.post(`/documents/${document.id}/discard`)).toMatchObject({ extractionStatus: "done", rows });
    expect((await start(api, document)).body).toMatchObject({ extractionStatus: "review", rows });
    expect(await api.readingsUsed()).toBe(1);
  });

  test("a document without results, or without a file, costs nothing", async () => {
    const { api, profileId } = await server.newAccount();
    const { id } = await api.upload(profileId, [sample("prescription.pdf")]);
    expect(await api.read(id)).toMatchObject({ extractionStatus: "failed", rows: [] });
    expect(await start(api, await api.addDocument(profileId))).toMatchObject({
      status: 409,
      body: { code: "no_files" },
    });
    expect(await api.readingsUsed()).toBe(0);
  });
});

test("a reading gets the phone's locale, shows its progress, and leaves edits made meanwhile", async () => {
  const { api, profileId } = await server.newAccount();
  const held = holdReadings();
  const document = await api.upload(profileId, [sample("two-page-report.pdf")]);
  await start(api, document, { locale: "de-DE" });
  const { locale, onPage, release } = await held(0);
  onPage(1, 2);
  expect([locale, (await api.waitFor(document.id, (now) => now.pagesRead === 1)).extractionStatus]).toEqual([
    "de-DE",
    "processing",
  ]);
  await api.patch(`/documents/${document.id}`, { title: "Meanwhile" });
  release();
  expect(await api.settled(document.id)).toMatchObject({
    title: "Meanwhile",
    extractionStatus: "review",
    pagesRead: 2,
  });
});

test.each([
  ["deleted", (api, id) => api.delete(`/documents/${id}`)],
  ["given new files", (api, id) => api.post(`/documents/${id}/files`, formOf(sample("prescription.pdf")))],
])("a reading stops, and is given back, when its document is %s", async (_, interrupt) => {
  const { api, profileId, ownerId } = await server.newAccount();
  const held = holdReadings();
  const document = await api.upload(profileId);
  await start(api, document);
  const { signal } = await held(0);
  await interrupt(api, document.id);
  await until(() => signal.aborted);
  expect([await api.readingsUsed(), await server.sqlAs(ownerId, "select * from extracted_rows")]).toEqual([0, []]);
});

test("one account's long queue does not hold up another's report", async () => {
  const [busy, other] = [await server.newAccount(), await server.newAccount()];
  const held = holdReadings();
  const queue = await uploadMany(busy.api, busy.profileId, 4);
  for (const document of queue) await start(busy.api, document);
  await start(other.api, await other.api.upload(other.profileId), { locale: "fr-FR" });
  (await held(0)).release();
  expect((await held(1)).locale).toBe("fr-FR");
  await Promise.all([busy, other].map(({ api }) => api.delete("/account")));
});

test("a reading that a shutdown cut short is finished after the restart, and counted once", async () => {
  const { api, profileId } = await server.newAccount();
  const held = holdReadings();
  const document = await api.upload(profileId);
  await start(api, document);
  await held(0);
  await server.restart();
  (await held(1)).release();
  expect([(await api.settled(document.id)).rows.length, await api.readingsUsed()]).toEqual([3, 1]);
});

test("a reading that keeps meeting faults is given up in the end", async () => {
  const { api, profileId } = await server.newAccount();
  server.readWith(() => Promise.reject(new Error("The store is down")));
  const document = await api.upload(profileId);
  await start(api, document);
  const hasEnded = async () => {
    await server.sql("update pgboss.job set start_after = now(), retry_count = retry_count + 3 where state = 'retry'");
    return (await api.document(document.id)).extractionStatus === "failed";
  };
  await until(hasEnded);
  expect(await api.readingsUsed()).toBe(0);
});
