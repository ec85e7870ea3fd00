import { searchBiomarkers, sortBiomarkers, sortDocuments, type HealthDocument } from "@lab-tracker/core";
import { useFormikContext } from "formik";
import { View } from "react-native";
import { FormChoice, FormDate, FormText, FormTime, Text } from "@/components/ui";
import { useNow } from "@/hooks/use-now";
import { useProfileRecords } from "@/hooks/use-profile-records";
import { formatShortDate, joinFacts, localMoment } from "@/lib/format";
import { CATEGORY_LABELS, documentTitle, optionsOf, REPEAT_LABELS } from "@/lib/labels";
import { searchDocuments } from "@/lib/search-documents";
import { LinkField } from "./link-field";
import type { ReminderValues } from "./reminder-values";

const describeDocument = (document: HealthDocument) =>
  joinFacts(documentTitle(document), document.eventDate && formatShortDate(document.eventDate));

export function ReminderFields({ profileId }: { profileId: string }) {
  const { values, initialValues } = useFormikContext<ReminderValues>();
  const { documents, biomarkers } = useProfileRecords(profileId);
  const now = useNow();
  const { date, time } = values;
  const wasMoved = date !== initialValues.date || time !== initialValues.time;
  const isPast = date !== null && time !== null && localMoment(date, time) < new Date(now);

  return (
    <>
      <FormText name="title" label="Title" placeholder="Fasting blood test" />
      <FormChoice name="category" label="Category" options={optionsOf(CATEGORY_LABELS)} />
      <View className="flex-row flex-wrap gap-3">
        <FormDate name="date" label="Due date" className="grow basis-44" />
        <FormTime name="time" label="Time" className="grow basis-32" />
      </View>
      {wasMoved && isPast && <Text variant="caption">This time has passed, so no notification will be sent.</Text>}
      <FormChoice name="repeat" label="Repeat" options={optionsOf(REPEAT_LABELS)} />
      {values.repeat === "months_n" && <FormText name="repeatMonths" label="Months between" inputMode="numeric" />}
      <LinkField
        name="linkedDocumentId"
        noun="document"
        records={sortDocuments(documents)}
        search={searchDocuments}
        describe={describeDocument}
      />
      <LinkField
        name="linkedBiomarkerId"
        noun="biomarker"
        records={sortBiomarkers(biomarkers)}
        search={searchBiomarkers}
        describe={({ name }) => name}
      />
    </>
  );
}
