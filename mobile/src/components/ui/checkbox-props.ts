import { colors } from "@/lib/tokens";

export interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Speaks the label without showing it. */
  hideLabel?: boolean;
}

export const boxProps = (checked: boolean) => ({
  value: checked,
  color: checked ? colors.deep : colors.quiet,
  style: { width: 22, height: 22, borderRadius: 5 },
});
