import { heldEntries, isUnsent, scanOf, type Entry } from "./entry";
import { unsentScanIds } from "./tidy";

export interface Unsent {
  /** The entry, or for a scan its upload. */
  entry: Entry;
  /** A held one waits for a refused one. */
  state: "pending" | "held" | "refused";
  /** The entries that the server refused, each with its `failure`. */
  refused: Entry[];
}

/** The outbox as the user counts it: a scan with its draft and details is one thing, and a request to read is none. */
export function unsentWork(entries: Entry[]): Unsent[] {
  const unsent = entries.filter((entry) => isUnsent(entry) && entry.name !== "read");
  const held = new Set(heldEntries(entries));
  const scanIds = new Set(unsentScanIds(entries));
  const isStep = (entry: Entry) =>
    scanIds.has(scanOf(entry) ?? "") && (entry.name !== "saveResults" || entry.failure?.code === "deleted");

  return unsent
    .filter((entry) => entry.name === "upload" || !isStep(entry))
    .map((entry) => {
      const steps =
        entry.name === "upload" ? unsent.filter((step) => isStep(step) && scanOf(step) === entry.input.id) : [entry];
      const refused = steps.filter(({ state }) => state === "refused");
      return { entry, refused, state: refused.length > 0 ? "refused" : held.has(entry) ? "held" : "pending" };
    });
}
