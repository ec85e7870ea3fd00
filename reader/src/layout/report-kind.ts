import { familiarity } from "../fields/names";
import type { Term } from "../languages/language";
import { FIRM_EVIDENCE, laboratorySigns } from "./evidence";
import { mentions, type Line } from "./model";
import { nameOf } from "./naming";
import type { Candidate } from "./page";

/** So many rows with only a laboratory unit, or only a known name, make a report. */
const BARE_RESULTS = 3;

const isFamiliar = (candidate: Candidate) => familiarity(nameOf(candidate)) === 1;

function isUnmistakable(candidate: Candidate, listsDrugs: boolean): boolean {
  const { laboratoryUnit, range, verdict } = laboratorySigns(candidate);
  if (verdict) return true;
  if (candidate.evidence < FIRM_EVIDENCE || laboratoryUnit < 0) return false;
  // Drugs come in mg/mL too.
  if (!range && listsDrugs && !isFamiliar(candidate)) return false;
  return (
    laboratoryUnit === 1 || (range && laboratoryUnit > 0.5) || ((range || laboratoryUnit > 0) && isFamiliar(candidate))
  );
}

/** Letters, bills, scans and prescriptions have lines that could be results, but none that surely is one. */
export function isLabReport(found: Candidate[], lines: Line[]): boolean {
  const says = (term: Term) => lines.some(({ tokens }) => mentions(tokens, term));
  const candidates = found.filter(
    (candidate) =>
      !mentions(candidate.name.flat().slice(0, 1), "detail") || laboratorySigns(candidate).laboratoryUnit === 1,
  );
  const listsDrugs = says("dose");
  if (candidates.some((candidate) => isUnmistakable(candidate, listsDrugs))) return true;
  if (listsDrugs || says("billing")) return false;
  if (candidates.filter((candidate) => laboratorySigns(candidate).laboratoryUnit === 1).length >= BARE_RESULTS)
    return true;
  // An order form lists tests with their codes.
  const familiar = candidates.filter((candidate) => isFamiliar(candidate) && !/^\d{4,}$/.test(candidate.value.text));
  return familiar.length >= BARE_RESULTS || familiar.some(({ evidence }) => evidence >= FIRM_EVIDENCE);
}
