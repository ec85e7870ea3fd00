import { randomUUID } from "node:crypto";
import { subscribe } from "node:diagnostics_channel";
import { COLLECTIONS } from "@lab-tracker/core";
import { strFromU8, unzipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { formOf, rowsToSave, sample, typedRow } from "../testing/client";
import { testServer } from "../testing/test-server";

// The routes come from the running server, so a new one cannot escape these tests.
const routes = [];
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => {
    if (url !== "/*") routes.push(...[method].flat().map((each) => `${each} ${url.replace(/^\/api/, "")}`));
  }),
);
const server = await testServer();

const PUBLIC = ["POST /auth/code", "POST /auth/verify", "GET /health", "HEAD /health", "GET /ready", "HEAD /ready"];
const reminder = { title: "Test", category: "exam", dueAt: "2027-01-01T08:00:00Z" };
const measured = { value: 1, takenOn: "2026-01-01" };

async function fill(api, profileId) {
  const document = await api.read((await api.upload(profileId)).id);
  const { results } = await api.save(profileId, rowsToSave(document), document.id);
  return {
    profiles: profileId,
    documents: document.id,
    biomarkers: results[0].biomarkerId,
    results: results[0].id,
    reminders: (await api.post("/reminders", { profileId, ...reminder })).id,
    row: document.rows[0].id,
    original: document.fileKeys[0],
    picture: (await api.pictured(document.id)).pages[0].key,
  };
}

async function everything(api) {
  const lists = await Promise.all(COLLECTIONS.map((collection) => api.get(`/${collection}`)));
  return [...lists, await api.get("/account"), await Promise.all(lists[1].map(({ id }) => api.document(id)))];
}

/** Requests that name `theirs` in a body, with everything else `mine`. Each must be refused. */
const links = (mine, theirs) => ({
  "POST /results": [
    { ...measured, profileId: mine.profiles, biomarkerId: theirs.biomarkers },
    { ...measured, profileId: mine.profiles, biomarkerId: mine.biomarkers, documentId: theirs.documents },
  ],
  "POST /results/save": [{ profileId: mine.profiles, documentId: theirs.documents, rows: [typedRow("Iron", 1)] }],
  "POST /reminders": [
    { ...reminder, profileId: mine.profiles, linkedDocumentId: theirs.documents },
    { ...reminder, profileId: mine.profiles, linkedBiomarkerId: theirs.biomarkers },
  ],
  "PATCH /reminders/:id": [{ linkedDocumentId: theirs.documents }, { linkedBiomarkerId: theirs.biomarkers }],
  "POST /biomarkers/:id/merge": [{ intoId: theirs.biomarkers }],
});

/** A valid body for each route that takes one. */
const bodies = (ids) => ({
  "POST /profiles": { name: "Eve", kind: "self" },
  "POST /documents": { profileId: ids.profiles },
  "POST /biomarkers": { profileId: ids.profiles, name: "Iron" },
  "POST /results": { ...measured, profileId: ids.profiles, biomarkerId: ids.biomarkers },
  "POST /results/save": { profileId: ids.profiles, rows: [typedRow("Iron", 1)] },
  "POST /reminders": { ...reminder, profileId: ids.profiles },
  "PATCH /profiles/:id": { name: "Eve" },
  "PATCH /documents/:id": { title: "Eve" },
  "PATCH /biomarkers/:id": { name: "Eve" },
  "PATCH /results/:id": { value: 7 },
  "PATCH /reminders/:id": { title: "Eve" },
  "POST /documents/:id/move": { profileId: ids.profiles },
  "POST /documents/:id/files": formOf(sample("prescription.pdf")),
  "POST /documents/:id/unlock": { password: "sample" },
  "POST /documents/:id/extract": {},
  "POST /documents/:id/discard": {},
  "POST /biomarkers/:id/merge": { intoId: ids.biomarkers },
  "POST /reminders/:id/complete": {},
  "POST /reminders/:id/reopen": {},
});

function call(api, route, ids, body, key = ids.original) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(":id", ids[pattern.split("/")[1]]).replace(/:key|:name/, key);
  return api.send(method, `${path}?profileId=${ids.profiles}`, body);
}

const [owner, intruder] = [await server.newAccount(), await server.newAccount()];
const [owned, intruders] = [await fill(owner.api, owner.profileId), await fill(intruder.api, intruder.profileId)];
const nobodys = Object.fromEntries(Object.keys(owned).map((name) => [name, randomUUID()]));

test("without a session, every route but the public ones answers 401", async () => {
  expect(routes.length).toBeGreaterThan(50);
  for (const token of ["", "wrong"]) {
    const open = [];
    for (const route of routes) if ((await call(server.client(token), route, owned)).status !== 401) open.push(route);
    expect(open.sort()).toEqual(PUBLIC.toSorted());
  }
});

describe("another account", () => {
  const ON_OWN_ACCOUNT = /^\w+ \/(account|export|auth\/sign-out)$|^POST \/profiles$/;
  const addressable = () => routes.filter((route) => !PUBLIC.includes(route) && !ON_OWN_ACCOUNT.test(route));

  test("gets from every route what it would get for records that do not exist", async () => {
    const before = await everything(owner.api);
    for (const route of addressable()) {
      if (/^(POST|PATCH)/.test(route)) expect(Object.keys(bodies(owned)), "add a body for the route").toContain(route);
      const missing = await call(intruder.api, route, nobodys, bodies(nobodys)[route]);
      expect(missing.status, route).toBe(/^(GET|HEAD) \/(?!samples)\w+$/.test(route) ? 200 : 404);
      for (const key of [owned.original, owned.picture]) {
        expect(await call(intruder.api, route, owned, bodies(owned)[route], key), route).toEqual(missing);
      }
    }
    expect(await everything(owner.api)).toEqual(before);
  });

  test("cannot link its own records to them", async () => {
    const attempts = (ids) =>
      Object.entries({ ...links(intruders, ids), "POST /documents/:id/move": [{ profileId: ids.profiles }] });
    const answersFor = (ids) =>
      Promise.all(
        attempts(ids).flatMap(([route, list]) => list.map((body) => call(intruder.api, route, intruders, body))),
      );
    const answers = await answersFor(owned);
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([404]));
    expect(answers).toEqual(await answersFor(nobodys));
  });

  test("finds none of them in its lists or its export", async () => {
    const seen =
      JSON.stringify(await everything(intruder.api)) +
      strFromU8(unzipSync(await intruder.api.get("/export"))["records.json"]);
    expect([...Object.values(owned), owner.email].filter((secret) => seen.includes(secret))).toEqual([]);
  });

  test("can use the same ids and entry ids, and delete itself, without touching them", async () => {
    const headers = { "idempotency-key": "shared" };
    await owner.api.patch(`/profiles/${owned.profiles}`, { name: "Owner" }, headers);
    const before = await everything(owner.api);
    const { api } = await server.newAccount();
    const profileId = owned.profiles;
    expect(await api.post("/profiles", { id: profileId, name: "Eve", kind: "self" }, headers)).toMatchObject({
      name: "Eve",
    });
    await api.post("/documents", { id: owned.documents, profileId });
    const saved = await api.save(
      profileId,
      [typedRow("Iron", 1, { id: owned.row, biomarkerId: owned.biomarkers })],
      owned.documents,
    );
    expect(saved).toMatchObject({ results: [{ value: 1, box: null }], biomarkers: [{ name: "Iron" }] });
    await api.delete(`/profiles/${profileId}`);
    await api.delete("/account");
    expect(await everything(owner.api)).toEqual(before);
    expect(await server.storedKeys()).toEqual(expect.arrayContaining([owned.original, owned.picture]));
  });
});

test("records cannot be linked across one account's profiles", async () => {
  const sibling = await fill(owner.api, (await owner.api.addProfile("Bo")).id);
  const before = await everything(owner.api);
  const attempts = links(owned, sibling);
  attempts["POST /results/save"].push({
    profileId: owned.profiles,
    rows: [typedRow("Iron", 1, { biomarkerId: sibling.biomarkers })],
  });
  for (const [route, list] of Object.entries(attempts)) {
    for (const body of list) expect([404, 422], route).toContain((await call(owner.api, route, owned, body)).status);
  }
  const bypass = `update results set biomarker_id = '${sibling.biomarkers}' where id = '${owned.results}'`;
  await expect(server.sqlAs(owner.ownerId, bypass)).rejects.toThrow("foreign key");
  expect(await everything(owner.api)).toEqual(before);
});

test("the database itself keeps accounts apart, in every table that has an owner", async () => {
  const tables = await server.sql(`
    select relname, relrowsecurity and (relforcerowsecurity or relname = 'sessions') as guarded
    from pg_class join pg_attribute on attrelid = pg_class.oid where attname = 'owner_id' and relkind = 'r'`);
  expect(tables.length).toBeGreaterThan(10);
  expect(tables.filter(({ guarded }) => !guarded)).toEqual([]);
  const asIntruder = (text) => server.sqlAs(intruder.ownerId, text);
  expect(await asIntruder("select distinct owner_id from results")).toEqual([{ owner_id: intruder.ownerId }]);
  await expect(asIntruder(`insert into tombstones values ('${owner.ownerId}', '${owned.results}')`)).rejects.toThrow(
    "row-level",
  );
  await expect(asIntruder("select * from sessions")).rejects.toThrow("permission denied");
});
