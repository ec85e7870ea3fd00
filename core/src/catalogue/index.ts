export { completeTestName } from "./complete-test-name";
export { aboutTest, findTest, testsNamed } from "./find-test";
export type { CatalogueTest } from "./panel";
export { CATALOGUE } from "./panels";
