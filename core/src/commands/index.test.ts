import { beforeEach, describe, expect, test } from "vitest";
import { applyChanges, runCommand } from ".";

let records;
let deleted;

function run(name, input) {
  const context = { now: "2027-01-05T10:00:00.000Z", wasDeleted: (id) => deleted.has(id) };
  const changes = runCommand(name, records, input, context);
  for (const id of Object.values(changes.remove ?? {}).flat()) deleted.add(id);
  records = applyChanges(records, changes);
}

const row = (id, name, more = {}) => ({ id, name, value: 18, unit: "ng/mL", takenOn: "2026-03-12", ...more });
const save = (...rows) => run("saveResults", { profileId: "ada", documentId: "report", rows });
const names = () => records.biomarkers.map(({ name }) => name).sort();
const reminder = { id: "test", profileId: "ada", title: "Test", category: "exam", dueAt: "2027-01-04T07:00:00.000Z" };

beforeEach(() => {
  records = { profiles: [], documents: [], biomarkers: [], results: [], reminders: [] };
  deleted = new Set();
  for (const id of ["ada", "bello"]) run("createProfile", { id, ownerId: "owner", name: id, kind: "family" });
  run("createDocument", { id: "report", profileId: "ada", type: "lab", eventDate: "2026-03-12" });
});

describe("saving", () => {
  test("derives the status, and stores one set however often it is sent", () => {
    const ferritin = row("a", "Ferritin", { refLow: 30, refHigh: 150 });
    save(ferritin);
    save(ferritin);
    expect(records.results).toMatchObject([{ value: 18, status: "low", documentId: "report" }]);
    expect(records.documents[0]).toMatchObject({ extractionStatus: "done", eventDate: "2026-03-12" });
  });

  test("files two devices' new Ferritin under one biomarker that both ids lead to", () => {
    save(row("a", "Ferritin", { biomarkerId: "first" }));
    save(row("b", "FERRITIN", { biomarkerId: "second" }));
    run("editBiomarker", { id: "second", defaultUnit: "µg/L" });
    expect(records.biomarkers).toMatchObject([{ id: "first", formerIds: ["second"], defaultUnit: "µg/L" }]);
    expect(records.results.map(({ biomarkerId }) => biomarkerId)).toEqual(["first", "first"]);
  });

  test("keeps blood and urine, and percent and count, apart", () => {
    save(
      row("a", "Glucose", { unit: "mg/dL" }),
      row("b", "Glucose", { value: null, valueText: "negative", unit: null, specimen: "urine" }),
      row("c", "Neutrophils", { unit: "%" }),
      row("d", "Neutrophils", { unit: "10^9/L" }),
    );
    expect(new Set(names()).size).toBe(4);
  });

  test("remembers a match that the user corrected", () => {
    save(row("a", "Ferritin", { biomarkerId: "ferritin" }));
    save(row("b", "Iron store", { biomarkerId: "ferritin" }));
    save(row("c", "iron store"));
    expect(names()).toEqual(["Ferritin"]);
  });

  test("refuses all rows for one bad range, naming the row", () => {
    expect(() => save(row("a", "Ferritin"), row("b", "Folate", { refLow: 9, refHigh: 1 }))).toThrow(
      expect.objectContaining({ fields: { "rows[1].refHigh": expect.any(String) } }),
    );
  });

  test("does not bring a deleted result back, and keeps a new one whose biomarker was deleted", () => {
    save(row("a", "Ferritin", { biomarkerId: "old" }));
    run("deleteBiomarker", { id: "old" });
    save(row("a", "Ferritin", { biomarkerId: "old" }), row("b", "Ferritin", { biomarkerId: "old", value: 40 }));
    expect(records.results).toMatchObject([{ value: 40, biomarkerId: records.biomarkers[0].id }]);
    expect(records.biomarkers[0].id).not.toBe("old");
  });
});

describe("results and biomarkers", () => {
  beforeEach(() => {
    save(
      row("a", "Ferritin", { biomarkerId: "ferritin", refHigh: 20, editedByUser: false }),
      row("b", "Iron store", { biomarkerId: "store" }),
    );
  });

  test("an edit derives the status anew, and a text replaces the number", () => {
    const [{ id }] = records.results;
    run("editResult", { id, value: 18 });
    expect(records.results[0].editedByUser).toBe(false);
    run("editResult", { id, value: 21 });
    expect(records.results[0]).toMatchObject({ status: "high", editedByUser: true });
    run("editResult", { id, valueText: "<5" });
    expect(records.results[0]).toMatchObject({ value: null, status: "unknown" });
  });

  test("a merge moves results and links, and later writes follow it", () => {
    run("createReminder", { ...reminder, linkedBiomarkerId: "store" });
    run("mergeBiomarkers", { id: "store", intoId: "ferritin" });
    run("mergeBiomarkers", { id: "ferritin", intoId: "store" });
    save(row("c", "Iron store", { biomarkerId: "store" }), row("d", "Iron store"));
    expect(records.results.map(({ biomarkerId }) => biomarkerId)).toEqual(Array(4).fill("ferritin"));
    expect(records.reminders[0].linkedBiomarkerId).toBe("ferritin");
    expect(() => run("deleteBiomarker", { id: "store" })).toThrow("now part of Ferritin");
  });

  test("a rename onto another's name is refused", () => {
    expect(() => run("editBiomarker", { id: "store", name: "ferritin" })).toThrow("Merge the two");
  });
});

describe("documents", () => {
  test("a new date moves only the results that stood on the old one", () => {
    save(row("a", "Ferritin"), row("b", "Ferritin", { takenOn: "2025-01-01" }));
    run("editDocument", { id: "report", eventDate: "2026-12-03", moveResults: true });
    expect(records.results.map(({ takenOn }) => takenOn)).toEqual(["2026-12-03", "2025-01-01"]);
  });

  test.each([
    [true, [{ documentId: null, page: null }]],
    [false, []],
  ])("deleting with keepResults %s", (keepResults, results) => {
    save(row("a", "Ferritin", { page: 1 }));
    run("deleteDocument", { id: "report", keepResults });
    run("createDocument", { id: "report", profileId: "ada" });
    expect(records).toMatchObject({ documents: [], results });
  });

  test("a document changes profile only before its results are saved", () => {
    run("moveDocument", { id: "report", profileId: "bello" });
    expect(() => save(row("a", "Ferritin"))).toThrow("no longer exists");
    run("moveDocument", { id: "report", profileId: "ada" });
    save(row("a", "Ferritin"));
    expect(() => run("moveDocument", { id: "report", profileId: "bello" })).toThrow("saved results");
  });

  test("deleting a profile leaves the others alone", () => {
    save(row("a", "Ferritin"));
    run("createDocument", { id: "vet", profileId: "bello" });
    run("deleteProfile", { id: "ada" });
    expect(records).toMatchObject({ profiles: [{ id: "bello" }], documents: [{ id: "vet" }], results: [] });
  });
});

describe("reminders", () => {
  test("one done a day late on two devices has one successor, counted from its due time", () => {
    run("createReminder", { ...reminder, repeat: "weekly" });
    run("completeReminder", { id: "test" });
    run("reopenReminder", { id: "test" });
    run("completeReminder", { id: "test" });
    run("completeReminder", { id: "test" });
    expect(records.reminders).toMatchObject([
      { completedAt: "2027-01-05T10:00:00.000Z" },
      { completedAt: null, dueAt: "2027-01-11T07:00:00.000Z" },
    ]);
  });

  test("a link cannot cross profiles", () => {
    expect(() => run("createReminder", { ...reminder, profileId: "bello", linkedDocumentId: "report" })).toThrow(
      "no longer exists",
    );
  });
});
