import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { countOf, formatShortDate } from "@/lib/format";

/** The month's allowance. A plan without a limit shows nothing. */
export function ReadingsLeft() {
  const subscription = useAccount()?.subscription;
  if (!subscription || subscription.extractionsLeft === null) return null;
  const { extractionsLeft: left, resetsOn } = subscription;
  return (
    <View className="flex-row gap-2 px-1">
      <Icon name="scan-outline" size={16} tone={left === 0 ? "high" : "quiet"} />
      <Text variant="caption" className="flex-1">
        {`${left === 0 ? "No readings" : countOf(left, "reading")} left this month · resets ${formatShortDate(resetsOn)}`}
      </Text>
    </View>
  );
}
