import {
  changedFields,
  dateField,
  findBiomarker,
  parseMeasurement,
  toTypedMeasurement,
  typedMeasurementSchema,
} from "@lab-tracker/core";
import type { Result, TypedMeasurement } from "@lab-tracker/core";
import { useLocalSearchParams } from "expo-router";
import { DeleteDialog } from "@/components/records/delete-dialog";
import { Disclaimer } from "@/components/records/disclaimer";
import { FormScreen } from "@/components/records/form-screen";
import { RecordGate } from "@/components/records/record-gate";
import { MeasurementFields } from "@/components/review/measurement-fields";
import { FormDate } from "@/components/ui";
import { useForm } from "@/hooks/use-form";
import { useProfileRecords } from "@/hooks/use-profile-records";
import { submit } from "@/lib/actions";
import { decimalMark } from "@/lib/device/locale";
import { formatDate, formatMeasurement } from "@/lib/format";
import { goBack } from "@/lib/navigation";

const schema = typedMeasurementSchema(decimalMark).shape({ takenOn: dateField().required("Choose a date.") });

const parse = (typed: TypedMeasurement & { takenOn: string }) => ({
  ...parseMeasurement(typed, decimalMark),
  takenOn: typed.takenOn,
});

function EditResult({ result, name }: { result: Result; name: string | undefined }) {
  const { id, takenOn } = result;
  const form = useForm({
    initialValues: { ...toTypedMeasurement(result, decimalMark), takenOn },
    validationSchema: schema,
    async save(values, initial) {
      await submit("editResult", { id, ...changedFields(parse(initial), parse(values)) });
      goBack();
    },
  });

  const dialog = (cancel: () => void) => (
    <DeleteDialog
      title="Delete this result?"
      message={`${formatMeasurement(result)} of ${formatDate(takenOn)} leaves the history. This cannot be undone.`}
      onDelete={() => submit("deleteResult", { id }).then(goBack)}
      onCancel={cancel}
    />
  );

  return (
    <FormScreen title="Edit result" caption={name} form={form} deletion={{ label: "Delete result", dialog }}>
      <MeasurementFields />
      <FormDate name="takenOn" label="Date" />
      <Disclaimer />
    </FormScreen>
  );
}

export function ResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useProfileRecords();
  return (
    <RecordGate title="Result" record={records.results.find((result) => result.id === id)} source={records}>
      {(result) => <EditResult result={result} name={findBiomarker(records.biomarkers, result.biomarkerId)?.name} />}
    </RecordGate>
  );
}
