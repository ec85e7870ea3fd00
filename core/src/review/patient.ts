import { distance } from "fastest-levenshtein";
import { foldText } from "../names";
import type { Profile } from "../records";

// Titles, and what families call each other. Neither says anything about a name on a report.
const NOT_NAMES = new Set(
  `mr mrs ms miss master dr prof herr frau mme mlle sr sra sig jr me my myself self i mum mom mother mama mamma dad
  father papa grandma grandpa granny oma opa aunt uncle wife husband son daughter baby the cat dog`.split(/\s+/),
);

const nameWords = (name: string) =>
  foldText(name.replace(/(\p{Ll}{2})(\p{Lu})/gu, "$1 $2"))
    .split(/[^\p{L}\p{M}]+/u)
    .filter((word) => word !== "" && !NOT_NAMES.has(word));

/** Equal but for a short form (Alex, Alexander) or one misread letter in a long name. Daniel is not Daniela. */
function isSameWord(a: string, b: string) {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  if (short.length > 1 && long.startsWith(short)) return long.length - short.length !== 1;
  return short.length >= 6 && distance(a, b) <= 1 && a.at(-1) === b.at(-1);
}

const isInitialOf = (initial: string, word: string) => initial.length === 1 && word.startsWith(initial);

/** Relatives share a surname, so one word in common is not enough: the shorter name must lie within the longer. */
function namesAgree(patient: string[], own: string[]) {
  const [shorter, longer] = patient.length < own.length ? [patient, own] : [own, patient];
  const missing = shorter.filter((word) => !longer.some((other) => isSameWord(word, other)));
  const spare = longer.filter((other) => !shorter.some((word) => isSameWord(word, other)));
  // An initial counts only in its name's place: "John A. Smith" is not Anna.
  const areInitials = missing.every(
    (word, at) => isInitialOf(word, spare[at] ?? "") || isInitialOf(spare[at] ?? "", word),
  );
  return (missing.length < shorter.length && areInitials) || patient.join("") === own.join("");
}

/** Null when the report's patient may well be this profile. Otherwise, the other profile that fits, if any. */
export function patientMismatch<P extends Pick<Profile, "id" | "name">>(
  patientName: string | null,
  profile: P,
  profiles: P[],
): { likelier: P | undefined } | null {
  const patient = nameWords(patientName ?? "");
  const fits = ({ name }: P) => namesAgree(patient, nameWords(name));
  if (patient.length === 0 || fits(profile)) return null;
  const likelier = profiles.find(fits);
  return likelier || nameWords(profile.name).length > 0 ? { likelier } : null;
}
