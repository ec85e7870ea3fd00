import { array, object, type InferType } from "yup";
import { SPECIMENS } from "../reading";
import { choiceField, idField, textField } from "./fields";

export const testNameField = () => textField(200).min(1, "Enter the test's name.").required("Enter the test's name.");
export const unitField = () => textField(40);

export const biomarkerCreateSchema = object({
  id: idField(),
  profileId: idField().required(),
  name: testNameField(),
  defaultUnit: unitField(),
  specimen: choiceField(SPECIMENS),
  aliases: array(testNameField()).max(200),
});

export const biomarkerEditSchema = biomarkerCreateSchema.pick(["name", "defaultUnit", "aliases"]).partial();
export const biomarkerMergeSchema = object({ intoId: idField().required() });

export type BiomarkerCreate = InferType<typeof biomarkerCreateSchema>;
export type BiomarkerEdit = InferType<typeof biomarkerEditSchema>;
