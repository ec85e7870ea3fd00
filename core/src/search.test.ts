import { expect, test } from "vitest";
import { createDocumentSearch, searchBiomarkers, searchReminders } from "./search";

const documents = [
  { title: "Schilddrüse", note: null, type: "Lab results" },
  { title: "", note: "Amoxicillin, 7 days", type: "Prescription" },
  { title: "Анализ крови (март)", note: null, type: "Lab results" },
];
const searchDocuments = createDocumentSearch(({ type }) => type);

test.each([
  ["schilddruse", [0]],
  ["  DRÜSE ", [0]],
  ["days amox", [1]],
  ["prescription", [1]],
  ["lab", [0, 2]],
  ["КРОВИ (", [2]],
  ["lab amox", []],
  [".*", []],
  ["", []],
])("documents for %j", (query, positions) => {
  expect(searchDocuments(documents, query)).toEqual(positions.map((position) => documents[position]));
});

test("a whole name or alias comes first, and an alias matches only from the start of a word", () => {
  const biomarkers = [
    { name: "Glycated haemoglobin", aliases: ["HbA1c"] },
    { name: "HBsAg", aliases: [] },
    { name: "Haemoglobin", aliases: ["Hgb", "Hb"] },
    { name: "Ketones", aliases: ["BHB"] },
  ];
  const names = searchBiomarkers(biomarkers, "hb").map(({ name }) => name);
  expect(names).toEqual(["Haemoglobin", "HBsAg", "Glycated haemoglobin"]);
});

test("reminders are found by title, whatever the punctuation", () => {
  const reminders = [{ title: "Follow-up: vitamin D" }, { title: "Dentist" }];
  expect(searchReminders(reminders, "follow up")).toEqual([reminders[0]]);
});
