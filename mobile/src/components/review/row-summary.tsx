import { rangeStatus, sameUnit, type ReviewRow } from "@lab-tracker/core";
import { Pressable, View } from "react-native";
import { Checkbox, Chip, Icon, StatusChip, Text } from "@/components/ui";
import { formatMeasurement, formatRange, formatShortDate, formatValue, joinFacts } from "@/lib/format";
import { DUPLICATE_LABELS, markedFields } from "./row-notes";

/** "previous 90", or "later 90" for a report older than the whole history. Another unit is spelled out. */
export function nearestText({ nearest, takenOn, measurement }: ReviewRow) {
  if (!nearest) return undefined;
  const value = sameUnit(nearest.unit, measurement.unit) ? formatValue(nearest) : formatMeasurement(nearest);
  return `${nearest.takenOn < takenOn ? "previous" : "later"} ${value}`;
}

interface RowSummaryProps {
  row: ReviewRow;
  onOpen: () => void;
  onInclude: (include: boolean) => void;
}

/** A row at a glance: what it is at the left, what it measured at the right. */
export function RowSummary({ row, onOpen, onInclude }: RowSummaryProps) {
  const { typed, measurement, biomarker, include, duplicate } = row;
  const name = typed.name.trim() || "Unnamed test";
  const marked = markedFields(row);
  const plain = include ? "primary" : "quiet";
  const mark = (field: (typeof marked)[number]) =>
    marked.includes(field) ? ({ tone: "high", className: "underline" } as const) : undefined;

  return (
    <View className="flex-row items-start pl-1">
      <Checkbox hideLabel label={`Include ${name}`} checked={include} onChange={onInclude} />
      <Pressable role="button" onPress={() => onOpen()} className="flex-1 gap-1 py-2.5 pr-3 active:bg-pressed">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text tone={plain} className="shrink" {...mark("name")}>
            {name}
          </Text>
          <Text variant="caption" className="ml-auto shrink text-right">
            <Text variant="heading" tabular tone={plain} {...mark("value")}>
              {typed.value.trim() || "–"}
            </Text>{" "}
            <Text variant="caption" {...mark("unit")}>
              {measurement.unit}
            </Text>
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="caption" tabular>
              <Text variant="caption" {...mark("range")}>
                {formatRange(measurement) || "No range"}
              </Text>
              {" · "}
              <Text variant="caption" {...mark("date")}>
                {formatShortDate(row.takenOn)}
              </Text>
            </Text>
            <View className="flex-row items-center gap-1">
              {biomarker ? (
                <>
                  <Icon name="link-outline" size={14} tone="quiet" />
                  <Text variant="caption" tone="quiet" className="flex-1">
                    {joinFacts(biomarker.name, nearestText(row))}
                  </Text>
                </>
              ) : (
                <Chip tone="accent" label="New biomarker" />
              )}
            </View>
          </View>
          <StatusChip status={rangeStatus(measurement)} />
        </View>
        {duplicate && (
          <View className="flex-row">
            <Chip icon="copy-outline" label={DUPLICATE_LABELS[duplicate]} />
          </View>
        )}
      </Pressable>
    </View>
  );
}
