import { chartOf } from "@lab-tracker/core";
import { useMemo } from "react";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";
import { countOf } from "@/lib/format";
import type { BiomarkerProps } from "./biomarker-gate";
import { HistoryChart } from "./history-chart";

/** The chart, and in words what it leaves out. */
export function ChartCard({ biomarker, history }: Omit<BiomarkerProps, "records">) {
  const { chart, leftOut } = useMemo(() => chartOf(biomarker, history), [biomarker, history]);
  const omitted = [
    leftOut.otherUnits > 0 && `${countOf(leftOut.otherUnits, "result")} in a different unit`,
    leftOut.texts > 0 && `${countOf(leftOut.texts, "result")} given as text`,
  ].filter(Boolean);

  return (
    <Card className="gap-2">
      {chart && (
        <>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption" className="grow">
              {biomarker.defaultUnit}
            </Text>
            {chart.band.length > 0 && (
              <>
                <View className="h-3 w-3 rounded-sm border border-normal/40 bg-normal/15" />
                <Text variant="caption">Reference range</Text>
              </>
            )}
          </View>
          <HistoryChart chart={chart} name={biomarker.name} />
        </>
      )}
      {omitted.length > 0 && <Text variant="caption">Not plotted: {omitted.join(" and ")}.</Text>}
    </Card>
  );
}
