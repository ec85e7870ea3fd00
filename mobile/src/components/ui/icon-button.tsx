import { Pressable } from "react-native";
import type { ColorName } from "@/lib/tokens";
import { Icon, type IconName } from "./icon";

interface IconButtonProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress: () => void;
  tone?: ColorName;
  disabled?: boolean;
  className?: string;
}

/** An action shown as an icon alone, in a target big enough for a thumb. */
export function IconButton({ icon, label, onPress, tone = "primary", disabled, className = "" }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:bg-pressed ${disabled ? "opacity-40" : ""} ${className}`}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}
