import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** The classes of the box that a value is typed or chosen in. */
export const inputBox = (error?: string) =>
  `min-h-12 rounded-xl border bg-raised px-3 ${error ? "border-danger" : "border-edge"}`;

/** A control's label above it, and its error or hint below. */
export function Field({ label, error, hint, className = "", children }: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" tone="secondary" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}
