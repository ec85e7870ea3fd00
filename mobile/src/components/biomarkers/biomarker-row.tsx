import type { BiomarkerSummary } from "@lab-tracker/core";
import { router } from "expo-router";
import { ListRow } from "@/components/ui";
import { formatShortDate } from "@/lib/format";
import { ValueColumn } from "./result-row";

export function BiomarkerRow({ summary, onPress }: { summary: BiomarkerSummary; onPress?: () => void }) {
  const { id, biomarker, latest, change } = summary;
  return (
    <ListRow
      label={biomarker.name}
      hint={latest ? formatShortDate(latest.takenOn) : "No results"}
      trailing={latest && <ValueColumn result={latest} trend={change?.trend} />}
      onPress={onPress ?? (() => router.push(`/biomarker/${id}`))}
    />
  );
}
