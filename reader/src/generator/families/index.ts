import { ANALYSERS } from "./analysers";
import { COMMONWEALTH } from "./commonwealth";
import { EUROPE } from "./europe";
import { LATIN_AMERICA } from "./latin-america";
import { NO_RESULTS } from "./no-results";
import { SHAPES } from "./shapes";
import { UNITED_STATES } from "./united-states";

export { HELD_OUT_FAMILIES } from "./held-out";

export const OPEN_FAMILIES = [UNITED_STATES, COMMONWEALTH, EUROPE, LATIN_AMERICA, ANALYSERS, SHAPES, NO_RESULTS].flat();
