import { Pressable, View } from "react-native";
import { Field, type FieldProps } from "./field";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among a few, as chips that wrap. The label is spoken, not shown. */
export function ChoiceChips<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? "accent" : "secondary";
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-touch max-w-full flex-row items-center gap-1.5 rounded-xl border px-3 active:opacity-70 ${chosen ? "border-accent bg-accent/10" : "border-edge bg-transparent"}`}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text variant="label" tone={tone} className="shrink">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Choice chips under their label, with an error. */
export function ChoiceField<Value extends string>({
  error,
  hint,
  className,
  ...props
}: ChoiceProps<Value> & FieldProps) {
  return (
    <Field label={props.label} error={error} hint={hint} className={className}>
      <ChoiceChips {...props} />
    </Field>
  );
}
