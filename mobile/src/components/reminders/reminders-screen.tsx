import { sortReminders } from "@lab-tracker/core";
import { router } from "expo-router";
import { memo, useMemo } from "react";
import { GroupedList } from "@/components/records/grouped-list";
import { TabScreen, TabTitle } from "@/components/tabs/tab-screen";
import { AddButton, EmptyState, Notice } from "@/components/ui";
import { useRecords } from "@/hooks/use-records";
import { useToggleDone } from "@/hooks/use-toggle-done";
import { PermissionBanner } from "./permission-banner";
import { ReminderRow } from "./reminder-row";

export const RemindersScreen = memo(function RemindersScreen() {
  const source = useRecords("reminders");
  const toggle = useToggleDone();
  const groups = useMemo(() => {
    const { upcoming, done } = sortReminders(source.records);
    return [
      { title: "Upcoming", items: upcoming },
      { title: "Done", items: done },
    ];
  }, [source.records]);

  return (
    <TabScreen>
      <GroupedList
        groups={groups}
        renderItem={(reminder) => <ReminderRow reminder={reminder} onToggle={toggle.run} />}
        source={source}
        header={
          <>
            <TabTitle title="Reminders" caption="Tests, appointments and medication" />
            {source.records.length > 0 && <PermissionBanner />}
            {toggle.error && <Notice tone="danger" message={toggle.error} />}
          </>
        }
        empty={
          <EmptyState
            icon="notifications-outline"
            message="No reminders yet. Press + to remember the next test or visit."
          />
        }
      />
      <AddButton label="Add a reminder" onPress={() => router.push("/reminder/new")} />
    </TabScreen>
  );
});
