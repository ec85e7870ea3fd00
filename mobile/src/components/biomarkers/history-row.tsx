import type { Change, HealthDocument, Result } from "@lab-tracker/core";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { Chip, Icon, IconButton, StatusChip, Text } from "@/components/ui";
import { formatChange, formatMeasurement, formatShortDate, joinFacts } from "@/lib/format";
import { documentTitle } from "@/lib/labels";
import { rangeLine } from "./result-row";

export interface HistoryEntry {
  id: string;
  result: Result;
  change: Change | null;
  source: HealthDocument | undefined;
  differentUnit: boolean;
}

export function HistoryRow({ id, result, change, source, differentUnit }: HistoryEntry) {
  const date = formatShortDate(result.takenOn);
  return (
    <View testID="history-row" className={`pl-4 pr-1 pt-3 ${source ? "" : "pb-3"}`}>
      <View className="flex-row">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="strong" tabular className="shrink">
              {formatMeasurement(result)}
            </Text>
            <StatusChip status={result.status} />
            {differentUnit && <Chip label="different unit" />}
          </View>
          <Text variant="caption">{joinFacts(date, rangeLine(result))}</Text>
          {change && <Text variant="caption">{formatChange(change)}</Text>}
        </View>
        <IconButton
          icon="create-outline"
          tone="secondary"
          label={`Edit the result of ${date}`}
          onPress={() => router.push(`/result/${id}`)}
        />
      </View>
      {source && (
        <Pressable
          role="link"
          aria-label={`Source: ${documentTitle(source)}`}
          onPress={() => router.push(`/original/${source.id}?resultId=${id}`)}
          className="-mt-1.5 min-h-touch flex-row items-center gap-1.5 pr-3 active:opacity-70"
        >
          <Icon name="document-text-outline" size={15} tone="accent" />
          <Text variant="label" tone="accent" numberOfLines={1} className="shrink">
            {documentTitle(source)}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
