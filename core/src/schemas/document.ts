import { object, string, type InferType } from "yup";
import { DOCUMENT_TYPES } from "../records";
import { choiceField, dateField, flagField, idField, localeField, optionalTextField, textField } from "./fields";

export const documentFormSchema = object({
  type: choiceField(DOCUMENT_TYPES).required("Choose a type."),
  eventDate: dateField().required("Choose a date."),
  title: textField(200),
  note: optionalTextField(10_000),
});

export const documentCreateSchema = documentFormSchema.shape({
  id: idField(),
  profileId: idField().required(),
  type: choiceField(DOCUMENT_TYPES).nullable(),
  eventDate: dateField().nullable(),
});

export const documentEditSchema = documentFormSchema.partial().shape({
  /** Gives the results that stand on the document's old date its new one. */
  moveResults: flagField(),
});

export const documentMoveSchema = object({ profileId: idField().required() });
export const extractionRequestSchema = object({ locale: localeField() });
export const unlockSchema = object({ password: string().max(256).required("Enter the password.") });

export type DocumentCreate = InferType<typeof documentCreateSchema>;
export type DocumentEdit = InferType<typeof documentEditSchema>;
