import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { colors } from "@/lib/tokens";
import { Field, inputBox, type FieldProps } from "./field";

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

/** The props that give any text input the app's colours. */
export const INPUT_COLORS = {
  placeholderTextColor: colors.quiet,
  selectionColor: colors.accent,
  keyboardAppearance: "dark",
} as const;

/** A labelled text input with its error. */
export function TextField({ label, error, hint, marked, className, ...props }: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} marked={marked} className={className}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={`${inputBox(error, marked)} py-2.5 font-regular text-body text-primary focus:border-accent web:outline-none ${props.multiline ? "h-28" : ""}`}
        {...INPUT_COLORS}
        {...props}
      />
    </Field>
  );
}
