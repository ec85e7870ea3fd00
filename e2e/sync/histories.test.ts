import { randomUUID } from "node:crypto";
import { COLLECTIONS, resultIdForRow } from "@lab-tracker/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { withServer, type Device } from "./device";

const twoDevices = withServer();
const NAMES = ["Ferritin", "Glucose", "TSH"];
const ACTIONS = ["save", "save", "edit", "edit", "delete", "merge", "remind", "complete", "restart"] as const;

const step = fc.record({
  device: fc.nat(1),
  link: fc.constantFrom("down", "down", "down", "up", "repeats", "dropsReplies"),
  action: fc.constantFrom(...ACTIONS),
  pick: fc.nat(20),
});
const byId = (records: { id: string }[]) => [...records].sort((a, b) => a.id.localeCompare(b.id));

/** What the users did, against which the outcome is held. */
class Ledger {
  /** The values that each result that was not deleted may end with: each device's last. */
  readonly results = new Map<string, Map<Device | "saved", number>>();
  readonly completed = new Set<string>();
  reminders = 0;
  private value = 0;

  async act(device: Device, profileId: string, action: (typeof ACTIONS)[number], pick: number) {
    const any = <Item>(list: Item[], at = pick) => list[at % list.length];
    const result = any(device.list("results", profileId));
    const open = any(device.list("reminders", profileId).filter(({ completedAt }) => !completedAt));
    const [from, into] = [pick, pick + 1].map((at) => any(device.list("biomarkers", profileId), at));
    const value = ++this.value;
    // A write that meets a deletion while its form waits is told so.
    const submit: Device["submit"] = (name, input) =>
      device.submit(name, input).catch((error) => expect(error.code).toBe("deleted"));

    if (action === "restart") await device.restart();
    else if (action === "edit" && result) {
      this.results.get(result.id)?.set(device, value).delete("saved");
      await submit("editResult", { id: result.id, value });
    } else if (action === "delete" && result) {
      this.results.delete(result.id);
      await submit("deleteResult", { id: result.id });
    } else if (action === "merge" && from) await submit("mergeBiomarkers", { id: from.id, intoId: into.id });
    else if (action === "complete" && open) {
      this.completed.add(open.id);
      await submit("completeReminder", { id: open.id });
    } else if (action === "remind") {
      this.reminders += 1;
      const schedule = { dueAt: "2027-03-22T07:00:00.000Z", repeat: "weekly" };
      await submit("createReminder", { id: randomUUID(), profileId, title: "Test", category: "exam", ...schedule });
    } else {
      const row = { id: randomUUID(), name: any(NAMES), value, unit: "mg/dL", takenOn: "2026-03-12" };
      this.results.set(resultIdForRow(row.id), new Map([["saved", value]]));
      await submit("saveResults", { profileId, rows: [row] });
    }
  }
}

test("two devices converge, with nothing lost, doubled or revived", { timeout: 600_000 }, async () => {
  const { api, devices } = await twoDevices();
  const settle = () => Promise.all(devices.map((device) => device.connect()));
  for (const { id } of await api.list("profiles")) await api.send("DELETE", `/profiles/${id}`);

  async function holds(steps: (typeof step extends fc.Arbitrary<infer Step> ? Step : never)[]) {
    const { id: profileId } = await api.addProfile({ name: "Alex", kind: "self" });
    const ledger = new Ledger();
    await settle();
    for (const { device: at, link, action, pick } of steps) {
      const device = devices[at];
      if (device.link !== link) await device.connect(link);
      await ledger.act(device, profileId, action, pick);
    }
    for (const device of devices) device.link = "up";
    await Promise.all(devices.map((device) => device.sync.catchUp()));
    await settle();

    for (const collection of COLLECTIONS) {
      const held = byId(await api.list(collection));
      for (const device of devices) expect(byId(device.list(collection))).toEqual(held);
    }
    const { results, biomarkers, reminders } = devices[0].sync.state.getState().records;
    expect(devices.flatMap((device) => device.sync.outbox.entries)).toEqual([]);
    expect(results.map(({ id }) => id).sort()).toEqual([...ledger.results.keys()].sort());
    for (const { id, value, biomarkerId } of results) {
      expect([...ledger.results.get(id)!.values()]).toContain(value);
      expect(biomarkers.map((each) => each.id)).toContain(biomarkerId);
    }
    expect(new Set(biomarkers.map(({ normalizedName }) => normalizedName)).size).toBe(biomarkers.length);
    expect(reminders).toHaveLength(ledger.reminders + ledger.completed.size);
    await api.send("DELETE", `/profiles/${profileId}`);
  }

  const histories = fc.array(step, { minLength: 4, maxLength: 10 });
  await fc.assert(fc.asyncProperty(histories, holds), { seed: 20270106, numRuns: 200, endOnFailure: true });
});
