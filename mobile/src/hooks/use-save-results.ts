import { buildSave, resultIdForRow, type HealthDocument, type ReviewRow } from "@lab-tracker/core";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { newId, submit } from "@/lib/actions";
import { nextParam } from "@/lib/capture/routes";
import { useAction } from "./use-action";
import type { Review } from "./use-review";

interface Destination {
  document?: HealthDocument;
  /** A date that the user chose for the document. */
  eventDate?: string;
  next?: string;
}

export function useSaveResults({ profileId, clear }: Review, { document, eventDate, next }: Destination) {
  // While they are being saved the rows are in the history already, and would each turn into a duplicate on screen.
  const [rowsBeingSaved, setRowsBeingSaved] = useState<ReviewRow[]>();
  const isUnderWay = useRef(false);

  const { run, busy, error } = useAction(async (rows: ReviewRow[]) => {
    const save = buildSave(rows, { profileId, document, eventDate }, newId);
    setRowsBeingSaved(rows);
    try {
      await submit("saveResults", save);
    } catch (refusal) {
      setRowsBeingSaved(undefined);
      isUnderWay.current = false;
      throw refusal;
    }
    const [resultId] = save.rows.map(({ id }) => resultIdForRow(id));
    router.replace({ pathname: "/saved", params: { profileId, resultId, ...nextParam(next) } });
    await clear();
  });

  function save(rows: ReviewRow[]) {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    void run(rows);
  }

  return { save, busy, error, rowsBeingSaved };
}
