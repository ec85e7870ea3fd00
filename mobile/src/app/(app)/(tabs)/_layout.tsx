import { Tabs } from "expo-router/js-tabs";
import { startTransition, useEffect, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui";
import { colors, fonts, typeScale } from "@/lib/tokens";

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Timeline", icon: "time-outline" },
  { name: "biomarkers", title: "Biomarkers", icon: "pulse-outline" },
  { name: "documents", title: "Documents", icon: "documents-outline" },
  { name: "reminders", title: "Reminders", icon: "notifications-outline" },
];

const PRELOAD_AFTER_MS = 600;

/** The other tabs are drawn soon after the first, out of sight, so that pressing one only has to show it. */
function usePreloading() {
  const [preloaded, setPreloaded] = useState(1);
  useEffect(() => {
    if (preloaded === TABS.length) return;
    const timer = setTimeout(() => startTransition(() => setPreloaded(preloaded + 1)), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [preloaded]);
  return preloaded;
}

export default function TabsLayout() {
  const preloaded = usePreloading();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.quiet,
        tabBarStyle: { backgroundColor: colors.card, borderTopColor: colors.hairline, height: 58 + bottom },
        tabBarLabelStyle: {
          fontFamily: fonts.strong,
          fontWeight: "normal",
          fontSize: typeScale.section.size,
          lineHeight: typeScale.section.line,
        },
      }}
    >
      {TABS.map(({ name, title, icon }, index) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            lazy: index >= preloaded,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={focused ? "accent" : "quiet"} />,
          }}
        />
      ))}
    </Tabs>
  );
}
