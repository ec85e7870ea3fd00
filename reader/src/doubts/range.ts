import { support } from "../layout/columns";
import { isRange, isUnit } from "../layout/kinds";
import { beside, is, type Token } from "../layout/model";
import { leavesGapIn, misread, type Check } from "./reasoning";

const UNREAD = "The printed range could not be read.";
/** Limits this far apart, of which only the lower has decimals, have probably lost a point. */
const WIDE_SPREAD = 8;

const several: Check = ({ ranges, range, candidate }) => {
  if (range) return ranges.length > 1 && "Several ranges are printed. Check that this one applies.";
  return (ranges.length > 0 || candidate.bandsFollow) && "No printed range clearly applies. Enter the one that does.";
};

const unread: Check = ({ candidate, range, row, value, unit }) => {
  if (range) return (range.low ?? range.high) !== undefined && (row.refLow ?? row.refHigh) === null && UNREAD;
  const isStray = (token: Token) =>
    /\d/.test(token.text) &&
    !(
      token.cell === value.cell ||
      unit.includes(token) ||
      isRange(token) ||
      is(token, "unit", "date") ||
      isUnit(beside(token, 1))
    ) &&
    support(candidate.findColumn(token, token.cell.line), "range") >= 0.5;
  return candidate.fields.some(isStray) && UNREAD;
};

const lostPoint: Check = ({ isOcr, range, row }) => {
  if (!isOcr || !row.refLow || !row.refHigh || !range?.low || !range.high) return false;
  const isUneven = /[.,]/.test(range.low) && !/[.,]/.test(range.high);
  return isUneven && row.refHigh > WIDE_SPREAD * row.refLow && "The range may have lost a decimal point.";
};

const guessed: Check = ({ range }) => range?.guessed && "These numbers were taken to be the range.";

const missing: Check = (reasoning) =>
  !reasoning.range && reasoning.row.unit !== null && leavesGapIn("range", reasoning) && "No range was found.";

export const RANGE_CHECKS: Check[] = [
  several,
  ({ range }) => misread(range?.tokens ?? []),
  unread,
  lostPoint,
  guessed,
  missing,
];
