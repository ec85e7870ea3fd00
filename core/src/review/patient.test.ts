import { expect, it } from "vitest";
import { patientMismatch } from "./patient";

const named = (name) => ({ id: name, name });

it.each([
  ["MÜLLER, ANNA MARIA", "Anna Muller"],
  ["Mrs. Alexandra Okafor", "Alex"],
  ["J. Smith", "John Smith"],
  ["ANNASMITH", "Anna Smith"],
  ["Kathcrine Lee", "Katherine"],
  ["Rose Miller", "Grandma Rose"],
  ["Иванова Мария", "Мария"],
  ["John Smith", "Me"],
  [null, "Anna"],
])("lets %j pass for the profile %j", (patient, name) => {
  expect(patientMismatch(patient, named(name), [named(name)])).toBeNull();
});

it.each([
  ["John Smith", "Anna Smith"],
  ["Mario Rossi", "Maria Rossi"],
  ["John A. Smith", "Anna"],
  ["John A. Smith", "Anna Smith"],
  ["Daniela Weber", "Daniel Weber"],
])("asks about %j for the profile %j", (patient, name) => {
  expect(patientMismatch(patient, named(name), [named(name)])).toEqual({ likelier: undefined });
});

it("names the profile that fits, even from one called Me", () => {
  const profiles = ["Me", "Anna", "John"].map(named);
  expect(patientMismatch("SMITH, JOHN", profiles[0], profiles)).toEqual({ likelier: named("John") });
});
