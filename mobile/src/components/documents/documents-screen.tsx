import {
  DOCUMENT_TYPES,
  groupBy,
  needsDetails,
  sortDocuments,
  type DocumentType,
  type HealthDocument,
} from "@lab-tracker/core";
import { router } from "expo-router";
import { memo, useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { GroupedList } from "@/components/records/grouped-list";
import { TabScreen, TabTitle } from "@/components/tabs/tab-screen";
import { AddButton, ChoiceChips, EmptyState } from "@/components/ui";
import { useRecords } from "@/hooks/use-records";
import { DOCUMENT_TYPE_LABELS } from "@/lib/labels";
import { DocumentRow } from "./document-row";

const renderItem = (document: HealthDocument) => <DocumentRow document={document} />;

const waitsForUser = (document: HealthDocument) => needsDetails(document) || document.extractionStatus === "review";

export const DocumentsScreen = memo(function DocumentsScreen() {
  const source = useRecords("documents");
  const { records } = source;
  const [chosen, choose] = useState<DocumentType | "all">("all");

  // Only types that have documents are offered, so a filter never shows an empty list.
  const types = DOCUMENT_TYPES.filter((type) => records.some((document) => document.type === type));
  const filter = types.find((type) => type === chosen) ?? "all";
  const options = [
    { value: "all" as const, label: "All" },
    ...types.map((value) => ({ value, label: DOCUMENT_TYPE_LABELS[value].label })),
  ];

  const groups = useMemo(() => {
    const shown = sortDocuments(records.filter(({ type }) => filter === "all" || type === filter));
    const years = groupBy(
      shown.filter((document) => !waitsForUser(document)),
      ({ eventDate }) => eventDate?.slice(0, 4),
    );
    return [
      { title: "Waiting for you", items: shown.filter(waitsForUser) },
      ...[...years].map(([title, items]) => ({ title, items })),
    ];
  }, [records, filter]);

  return (
    <TabScreen>
      <GroupedList
        groups={groups}
        renderItem={renderItem}
        source={source}
        header={
          <>
            <TabTitle title="Documents" caption="The originals, kept as they came" />
            {types.length > 0 && (
              <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                className="-mx-gutter"
                contentContainerClassName="px-gutter"
              >
                <ChoiceChips label="Document type" options={options} value={filter} onChange={choose} />
              </ScrollView>
            )}
          </>
        }
        empty={<EmptyState icon="documents-outline" message="No documents yet. Press + to scan or upload one." />}
      />
      <AddButton label="Add" onPress={() => router.push("/add")} />
    </TabScreen>
  );
});
