import { expect, test } from "vitest";
import { dateField, momentField, numberField, profileEditSchema, textField, verificationSchema } from ".";

test.each(["2026-02-30", "12/03/2026", "2026-3-1", "0001-01-01"])("%s is not a calendar date", (text) => {
  expect(dateField().isValidSync(text)).toBe(false);
});

test("a moment needs its zone, and is kept in UTC", () => {
  expect(momentField().validateSync("2027-03-22T08:00+01:00")).toBe("2027-03-22T07:00:00.000Z");
  expect(momentField().isValidSync("2027-03-22T08:00")).toBe(false);
});

test("text is never coerced into a number", () => {
  expect(numberField().isValidSync("1 2")).toBe(false);
});

test("text that a database cannot hold is refused", () => {
  expect(["a\0b", "\ud800", "Bello 🐕"].map((text) => textField(40).isValidSync(text))).toEqual([false, false, true]);
});

test("an e-mail and a code are read as people paste them", () => {
  expect(verificationSchema.validateSync({ email: " Ada@Example.org ", code: "123 456" })).toEqual({
    email: "ada@example.org",
    code: "123456",
  });
});

test("an edit may leave a required field out, but not blank it", () => {
  expect(profileEditSchema.validateSync({ species: "" })).toEqual({ species: null });
  expect(profileEditSchema.isValidSync({ name: " " })).toBe(false);
  expect(profileEditSchema.isValidSync({ name: null })).toBe(false);
});
