import type { Doubt } from "@lab-tracker/core";
import { isNameless } from "../layout/nameless";
import { RANGE_CHECKS } from "./range";
import { isHardToRead, type Check, type Reasoning } from "./reasoning";
import { UNIT_CHECKS } from "./unit";
import { VALUE_CHECKS } from "./value";

const unclearName: Check = ({ candidate, tests }) => {
  if (isNameless(candidate)) return "No name was found on this line.";
  return tests.length === 0 && isHardToRead(candidate.name.flat()) && "The name was hard to read.";
};

const CHECKS: [Doubt["field"], Check[]][] = [
  ["name", [unclearName]],
  ["value", VALUE_CHECKS],
  ["unit", UNIT_CHECKS],
  ["range", RANGE_CHECKS],
];

/** What the user should check in a row: for each field, the first reason that applies. */
export function doubtsAbout(reasoning: Reasoning): Doubt[] {
  return CHECKS.flatMap(([field, checks]) => {
    const reason = checks.map((check) => check(reasoning)).find(Boolean);
    return reason ? [{ field, reason }] : [];
  });
}
