import { biomarkerCreateSchema, changedFields, unitsInUse } from "@lab-tracker/core";
import { router } from "expo-router";
import { DeleteDialog } from "@/components/records/delete-dialog";
import { Disclaimer } from "@/components/records/disclaimer";
import { FormScreen } from "@/components/records/form-screen";
import { FormChoice, FormText, ListCard, ListRow } from "@/components/ui";
import { useForm } from "@/hooks/use-form";
import { submit } from "@/lib/actions";
import { countOf } from "@/lib/format";
import { goBack } from "@/lib/navigation";
import { BiomarkerGate, type BiomarkerProps } from "./biomarker-gate";

const schema = biomarkerCreateSchema.pick(["name", "defaultUnit"]);

function EditBiomarker({ biomarker, history }: BiomarkerProps) {
  const { id, name, defaultUnit } = biomarker;
  const form = useForm({
    initialValues: { name, defaultUnit },
    validationSchema: schema,
    async save(values, initial) {
      await submit("editBiomarker", { id, ...changedFields(initial, schema.cast(values)) });
      goBack();
    },
  });

  async function deleteBiomarker() {
    await submit("deleteBiomarker", { id });
    router.dismissTo("/biomarkers");
  }

  const dialog = (cancel: () => void) => (
    <DeleteDialog
      title={`Delete ${name}?`}
      message={`This also deletes its ${countOf(history.length, "result")}. The documents stay.`}
      onDelete={deleteBiomarker}
      onCancel={cancel}
    />
  );

  return (
    <FormScreen title="Edit biomarker" caption={name} form={form} deletion={{ label: "Delete biomarker", dialog }}>
      <FormText
        name="name"
        label="Name"
        hint="Reports that print the old name still join this history."
        autoCorrect={false}
      />
      <FormChoice
        name="defaultUnit"
        label="Default unit"
        hint="The chart shows the results in this unit. Nothing is converted."
        options={unitsInUse(biomarker, history).map((unit) => ({ value: unit, label: unit || "No unit" }))}
      />
      <ListCard>
        <ListRow
          icon="git-merge-outline"
          label="Merge into another"
          hint="For one test under two names"
          onPress={() => router.push(`/biomarker/${id}/merge`)}
        />
      </ListCard>
      <Disclaimer />
    </FormScreen>
  );
}

export const EditBiomarkerScreen = () => <BiomarkerGate screen={EditBiomarker} />;
