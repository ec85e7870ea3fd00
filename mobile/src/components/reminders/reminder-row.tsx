import { isOverdue, type Reminder } from "@lab-tracker/core";
import { router } from "expo-router";
import { View } from "react-native";
import { Chip, IconButton, ListRow } from "@/components/ui";
import { useNow } from "@/hooks/use-now";
import { formatMoment } from "@/lib/format";
import { CATEGORY_LABELS, REPEAT_LABELS } from "@/lib/labels";

function repeatText({ repeat, repeatMonths }: Reminder) {
  if (repeat === "none") return null;
  if (repeat !== "months_n") return REPEAT_LABELS[repeat].label;
  return repeatMonths === 1 ? REPEAT_LABELS.monthly.label : `Every ${repeatMonths} months`;
}

interface ReminderRowProps {
  reminder: Reminder;
  /** Adds the button that marks it done, or not done after all. */
  onToggle?: (reminder: Reminder) => void;
}

export function ReminderRow({ reminder, onToggle }: ReminderRowProps) {
  const { id, title, category, dueAt, completedAt } = reminder;
  const overdue = isOverdue(reminder, useNow());
  const done = completedAt !== null;
  const repeats = !done && repeatText(reminder);
  const chip = overdue ? (
    <Chip label="Overdue" tone="high" />
  ) : (
    !onToggle && <Chip label={done ? "Done" : "Reminder"} />
  );

  return (
    <ListRow
      icon={CATEGORY_LABELS[category].icon}
      label={title}
      tone={done ? "secondary" : "primary"}
      hint={formatMoment(dueAt)}
      onPress={() => router.push(`/reminder/${id}`)}
      action={
        onToggle && (
          <IconButton
            icon={done ? "checkmark-circle" : "ellipse-outline"}
            tone={done ? "accent" : "secondary"}
            label={done ? `Mark ${title} not done` : `Mark ${title} done`}
            onPress={() => onToggle(reminder)}
          />
        )
      }
    >
      {(chip || repeats) && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {chip}
          {repeats && <Chip icon="repeat-outline" label={repeats} />}
        </View>
      )}
    </ListRow>
  );
}
