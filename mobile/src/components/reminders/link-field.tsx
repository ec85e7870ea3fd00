import { router } from "expo-router";
import { useField } from "formik";
import { useState } from "react";
import { IconButton, ListCard, ListRow, SearchField, SelectField, Sheet, Text } from "@/components/ui";

const MOST_SHOWN = 30;

interface LinkFieldProps<Linked> {
  name: string;
  noun: "document" | "biomarker";
  records: Linked[];
  search: (records: Linked[], query: string) => Linked[];
  describe: (record: Linked) => string;
}

/** An optional link to one of the profile's records, chosen in a sheet. */
export function LinkField<Linked extends { id: string }>({
  name,
  noun,
  records,
  search,
  describe,
}: LinkFieldProps<Linked>) {
  const [{ value }, , { setValue }] = useField<string | null>(name);
  // Undefined while the sheet is closed.
  const [query, setQuery] = useState<string>();
  const linked = records.find(({ id }) => id === value);
  const found = query?.trim() ? search(records, query) : records;

  function choose(id: string) {
    void setValue(id);
    setQuery(undefined);
  }

  return (
    <>
      <SelectField
        label={`Linked ${noun}`}
        text={linked ? describe(linked) : null}
        placeholder="None"
        onPress={() => setQuery("")}
        onClear={() => setValue(null)}
        action={
          linked && (
            <IconButton
              icon="open-outline"
              tone="accent"
              label={`Open the linked ${noun}`}
              onPress={() => router.push(`/${noun}/${linked.id}`)}
            />
          )
        }
      />
      {query !== undefined && (
        <Sheet title={`Link a ${noun}`} onClose={() => setQuery(undefined)}>
          <SearchField label={`Search ${noun}s`} value={query} onChangeText={setQuery} />
          <ListCard>
            {found.slice(0, MOST_SHOWN).map((record) => (
              <ListRow
                key={record.id}
                label={describe(record)}
                current={record === linked}
                onPress={() => choose(record.id)}
              />
            ))}
          </ListCard>
          {found.length === 0 && <Text tone="secondary">No {noun} was found in this profile.</Text>}
          {found.length > MOST_SHOWN && (
            <Text variant="caption">Search to find the other {found.length - MOST_SHOWN}.</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
