import { changedFields, documentFormSchema, type HealthDocument } from "@lab-tracker/core";
import { useState } from "react";
import { DocumentFields } from "@/components/capture/document-fields";
import { FormScreen } from "@/components/records/form-screen";
import { Checkbox } from "@/components/ui";
import { useForm } from "@/hooks/use-form";
import { useRecords } from "@/hooks/use-records";
import { submit } from "@/lib/actions";
import { countOf } from "@/lib/format";
import { documentTitle } from "@/lib/labels";
import { goBack } from "@/lib/navigation";
import { DocumentGate } from "./document-gate";

function EditDocument({ document }: { document: HealthDocument }) {
  const { id, profileId, type, eventDate, title, note } = document;
  const [moveResults, setMoveResults] = useState(true);
  const form = useForm({
    initialValues: { type, eventDate, title, note },
    validationSchema: documentFormSchema,
    async save(values, initial) {
      const edit = changedFields(initial, documentFormSchema.cast(values));
      await submit("editDocument", { id, ...edit, ...(edit.eventDate && { moveResults }) });
      goBack();
    },
  });

  const results = useRecords("results", profileId).records;
  const movable = results.filter((result) => result.documentId === id && result.takenOn === eventDate).length;
  const offersMove = movable > 0 && form.values.eventDate !== form.initialValues.eventDate;

  return (
    <FormScreen
      title="Edit document"
      caption={documentTitle(document)}
      form={form}
      beforeSave={
        offersMove && (
          <Checkbox
            label={`Move its ${countOf(movable, "result")} to the new date too`}
            checked={moveResults}
            onChange={setMoveResults}
          />
        )
      }
    >
      <DocumentFields />
    </FormScreen>
  );
}

export const EditDocumentScreen = () => <DocumentGate screen={EditDocument} />;
