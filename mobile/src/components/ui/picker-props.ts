import type { FieldProps } from "./field";

export interface PickerProps extends FieldProps {
  value: string | null;
  /** Null when it is cleared, or only half typed in a browser. */
  onChange: (value: string | null) => void;
  optional?: boolean;
  /** The latest date on offer. */
  max?: string;
}

export type PickerFieldProps = PickerProps & { mode: "date" | "time" };
