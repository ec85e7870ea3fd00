import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, RoundIcon, type IconName } from "./icon";
import { Text } from "./text";

interface ListRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: "primary" | "secondary" | "danger";
  onPress?: () => void;
  /** Under the hint: chips, say. */
  children?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that is pressed. */
  action?: ReactNode;
  /** Ticks the row that is chosen among its neighbours. */
  current?: boolean;
  /** For a row that shows and hides something. */
  expanded?: boolean;
}

/** A round icon, a label, a hint and a chevron. It goes in a ListCard. */
export function ListRow(props: ListRowProps) {
  const { label, hint, icon, tone = "primary", onPress, children, trailing, action, current, expanded } = props;
  const leadsOn = onPress && !action && current === undefined;
  const layout = `min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4 ${action ? "pr-1" : "pr-4"}`;
  const content = (
    <>
      {icon && <RoundIcon name={icon} tone={tone === "primary" ? "accent" : tone} />}
      <View className="flex-1 gap-0.5">
        <Text tone={tone} numberOfLines={3}>
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
        {children}
      </View>
      {current && <Icon name="checkmark" tone="accent" />}
      {trailing ?? (leadsOn && <Icon name="chevron-forward" size={18} tone="quiet" />)}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          aria-current={current}
          aria-expanded={expanded}
          onPress={() => onPress()}
          className={`${layout} active:bg-pressed`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {action && <View className="pr-2">{action}</View>}
    </View>
  );
}
