import { once } from "node:events";
import { connect, createServer } from "node:net";
import { afterAll, expect, test } from "vitest";
import { SIGN_IN_LIMITS } from "../src/auth/limits";
import { Client, formOf, sample, until } from "../src/testing/client";
import { BUILT, launch } from "../src/testing/processes";
import { sharedStorage } from "../src/testing/storage";
import { startMailServer } from "./mail-server";

/** Passes connections on to a part, and can be cut, which to the server is the part going down. */
async function lineTo(address) {
  const url = new URL(address);
  const target = Number(url.port);
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(target, "127.0.0.1");
    for (const socket of [near, far]) sockets.add(socket.on("error", () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  url.port = relay.address().port;
  return {
    url: url.href,
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    mend: () => once(relay.listen(Number(url.port), "127.0.0.1"), "listening"),
  };
}

const [storage, mail] = await Promise.all([sharedStorage(), startMailServer()]);
const { DATABASE_URL, S3_ENDPOINT } = storage.environment;
const [database, store, post] = await Promise.all([DATABASE_URL, S3_ENDPOINT, mail.url].map(lineTo));
const environment = { ...storage.environment, DATABASE_URL: database.url, S3_ENDPOINT: store.url, SMTP_URL: post.url };
const server = launch([BUILT, "serve"], environment);
afterAll(async () => {
  await server.stop();
  for (const line of [database, store, post]) line.cut();
  await Promise.all([storage.remove(), mail.close()]);
});

const api = new Client(await server.url());
const email = "ada@example.com";
await api.post("/auth/code", { email });
api.token = (await api.post("/auth/verify", { email, code: mail.codes.get(email) })).token;
const { id: profileId } = await api.addProfile();

const down = (part) => ({ status: 503, body: { code: "unavailable", message: expect.stringContaining(part) } });

test("while mail is down, asking for a code says so, and does not use up the address's codes", async () => {
  const ask = () => api.send("POST", "/auth/code", { email: "bo@example.com" });
  post.cut();
  for (let tries = 0; tries <= SIGN_IN_LIMITS.codesForAddress.max; tries++)
    expect(await ask()).toEqual(down("mail server"));
  await post.mend();
  expect([(await ask()).status, mail.codes.has("bo@example.com")]).toEqual([200, true]);
});

test("while the store is down, uploads say so, and readings and removals wait for it", async () => {
  const [toRead, toDelete] = [await api.upload(profileId), await api.upload(profileId)];
  const { fileKeys, pages } = await api.pictured(toRead.id);
  await api.pictured(toDelete.id);
  const empty = await api.addDocument(profileId);

  store.cut();
  expect(await api.send("POST", `/documents/${empty.id}/files`, formOf(sample("prescription.pdf")))).toEqual(
    down("file store"),
  );
  expect(await api.send("GET", `/files/${fileKeys[0]}`)).toEqual(down("file store"));
  expect(await api.send("GET", "/ready")).toEqual(down("file store"));
  await api.delete(`/documents/${toDelete.id}`);
  await api.post(`/documents/${toRead.id}/extract`);
  await server.printed(/will be tried again/);

  await store.mend();
  expect((await api.settled(toRead.id)).rows).toHaveLength(16);
  await expect.poll(storage.storedKeys, { timeout: 30_000 }).toEqual([...fileKeys, pages[0].key].sort());
});

test("while the database is down, requests say so, and a reading that it cut short is finished afterwards", async () => {
  const used = await api.readingsUsed();
  const { id } = await api.upload(profileId, [sample("photo-report.jpg")]);
  await api.post(`/documents/${id}/extract`);
  await api.waitFor(id, ({ extractionStatus }) => extractionStatus === "processing");

  const underWay = Array.from({ length: 20 }, (_, index) =>
    api.send("PATCH", `/profiles/${profileId}`, { name: `${index}` }),
  );
  await Promise.race(underWay);
  database.cut();
  for (const { status } of await Promise.all(underWay)) expect([200, 503]).toContain(status);
  expect(await api.send("GET", "/profiles")).toEqual(down("database"));
  expect([(await api.send("GET", "/ready")).status, (await api.send("GET", "/health")).status]).toEqual([503, 200]);
  const refused = await launch([BUILT, "serve"], environment).ended;
  expect(refused).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/cannot reach its database.*\n.*ECONNREFUSED/),
  });
  await until(() => /"photo-readings".*will be tried again/.test(server.output()));

  await database.mend();
  expect([(await api.settled(id)).rows.length, await api.readingsUsed()]).toEqual([15, used + 1]);
});
