import { Checkbox as Box } from "expo-checkbox";
import { Pressable, View } from "react-native";
import { boxProps, type CheckboxProps } from "./checkbox-props";
import { Text } from "./text";

/** A checkbox whose whole row is the target. */
export function Checkbox({ label, checked, onChange, hideLabel }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-touch min-w-touch flex-row items-center justify-center gap-3 active:opacity-70"
    >
      <View aria-hidden pointerEvents="none">
        <Box {...boxProps(checked)} />
      </View>
      {!hideLabel && <Text className="flex-1">{label}</Text>}
    </Pressable>
  );
}
