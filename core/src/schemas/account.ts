import { object, type InferType } from "yup";
import { momentField, textField } from "./fields";

const email = textField(254).lowercase().required("Enter your e-mail address.").email("Enter a valid e-mail address.");

const code = textField(32)
  .transform((text: unknown) => (typeof text === "string" ? text.replace(/[\s-]/g, "") : text))
  .required("Enter the code.")
  .matches(/^\d{6}$/, "The code has six digits.");

export const codeRequestSchema = object({ email });
export const verificationSchema = object({ email, code });
export const accountEditSchema = object({ disclaimerAcceptedAt: momentField() });

export type AccountEdit = InferType<typeof accountEditSchema>;
