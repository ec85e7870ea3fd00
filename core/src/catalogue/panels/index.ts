import type { CatalogueTest } from "../panel";
import { BLOOD_COUNT } from "./blood-count";

export const CATALOGUE: readonly CatalogueTest[] = [...BLOOD_COUNT];
