import type { Doubt, TypedMeasurement } from "@lab-tracker/core";
import { useFormikContext } from "formik";
import { useRef, type ReactNode, type RefObject } from "react";
import { Platform, View, type TextInput } from "react-native";
import { FormText, type TextFieldProps } from "@/components/ui";

// The number pads have no "<" and no letters, and iOS's has no minus. Android's password keyboard has a row of
// digits over the usual keys, and corrects nothing.
const KEYPAD = Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" } as const);

interface MeasurementFieldsProps {
  /** Fields to mark as worth checking. */
  marked?: Doubt["field"][];
  valueRef?: RefObject<TextInput | null>;
  onFocusField?: (field: keyof TypedMeasurement) => void;
  /** What the return key does in the last field. */
  onSubmit?: () => void;
  /** Under the value and the unit. */
  children?: ReactNode;
}

/** Value, unit and range, inside a formik form on `typedMeasurementSchema`. */
export function MeasurementFields({ marked = [], valueRef, onFocusField, onSubmit, children }: MeasurementFieldsProps) {
  const { setFieldTouched, submitForm, values } = useFormikContext<TypedMeasurement>();
  const unit = useRef<TextInput>(null);
  const low = useRef<TextInput>(null);
  const high = useRef<TextInput>(null);

  const field = (name: keyof TypedMeasurement, doubt: Doubt["field"]) =>
    ({
      name,
      marked: marked.includes(doubt),
      keyboardType: name === "unit" ? "default" : KEYPAD,
      autoCapitalize: "none",
      autoCorrect: false,
      returnKeyType: name === "refHigh" ? "done" : "next",
      submitBehavior: "submit",
      className: "min-w-0 flex-1",
      onFocus: () => onFocusField?.(name),
      onBlur: () => values[name] !== "" && void setFieldTouched(name),
    }) satisfies Partial<TextFieldProps> & { name: string };

  return (
    <>
      <View className="flex-row gap-3">
        <FormText
          {...field("value", "value")}
          label="Value"
          ref={valueRef}
          onSubmitEditing={() => unit.current?.focus()}
        />
        <FormText {...field("unit", "unit")} label="Unit" ref={unit} onSubmitEditing={() => low.current?.focus()} />
      </View>
      {children}
      <View className="flex-row gap-3">
        <FormText
          {...field("refLow", "range")}
          label="Reference low"
          ref={low}
          onSubmitEditing={() => high.current?.focus()}
        />
        <FormText
          {...field("refHigh", "range")}
          label="Reference high"
          ref={high}
          onSubmitEditing={onSubmit ?? submitForm}
        />
      </View>
    </>
  );
}
