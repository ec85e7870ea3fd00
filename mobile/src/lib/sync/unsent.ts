import type { ApiErrorBody } from "@lab-tracker/core";
import { heldEntries, isUnsent, scanOf, type Entry } from "./entry";
import { unsentScanIds } from "./tidy";

export interface Unsent {
  /** The entry, or for a scan its upload. */
  entry: Entry;
  /** A held one waits for a refused one. */
  state: "pending" | "held" | "refused";
  failure?: ApiErrorBody;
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
      const failure = steps.find((step) => step.failure)?.failure;
      return { entry, failure, state: failure ? "refused" : held.has(entry) ? "held" : "pending" };
    });
}
