import { rangeStatus } from "@lab-tracker/core";
import { directionOf } from "../fields/flags";
import { FIRM_EVIDENCE } from "../layout/evidence";
import { isNumeric, isTextResult } from "../layout/kinds";
import { beside, is } from "../layout/model";
import { misread, type Check } from "./reasoning";

/** A value this many times beyond its range may have lost or gained a separator. */
const FAR_OFF = 5;
const SHIFTS = [0.001, 0.01, 0.1, 10, 100, 1000];

const unreadable: Check = ({ value, row, isOcr, unit }) => {
  const isBroken =
    isOcr &&
    [beside(value, 1), beside(value, -1)].some(
      (token) => is(token, "number") && !unit.includes(token!) && token!.cell.tokens.length <= 4,
    );
  if (is(value, "interval"))
    return isOcr && /[.,]/.test(value.text + (row.rangeText ?? "")) && "This could not be read as one number.";
  if (is(value, "number")) return (row.value === null || isBroken) && "This could not be read as one number.";
  return !isNumeric(value) && !isTextResult(value) && !is(value, "mark") && "This is not a number or a usual result.";
};

const ambiguousSeparator: Check = ({ ambiguousNumeral }) =>
  ambiguousNumeral && `The separator in ${ambiguousNumeral} could mark decimals or thousands.`;

const contradictsFlag: Check = ({ row, flag }) => {
  const direction = flag && directionOf(flag);
  const isOnLimit = row.value === (direction === "high" ? row.refHigh : row.refLow);
  if (!direction || isOnLimit || [direction, "unknown"].includes(rangeStatus(row))) return false;
  return `The report flags this as ${direction}, but the value and the range do not agree.`;
};

const offByPowerOfTen: Check = ({ row, flag, isOcr, value: token }) => {
  const { value, refLow, refHigh } = row;
  // A text layer cannot lose a point, so there a flag settles it.
  if (!value || rangeStatus(row) === "normal" || (flag && !isOcr)) return false;
  const isFar = value > FAR_OFF * (refHigh || Infinity) || value < (refLow || -Infinity) / FAR_OFF;
  const fitsShifted = SHIFTS.some((shift) => rangeStatus({ ...row, value: value * shift }) === "normal");
  const lostPoint = !/[.,]/.test(token.text) && /[.,]/.test(row.rangeText ?? "") && value > 2 * (refHigh ?? Infinity);
  return (
    (isOcr ? isFar || lostPoint : isFar && fitsShifted) && "The value is far from its range. Check the decimal point."
  );
};

const weakEvidence: Check = ({ candidate }) => candidate.evidence < FIRM_EVIDENCE && "This may not be a test result.";

export const VALUE_CHECKS: Check[] = [
  ({ value }) => misread([value]),
  unreadable,
  ambiguousSeparator,
  contradictsFlag,
  offByPowerOfTen,
  weakEvidence,
];
