import { isCalendarDate, panelOn } from "@lab-tracker/core";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { ResultRow, withBiomarkers, type NamedResult } from "@/components/biomarkers/result-row";
import { Disclaimer } from "@/components/records/disclaimer";
import { GroupedList } from "@/components/records/grouped-list";
import { EmptyState, Screen } from "@/components/ui";
import { useProfileRecords } from "@/hooks/use-profile-records";
import { formatDate } from "@/lib/format";

const renderItem = (result: NamedResult) => <ResultRow result={result} />;

/** A day's results that no document of that day stands for. */
export function PanelScreen() {
  const { date } = useLocalSearchParams<{ date: string }>();
  const records = useProfileRecords();
  const { documents, results, biomarkers } = records;
  const groups = useMemo(
    () => [{ items: withBiomarkers(panelOn(date, { documents, results }), biomarkers) }],
    [date, documents, results, biomarkers],
  );

  return (
    <Screen title="Lab panel" caption={isCalendarDate(date) ? formatDate(date) : undefined} scroll={false}>
      <GroupedList
        groups={groups}
        renderItem={renderItem}
        source={records}
        empty={<EmptyState icon="pulse-outline" message="No results stand on this day." />}
        footer={<Disclaimer />}
      />
    </Screen>
  );
}
