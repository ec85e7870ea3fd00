import { foldText, isUnit, repairUnit, sameUnit, unitKey, type CatalogueTest } from "@lab-tracker/core";
import { distance } from "fastest-levenshtein";
import { best } from "../weighing";
import { remembered } from "./remembered";

/** Doses, lengths and rates. */
const EVERYDAY_UNIT =
  /^(?:[mµμuk]?g|mcg|cm[2²]?|m[lL]|IU|UI|IE|°C|min|minutes|bpm|ms|\/min|mg\/kg|[cm]?m\/s(?:ec)?|\w+\/m[2²])$/;
/** Among unit keys: concentrations, clearances, sedimentation, femtolitres and picograms. */
const LABORATORY_UNIT = /\/(?:l|g|mol|hpf|lpf|field|day)$|l\/min|m\/h$|^1e-15 l$|^1e-12 g$/;
const MOST_MISREAD_LETTERS = 2;

export const isKnownUnit = remembered(isUnit);
export const isRepairableUnit = remembered((text) => repairUnit(text) !== null);

/** From -1 to 1: how strongly a unit says that its number is a laboratory result. */
export const unitStrength = remembered((text): number => {
  const unit = repairUnit(text.replace(/\s|[.,]$/g, "")) ?? repairUnit(text);
  if (unit === null) return 0.6;
  if (EVERYDAY_UNIT.test(unit)) return -0.4;
  return LABORATORY_UNIT.test(unitKey(unit)) ? 1 : 0.3;
});

/** `cumm` is printed for `/cumm`. */
export const isUsualUnit = (unit: string, tests: CatalogueTest[]) =>
  tests.some(({ units }) => units.some((usual) => sameUnit(usual, unit) || sameUnit(usual, `/${unit}`)));

/** Without what OCR cannot tell apart, or drops without changing the meaning. */
const outline = (unit: string) =>
  foldText(unit)
    .replace(/μ/g, "u")
    .replace(/^[x×*]|[\s^~.]/g, "")
    .replace(/[1i|/!]/g, "l");

/** Whether a repair only chose among strokes that look the same, as in `g/1`, or restored a last one. */
export const looksTheSame = (read: string, repaired: string) =>
  [outline(read), `${outline(read)}l`].includes(outline(repaired));

/** The unit that OCR text stands for: itself, a look-alike, or the usual unit of the test that it nearly spells. */
export function unitFromOcr(text: string, tests: CatalogueTest[], printedElsewhere: string[]): string {
  const usual = tests.flatMap(({ units }) => units);
  const repaired = repairUnit(text, usual) ?? repairUnit(text.replaceAll(" ", ""), usual);
  // A whole unit is believed even where it is unusual: mg/L must never become mg/dL.
  const isWhole = repaired !== null && /[/%]/.test(repaired) && !/10\^?[36³⁶]\/[lL]$/.test(repaired);
  if (repaired !== null && (isWhole || isUsualUnit(repaired, tests))) return repaired;
  const slips = (unit: string) => distance(outline(text), outline(unit));
  const likely = [...printedElsewhere.filter((unit) => tests.length === 0 || isUsualUnit(unit, tests)), ...usual];
  // A test with one unit leaves no choice, however little of it was read.
  const hasOneUnit = usual.length > 0 && usual.every((unit) => sameUnit(unit, usual[0]));
  const near = likely.filter(
    (unit) => slips(unit) <= Math.min(MOST_MISREAD_LETTERS, outline(unit).length - Number(!hasOneUnit)),
  );
  return best(near, (unit) => -slips(unit)) ?? repaired ?? text;
}

/** Cells per microlitre or smaller counts are whole numbers, so a separator in one marks thousands. */
export const countsWholeCells = (unit: string | null) => sameUnit(unit, "/uL") || sameUnit(unit, "/mL");
