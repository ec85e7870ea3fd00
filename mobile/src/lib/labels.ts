import type { DocumentType, HealthDocument, ProfileKind, ReminderCategory, Repeat, Sex } from "@lab-tracker/core";
import type { IconName } from "@/components/ui/icon";

type Labels<Value extends string> = Record<Value, { label: string; icon: IconName }>;

export const DOCUMENT_TYPE_LABELS: Labels<DocumentType> = {
  lab: { label: "Lab results", icon: "flask-outline" },
  visit: { label: "Doctor visit", icon: "medkit-outline" },
  report: { label: "Medical report", icon: "document-text-outline" },
  prescription: { label: "Prescription", icon: "receipt-outline" },
  referral: { label: "Referral", icon: "arrow-redo-outline" },
  hospital: { label: "Hospital document", icon: "business-outline" },
  other: { label: "Other record", icon: "folder-outline" },
};

export const PROFILE_KIND_LABELS: Labels<ProfileKind> = {
  self: { label: "Self", icon: "person-outline" },
  family: { label: "Family", icon: "people-outline" },
  child: { label: "Child", icon: "happy-outline" },
  pet: { label: "Pet", icon: "paw-outline" },
};

export const CATEGORY_LABELS: Labels<ReminderCategory> = {
  blood_test: { label: "Blood test", icon: "water-outline" },
  exam: { label: "Examination", icon: "body-outline" },
  appointment: { label: "Appointment", icon: "calendar-outline" },
  medication: { label: "Medication", icon: "bandage-outline" },
  follow_up: { label: "Follow-up", icon: "return-down-forward-outline" },
  other: { label: "Other", icon: "notifications-outline" },
};

export const SEX_LABELS: Record<Sex, { label: string }> = {
  female: { label: "Female" },
  male: { label: "Male" },
  other: { label: "Other" },
  unknown: { label: "Not given" },
};

export const REPEAT_LABELS: Record<Repeat, { label: string }> = {
  none: { label: "None" },
  weekly: { label: "Weekly" },
  monthly: { label: "Monthly" },
  months_n: { label: "Every N months" },
};

/** A table of labels as the options of a choice. */
export function optionsOf<Value extends string, Label>(labels: Record<Value, Label>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, ...labels[value] }));
}

/** A title is optional, so the type stands in for it. */
export function documentTitle({ title, type }: Pick<HealthDocument, "title" | "type">) {
  return title || (type ? DOCUMENT_TYPE_LABELS[type].label : "New document");
}

export const DISCLAIMER = "This app gives no diagnosis and does not replace professional medical advice.";
