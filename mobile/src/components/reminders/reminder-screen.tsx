import { changedFields, isOverdue, type Reminder } from "@lab-tracker/core";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { DeleteDialog } from "@/components/records/delete-dialog";
import { FormScreen } from "@/components/records/form-screen";
import { RecordGate } from "@/components/records/record-gate";
import { Button, Card, Notice, Text } from "@/components/ui";
import { useActiveProfile } from "@/hooks/use-active-profile";
import { useForm } from "@/hooks/use-form";
import { useNow } from "@/hooks/use-now";
import { useRecords } from "@/hooks/use-records";
import { useToggleDone } from "@/hooks/use-toggle-done";
import { newId, submit } from "@/lib/actions";
import { formatMoment } from "@/lib/format";
import { goBack } from "@/lib/navigation";
import { askToNotify } from "@/lib/notifications/permission";
import { ReminderFields } from "./reminder-fields";
import { blankValues, reminderErrors, toReminder, valuesOf } from "./reminder-values";

function NewReminder() {
  const { documentId = null, biomarkerId = null } = useLocalSearchParams<{
    documentId?: string;
    biomarkerId?: string;
  }>();
  const profile = useActiveProfile();
  const [id] = useState(newId);
  const form = useForm({
    initialValues: { ...blankValues(), linkedDocumentId: documentId, linkedBiomarkerId: biomarkerId },
    validate: reminderErrors,
    async save(values) {
      // Asked here, where the reason is plain, and before any wait: a browser asks only in answer to a press.
      void askToNotify();
      await submit("createReminder", { id, profileId: profile.id, ...toReminder(values) });
      goBack();
    },
  });
  return (
    <FormScreen title="New reminder" caption={`For ${profile.name}`} form={form}>
      <ReminderFields profileId={profile.id} />
    </FormScreen>
  );
}

function DoneCard({ reminder, disabled }: { reminder: Reminder; disabled: boolean }) {
  const { dueAt, completedAt } = reminder;
  const toggle = useToggleDone();
  const overdue = isOverdue(reminder, useNow());
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="section" tone={overdue ? "high" : "quiet"}>
          {completedAt ? "Done" : overdue ? "Overdue" : "Due"}
        </Text>
        <Text variant="heading">{formatMoment(completedAt ?? dueAt)}</Text>
      </View>
      {toggle.error && <Notice tone="danger" message={toggle.error} />}
      <Button
        variant="secondary"
        icon={completedAt ? "arrow-undo-outline" : "checkmark"}
        label={completedAt ? "Mark not done" : "Mark done"}
        disabled={disabled}
        busy={toggle.busy}
        onPress={() => toggle.run(reminder)}
      />
    </Card>
  );
}

function EditReminder({ reminder }: { reminder: Reminder }) {
  const { id, title, profileId } = reminder;
  const profile = useActiveProfile();
  const form = useForm({
    initialValues: valuesOf(reminder),
    validate: reminderErrors,
    async save(values, initial) {
      await submit("editReminder", { id, ...changedFields(toReminder(initial), toReminder(values)) });
      goBack();
    },
  });

  const dialog = (cancel: () => void) => (
    <DeleteDialog
      title="Delete this reminder?"
      message={
        reminder.repeat === "none" || reminder.completedAt ? "This cannot be undone." : "It will not repeat any more."
      }
      onDelete={() => submit("deleteReminder", { id }).then(goBack)}
      onCancel={cancel}
    />
  );

  return (
    <FormScreen
      title={title}
      caption={`Reminder for ${profile.name}`}
      form={form}
      deletion={{ label: "Delete reminder", dialog }}
    >
      {/* The next occurrence is made from what is saved, so changes come first. */}
      <DoneCard reminder={reminder} disabled={form.dirty} />
      <ReminderFields profileId={profileId} />
    </FormScreen>
  );
}

export function ReminderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useRecords("reminders");
  if (id === "new") return <NewReminder />;
  return (
    <RecordGate title="Reminder" record={source.records.find((reminder) => reminder.id === id)} source={source}>
      {(reminder) => <EditReminder key={reminder.id} reminder={reminder} />}
    </RecordGate>
  );
}
