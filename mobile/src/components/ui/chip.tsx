import type { ResultStatus } from "@lab-tracker/core";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TONES = {
  secondary: "border-edge bg-raised",
  accent: "border-accent/30 bg-accent/10",
  normal: "border-normal/30 bg-normal/10",
  high: "border-high/30 bg-high/10",
  low: "border-low/30 bg-low/10",
  danger: "border-danger/40",
};

export interface ChipProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** A small tinted tag. In a column, put it in a row so that it keeps its own width. */
export function Chip({ label, tone = "secondary", icon }: ChipProps) {
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-md border px-2 py-px ${TONES[tone]}`}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

const STATUSES: Record<ResultStatus, ChipProps> = {
  low: { label: "Low", tone: "low" },
  normal: { label: "Normal", tone: "normal" },
  high: { label: "High", tone: "high" },
  unknown: { label: "Unknown", tone: "secondary" },
};

/** Where a value stands in its range: always the word, never the colour alone. */
export function StatusChip({ status }: { status: ResultStatus }) {
  return <Chip {...STATUSES[status]} />;
}
