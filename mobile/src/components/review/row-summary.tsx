import { rangeStatus, sameUnit, type ReviewRow } from "@lab-tracker/core";
import { Pressable, View } from "react-native";
import { Checkbox, Chip, Icon, StatusChip, Text } from "@/components/ui";
import { formatMeasurement, formatRange, formatShortDate, formatUnit, formatValue, joinFacts } from "@/lib/format";
import { DUPLICATE_LABELS, markedFields } from "./row-notes";

/** "previous 90", or "later 90" for a report older than the whole history. Another unit is spelled out. */
function nearestText({ nearest, takenOn, measurement }: ReviewRow) {
  if (!nearest) return undefined;
  const value = sameUnit(nearest.unit, measurement.unit) ? formatValue(nearest) : formatMeasurement(nearest);
  return `${nearest.takenOn < takenOn ? "previous" : "later"} ${value}`;
}

// The right half of a line drops below the left where large text leaves no room.
const LINE = "flex-row flex-wrap items-center gap-x-3";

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
      <Pressable role="button" onPress={() => onOpen()} className="flex-1 gap-0.5 py-2.5 pr-3 active:bg-pressed">
        <View className={LINE}>
          <Text tone={plain} className="shrink" {...mark("name")}>
            {name}
          </Text>
          <View className="ml-auto shrink">
            <Text variant={measurement.valueText ? "strong" : "heading"} tabular tone={plain} {...mark("value")}>
              {typed.value.trim() || "–"}
            </Text>
          </View>
        </View>
        <View className={LINE}>
          <Text variant="caption" className="shrink">
            <Text variant="caption" {...mark("range")}>
              {formatRange(measurement) || "No range"}
            </Text>
            {" · "}
            <Text variant="caption" {...mark("date")}>
              {formatShortDate(row.takenOn)}
            </Text>
          </Text>
          <View className="ml-auto shrink">
            <Text variant="caption" {...mark("unit")}>
              {formatUnit(measurement.unit)}
            </Text>
          </View>
        </View>
        <View className={`${LINE} pt-1`}>
          {biomarker ? (
            <View className="min-w-32 flex-1 flex-row items-center gap-1">
              <Icon name="link-outline" size={14} tone="quiet" />
              <Text variant="caption" tone="quiet" className="flex-1">
                {joinFacts(biomarker.name, nearestText(row))}
              </Text>
            </View>
          ) : (
            <Chip label="New biomarker" />
          )}
          <View className="ml-auto">
            <StatusChip status={rangeStatus(measurement)} />
          </View>
        </View>
        {duplicate && (
          <View className="flex-row pt-1">
            <Chip icon="copy-outline" label={DUPLICATE_LABELS[duplicate]} />
          </View>
        )}
      </Pressable>
    </View>
  );
}
