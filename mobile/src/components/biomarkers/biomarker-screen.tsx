import { aboutTest, changeBetween, sameUnit } from "@lab-tracker/core";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { Disclaimer } from "@/components/records/disclaimer";
import { GroupedList } from "@/components/records/grouped-list";
import { Icon, IconButton, ListCard, ListRow, Screen, Text } from "@/components/ui";
import { useActiveProfile } from "@/hooks/use-active-profile";
import { useAfterFirstPaint } from "@/hooks/use-after-first-paint";
import { countOf } from "@/lib/format";
import { BiomarkerGate, type BiomarkerProps } from "./biomarker-gate";
import { ChartCard } from "./chart-card";
import { HistoryRow, type HistoryEntry } from "./history-row";
import { LatestCard } from "./latest-card";

const renderItem = (entry: HistoryEntry) => <HistoryRow {...entry} />;

function AboutTest({ biomarker }: Pick<BiomarkerProps, "biomarker">) {
  const [open, setOpen] = useState(false);
  // Only a test that the catalogue knows has these. Looking it up builds an index, so that waits for the press.
  if (biomarker.loincCode === null && biomarker.aliases.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="information-outline"
        label="About this test"
        expanded={open}
        trailing={<Icon name={open ? "chevron-up" : "chevron-down"} size={18} tone="quiet" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Text tone="secondary" className="p-4">
          {aboutTest(biomarker) ?? "There is no description of this test."}
        </Text>
      )}
    </ListCard>
  );
}

function BiomarkerDetail({ biomarker, history, records }: BiomarkerProps) {
  const { id, name, defaultUnit } = biomarker;
  const isPet = useActiveProfile().kind === "pet";
  const entries = useMemo(() => {
    const documents = new Map(records.documents.map((document) => [document.id, document]));
    return history.map((result, index): HistoryEntry => ({
      id: result.id,
      result,
      change: changeBetween(result, history[index + 1]),
      source: documents.get(result.documentId ?? ""),
      differentUnit: !sameUnit(result.unit, defaultUnit) && (result.value !== null || result.unit !== ""),
    }));
  }, [history, records.documents, defaultUnit]);
  // The list starts below the fold, so the value and the chart are drawn first.
  const isPainted = useAfterFirstPaint();
  const groups = useMemo(() => (isPainted ? [{ title: "History", items: entries }] : []), [isPainted, entries]);
  const [latest, previous] = entries;

  return (
    <Screen
      title={name}
      caption={countOf(history.length, "result")}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="alarm-outline"
            label="Add a reminder"
            onPress={() => router.push(`/reminder/new?biomarkerId=${id}`)}
          />
          <IconButton
            icon="create-outline"
            label="Edit biomarker"
            onPress={() => router.push(`/biomarker/${id}/edit`)}
          />
        </>
      }
      footer={<Disclaimer className="text-center" />}
    >
      <GroupedList
        groups={groups}
        renderItem={renderItem}
        source={records}
        header={
          <>
            {latest && <LatestCard result={latest.result} change={latest.change} previous={previous?.result} />}
            {latest && <ChartCard biomarker={biomarker} history={history} />}
            {!isPet && <AboutTest biomarker={biomarker} />}
          </>
        }
        empty={
          !latest && (
            <Text tone="secondary">
              This biomarker has no results. Add one from the Timeline, or delete it under Edit.
            </Text>
          )
        }
      />
    </Screen>
  );
}

export const BiomarkerScreen = () => <BiomarkerGate screen={BiomarkerDetail} />;
