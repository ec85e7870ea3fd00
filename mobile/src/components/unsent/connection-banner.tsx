import { router } from "expo-router";
import { Pressable } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useConnection } from "@/hooks/use-connection";
import { useUnsent } from "@/hooks/use-unsent";
import { countOf, joinFacts } from "@/lib/format";

/** One line that is there only while the server is out of reach or has refused something. It leads to the unsent work. */
export function ConnectionBanner() {
  const { online, trouble } = useConnection();
  const unsent = useUnsent();
  const refused = unsent.filter(({ state }) => state === "refused").length;
  const waiting = online ? trouble : "Waiting for connection";
  if (!waiting && refused === 0) return null;

  const work = refused > 0 ? `${countOf(refused, "change")} not saved` : unsent.length > 0 && `${unsent.length} unsent`;
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => router.push("/unsent")}
      className={`mx-gutter mb-2 min-h-touch flex-row items-center gap-2 rounded-xl border px-3 py-1 active:opacity-70 ${refused > 0 ? "border-danger/40 bg-danger/10" : "border-edge bg-raised"}`}
    >
      <Icon
        name={refused > 0 ? "alert-circle-outline" : "cloud-offline-outline"}
        size={18}
        tone={refused > 0 ? "danger" : "secondary"}
      />
      <Text variant="caption" tone="primary" className="flex-1">
        {joinFacts(waiting, work)}
      </Text>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Pressable>
  );
}
