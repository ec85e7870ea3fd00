import { randomUUID } from "node:crypto";
import { applyChanges, COLLECTIONS, commands, Refusal, runCommand } from "@lab-tracker/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ApiError } from "../errors";
import { testServer } from "../testing/test-server";
import { carryOut } from "./commands";
import { listRecords } from "./queries";

const server = await testServer();

const NAMES = ["Glucose", "glucose", "Ferritin", "Hb", "Haemoglobin", "Xyz"];
const DATES = ["2026-01-15", "2026-03-12"];

/** Inputs for every command. `any` picks among all the ids that a collection has had, so deleted ones come up too. */
function inputs({ any, fresh, pick, ownerId, profileId }) {
  const maybe = (collection) => pick([null, any(collection), any(collection)]);
  const links = () => ({ linkedDocumentId: maybe("documents"), linkedBiomarkerId: maybe("biomarkers") });
  const measured = () => ({ value: pick([1, 2.5]), unit: "g/L", refHigh: 2, takenOn: pick(DATES) });
  const row = () => ({
    ...measured(),
    id: fresh("rows"),
    name: pick(NAMES),
    biomarkerId: pick([null, randomUUID(), any("biomarkers")]),
  });
  return {
    createProfile: () => ({ id: fresh("profiles"), ownerId, name: "Bo", kind: "child" }),
    editProfile: () => ({ id: any("profiles"), name: pick(NAMES) }),
    deleteProfile: () => ({ id: pick([randomUUID(), randomUUID(), any("profiles")]) }),
    createDocument: () => ({ id: fresh("documents"), profileId, eventDate: pick(DATES) }),
    editDocument: () => ({ id: any("documents"), eventDate: pick(DATES), moveResults: pick([true, false]) }),
    discardReview: () => ({ id: any("documents") }),
    moveDocument: () => ({ id: any("documents"), profileId }),
    deleteDocument: () => ({ id: any("documents"), keepResults: pick([true, false]) }),
    createBiomarker: () => ({ id: fresh("biomarkers"), profileId, name: pick(NAMES), defaultUnit: "g/L" }),
    editBiomarker: () => ({ id: any("biomarkers"), name: pick(NAMES) }),
    mergeBiomarkers: () => ({ id: any("biomarkers"), intoId: any("biomarkers") }),
    deleteBiomarker: () => ({ id: any("biomarkers") }),
    createResult: () => ({
      ...measured(),
      id: fresh("results"),
      profileId,
      biomarkerId: any("biomarkers"),
      documentId: maybe("documents"),
    }),
    editResult: () => ({ id: any("results"), ...measured() }),
    deleteResult: () => ({ id: any("results") }),
    saveResults: () => ({ profileId, documentId: maybe("documents"), rows: [row(), row(), row()] }),
    createReminder: () => ({
      ...links(),
      id: fresh("reminders"),
      profileId,
      title: "Test",
      category: "exam",
      dueAt: "2027-01-31T08:00:00.000Z",
      repeat: "monthly",
    }),
    editReminder: () => ({ id: any("reminders"), ...pick([links(), { title: "Other" }]) }),
    completeReminder: () => ({ id: any("reminders") }),
    reopenReminder: () => ({ id: any("reminders") }),
    deleteReminder: () => ({ id: any("reminders") }),
  };
}

const COMMAND_NAMES = Object.keys(commands);
const mostlyCreates = [...COMMAND_NAMES, ...COMMAND_NAMES.filter((name) => /create|save|complete/.test(name))];
const byId = (list) => list.toSorted((a, b) => a.id.localeCompare(b.id));

test("a command on its slice leaves what it would leave on all the records", async () => {
  const { services } = server.running();
  const property = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat())), async (numbers) => {
    const { api, ownerId } = await server.newAccount();
    let expected = { profiles: await api.get("/profiles"), documents: [], biomarkers: [], results: [], reminders: [] };
    const [known, gone] = [{}, new Set()];
    const pick = (choices) => choices[numbers.next().value % choices.length];
    const any = (collection) => pick(known[collection]?.slice(-6) ?? []) ?? randomUUID();
    const fresh = (collection) => pick([randomUUID(), randomUUID(), randomUUID(), any(collection)]);

    await services.owners.write(ownerId, async (scope) => {
      for (let step = 0; step < 120 && expected.profiles.length > 0; step++) {
        const name = pick(mostlyCreates);
        const profileId = pick(expected.profiles.slice(0, 2)).id;
        const input = inputs({ any, fresh, pick, ownerId, profileId })[name]();
        const context = { now: scope.now.toISOString(), wasDeleted: (id) => gone.has(id) };
        let refusal;
        try {
          const changes = runCommand(name, expected, input, context);
          expected = applyChanges(expected, changes);
          for (const id of Object.values(changes.remove ?? {}).flat()) gone.add(id);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          refusal = error.message;
        }
        const answer = await carryOut(services, scope, name, input).catch((error) => {
          if (error instanceof Refusal || error instanceof ApiError) return error.message;
          throw error;
        });
        expect(answer, name).toBe(refusal);
        for (const [collection, list] of Object.entries({ ...expected, rows: input.rows ?? [] })) {
          known[collection] = [...new Set([...(known[collection] ?? []), ...list.map(({ id }) => id)])];
        }
      }
      for (const collection of COLLECTIONS) {
        expect(byId(await listRecords(scope, collection))).toEqual(byId(expected[collection]));
      }
    });
  });
  await fc.assert(property, { seed: 20260312, numRuns: 6, endOnFailure: true });
});
