import { findBiomarker, historyOf, type Biomarker, type Result } from "@lab-tracker/core";
import { useLocalSearchParams } from "expo-router";
import { useMemo, type ComponentType } from "react";
import { RecordGate } from "@/components/records/record-gate";
import { useProfileRecords, type ProfileRecords } from "@/hooks/use-profile-records";

export interface BiomarkerProps {
  biomarker: Biomarker;
  /** Newest first. */
  history: Result[];
  records: ProfileRecords;
}

/** Gives a screen the biomarker that its route names, with its history. */
export function BiomarkerGate({ screen: Content }: { screen: ComponentType<BiomarkerProps> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useProfileRecords();
  const { biomarkers, results } = records;
  const found = useMemo(() => {
    const biomarker = findBiomarker(biomarkers, id);
    return biomarker && { biomarker, history: historyOf(biomarker, results) };
  }, [id, biomarkers, results]);

  return (
    <RecordGate title="Biomarker" record={records.isLoading ? undefined : found} source={records}>
      {(props) => <Content {...props} records={records} />}
    </RecordGate>
  );
}
