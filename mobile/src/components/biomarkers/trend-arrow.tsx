import type { Trend } from "@lab-tracker/core";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui";

const ARROWS: Record<Trend, { icon: IconName; label: string }> = {
  rising: { icon: "arrow-up", label: "Rising" },
  falling: { icon: "arrow-down", label: "Falling" },
  steady: { icon: "arrow-forward", label: "Unchanged" },
};

/** Neutral in colour, since rising is neither good nor bad. */
export function TrendArrow({ trend }: { trend: Trend }) {
  return (
    <View accessible role="img" aria-label={ARROWS[trend].label}>
      <Icon name={ARROWS[trend].icon} size={16} />
    </View>
  );
}
