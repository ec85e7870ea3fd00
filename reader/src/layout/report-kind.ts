import { familiarity } from "../fields/names";
import { FIRM_EVIDENCE, laboratorySigns } from "./evidence";
import { mentions, type Line } from "./model";
import { nameOf } from "./naming";
import type { Candidate } from "./page";

/** So many rows with only a laboratory unit, or only a known name, make a report. */
const BARE_RESULTS = 3;

const isFamiliar = (candidate: Candidate) => familiarity(nameOf(candidate)) === 1;

function isUnmistakable(candidate: Candidate): boolean {
  const { laboratoryUnit, range, verdict } = laboratorySigns(candidate);
  if (verdict) return true;
  if (candidate.evidence < FIRM_EVIDENCE) return false;
  return (
    laboratoryUnit === 1 || (range && laboratoryUnit > 0.5) || ((range || laboratoryUnit > 0) && isFamiliar(candidate))
  );
}

/** Letters, bills, scans and prescriptions have lines that could be results, but none that surely is one. */
export function isLabReport(candidates: Candidate[], lines: Line[]): boolean {
  if (candidates.some(isUnmistakable)) return true;
  if (candidates.filter((candidate) => laboratorySigns(candidate).laboratoryUnit === 1).length >= BARE_RESULTS)
    return true;
  // An order form lists tests with their codes.
  const familiar = candidates.filter((candidate) => isFamiliar(candidate) && !/^\d{4,}$/.test(candidate.value.text));
  const isEnough = familiar.length >= BARE_RESULTS || familiar.some(({ evidence }) => evidence >= FIRM_EVIDENCE);
  return isEnough && !lines.some(({ tokens }) => mentions(tokens, "billing"));
}
