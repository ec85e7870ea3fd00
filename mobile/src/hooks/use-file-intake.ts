import { titleFromFileName } from "@lab-tracker/core";
import { router } from "expo-router";
import { useState } from "react";
import { captureDocument, type PickedFile } from "@/lib/actions";
import { inspectFile } from "@/lib/capture/inspect-file";
import { openDetails } from "@/lib/capture/routes";
import { dropPicked } from "@/lib/device/picked-files";
import { useAction } from "./use-action";
import type { Scan } from "./use-scan";

/** Makes a document of each PDF and a scan of the pictures. A refused file holds up none of the others. */
export function useFileIntake(profileId: string, scan: Scan) {
  const [outcome, setOutcome] = useState({ refusals: [] as string[], documentIds: [] as string[] });

  const { run, busy, error } = useAction(async (files: Promise<PickedFile[]> | PickedFile[]) => {
    const refusals: string[] = [];
    const documentIds = [...outcome.documentIds];
    const photoUris: string[] = [];
    for (const picked of await files) {
      const found = await inspectFile(picked);
      if (found.kind === "picture") {
        photoUris.push(picked.uri);
        continue;
      }
      if (found.kind === "refused") refusals.push(found.reason);
      else
        documentIds.push(
          await captureDocument({ profileId, files: [found.file], title: titleFromFileName(picked.name) }),
        );
      dropPicked(picked.uri);
    }

    const page = await scan.addPhotos(photoUris);
    setOutcome({ refusals, documentIds });
    if (refusals.length > 0 || (photoUris.length > 0 && !page)) return;
    if (documentIds.length > 0) openDetails(documentIds);
    else if (page) router.replace("/scan");
  });

  /** Not busy while the picker is open, since some browsers never tell that it was closed. */
  async function takeFrom(picking: Promise<PickedFile[]>) {
    const wasCancelled = await picking.then(
      (files) => files.length === 0,
      () => false,
    );
    if (!wasCancelled) await run(picking);
  }

  return { take: run, takeFrom, busy, refusals: error ? [error] : outcome.refusals, documentIds: outcome.documentIds };
}
