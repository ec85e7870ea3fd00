import { openConcerns, type Doubt, type ReviewRow } from "@lab-tracker/core";
import { View } from "react-native";
import { Icon, Text, type IconName, type Tone } from "@/components/ui";

const FIELD_NAMES: Record<Doubt["field"], string> = {
  name: "Name",
  value: "Value",
  unit: "Unit",
  range: "Range",
  date: "Date",
};

export const DUPLICATE_LABELS = { saved: "Duplicate: already saved", listed: "Duplicate: listed twice" };

/** The fields that the user has yet to confirm. */
export const markedFields = (row: ReviewRow) => openConcerns(row).map(({ field }) => field);

export function Note({
  icon,
  tone,
  subject,
  children,
}: {
  icon: IconName;
  tone: Tone;
  subject?: string;
  children: string;
}) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="caption" tone="primary" className="flex-1">
        {subject ? <Text variant="label" tone={tone}>{`${subject}: `}</Text> : null}
        {children}
      </Text>
    </View>
  );
}

/** Why the row needs a look, in plain words. */
export function ConcernNotes({ row }: { row: ReviewRow }) {
  return openConcerns(row).map(({ key, field, reason }) => (
    <Note key={key} icon="alert-circle-outline" tone="high" subject={FIELD_NAMES[field]}>
      {reason}
    </Note>
  ));
}

/** Beside an editor's buttons, where the keyboard cannot hide it and the fields do not shift as it comes and goes. */
export function EditorNotes({ row }: { row: ReviewRow }) {
  return (
    <>
      <ConcernNotes row={row} />
      {row.duplicate && (
        <Note icon="copy-outline" tone="secondary">
          {`${DUPLICATE_LABELS[row.duplicate]} for this day. ${row.include ? "It will be saved again." : "It is left out."}`}
        </Note>
      )}
    </>
  );
}
