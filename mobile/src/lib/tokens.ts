// Read by tailwind.config.js for classes, and by components for props such as a chart's colours.

export const colors = {
  page: "#0a1720",
  card: "#0e1a26",
  raised: "#152232",
  pressed: "#1a2e3c",
  hairline: "#1a3040",
  edge: "#233d48",
  primary: "#fdf8f2",
  secondary: "#a0b4c0",
  quiet: "#7f9aa9",
  accent: "#77c8d1",
  /** The accent under a white mark. */
  deep: "#2f7f8a",
  normal: "#6ad4a0",
  high: "#e0a458",
  low: "#9a9de0",
  danger: "#e06060",
  scrim: "#000000",
  paper: "#ffffff",
} as const;

export type ColorName = keyof typeof colors;

// A family for each weight, since Android cannot choose among loaded fonts by weight.
export const fonts = {
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  heavy: "Inter_700Bold",
} as const;

export const ICON_FONT = "Ionicons";

export const typeScale = {
  hero: { size: 48, line: 56, spacing: -1.4 },
  title: { size: 24, line: 30, spacing: -0.5 },
  heading: { size: 18, line: 24, spacing: -0.2 },
  body: { size: 16, line: 22, spacing: 0 },
  caption: { size: 13, line: 18, spacing: 0 },
  section: { size: 11, line: 16, spacing: 0.9 },
} as const;

export const sizes = { gutter: 20, column: 768, touch: 44, radius: 16 } as const;
