import { isUnit } from "@lab-tracker/core";
import { isUsualUnit, looksTheSame } from "../fields/units";
import { leavesGapIn, type Check, type Reasoning } from "./reasoning";

const expectsUnit = ({ tests }: Reasoning) => tests.some(({ units }) => units.length > 0);

const repaired: Check = ({ row, printedUnit }) =>
  row.unit !== null && !looksTheSame(printedUnit, row.unit) && `The unit was read as ${printedUnit} and corrected.`;

const unusual: Check = (reasoning) => {
  const { row, isOcr, tests } = reasoning;
  if (!isOcr || row.unit === null) return false;
  if (!isUnit(row.unit)) return "This is not a known unit.";
  return expectsUnit(reasoning) && !isUsualUnit(row.unit, tests) && "This is an unusual unit for the test.";
};

const missing: Check = (reasoning) =>
  reasoning.row.unit === null &&
  (expectsUnit(reasoning) || reasoning.tests.length === 0) &&
  leavesGapIn("unit", reasoning) &&
  "No unit was found.";

export const UNIT_CHECKS = [repaired, unusual, missing];
