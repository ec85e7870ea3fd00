import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { Button, EmptyState, Notice, Screen } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useConnection } from "@/hooks/use-connection";
import { useUnsent } from "@/hooks/use-unsent";
import { syncNow } from "@/lib/actions";
import { UnsentCard } from "./unsent-card";

export function UnsentScreen() {
  const unsent = useUnsent();
  const { online, trouble } = useConnection();
  const { run, busy } = useAction(syncNow);
  const refusedFirst = [...unsent].sort((a, b) => Number(b.state === "refused") - Number(a.state === "refused"));

  const notice = (!online || trouble) && (
    <View className="px-gutter pb-4">
      <Notice
        icon="cloud-offline-outline"
        title={online ? "The server is in trouble" : "Waiting for connection"}
        message={trouble ?? "You can go on working. Changes are sent by themselves when the server answers."}
      >
        <Button variant="secondary" size="small" label="Try now" busy={busy} onPress={run} />
      </Notice>
    </View>
  );
  return (
    <Screen title="Unsent work" caption="Kept on this device until the server has it" scroll={false}>
      {notice}
      <FlashList
        data={refusedFirst}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => (
          <View className="px-gutter pb-4">
            <UnsentCard key={item.entry.id} unsent={item} />
          </View>
        )}
        ListEmptyComponent={<EmptyState icon="cloud-done-outline" message="Everything has reached the server." />}
      />
    </Screen>
  );
}
