import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetHeading({ title, onClose }: Omit<SheetProps, "children">) {
  return (
    <View className="flex-row items-center pl-gutter pr-2.5">
      <Text variant="heading" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}
