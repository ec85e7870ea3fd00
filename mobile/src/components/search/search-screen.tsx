import { searchReminders, sortDocuments, sortReminders } from "@lab-tracker/core";
import type { BiomarkerSummary, HealthDocument, Reminder } from "@lab-tracker/core";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { BiomarkerRow } from "@/components/biomarkers/biomarker-row";
import { DocumentRow } from "@/components/documents/document-row";
import { GroupedList, type Group } from "@/components/records/grouped-list";
import { ReminderRow } from "@/components/reminders/reminder-row";
import { EmptyState, Screen, SearchField } from "@/components/ui";
import { useActiveProfile } from "@/hooks/use-active-profile";
import { useBiomarkerSummaries } from "@/hooks/use-biomarker-summaries";
import { useProfileRecords } from "@/hooks/use-profile-records";
import { searchDocuments } from "@/lib/search-documents";

type Hit = BiomarkerSummary | HealthDocument | Reminder;

function renderHit(hit: Hit) {
  if ("biomarker" in hit) return <BiomarkerRow summary={hit} />;
  return "dueAt" in hit ? <ReminderRow reminder={hit} /> : <DocumentRow document={hit} />;
}

export function SearchScreen() {
  const { name } = useActiveProfile();
  const records = useProfileRecords();
  const [query, setQuery] = useState("");
  const isBlank = query.trim() === "";

  const biomarkers = useBiomarkerSummaries(records, query);
  const documents = useMemo(() => sortDocuments(records.documents), [records.documents]);
  const reminders = useMemo(() => Object.values(sortReminders(records.reminders)).flat(), [records.reminders]);
  const groups = useMemo(
    (): Group<Hit>[] => [
      { title: "Biomarkers", items: isBlank ? [] : biomarkers },
      { title: "Documents", items: searchDocuments(documents, query) },
      { title: "Reminders", items: searchReminders(reminders, query) },
    ],
    [isBlank, biomarkers, documents, reminders, query],
  );

  return (
    <Screen title="Search" caption={`In the records of ${name}`} scroll={false}>
      <View className="px-gutter pb-4 pt-1">
        <SearchField label="Search records" value={query} onChangeText={setQuery} autoFocus />
      </View>
      <GroupedList
        groups={groups}
        renderItem={renderHit}
        source={records}
        empty={
          <EmptyState
            icon="search-outline"
            message={
              isBlank
                ? "Find a document by its title, note or type, or a biomarker or reminder by its name."
                : "Nothing was found. Try fewer letters, or another profile."
            }
          />
        }
      />
    </Screen>
  );
}
