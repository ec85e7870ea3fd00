import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TONES = {
  info: { box: "border-edge bg-raised", color: "accent", icon: "information-circle-outline" },
  attention: { box: "border-high/30 bg-high/10", color: "high", icon: "alert-circle-outline" },
  danger: { box: "border-danger/40 bg-danger/10", color: "danger", icon: "alert-circle-outline" },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Small buttons that answer it. */
  children?: ReactNode;
}

/** A message in the flow of a screen. A refusal is announced. */
export function Notice({ message, title, tone = "info", icon, children }: NoticeProps) {
  const look = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-xl border p-3 ${look.box}`}
    >
      <Icon name={icon ?? look.icon} size={18} tone={look.color} />
      <View className="flex-1 gap-1">
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption" tone={title ? "secondary" : "primary"}>
          {message}
        </Text>
        {children ? <View className="flex-row flex-wrap gap-2 pt-1">{children}</View> : null}
      </View>
    </View>
  );
}
