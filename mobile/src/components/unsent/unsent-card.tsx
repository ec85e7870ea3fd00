import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Button, Card, Chip, ConfirmDialog, Notice, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useProfiles } from "@/hooks/use-profiles";
import { dropUnsent, keepResultsAlone, moveUnsentScan, retryUnsent } from "@/lib/actions";
import { formatMoment, joinFacts } from "@/lib/format";
import type { Unsent } from "@/lib/sync/unsent";
import { correctionRoute, labelOf } from "./entry-labels";

const CHIPS = {
  pending: { label: "Waiting", tone: "secondary" },
  held: { label: "On hold", tone: "secondary" },
  refused: { label: "Not saved", tone: "danger" },
} as const;

/** One piece of unsent work. A refused one shows the server's message and the ways out. */
export function UnsentCard({ unsent }: { unsent: Unsent }) {
  const { entry, state } = unsent;
  const profile = useProfiles().find(({ id }) => entry.profileIds.includes(id));
  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{labelOf(entry)}</Text>
          <Text variant="caption">
            {joinFacts(
              entry.title,
              profile?.name !== entry.title && profile?.name,
              formatMoment(new Date(entry.madeAt).toISOString()),
            )}
          </Text>
        </View>
        <Chip {...CHIPS[state]} />
      </View>
      {state === "held" && <Text variant="caption">It follows once the change that was not saved is dealt with.</Text>}
      {state === "refused" && <Remedies unsent={unsent} />}
    </Card>
  );
}

function Remedies({ unsent }: { unsent: Unsent }) {
  const { entry } = unsent;
  const failure = unsent.refused[0]?.failure;
  const profiles = useProfiles();
  const [isDropping, setDropping] = useState(false);
  const { run, busy, error } = useAction((remedy: () => Promise<unknown>) => remedy());
  const button = (label: string, remedy: () => Promise<unknown>) => (
    <Button key={label} variant="secondary" size="small" label={label} disabled={busy} onPress={() => run(remedy)} />
  );

  const homelessScan = entry.name === "upload" && failure?.code === "deleted" ? entry.input.id : undefined;
  const route = correctionRoute(entry);
  const message = homelessScan
    ? "Its profile or its draft was deleted on another device. This device has the only copy of the scan."
    : failure?.message;
  return (
    <>
      <Notice tone="danger" message={error ?? message ?? ""} />
      <View className="flex-row flex-wrap gap-2">
        {homelessScan
          ? profiles.map(({ id, name }) => button(`Move to ${name}`, () => moveUnsentScan(homelessScan, id)))
          : button("Try again", () => retryUnsent(unsent))}
        {route && button("Open to fix", async () => router.push(route))}
        {entry.name === "saveResults" &&
          entry.input.documentId &&
          button("Save without the document", () => keepResultsAlone(entry))}
        <Button variant="danger" size="small" label="Drop" onPress={() => setDropping(true)} />
      </View>
      {isDropping && (
        <ConfirmDialog
          title={entry.name === "upload" ? "Drop this scan?" : "Drop this change?"}
          message="It is only on this device, so it cannot be brought back."
          actions={[{ label: "Drop", variant: "danger", busy, onPress: () => run(() => dropUnsent(unsent)) }]}
          error={error}
          onCancel={() => setDropping(false)}
        />
      )}
    </>
  );
}
