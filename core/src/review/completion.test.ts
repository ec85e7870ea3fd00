import { expect, it } from "vitest";
import { describeBiomarker } from "../names";
import { biomarkersNamed, createNameCompleter } from "./completion";

const biomarkers = ["Serum iron", "Ferritin", "Schilddrüse"].map((name) => ({
  ...describeBiomarker({ name, unit: null, specimen: "blood" }),
  id: name,
}));

it("finds biomarkers without regard to case or accents", () => {
  expect(biomarkersNamed(" SCHILDDRUSE", biomarkers).map(({ name }) => name)).toEqual(["Schilddrüse"]);
  expect(biomarkersNamed("", biomarkers)).toHaveLength(3);
});

it("completes from the profile first, and from the catalogue only what the profile lacks", () => {
  const complete = createNameCompleter(biomarkers, 6);
  expect(complete("ferri").filter(({ name }) => name === "Ferritin")).toEqual([
    { name: "Ferritin", biomarker: biomarkers[1] },
  ]);
  expect(complete("creatin")).toContainEqual({ name: "Creatinine" });
  expect(complete(" ")).toEqual([]);
});
