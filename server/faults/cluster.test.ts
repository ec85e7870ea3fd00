import { existsSync } from "node:fs";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { SIGN_IN_LIMITS } from "../src/auth/limits";
import { Client, sample, until } from "../src/testing/client";
import { BUILT, launch } from "../src/testing/processes";
import { embeddedStorage, sharedStorage } from "../src/testing/storage";
import { startMailServer } from "./mail-server";

const [storage, local, mail] = await Promise.all([sharedStorage(), embeddedStorage(), startMailServer()]);
const DATA_DIR = join(local.environment.DATA_DIR, "unused");
const environment = { ...storage.environment, DATA_DIR, SMTP_URL: mail.url, RUN_JOBS: "false", LOG_LEVEL: "info" };

// All four start together on an empty database, so they also race to migrate it.
const servers = [1, 2].map(() => launch([BUILT, "serve"], environment));
const workers = [1, 2].map(() => launch([BUILT, "worker"], environment));
afterAll(async () => {
  await Promise.all([...servers, ...workers].map((process) => process.stop()));
  await Promise.all([storage.remove(), local.remove(), mail.close()]);
});
const urls = await Promise.all(servers.map((server) => server.url()));
await Promise.all(workers.map((worker) => worker.printed(/waiting/)));

/** Asks one server for the code, and gives it to the other. */
async function signIn(email) {
  await new Client(urls[0]).post("/auth/code", { email });
  const { token } = await new Client(urls[1]).post("/auth/verify", { email, code: mail.codes.get(email) });
  const apis = urls.map((url) => new Client(url, token));
  return { apis, profileId: (await apis[0].addProfile()).id };
}

const jobsOf = (worker, event) =>
  [...worker.output().matchAll(new RegExp(`-readings","job":"([\\w-]+)","msg":"Job ${event}`, "g"))].map(
    ([, id]) => id,
  );

test("sign-in limits hold across servers", async () => {
  const { max } = SIGN_IN_LIMITS.codesForAddress;
  const ask = (_, index) => new Client(urls[index % 2]).send("POST", "/auth/code", { email: "eager@example.com" });
  const answers = await Promise.all(Array.from({ length: max + 3 }, ask));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(max).fill(200), 429, 429, 429]);
});

test("the quota holds across servers, and plan lifts it", async () => {
  const { apis, profileId } = await signIn("quota@example.com");
  const documents = await Promise.all(Array.from({ length: 7 }, (_, index) => apis[index % 2].upload(profileId)));
  const startAll = () =>
    Promise.all(documents.map(({ id }, index) => apis[index % 2].send("POST", `/documents/${id}/extract`)));
  expect((await startAll()).map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 402, 402]);
  const planned = await launch([BUILT, "plan", "quota@example.com", "premium"], environment).ended;
  expect(planned).toEqual({ exitCode: 0, output: expect.stringContaining("now on the premium plan") });
  await startAll();
  for (const { id } of documents) expect((await apis[0].settled(id)).rows).toHaveLength(16);
  expect(await apis[1].readingsUsed()).toBe(7);
  await apis[1].delete("/account");
});

test("when a worker is killed in the middle of a reading, the other finishes every job, once", async () => {
  const { apis, profileId } = await signIn("photos@example.com");
  const photo = sample("photo-report.jpg");
  const documents = [await apis[0].upload(profileId, [photo]), await apis[1].upload(profileId)];
  const unfinished = (worker) => jobsOf(worker, "started").filter((id) => !jobsOf(worker, "finished").includes(id));
  await until(() => workers.flatMap(unfinished).length === 0);

  await apis[1].post(`/documents/${documents[0].id}/extract`);
  await apis[0].waitFor(documents[0].id, ({ extractionStatus }) => extractionStatus === "processing");
  const victim = await until(() => workers.find((worker) => unfinished(worker).length > 0));
  await victim.stop("SIGKILL");
  const [orphaned] = unfinished(victim);
  await apis[0].post(`/documents/${documents[1].id}/extract`);

  for (const { id } of documents) await apis[1].settled(id);
  const read = await Promise.all(documents.map(({ id }) => apis[1].pictured(id)));
  expect(read.map(({ extractionStatus, rows }) => [extractionStatus, rows.length])).toEqual([
    ["review", 15],
    ["review", 16],
  ]);
  expect(await apis[0].readingsUsed()).toBe(2);
  await until(() => workers.some((worker) => jobsOf(worker, "finished").includes(orphaned)));
  const finished = workers.flatMap((worker) => jobsOf(worker, "finished"));
  expect(new Set(finished).size).toBe(finished.length);

  expect(await apis[1].get(`/files/${read[0].fileKeys[0]}`)).toEqual(photo);
  const held = read.flatMap(({ fileKeys, pages }) => [...fileKeys, ...pages.map(({ key }) => key)]);
  expect(await storage.storedKeys()).toEqual(held.sort());
  expect(existsSync(DATA_DIR)).toBe(false);
});

test("a server that is asked to stop first finishes the upload that is under way", async () => {
  const { apis, profileId } = await signIn("stop@example.com");
  const { id } = await apis[0].addDocument(profileId);
  const form = new FormData();
  form.append("files", new Blob([sample("prescription.pdf")]));
  const encoded = new Response(form);
  const bytes = new Uint8Array(await encoded.arrayBuffer());
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const headers = { authorization: `Bearer ${apis[0].token}`, "content-type": encoded.headers.get("content-type") };
  const answer = fetch(`${urls[0]}/api/documents/${id}/files`, {
    method: "POST",
    headers,
    body: readable,
    duplex: "half",
  });
  await writer.write(bytes.subarray(0, 500));
  await apis[0].get("/account");

  const stopped = servers[0].stop();
  await until(() =>
    apis[0].get("/health").then(
      () => false,
      () => true,
    ),
  );
  await writer.write(bytes.subarray(500));
  await writer.close();
  expect([(await answer).status, (await stopped).exitCode]).toEqual([200, 0]);
  expect((await apis[1].document(id)).fileKeys).toHaveLength(1);
});
