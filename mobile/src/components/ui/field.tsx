import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Points the field out as one to check. */
  marked?: boolean;
  className?: string;
}

/** The classes of the box that a value is typed or chosen in. */
export const inputBox = (error?: string, marked?: boolean) =>
  `min-h-12 rounded-xl border bg-raised px-3 ${error ? "border-danger" : marked ? "border-high" : "border-edge"}`;

/** A control's label above it, and its error or hint below. */
export function Field({ label, error, hint, marked, className = "", children }: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" tone={marked ? "high" : "secondary"} aria-hidden>
        {marked ? `${label} · check` : label}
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
