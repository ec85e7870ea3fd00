import { historyOf, sameUnit, type Biomarker, type BiomarkerSummary, type Result } from "@lab-tracker/core";
import { router } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { Disclaimer } from "@/components/records/disclaimer";
import { GroupedList } from "@/components/records/grouped-list";
import { ConfirmDialog, EmptyState, Notice, Screen, SearchField, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useBiomarkerSummaries } from "@/hooks/use-biomarker-summaries";
import { submit } from "@/lib/actions";
import { countOf, formatMeasurement, formatShortDate } from "@/lib/format";
import { BiomarkerGate, type BiomarkerProps } from "./biomarker-gate";
import { BiomarkerRow } from "./biomarker-row";

const PREVIEW_LENGTH = 6;

interface Merge {
  source: Biomarker;
  target: Biomarker;
  moved: Result[];
  /** The history that the two would share. */
  joined: Result[];
}

function MergePreview({ merge: { source, target, moved, joined }, onCancel }: { merge: Merge; onCancel: () => void }) {
  const { run, busy, error } = useAction(async () => {
    await submit("mergeBiomarkers", { id: source.id, intoId: target.id });
    router.dismissTo("/biomarkers");
    router.push(`/biomarker/${target.id}`);
  });
  const otherUnits = moved.filter(({ unit }) => !sameUnit(unit, target.defaultUnit)).length;
  const movedIds = new Set(moved.map(({ id }) => id));

  return (
    <ConfirmDialog
      title={`Merge into ${target.name}?`}
      message={`${target.name} gains ${countOf(moved.length, "result")} from ${source.name}, and takes later ones of that name too. This cannot be undone.`}
      actions={[{ label: "Merge", busy, onPress: run }]}
      error={error}
      onCancel={onCancel}
    >
      <View className="gap-1.5 rounded-xl bg-raised p-3">
        <Text variant="section">History after merging</Text>
        {joined.slice(0, PREVIEW_LENGTH).map((result) => (
          <View key={result.id} className="flex-row justify-between gap-3">
            <Text variant="caption">{formatShortDate(result.takenOn)}</Text>
            <Text
              variant="label"
              tabular
              tone={movedIds.has(result.id) ? "accent" : "primary"}
              className="shrink text-right"
            >
              {movedIds.has(result.id) ? "+ " : ""}
              {formatMeasurement(result)}
            </Text>
          </View>
        ))}
        {joined.length > PREVIEW_LENGTH && <Text variant="caption">and {joined.length - PREVIEW_LENGTH} earlier</Text>}
      </View>
      {source.specimen !== target.specimen && (
        <Notice
          tone="attention"
          message={`These come from different specimens: ${source.specimen} and ${target.specimen}.`}
        />
      )}
      {otherUnits > 0 && (
        <Notice
          tone="attention"
          message={`${countOf(otherUnits, "result")} in a different unit will be listed, but not plotted or converted.`}
        />
      )}
    </ConfirmDialog>
  );
}

function ChooseTarget({ biomarker, history, records }: BiomarkerProps) {
  const [query, setQuery] = useState("");
  // Held as it was chosen, since the records already show the merge while the server's answer is awaited.
  const [merge, setMerge] = useState<Merge>();
  const found = useBiomarkerSummaries(records, query);
  const groups = useMemo(() => [{ items: found.filter(({ id }) => id !== biomarker.id) }], [found, biomarker.id]);

  const renderItem = useCallback(
    (summary: BiomarkerSummary) => {
      const target = summary.biomarker;
      function choose() {
        const refiled = history.map((result) => ({ ...result, biomarkerId: target.id }));
        setMerge({
          source: biomarker,
          target,
          moved: history,
          joined: historyOf(target, [...records.results, ...refiled]),
        });
      }
      return <BiomarkerRow summary={summary} onPress={choose} />;
    },
    [biomarker, history, records.results],
  );

  return (
    <Screen title="Merge" caption={`Choose where ${(merge?.source ?? biomarker).name} belongs`} scroll={false}>
      <GroupedList
        groups={groups}
        renderItem={renderItem}
        source={records}
        header={<SearchField label="Search biomarkers" value={query} onChangeText={setQuery} />}
        empty={<EmptyState icon="git-merge-outline" message="No other biomarker was found in this profile." />}
        footer={<Disclaimer />}
      />
      {merge && <MergePreview merge={merge} onCancel={() => setMerge(undefined)} />}
    </Screen>
  );
}

export const MergeScreen = () => <BiomarkerGate screen={ChooseTarget} />;
