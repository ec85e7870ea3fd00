import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ProfileSwitcher } from "@/components/profiles/profile-switcher";
import { IconButton, ScreenFrame, Text } from "@/components/ui";
import { ConnectionBanner } from "@/components/unsent/connection-banner";

/** What every tab has above its list: whose records these are, search and settings. */
export function TabScreen({ children }: { children: ReactNode }) {
  return (
    <ScreenFrame inTabs>
      <View className="flex-row items-center py-2 pl-gutter pr-2.5">
        <View className="flex-1 flex-row pr-2">
          <ProfileSwitcher />
        </View>
        <IconButton icon="search-outline" label="Search" onPress={() => router.push("/search")} />
        <IconButton icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
      </View>
      <ConnectionBanner />
      {children}
    </ScreenFrame>
  );
}

export function TabTitle({ title, caption }: { title: string; caption: string }) {
  return (
    <View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}
