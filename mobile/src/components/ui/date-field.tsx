import { PickerField } from "./picker-field";
import type { PickerProps } from "./picker-props";

/** A calendar date, as "YYYY-MM-DD". */
export function DateField(props: PickerProps) {
  return <PickerField mode="date" {...props} />;
}

/** A clock time, as "HH:mm". */
export function TimeField(props: PickerProps) {
  return <PickerField mode="time" {...props} />;
}
