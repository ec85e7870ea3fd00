import {
  createNameCompleter,
  historyOf,
  toTypedMeasurement,
  usualUnits,
  type Doubt,
  type NameCompletion,
  type Result,
} from "@lab-tracker/core";
import { useDeferredValue, useMemo, useRef, useState, type Ref } from "react";
import type { TextInput } from "react-native";
import { FormText } from "@/components/ui";
import type { Review } from "@/hooks/use-review";
import type { RowEditor } from "@/hooks/use-row-editor";
import { decimalMark } from "@/lib/device/locale";
import { formatRange, joinFacts } from "@/lib/format";
import { MeasurementFields } from "./measurement-fields";
import { Offers } from "./offers";
import { markedFields } from "./row-notes";

const MAX_COMPLETIONS = 6;
const DOUBTED_AS = { value: "value", unit: "unit", refLow: "range", refHigh: "range" } as const;

function unitAndRangeOf(result: Result) {
  const { value, ...rest } = toTypedMeasurement(result, decimalMark);
  return rest;
}

interface RowFieldsProps {
  review: Review;
  editor: RowEditor;
  nameRef?: Ref<TextInput>;
  onFocusField?: (field: Doubt["field"]) => void;
  onSubmit: () => void;
}

/** A row's name and measurement, with completions from the profile's history and the catalogue. */
export function RowFields({ review, editor: { form, row }, nameRef, onFocusField, onSubmit }: RowFieldsProps) {
  const { values, setValues } = form;
  const value = useRef<TextInput>(null);
  const [namingId, setNamingId] = useState<string>();
  const complete = useMemo(() => createNameCompleter(review.biomarkers, MAX_COMPLETIONS), [review.biomarkers]);
  const typedName = useDeferredValue(namingId === row.id ? values.name : "");
  const completions = useMemo(() => complete(typedName), [complete, typedName]);
  const marked = markedFields(row);
  const lacksUnitAndRange = !values.unit && !values.refLow && !values.refHigh;
  const lastOf = (biomarker: NameCompletion["biomarker"]) => biomarker && historyOf(biomarker, review.results)[0];

  function rename(name: string) {
    setNamingId(row.id);
    // A biomarker that was chosen for another name would file the row in the wrong history.
    void setValues({ ...values, name, biomarkerId: null, asNew: false });
  }

  function takeCompletion({ name, biomarker }: NameCompletion) {
    const last = lacksUnitAndRange && !row.read ? lastOf(biomarker) : undefined;
    void setValues({
      ...values,
      name,
      biomarkerId: biomarker?.id ?? null,
      asNew: false,
      ...(last && unitAndRangeOf(last)),
    });
    setNamingId(undefined);
    value.current?.focus();
  }

  function unitOffers() {
    if (row.read || values.unit || !values.name) return [];
    const last = lastOf(row.biomarker);
    const lastText = last && joinFacts(last.unit, formatRange(last));
    if (last && lastText && lacksUnitAndRange) {
      return [
        { label: `As last time: ${lastText}`, onPress: () => void setValues({ ...values, ...unitAndRangeOf(last) }) },
      ];
    }
    return usualUnits(row.test).map((unit) => ({ label: unit, onPress: () => void setValues({ ...values, unit }) }));
  }

  const isNaming = namingId === row.id;
  return (
    <>
      <FormText
        name="name"
        label="Test name"
        ref={nameRef}
        marked={marked.includes("name")}
        autoFocus={!row.read && !values.name}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={rename}
        onFocus={() => onFocusField?.("name")}
        onSubmitEditing={() => value.current?.focus()}
      />
      {isNaming && (
        <Offers
          label="Names"
          offers={completions.map((completion) => ({
            label: completion.name,
            icon: completion.biomarker && "time-outline",
            onPress: () => takeCompletion(completion),
          }))}
        />
      )}
      <MeasurementFields
        marked={marked}
        valueRef={value}
        onSubmit={onSubmit}
        onFocusField={(field) => {
          setNamingId(undefined);
          onFocusField?.(DOUBTED_AS[field]);
        }}
      >
        {!isNaming && <Offers label="Units" offers={unitOffers()} />}
      </MeasurementFields>
    </>
  );
}
