import type { CatalogueTest } from "../panel";
import { BLOOD_COUNT } from "./blood-count";
import { BLOOD_GASES } from "./blood-gases";
import { CHEMISTRY } from "./chemistry";
import { COAGULATION } from "./coagulation";
import { HORMONES } from "./hormones";
import { IMMUNOLOGY } from "./immunology";
import { LIPIDS } from "./lipids";
import { LIVER_AND_ENZYMES } from "./liver-and-enzymes";
import { MEDICINES } from "./medicines";
import { OTHER_SPECIMENS, SALIVA } from "./other-specimens";
import { SEROLOGY } from "./serology";
import { STOOL } from "./stool";
import { TUMOUR_MARKERS } from "./tumour-markers";
import { URINE } from "./urine";
import { VETERINARY } from "./veterinary";
import { VITAMINS_AND_MINERALS } from "./vitamins-and-minerals";

/** The commonest panels come first, and so lead the completions. */
export const CATALOGUE: readonly CatalogueTest[] = [
  BLOOD_COUNT,
  CHEMISTRY,
  LIPIDS,
  LIVER_AND_ENZYMES,
  HORMONES,
  VITAMINS_AND_MINERALS,
  IMMUNOLOGY,
  COAGULATION,
  URINE,
  TUMOUR_MARKERS,
  SEROLOGY,
  BLOOD_GASES,
  STOOL,
  MEDICINES,
  VETERINARY,
  SALIVA,
  OTHER_SPECIMENS,
].flat();
