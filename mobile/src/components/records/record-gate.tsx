import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { EmptyState, Screen } from "@/components/ui";
import type { Loadable } from "@/hooks/use-profile-records";
import { LoadState } from "./load-state";

interface RecordGateProps<Found> {
  title: string;
  record: Found | undefined;
  source: Loadable;
  children: (record: Found) => ReactNode;
}

/** A record's screen, or why it cannot be shown. */
export function RecordGate<Found>({ title, record, source, children }: RecordGateProps<Found>) {
  // A deletion hides its record before the server answers. The screen stays, to show a refusal.
  const focused = useIsFocused();
  const [held, hold] = useState(record);
  const shown = record ?? (focused ? held : undefined);
  if (shown !== held) hold(shown);

  if (shown) return children(shown);
  return (
    <Screen title={title}>
      <LoadState source={source}>
        <EmptyState icon="help-outline" title="Not found" message="It was deleted, or belongs to another profile." />
      </LoadState>
    </Screen>
  );
}
