import { object, type InferType } from "yup";
import { REMINDER_CATEGORIES, REPEATS } from "../records";
import { choiceField, idField, momentField, numberField, textField, timeZoneField } from "./fields";

const MONTHS_MESSAGE = "Enter a whole number of months, from 1 to 120.";

export const reminderFormSchema = object({
  title: textField(200).min(1, "Enter a title.").required("Enter a title."),
  category: choiceField(REMINDER_CATEGORIES).required("Choose a category."),
  dueAt: momentField().required("Choose a date and time."),
  timeZone: timeZoneField(),
  repeat: choiceField(REPEATS),
  repeatMonths: numberField()
    .typeError(MONTHS_MESSAGE)
    .integer(MONTHS_MESSAGE)
    .min(1, MONTHS_MESSAGE)
    .max(120, MONTHS_MESSAGE)
    .nullable()
    .when("repeat", { is: "months_n", then: (months) => months.required(MONTHS_MESSAGE) }),
  linkedDocumentId: idField().nullable(),
  linkedBiomarkerId: idField().nullable(),
});

export const reminderCreateSchema = reminderFormSchema.shape({ id: idField(), profileId: idField().required() });
export const reminderEditSchema = reminderFormSchema.partial();
export const reminderCompletionSchema = object({ completedAt: momentField() });

export type ReminderCreate = InferType<typeof reminderCreateSchema>;
export type ReminderEdit = InferType<typeof reminderEditSchema>;
