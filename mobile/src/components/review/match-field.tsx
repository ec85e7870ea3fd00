import { biomarkersNamed, suggestBiomarkers, type Biomarker, type ReviewRow } from "@lab-tracker/core";
import { memo, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { Icon, ListCard, ListRow, SearchField, SelectField, Sheet, Text } from "@/components/ui";
import type { RowEditor } from "@/hooks/use-row-editor";
import { formatMeasurement, formatShortDate, joinFacts } from "@/lib/format";
import { Offers } from "./offers";

const MAX_LISTED = 30;

interface MatchPickerProps {
  row: ReviewRow;
  biomarkers: Biomarker[];
  likely: Biomarker[];
  /** Null for a new biomarker. */
  onChoose: (biomarker: Biomarker | null) => void;
  onClose: () => void;
}

function MatchPicker({ row, biomarkers, likely, onChoose, onClose }: MatchPickerProps) {
  const [search, setSearch] = useState("");
  const named = biomarkersNamed(search, biomarkers);
  const found = search.trim() ? named : [...new Set([...likely, ...named])];
  const tick = (isChosen: boolean) => (isChosen ? <Icon name="checkmark" tone="accent" /> : <></>);
  return (
    <Sheet title="File under" onClose={onClose}>
      <SearchField label="Search biomarkers" value={search} onChangeText={setSearch} />
      <ListCard>
        <ListRow
          icon="add"
          label="New biomarker"
          hint={row.test.name}
          trailing={tick(!row.biomarker)}
          onPress={() => onChoose(null)}
        />
        {found.slice(0, MAX_LISTED).map((biomarker) => (
          <ListRow
            key={biomarker.id}
            icon="pulse-outline"
            label={biomarker.name}
            hint={joinFacts(
              biomarker.defaultUnit,
              biomarker !== row.biomarker && likely.includes(biomarker) && "Similar name",
            )}
            trailing={tick(biomarker === row.biomarker)}
            onPress={() => onChoose(biomarker)}
          />
        ))}
      </ListCard>
      {found.length > MAX_LISTED && (
        <Text variant="caption">{`Search to find the other ${found.length - MAX_LISTED}.`}</Text>
      )}
      {found.length === 0 && <Text variant="caption">No biomarker in this profile has that name.</Text>}
    </Sheet>
  );
}

function matchHint({ biomarker, nearest, takenOn, typed }: ReviewRow) {
  if (typed.asNew && biomarker) return "This name is taken. Change the test's name to start a separate history.";
  if (!biomarker) return "Saving starts a history for this test.";
  if (!nearest) return undefined;
  return `${nearest.takenOn < takenOn ? "Previous" : "Later"}: ${formatMeasurement(nearest)} on ${formatShortDate(nearest.takenOn)}`;
}

interface MatchFieldProps {
  row: ReviewRow;
  biomarkers: Biomarker[];
  setValues: RowEditor["form"]["setValues"];
}

/** The biomarker that the row will join. A near miss is offered, and never applied unasked. */
export const MatchField = memo(function MatchField({ row, biomarkers, setValues }: MatchFieldProps) {
  const [isOpen, setOpen] = useState(false);
  const isUnmatched = !row.biomarker && !row.typed.asNew;
  const { name, unit, specimen } = row.test;
  const likely = useMemo(
    () => (isOpen || isUnmatched ? suggestBiomarkers({ name, unit, specimen }, biomarkers) : []),
    [isOpen, isUnmatched, name, unit, specimen, biomarkers],
  );

  function choose(biomarker: Biomarker | null) {
    void setValues((values) => ({ ...values, biomarkerId: biomarker?.id ?? null, asNew: !biomarker }));
    setOpen(false);
  }

  const offered = isUnmatched ? likely : [];
  return (
    <>
      <SelectField
        label="Biomarker"
        text={row.biomarker?.name ?? "New biomarker"}
        placeholder="New biomarker"
        hint={row.test.name ? matchHint(row) : undefined}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Offers
        label="Similar biomarkers"
        offers={offered.map((biomarker) => ({
          label: `Same as ${biomarker.name}?`,
          icon: "link-outline",
          onPress: () => choose(biomarker),
        }))}
      />
      {isOpen && (
        <MatchPicker
          row={row}
          biomarkers={biomarkers}
          likely={likely}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});
