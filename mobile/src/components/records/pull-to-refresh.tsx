import { RefreshControl, type RefreshControlProps } from "react-native";
import { colors } from "@/lib/tokens";

export function PullToRefresh(props: RefreshControlProps) {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
