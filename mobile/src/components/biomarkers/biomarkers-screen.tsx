import type { BiomarkerSummary } from "@lab-tracker/core";
import { router } from "expo-router";
import { memo, useMemo, useState } from "react";
import { Disclaimer } from "@/components/records/disclaimer";
import { GroupedList } from "@/components/records/grouped-list";
import { TabScreen, TabTitle } from "@/components/tabs/tab-screen";
import { Button, EmptyState, SearchField } from "@/components/ui";
import { useBiomarkerSummaries } from "@/hooks/use-biomarker-summaries";
import { useProfileRecords } from "@/hooks/use-profile-records";
import { BiomarkerRow } from "./biomarker-row";
// Loads the chart's libraries with this tab, rather than at the first press on a row.
import "./history-chart";

const renderItem = (summary: BiomarkerSummary) => <BiomarkerRow summary={summary} />;

export const BiomarkersScreen = memo(function BiomarkersScreen() {
  const records = useProfileRecords();
  const [query, setQuery] = useState("");
  const items = useBiomarkerSummaries(records, query);
  const groups = useMemo(() => [{ items }], [items]);
  const hasAny = records.biomarkers.length > 0;

  return (
    <TabScreen>
      <GroupedList
        groups={groups}
        renderItem={renderItem}
        source={records}
        header={
          <>
            <TabTitle title="Biomarkers" caption="The latest result of each test" />
            {hasAny && <SearchField label="Search biomarkers" value={query} onChangeText={setQuery} />}
            <Disclaimer />
          </>
        }
        empty={
          hasAny ? (
            <EmptyState icon="search-outline" message="No biomarker has this name. Try fewer letters." />
          ) : (
            <EmptyState icon="pulse-outline" message="Results appear here after you save a lab report.">
              <Button variant="secondary" icon="add" label="Add a report" onPress={() => router.push("/add")} />
            </EmptyState>
          )
        }
      />
    </TabScreen>
  );
});
