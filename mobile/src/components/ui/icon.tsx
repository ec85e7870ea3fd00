import { Text, View } from "react-native";
import { colors, ICON_FONT, type ColorName } from "@/lib/tokens";
import glyphs from "../../../assets/fonts/ionicons.json";

/** Every outline icon, and the solid ones that scripts/subset-fonts.mjs found in use. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** A decorative Ionicon. The words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = "secondary" }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className="select-none"
      style={{ fontFamily: ICON_FONT, fontSize: size, color: colors[tone] }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

/** An icon on a round ground, as list rows and empty states have. */
export function RoundIcon({ name, size = 18, tone = "accent" }: IconProps) {
  return (
    <View className="items-center justify-center rounded-full bg-raised" style={{ width: size * 2, height: size * 2 }}>
      <Icon name={name} size={size} tone={tone} />
    </View>
  );
}
