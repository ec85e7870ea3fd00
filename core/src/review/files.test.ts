import { expect, it } from "vitest";
import { documentWithSameFile, titleFromFileName } from "./files";

it.each([
  ["blood_test-march.pdf", "Blood test march"],
  ["Befund 2026-03-12.PDF", "Befund 2026-03-12"],
  ["Scan_20260312_0001.pdf", ""],
  ["document (3).pdf", ""],
  ["3f2a9c1e-77b0-4c2d-a1f0-9e8d7c6b5a43.pdf", ""],
])("titles %s as %j", (name, title) => expect(titleFromFileName(name)).toBe(title));

it("knows a file by its hash, and by its size only until it has one", () => {
  const kept = { id: "a", profileId: "p", contentHash: "x", sizeBytes: 5120 };
  const twinOf = (facts) => documentWithSameFile({ ...kept, id: "b", ...facts }, [kept]);
  expect([twinOf({}), twinOf({ contentHash: null })]).toEqual([kept, kept]);
  expect([twinOf({ contentHash: "y" }), twinOf({ profileId: "q" }), twinOf({ id: "a" })]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
