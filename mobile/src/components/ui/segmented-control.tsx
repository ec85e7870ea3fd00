import { Pressable, View } from "react-native";
import type { ChoiceProps } from "./choice-chips";
import { Icon } from "./icon";
import { Text } from "./text";

/** Two or three views of the same thing, side by side. */
export function SegmentedControl<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl border border-hairline bg-card">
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
            className="min-h-touch flex-1 p-1 active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-2 rounded-lg px-2 ${chosen ? "bg-accent/15" : "bg-transparent"}`}
            >
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text variant="label" tone={tone}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
