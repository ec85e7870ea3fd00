import { v5 } from "uuid";

const NAMESPACE = "7c1f0a52-3d6e-4b8a-9f27-5e4c8d1b6a90";

// Derived ids make a repeated command produce the same records. They are stored, so the recipes must never change.
export const resultIdForRow = (rowId: string) => v5(`result:${rowId}`, NAMESPACE);
export const biomarkerIdForRow = (rowId: string) => v5(`biomarker:${rowId}`, NAMESPACE);
export const occurrenceId = (seriesId: string, occurrence: number) =>
  v5(`reminder:${seriesId}:${occurrence}`, NAMESPACE);
