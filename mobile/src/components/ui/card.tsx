import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "./text";

const VARIANTS = {
  plain: "border-hairline bg-card",
  raised: "border-edge bg-raised",
  attention: "border-high/50 bg-card",
};

/** A padded panel. */
export function Card({ variant = "plain", className = "", ...props }: ViewProps & { variant?: keyof typeof VARIANTS }) {
  return <View className={`rounded-card border p-4 ${VARIANTS[variant]} ${className}`} {...props} />;
}

/** One row's slice of a grouped card, so that a long list can draw the card a row at a time. */
export function CardSlice({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }) {
  const ends = `${first ? "rounded-t-card" : ""} ${last ? "rounded-b-card border-b" : ""}`;
  return <View className={`overflow-hidden border-x border-t border-hairline bg-card ${ends}`}>{children}</View>;
}

/** Rows grouped in one card, with hairlines between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

export function SectionLabel({ children, className }: { children: string; className?: string }) {
  return (
    <Text variant="section" role="heading" aria-level={2} className={className}>
      {children}
    </Text>
  );
}

/** Content under a small label. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2 pt-1">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}
