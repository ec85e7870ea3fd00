import type { DocumentType } from "@lab-tracker/core";
import { useField } from "formik";
import { FormChoice, FormDate, FormText } from "@/components/ui";
import { DOCUMENT_TYPE_LABELS, documentTitle, optionsOf } from "@/lib/labels";

const TYPES = optionsOf(DOCUMENT_TYPE_LABELS);

/** Type, date, title and note, inside a formik form on `documentFormSchema`. */
export function DocumentFields({ dateHint }: { dateHint?: string }) {
  const [{ value: type }] = useField<DocumentType | null>("type");
  return (
    <>
      <FormChoice name="type" label="Type" options={TYPES} />
      <FormDate name="eventDate" label="Date" hint={dateHint} />
      <FormText name="title" label="Title (optional)" placeholder={documentTitle({ title: "", type })} />
      <FormText name="note" label="Note (optional)" multiline />
    </>
  );
}
