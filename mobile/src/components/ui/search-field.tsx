import { TextInput, View } from "react-native";
import { inputBox } from "./field";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { INPUT_COLORS } from "./text-field";

interface SearchFieldProps {
  /** Shown as the placeholder too. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** A search box with a button that clears it. */
export function SearchField({ label, ...props }: SearchFieldProps) {
  return (
    <View className={`${inputBox()} flex-row items-center gap-2 web:focus-within:border-accent`}>
      <Icon name="search-outline" size={18} tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-touch min-w-0 flex-1 font-regular text-body text-primary web:outline-none"
        {...INPUT_COLORS}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="quiet"
          className="-mr-3"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
