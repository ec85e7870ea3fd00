import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { dropEntry } from "../../mobile/src/lib/sync/refused";
import { capture, moveScan, queueReading } from "../../mobile/src/lib/sync/scans";
import { unsentWork } from "../../mobile/src/lib/sync/unsent";
import { Api, samplePath } from "../support/api";
import { withServer, type Device } from "./device";

const twoDevices = withServer();
const REPORT = [{ uri: samplePath("earlier-report.pdf"), name: "report.pdf", mimeType: "application/pdf" }];

const row = (name: string, value: number) => ({ id: randomUUID(), name, value, unit: "ng/mL", takenOn: "2026-03-12" });
const reminder = (profileId: string, fields = {}) => ({
  id: randomUUID(),
  profileId,
  title: "Blood test",
  category: "blood_test",
  dueAt: "2027-03-22T07:00:00.000Z",
  ...fields,
});
const unsentOn = (device: Device) => unsentWork(device.sync.outbox.entries);
async function connect(devices: readonly Device[], link?: Device["link"]) {
  for (const device of [...devices, ...devices]) await device.connect(link);
}

test("two offline devices each save Ferritin, with every request sent twice: one biomarker, both panels", async () => {
  const { api, profileId, devices } = await twoDevices();
  await connect(devices, "down");
  await devices[0].submit("saveResults", { profileId, rows: [row("Ferritin", 24)] });
  await devices[1].submit("saveResults", { profileId, rows: [row("ferritin", 31)] });
  await devices[1].submit(
    "createReminder",
    reminder(profileId, { linkedBiomarkerId: devices[1].list("biomarkers")[0].id }),
  );
  await connect(devices, "repeats");

  const [ferritin, ...others] = await api.list("biomarkers", profileId);
  expect(others).toEqual([]);
  for (const device of devices) {
    expect(device.sync.outbox.entries).toEqual([]);
    expect(device.list("biomarkers")).toEqual([ferritin]);
    expect(
      device
        .list("results")
        .map(({ value, biomarkerId }) => [value, biomarkerId])
        .sort(),
    ).toEqual([
      [24, ferritin.id],
      [31, ferritin.id],
    ]);
    expect(device.list("reminders")).toMatchObject([{ linkedBiomarkerId: ferritin.id }]);
  }
});

test("a week-old offline edit loses to today's edit of that field, and keeps its other fields", async () => {
  const { api, profileId, devices } = await twoDevices();
  const { id } = reminder(profileId);
  await devices[0].submit("createReminder", reminder(profileId, { id }));
  await connect(devices);
  await devices[1].connect("down");
  vi.setSystemTime(Date.now() - 7 * 86_400_000);
  await devices[1].submit("editReminder", { id, title: "Old", category: "exam" }).finally(vi.useRealTimers);
  await devices[0].submit("editReminder", { id, title: "Today" });
  await connect(devices);
  expect(await api.list("reminders", profileId)).toMatchObject([{ title: "Today", category: "exam" }]);
});

test("a weekly reminder done on two devices has one successor", async () => {
  const { api, profileId, devices } = await twoDevices();
  const weekly = reminder(profileId, { repeat: "weekly", timeZone: "Europe/Berlin" });
  await devices[0].submit("createReminder", weekly);
  await connect(devices);
  await connect(devices, "down");
  for (const device of devices) await device.submit("completeReminder", { id: weekly.id });
  await connect(devices);
  const open = (await api.list("reminders", profileId)).filter(({ completedAt }) => !completedAt);
  expect(open).toMatchObject([{ dueAt: "2027-03-29T06:00:00.000Z" }]);
});

test("a scan outlives a 401, is hidden from another account, and then uploads to the profile that it was made in", async () => {
  const {
    api,
    profileId,
    devices: [device],
  } = await twoDevices();
  await device.connect("down");
  const id = await capture(device.sync, { profileId, files: REPORT });
  await queueReading(device.sync, id, "en-US");
  await api.send("POST", "/auth/sign-out", {});
  await device.connect();
  await expect.poll(() => [...device.pairs.keys()].filter((key) => key.includes("/cache/"))).toEqual([]);

  device.api = await Api.signIn(api.serverUrl);
  await device.restart();
  await device.connect();
  expect([device.sync.outbox.entries, await device.api.list("documents")]).toEqual([[], []]);

  device.api = await Api.signIn(api.serverUrl, api.session.user.email);
  await device.restart();
  device.sync.switchProfile((await device.api.addProfile({ name: "Rex", kind: "pet" })).id);
  await device.connect();
  await expect
    .poll(() => device.list("documents"), { timeout: 30_000 })
    .toMatchObject([{ id, profileId, extractionStatus: "review" }]);
});

test("a scan for a deleted profile stays on the device, moves with its details, and leaves it when deleted", async () => {
  const {
    api,
    profileId,
    devices: [device],
  } = await twoDevices();
  const pet = await api.addProfile({ name: "Rex", kind: "pet" });
  await device.connect();
  await device.connect("down");
  const id = await capture(device.sync, { profileId: pet.id, files: REPORT });
  await device.submit("editDocument", { id, type: "lab", eventDate: "2026-01-15" });
  await device.submit("createReminder", reminder(pet.id));
  await api.send("DELETE", `/profiles/${pet.id}`);
  await device.connect();
  await device.restart();
  expect(unsentOn(device)).toMatchObject([{ state: "refused", entry: { name: "upload" } }]);

  const moved = await moveScan(device.sync, id, profileId);
  await connect([device]);
  expect(await api.list("documents")).toMatchObject([
    { id: moved, profileId, type: "lab", mimeType: "application/pdf" },
  ]);
  expect([unsentOn(device), [...device.folders.keys()]]).toEqual([[], [moved]]);

  await device.connect("down");
  await device.submit("deleteDocument", { id: moved, keepResults: false });
  await expect.poll(() => device.folders.size).toBe(0);
});

test.each(["fixed", "dropped"])("a refused edit blocks nothing, and can be %s", async (remedy) => {
  const {
    api,
    profileId,
    devices: [device],
  } = await twoDevices();
  await device.submit("saveResults", { profileId, rows: [row("Marker A", 1)] });
  await device.connect("down");
  const [{ id }] = device.list("biomarkers");
  await device.submit("editBiomarker", { id, name: "Marker B" });
  await device.submit("createReminder", reminder(profileId));
  await api.addResults(profileId, [row("Marker B", 2)]);
  await device.connect();
  expect(await api.list("reminders")).toHaveLength(1);
  expect(unsentOn(device)).toMatchObject([{ refused: [{ failure: { message: expect.stringContaining("already") } }] }]);

  if (remedy === "fixed") await device.submit("editBiomarker", { id, name: "Marker C" });
  else await dropEntry(device.sync, unsentOn(device)[0].entry);
  await device.connect();
  expect(unsentOn(device)).toEqual([]);
  expect(device.list("biomarkers").find((each) => each.id === id)?.name).toBe(
    remedy === "fixed" ? "Marker C" : "Marker A",
  );
});

test("an edit never flickers, keeps other lists' identity, and rewrites one shard of the results", async () => {
  const {
    api,
    profileId,
    devices: [device],
  } = await twoDevices();
  await api.addResults(
    profileId,
    Array.from({ length: 300 }, () => row("Ferritin", 1)),
  );
  await device.connect();
  const [biomarkers, [{ id }], stored] = [device.list("biomarkers"), device.list("results"), new Map(device.pairs)];
  const shown: unknown[] = [];
  device.sync.state.subscribe(() => shown.push(device.list("results").find((each) => each.id === id)?.value));

  await Promise.all([device.sync.refresh(), device.submit("editResult", { id, value: 2 })]);
  await device.connect();
  expect(new Set(shown.slice(shown.indexOf(2)))).toEqual(new Set([2]));
  expect(device.list("biomarkers")).toBe(biomarkers);
  expect([...device.pairs].filter(([key, value]) => stored.get(key) !== value)).toHaveLength(1);

  const results = device.list("results");
  await device.restart();
  expect(device.list("results")).toEqual(results);
});
