import { router, useIsFocused } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ProfileSwitcher } from "@/components/profiles/profile-switcher";
import { IconButton, ScreenFrame, Text } from "@/components/ui";
import { ConnectionBanner } from "@/components/unsent/connection-banner";

const TabHeader = memo(function TabHeader() {
  return (
    <View className="flex-row items-center py-2 pl-gutter pr-2.5">
      <View className="flex-1 flex-row pr-2">
        <ProfileSwitcher />
      </View>
      <IconButton icon="search-outline" label="Search" onPress={() => router.push("/search")} />
      <IconButton icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
    </View>
  );
});

/** What every tab has above its list: whose records these are, search and settings. */
export function TabScreen({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (
    <ScreenFrame inTabs>
      {/* In a browser the other tabs merely lie behind this one, where the Tab key would reach them. */}
      <View className={focused ? "flex-1" : "flex-1 web:invisible"}>
        <TabHeader />
        {focused && <ConnectionBanner />}
        {children}
      </View>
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
