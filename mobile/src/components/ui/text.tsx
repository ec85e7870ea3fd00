import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const VARIANTS = {
  hero: "font-heavy text-hero",
  title: "font-heavy text-title",
  heading: "font-strong text-heading",
  strong: "font-strong text-body",
  body: "font-regular text-body",
  label: "font-strong text-caption",
  caption: "font-regular text-caption",
  section: "font-strong text-section uppercase",
};

const TONES = {
  primary: "text-primary",
  secondary: "text-secondary",
  quiet: "text-quiet",
  accent: "text-accent",
  page: "text-page",
  normal: "text-normal",
  high: "text-high",
  low: "text-low",
  danger: "text-danger",
};

export type Tone = keyof typeof TONES;

const TABULAR = { fontVariant: ["tabular-nums" as const] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of equal width, for values. */
  tabular?: boolean;
}

/** The type scale. Captions and section labels are dimmer unless given a tone. */
export function Text({ variant = "body", tone, tabular, className = "", style, ...props }: TextProps) {
  const color = TONES[tone ?? (variant === "caption" ? "secondary" : variant === "section" ? "quiet" : "primary")];
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${color} ${className}`}
      style={[tabular && TABULAR, style]}
      {...props}
    />
  );
}
