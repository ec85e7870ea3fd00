import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Field, inputBox, type FieldProps } from "./field";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface SelectFieldProps extends FieldProps {
  /** What is chosen, in words. */
  text: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  /** Makes the choice one that can be taken back. */
  onClear?: () => void;
  /** An icon button beside the box. */
  action?: ReactNode;
}

/** A field whose value is chosen elsewhere, in a picker or a sheet. */
export function SelectField({
  text,
  placeholder,
  icon = "chevron-down",
  onPress,
  onClear,
  action,
  ...field
}: SelectFieldProps) {
  return (
    <Field {...field}>
      <View className="flex-row items-center gap-1">
        <Pressable
          role="button"
          aria-label={`${field.label}: ${text ?? placeholder}`}
          onPress={() => onPress()}
          className={`${inputBox(field.error, field.marked)} flex-1 flex-row items-center gap-2 py-2 active:bg-pressed`}
        >
          <Text tone={text ? "primary" : "quiet"} className="flex-1" numberOfLines={2}>
            {text ?? placeholder}
          </Text>
          <Icon name={icon} size={18} tone="quiet" />
        </Pressable>
        {action}
        {onClear && text ? (
          <IconButton icon="close" label={`Clear ${field.label}`} tone="quiet" onPress={onClear} />
        ) : null}
      </View>
    </Field>
  );
}
