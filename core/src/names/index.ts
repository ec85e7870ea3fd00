export { describeBiomarker, type BiomarkerDescription } from "./describe-biomarker";
export { foldText } from "./fold-text";
export { createMatcher, type MatchableBiomarker } from "./match-biomarker";
export type { PrintedTest } from "./name-parts";
export { normalizeName } from "./normalize-name";
export { suggestBiomarkers } from "./suggest-biomarkers";
