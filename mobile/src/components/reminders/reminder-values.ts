import { reminderFormSchema, type Reminder } from "@lab-tracker/core";
import { addDays } from "date-fns/addDays";
import { yupToFormErrors, type FormikErrors } from "formik";
import { timeZone } from "@/lib/device/locale";
import { localDate, localMoment, localTime } from "@/lib/format";

export interface ReminderValues extends Pick<
  Reminder,
  "title" | "category" | "repeat" | "linkedDocumentId" | "linkedBiomarkerId"
> {
  date: string | null;
  time: string | null;
  repeatMonths: string;
}

export const blankValues = (): ReminderValues => ({
  title: "",
  category: "blood_test",
  date: localDate(addDays(new Date(), 1)),
  time: "09:00",
  repeat: "none",
  repeatMonths: "3",
  linkedDocumentId: null,
  linkedBiomarkerId: null,
});

export function valuesOf({
  title,
  category,
  dueAt,
  repeat,
  repeatMonths,
  linkedDocumentId,
  linkedBiomarkerId,
}: Reminder): ReminderValues {
  return {
    title,
    category,
    date: localDate(dueAt),
    time: localTime(dueAt),
    repeat,
    repeatMonths: String(repeatMonths ?? 3),
    linkedDocumentId,
    linkedBiomarkerId,
  };
}

function toFields({ date, time, repeatMonths, ...values }: ReminderValues) {
  return {
    ...values,
    // A half-typed year in a browser is no date, and JSON makes that null.
    dueAt: date && time ? localMoment(date, time).toJSON() : null,
    timeZone,
    repeatMonths: values.repeat === "months_n" ? Number(repeatMonths) : null,
  };
}

export const toReminder = (values: ReminderValues) => reminderFormSchema.cast(toFields(values));

/** The schema's messages, with the one for the due time under the field that lacks something. */
export function reminderErrors(values: ReminderValues): FormikErrors<ReminderValues> {
  try {
    reminderFormSchema.validateSync(toFields(values), { abortEarly: false });
    return {};
  } catch (error) {
    const { dueAt, ...errors } = yupToFormErrors<ReminderValues & { dueAt: string }>(error);
    return dueAt ? { ...errors, [values.time ? "date" : "time"]: "Choose a date and time." } : errors;
  }
}
