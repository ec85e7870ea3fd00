import { describe, expect, it } from "vitest";
import { isUnit, sameUnit } from "../units";
import { CATALOGUE, findTest, testsNamed } from ".";

const spellings = CATALOGUE.flatMap((test) =>
  [test.name, ...test.aliases].map((name) => ({ test, name, ambiguous: test.ambiguousAliases.includes(name) })),
);

/** LOINC's mod 10 check digit, which is Luhn's. */
function checkDigit(digits) {
  const sum = [...digits]
    .reverse()
    .map((digit, place) => Number(digit) * (place % 2 === 0 ? 2 : 1))
    .reduce((total, product) => total + (product > 9 ? product - 9 : product), 0);
  return (10 - (sum % 10)) % 10;
}

describe("the catalogue's data", () => {
  it("has at least 320 tests with distinct names, 80 of them described", () => {
    expect(new Set(CATALOGUE.map(({ name }) => name)).size).toBe(CATALOGUE.length);
    expect(CATALOGUE.length).toBeGreaterThanOrEqual(320);
    expect(CATALOGUE.filter(({ about }) => about).length).toBeGreaterThanOrEqual(80);
  });

  it("has only LOINC codes whose check digit is right", () => {
    const codes = CATALOGUE.flatMap(({ measures }) => measures.flatMap(({ loincCode }) => loincCode ?? []));
    expect(codes.filter((code) => code !== `${code.slice(0, -2)}-${checkDigit(code.slice(0, -2))}`)).toEqual([]);
  });

  it("never gives one code to a mass and a molar unit", () => {
    const mixed = CATALOGUE.flatMap(({ measures }) => measures).filter(
      ({ units, loincCode }) => loincCode && units.some((u) => /g\/.?L/.test(u)) && units.some((u) => /mol\//.test(u)),
    );
    expect(mixed).toEqual([]);
  });

  it("lists only units that the grammar knows", () => {
    expect(CATALOGUE.flatMap(({ units }) => units).filter((unit) => !isUnit(unit))).toEqual([]);
  });

  it("finds every test by each of its spellings", () => {
    const lost = spellings.filter(
      ({ test, name, ambiguous }) =>
        findTest({ name, specimen: test.specimen, unit: ambiguous ? test.units[0] : null }) !== test,
    );
    expect(lost.map(({ test, name }) => `${name} (${test.name})`)).toEqual([]);
  });

  it("shares a spelling within a specimen only where it is marked and the units tell the tests apart", () => {
    const clashes = spellings.flatMap(({ test, name, ambiguous }) =>
      testsNamed(name)
        .filter((other) => other !== test && other.specimen === test.specimen)
        .filter((other) => !ambiguous || other.units.some((unit) => test.units.some((own) => sameUnit(own, unit))))
        .map((other) => `${name}: ${test.name} and ${other.name}`),
    );
    expect(clashes).toEqual([]);
  });

  it("says what is measured and never what a result means", () => {
    const verdict =
      /\b(normal|abnormal|healthy|disease|risk|cancer|indicates?|suggests?|diagnos\w+|should|too high)\b/i;
    expect(CATALOGUE.filter(({ about = "" }) => verdict.test(about) || about.length > 140)).toEqual([]);
  });
});
