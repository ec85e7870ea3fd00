import { object, type InferType } from "yup";
import { PROFILE_KINDS, SEXES } from "../records";
import { choiceField, dateField, idField, optionalTextField, textField } from "./fields";

export const profileFormSchema = object({
  name: textField(40).min(1, "Enter a name.").required("Enter a name."),
  kind: choiceField(PROFILE_KINDS).required("Choose a kind."),
  birthDate: dateField().nullable(),
  sex: choiceField(SEXES).nullable(),
  species: optionalTextField(40),
});

export const profileCreateSchema = profileFormSchema.shape({ id: idField() });
export const profileEditSchema = profileFormSchema.partial();

export type ProfileCreate = InferType<typeof profileCreateSchema>;
export type ProfileEdit = InferType<typeof profileEditSchema>;
