import { Field, inputBox } from "./field";
import type { PickerFieldProps } from "./picker-props";

/** The browser's own date or time input. */
export function PickerField({ mode, value, onChange, optional, max = "2999-12-31", ...field }: PickerFieldProps) {
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        required={!optional}
        max={mode === "date" ? max : undefined}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value || null)}
        className={`${inputBox(field.error, field.marked)} box-border w-full min-w-0 border-solid font-regular text-body text-primary outline-none focus-within:border-accent`}
      />
    </Field>
  );
}
