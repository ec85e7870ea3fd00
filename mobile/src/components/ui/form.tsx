import { useField, useFormikContext } from "formik";
import { ChoiceField, type ChoiceProps } from "./choice-chips";
import { DateField, TimeField } from "./date-field";
import type { FieldProps } from "./field";
import { Notice } from "./notice";
import type { PickerProps } from "./picker-props";
import { TextField, type TextFieldProps } from "./text-field";

// The kit's fields, bound by name to the formik form around them.

type Bound<Props> = Omit<Props, "value" | "onChange" | "error"> & { name: string };

function useBinding<Value>(name: string) {
  const [{ value }, { touched, error }, { setValue }] = useField<Value>(name);
  return { value, error: touched ? error : undefined, onChange: (next: Value) => void setValue(next) };
}

export function FormText({ name, ...props }: Bound<TextFieldProps>) {
  const { value, error, onChange } = useBinding<string | null>(name);
  return <TextField value={value ?? ""} error={error} onChangeText={onChange} {...props} />;
}

export function FormDate({ name, ...props }: Bound<PickerProps>) {
  return <DateField {...useBinding<string | null>(name)} {...props} />;
}

export function FormTime({ name, ...props }: Bound<PickerProps>) {
  return <TimeField {...useBinding<string | null>(name)} {...props} />;
}

export function FormChoice<Value extends string>({ name, ...props }: Bound<ChoiceProps<Value> & FieldProps>) {
  return <ChoiceField<Value> {...useBinding<Value | null>(name)} {...props} />;
}

/** Why the last save was refused, as `useForm` keeps it. */
export function FormRefusal() {
  const { status } = useFormikContext();
  return typeof status === "string" ? <Notice tone="danger" message={status} /> : null;
}
