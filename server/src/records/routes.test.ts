import { randomUUID } from "node:crypto";
import { EDIT_AGE_HEADER, ENTRY_ID_HEADER } from "@lab-tracker/core";
import { describe, expect, test } from "vitest";
import { typedRow } from "../testing/client";
import { testServer } from "../testing/test-server";

const server = await testServer();
const aWeekOld = { [EDIT_AGE_HEADER]: String(7 * 24 * 3600 * 1000) };
const entry = () => ({ [ENTRY_ID_HEADER]: randomUUID() });
const reminder = (profileId, more = {}) => ({
  profileId,
  title: "Blood test",
  category: "blood_test",
  dueAt: "2027-03-22T07:00:00.000Z",
  ...more,
});

describe("repeats", () => {
  test("a repeated create is answered with the first one's record", async () => {
    const { api, profileId } = await server.newAccount();
    const headers = entry();
    const [first, second] = await Promise.all([1, 2].map(() => api.post("/reminders", reminder(profileId), headers)));
    expect(second).toEqual(first);
    expect(await api.get(`/reminders?profileId=${profileId}`)).toEqual([first]);
  });

  test("a repeated edit does not undo a later one", async () => {
    const { api, profileId } = await server.newAccount();
    const headers = entry();
    await api.patch(`/profiles/${profileId}`, { name: "First" }, headers);
    await api.patch(`/profiles/${profileId}`, { name: "Second" });
    expect((await api.patch(`/profiles/${profileId}`, { name: "First" }, headers)).name).toBe("Second");
  });

  test("a refused Save stores nothing, and can be sent again corrected", async () => {
    const { api, profileId } = await server.newAccount();
    const [headers, rows] = [entry(), [typedRow("Glucose", 90), typedRow("Calcium", 9, { refLow: 10, refHigh: 8 })]];
    const refused = await api.send("POST", "/results/save", { profileId, rows }, headers);
    expect([refused.status, Object.keys(refused.body.fields)]).toEqual([422, ["rows[1].refHigh"]]);
    expect([await api.get("/results"), await api.get("/biomarkers")]).toEqual([[], []]);
    rows[1].refHigh = 11;
    expect((await api.post("/results/save", { profileId, rows }, headers)).results).toHaveLength(2);
  });

  test("two offline phones that each save a new Ferritin twice end with one biomarker and two results", async () => {
    const { api, profileId } = await server.newAccount();
    const rows = [18, 24].map((value) => typedRow("Ferritin", value, { unit: "ng/mL", biomarkerId: randomUUID() }));
    const answers = await Promise.all([...rows, ...rows].map((row) => api.save(profileId, [row])));
    expect(answers[2].results).toEqual(answers[0].results);
    const [ferritin, ...others] = await api.get("/biomarkers");
    expect(others).toEqual([]);
    expect((await api.get("/results")).map(({ value }) => value).sort()).toEqual([18, 24]);
    for (const { biomarkerId } of rows) expect(await api.get(`/biomarkers/${biomarkerId}`)).toEqual(ferritin);
  });

  test("a weekly reminder done on two phones has one successor, at the same time on the clock", async () => {
    const { api, profileId } = await server.newAccount();
    const { id } = await api.post("/reminders", reminder(profileId, { repeat: "weekly", timeZone: "Europe/Berlin" }));
    await Promise.all([1, 2].map(() => api.post(`/reminders/${id}/complete`, {}, entry())));
    const open = (await api.get("/reminders")).filter(({ completedAt }) => !completedAt);
    expect(open).toMatchObject([{ dueAt: "2027-03-29T06:00:00.000Z" }]);
  });
});

describe("the later edit wins", () => {
  test("a week-old edit yields on the fields that were edited today, and stands on the rest", async () => {
    const { api, profileId } = await server.newAccount();
    await api.patch(`/profiles/${profileId}`, { name: "Today" });
    const edited = await api.patch(`/profiles/${profileId}`, { name: "Last week", sex: "female" }, aWeekOld);
    expect(edited).toMatchObject({ name: "Today", sex: "female" });
  });

  test("a measurement's fields win or lose together", async () => {
    const { api, profileId } = await server.newAccount();
    const [{ id }] = (await api.save(profileId, [typedRow("Calcium", 9.4, { refHigh: 10 })])).results;
    await api.patch(`/results/${id}`, { value: 10.4 });
    const edited = await api.patch(`/results/${id}`, { unit: "mmol/L", takenOn: "2025-03-01" }, aWeekOld);
    expect(edited).toMatchObject({ value: 10.4, unit: "mg/dL", status: "high", takenOn: "2025-03-01" });
  });

  test("an old completion does not undo today's reopening, and an old rename still brings its aliases", async () => {
    const { api, profileId } = await server.newAccount();
    const { id } = await api.post("/reminders", reminder(profileId));
    await api.post(`/reminders/${id}/complete`);
    await api.post(`/reminders/${id}/reopen`);
    expect((await api.post(`/reminders/${id}/complete`, {}, aWeekOld)).completedAt).toBeNull();

    const path = `/biomarkers/${(await api.post("/biomarkers", { profileId, name: "Xyz" })).id}`;
    await api.patch(path, { name: "Today", aliases: ["One"] });
    const edited = await api.patch(path, { name: "Last week", aliases: ["Two"] }, aWeekOld);
    expect([edited.name, edited.aliases.sort()]).toEqual(["Today", ["One", "Two", "Xyz"]]);
  });
});

describe("deletion", () => {
  test("beats any edit or repeated create, and differs from never having existed", async () => {
    const { api, profileId } = await server.newAccount();
    const created = reminder(profileId, { id: randomUUID() });
    await api.post("/reminders", created);
    const statusesFor = async (id) => [
      (await api.send("DELETE", `/reminders/${id}`)).status,
      (await api.send("DELETE", `/reminders/${id}`)).status,
      (await api.send("PATCH", `/reminders/${id}`, { title: "Late" })).status,
      (await api.send("GET", `/reminders/${id}`)).status,
    ];
    expect(await statusesFor(created.id)).toEqual([204, 204, 410, 404]);
    expect(await statusesFor(randomUUID())).toEqual([404, 404, 404, 404]);
    expect(await api.send("POST", "/reminders", created)).toMatchObject({ status: 410, body: { code: "deleted" } });
  });

  test("refuses what would stand under a deleted record, but only drops a link to one", async () => {
    const { api, profileId } = await server.newAccount();
    const { id: biomarkerId } = await api.post("/biomarkers", { profileId, name: "Glucose" });
    await api.delete(`/biomarkers/${biomarkerId}`);
    const result = { profileId, biomarkerId, value: 1, takenOn: "2026-01-01" };
    expect((await api.send("POST", "/results", result)).status).toBe(410);
    const linked = await api.post("/reminders", reminder(profileId, { linkedBiomarkerId: biomarkerId }));
    expect(linked.linkedBiomarkerId).toBeNull();
    await api.delete(`/profiles/${profileId}`);
    expect((await api.send("POST", "/documents", { profileId })).status).toBe(410);
  });
});

describe("input", () => {
  test("text, numbers and dates come back as they were given", async () => {
    const { api, profileId } = await server.newAccount();
    const name = `Гемоглобин <b>"x"</b> '; {a,b} \\ 🩸`;
    const measured = { value: 0.1 + 0.2, refLow: -1e-7, refHigh: 1.5e21, takenOn: "1900-03-01" };
    const { results, biomarkers } = await api.save(profileId, [typedRow(name, 0, measured)]);
    expect([results[0], biomarkers[0].name]).toMatchObject([measured, name]);
    const renamed = await api.patch(`/biomarkers/${biomarkers[0].id}`, { name: "NULL", aliases: ["null"] });
    expect(renamed.aliases).toEqual(expect.arrayContaining([name, "null"]));
    const dueAt = "1900-01-01T00:00:00.001Z";
    expect(await api.post("/reminders", reminder(profileId, { dueAt }))).toMatchObject({ dueAt });
  });

  test.each([
    [{ name: " ", kind: "self" }, "name"],
    [{ name: "x".repeat(41), kind: "self" }, "name"],
    [{ name: "a\0b", kind: "self" }, "name"],
    [{ name: "Ada", kind: "robot" }, "kind"],
    [{ name: "Ada", kind: "self", birthDate: "2023-02-29" }, "birthDate"],
    [{ name: "Ada", kind: "self", id: "7" }, "id"],
    [{ name: ["Ada"], kind: "self" }, undefined],
    [["Ada"], undefined],
  ])("%j is refused, naming the field", async (body, field) => {
    const { api } = await server.newAccount();
    const answer = await api.send("POST", "/profiles", body);
    expect([answer.status, answer.body.code, Object.keys(answer.body.fields ?? {})[0]]).toEqual([
      422,
      "invalid",
      field,
    ]);
  });

  test("unknown fields and those that the server sets are ignored", async () => {
    const { api, profileId, ownerId } = await server.newAccount();
    const edit = { constructor: 1, toString: 2, id: randomUUID(), ownerId: randomUUID(), name: "Bo" };
    expect(await api.patch(`/profiles/${profileId}`, edit)).toMatchObject({ id: profileId, ownerId, name: "Bo" });
    expect(await api.get("/profiles?constructor=1")).toHaveLength(1);
    expect(await api.addDocument(profileId, { fileKeys: ["a"], locked: true })).toMatchObject({
      fileKeys: [],
      locked: false,
    });
  });

  test("a malformed request gets an error of the usual shape", async () => {
    const { api, profileId } = await server.newAccount();
    const notJson = await fetch(`${api.url}/api/auth/code`, {
      method: "POST",
      body: "{",
      headers: { "content-type": "application/json" },
    });
    const answers = [
      { status: notJson.status, body: await notJson.json() },
      await api.send("GET", "/profiles/%E0"),
      await api.send("GET", "/profiles/7"),
      await api.send("GET", "/results?profileId=7"),
      await api.send("PATCH", `/profiles/${profileId}`, {}, { [EDIT_AGE_HEADER]: "old" }),
      await api.send("POST", "/profiles", { name: "x".repeat(5e6) }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([400, 400, 404, 422, 400, 413]);
    for (const { body } of answers)
      expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  });
});
