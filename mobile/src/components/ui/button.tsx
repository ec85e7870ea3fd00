import { ActivityIndicator, Pressable } from "react-native";
import { colors } from "@/lib/tokens";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  primary: { box: "bg-accent active:opacity-80", tone: "page" },
  secondary: { box: "border border-edge active:bg-pressed", tone: "primary" },
  plain: { box: "active:bg-pressed", tone: "accent" },
  danger: { box: "border border-danger/40 active:bg-danger/10", tone: "danger" },
} as const;

const SIZES = {
  regular: { box: "min-h-12 px-4", text: "strong" },
  small: { box: "min-h-touch px-3", text: "label" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and takes no more presses. */
  busy?: boolean;
  className?: string;
  "aria-label"?: string;
}

/** A labelled action. */
export function Button(props: ButtonProps) {
  const { label, onPress, variant = "primary", size = "regular", icon, disabled, busy, className = "" } = props;
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={props["aria-label"] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 ${SIZES[size].box} ${box} ${disabled ? "opacity-50" : ""} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant={SIZES[size].text} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
