import { Pressable } from "react-native";
import { Icon } from "./icon";

/** The floating "+". A list under it leaves room at its end. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-gutter h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-80"
    >
      <Icon name="add" size={30} tone="page" />
    </Pressable>
  );
}
