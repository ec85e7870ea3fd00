import { currentSync } from "@/lib/session/store";
import type { Entry } from "@/lib/sync/entry";
import { dropEntry, retryEntry, saveWithoutDocument } from "@/lib/sync/refused";
import { dropScan, moveScan } from "@/lib/sync/scans";
import type { Unsent } from "@/lib/sync/unsent";

export async function retryUnsent({ refused }: Unsent) {
  for (const entry of refused) await retryEntry(currentSync(), entry);
}

export const dropUnsent = ({ entry }: Unsent) =>
  entry.name === "upload" ? dropScan(currentSync(), entry.input.id) : dropEntry(currentSync(), entry);

export const moveUnsentScan = (documentId: string, profileId: string) => moveScan(currentSync(), documentId, profileId);

export const keepResultsAlone = (entry: Entry & { name: "saveResults" }) => saveWithoutDocument(currentSync(), entry);
