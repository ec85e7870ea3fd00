import type { Biomarker, Result, Trend } from "@lab-tracker/core";
import { router } from "expo-router";
import { View } from "react-native";
import { ListRow, StatusChip, Text } from "@/components/ui";
import { formatRange, formatUnit, formatValue } from "@/lib/format";
import { TrendArrow } from "./trend-arrow";

export type NamedResult = Result & { name: string };

/** Results with their biomarkers' names, in the order of the page that they were read from. */
export function withBiomarkers(results: Result[], biomarkers: Biomarker[]): NamedResult[] {
  const names = new Map(biomarkers.map(({ id, name }) => [id, name]));
  const placeOf = ({ page, box }: Result) => (page ?? 0) + (box?.y ?? 0);
  return results
    .map((result) => ({ ...result, name: names.get(result.biomarkerId) ?? "" }))
    .sort((a, b) => placeOf(a) - placeOf(b) || a.name.localeCompare(b.name));
}

export function rangeLine(result: Result) {
  const range = formatRange(result);
  return range ? `Range ${range}` : "No range";
}

/** A value and its unit over its status, at the right of a row. */
export function ValueColumn({ result, trend }: { result: Result; trend?: Trend }) {
  return (
    <View className="max-w-[50%] items-end gap-1">
      <Text variant="strong" tabular className="text-right">
        {formatValue(result)}
        {result.unit ? <Text variant="caption"> {formatUnit(result.unit)}</Text> : null}
      </Text>
      <View className="flex-row items-center gap-1.5">
        {trend && <TrendArrow trend={trend} />}
        <StatusChip status={result.status} />
      </View>
    </View>
  );
}

/** One result among others of its report, which leads to its biomarker's history. */
export function ResultRow({ result, hint = rangeLine(result) }: { result: NamedResult; hint?: string }) {
  return (
    <ListRow
      label={result.name}
      hint={hint}
      trailing={<ValueColumn result={result} />}
      onPress={() => router.push(`/biomarker/${result.biomarkerId}`)}
    />
  );
}
