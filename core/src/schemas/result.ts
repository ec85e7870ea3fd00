import { array, object, type InferType } from "yup";
import { MAX_PAGES, MAX_ROWS_PER_SAVE } from "../limits";
import { SPECIMENS } from "../reading";
import { testNameField, unitField } from "./biomarker";
import { boxField, choiceField, dateField, flagField, idField, numberField, optionalTextField } from "./fields";

const measuredSchema = object({
  value: numberField().nullable(),
  valueText: optionalTextField(200),
  unit: unitField().nullable(),
  refLow: numberField().nullable(),
  refHigh: numberField().nullable(),
  takenOn: dateField().required("Choose a date."),
});

export const resultCreateSchema = measuredSchema.shape({
  id: idField(),
  profileId: idField().required(),
  biomarkerId: idField().required(),
  documentId: idField().nullable(),
});

export const resultEditSchema = measuredSchema.partial();

export const savedRowSchema = measuredSchema.shape({
  /** The extracted row's id, or a fresh one for a typed row. */
  id: idField().required(),
  name: testNameField(),
  specimen: choiceField(SPECIMENS),
  /** The chosen biomarker, or a fresh id for the one that this row creates. Without it, the name decides. */
  biomarkerId: idField().nullable(),
  /** Makes a biomarker of its own even though the name is another's alias. */
  asNew: flagField(),
  editedByUser: flagField(),
  page: numberField().integer().min(1).max(MAX_PAGES).nullable(),
  box: boxField().nullable().optional(),
});

export const saveSchema = object({
  profileId: idField().required(),
  documentId: idField().nullable(),
  /** The document's date, where the user chose the report's own. */
  eventDate: dateField(),
  rows: array(savedRowSchema)
    .min(1, "Include at least one row.")
    .max(MAX_ROWS_PER_SAVE, `Save at most ${MAX_ROWS_PER_SAVE} rows at once.`)
    .required(),
});

export type ResultCreate = InferType<typeof resultCreateSchema>;
export type ResultEdit = InferType<typeof resultEditSchema>;
export type SavedRow = InferType<typeof savedRowSchema>;
export type Save = InferType<typeof saveSchema>;
