import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui";
import { colors, fonts, typeScale } from "@/lib/tokens";

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Timeline", icon: "time-outline" },
  { name: "biomarkers", title: "Biomarkers", icon: "pulse-outline" },
  { name: "documents", title: "Documents", icon: "documents-outline" },
  { name: "reminders", title: "Reminders", icon: "notifications-outline" },
];

export default function TabsLayout() {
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
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={focused ? "accent" : "quiet"} />,
          }}
        />
      ))}
    </Tabs>
  );
}
