import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { colors, type ColorName } from "@/lib/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** A decorative Ionicon. The words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = "secondary" }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}

/** An icon on a round ground, as list rows and empty states have. */
export function RoundIcon({ name, size = 18, tone = "accent" }: IconProps) {
  return (
    <View className="items-center justify-center rounded-full bg-raised" style={{ width: size * 2, height: size * 2 }}>
      <Icon name={name} size={size} tone={tone} />
    </View>
  );
}
