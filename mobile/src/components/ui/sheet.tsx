import { useEffect, useRef, type ReactNode } from "react";
import { Modal, View } from "react-native";
import ActionSheet, { ScrollView, type ActionSheetRef } from "react-native-actions-sheet";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { colors, sizes } from "@/lib/tokens";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const PANEL = {
  backgroundColor: colors.page,
  borderTopLeftRadius: sizes.radius,
  borderTopRightRadius: sizes.radius,
  maxWidth: sizes.column,
  alignSelf: "center",
} as const;

/** A panel that rises from the bottom while it is mounted. Its content scrolls. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);

  // The library's own modal cannot be given a name for screen readers.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ActionSheet
          ref={sheet}
          isModal={false}
          gestureEnabled
          onClose={onClose}
          defaultOverlayOpacity={0.7}
          containerStyle={PANEL}
          indicatorStyle={{ backgroundColor: colors.edge }}
          backdropProps={{ accessible: false, tabIndex: -1 }}
        >
          <View className="flex-row items-center pl-gutter pr-2.5">
            <Text variant="heading" role="heading" aria-level={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-gutter pb-6 pt-2">{children}</View>
          </ScrollView>
        </ActionSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
