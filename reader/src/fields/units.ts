import { isUnit, repairUnit, sameUnit, unitKey, type CatalogueTest } from "@lab-tracker/core";

/** From -1 to 1: how strongly a unit says that its number is a laboratory result, and not a dose or a length. */
export function unitStrength(unit: string): number {
  if (
    /^(?:[mµμuk]?g|mcg|cm|m[lL]|IU|UI|IE|kg\/m.|°C|min)\.?$|\/(?:k?g|s|m2)$/.test(unit) &&
    !/(?:[lg]|Osm)\/k?g$/i.test(unit)
  )
    return -0.5;
  if (!isUnit(unit)) return 0.5;
  return /\/|^1e-15 l$|^1e-12 g$/.test(unitKey(unit)) ? 1 : 0.3;
}

export const isUsualUnit = (unit: string, tests: CatalogueTest[]) =>
  tests.some(({ units }) => units.some((usual) => sameUnit(usual, unit)));

/** The unit that OCR text stands for. Text that is no known unit stays as it is. */
export const unitFromOcr = (text: string, tests: CatalogueTest[]) =>
  repairUnit(
    text,
    tests.flatMap(({ units }) => units),
  ) ?? text;

/** Cells per microlitre or smaller counts are whole numbers, so a separator in one marks thousands. */
export const countsWholeCells = (unit: string | null) => sameUnit(unit, "/uL") || sameUnit(unit, "/mL");
