import { byMonth, timelineOf, type TimelineItem } from "@lab-tracker/core";
import { router } from "expo-router";
import { memo, useMemo, useState } from "react";
import { DocumentRow } from "@/components/documents/document-row";
import { GroupedList } from "@/components/records/grouped-list";
import { ReminderRow } from "@/components/reminders/reminder-row";
import { TabScreen, TabTitle } from "@/components/tabs/tab-screen";
import { AddButton, EmptyState, ListRow, SegmentedControl, Text } from "@/components/ui";
import { useProfileRecords } from "@/hooks/use-profile-records";
import { countOf, formatDate, formatMonth, formatShortDate, joinFacts, localDate, today } from "@/lib/format";
import { MonthGrid } from "./month-grid";

const VIEWS = [
  { value: "list", label: "List", icon: "list-outline" },
  { value: "calendar", label: "Calendar", icon: "calendar-outline" },
] as const;

function renderItem(item: TimelineItem) {
  switch (item.kind) {
    case "document":
      return <DocumentRow document={item.document} resultCount={item.results.length} />;
    case "reminder":
      return <ReminderRow reminder={item.reminder} />;
    case "panel":
      return (
        <ListRow
          icon="pulse-outline"
          label="Lab panel"
          hint={joinFacts(formatShortDate(item.date), countOf(item.results.length, "result"))}
          onPress={() => router.push(`/panel/${item.date}`)}
        />
      );
  }
}

export const TimelineScreen = memo(function TimelineScreen() {
  const records = useProfileRecords();
  const { documents, results, reminders } = records;
  const [view, setView] = useState<"list" | "calendar">("list");
  const [day, setDay] = useState(today);

  const items = useMemo(
    () => timelineOf({ documents, results, reminders }, localDate),
    [documents, results, reminders],
  );
  const groups = useMemo(
    () =>
      view === "list"
        ? [...byMonth(items)].map(([month, items]) => ({ title: formatMonth(month), items }))
        : [{ title: formatDate(day), items: items.filter(({ date }) => date === day) }],
    [items, view, day],
  );

  return (
    <TabScreen>
      <GroupedList
        groups={groups}
        renderItem={renderItem}
        source={records}
        header={
          <>
            <TabTitle title="Timeline" caption="Tests, visits and reminders, by date" />
            <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
            {view === "calendar" && <MonthGrid items={items} selected={day} onSelect={setDay} />}
          </>
        }
        empty={
          view === "list" ? (
            <EmptyState icon="scan-outline" message="No records yet. Scan or upload your first document." />
          ) : (
            <Text tone="secondary">Nothing on {formatDate(day)}.</Text>
          )
        }
      />
      <AddButton label="Add" onPress={() => router.push("/add")} />
    </TabScreen>
  );
});
