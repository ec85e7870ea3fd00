import { useEffect, useRef } from "react";
import { View } from "react-native";
import ActionSheet, { ScrollView, type ActionSheetRef } from "react-native-actions-sheet";
import { colors, sizes } from "@/lib/tokens";
import { SheetHeading, type SheetProps } from "./sheet-heading";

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

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      onClose={onClose}
      defaultOverlayOpacity={0.7}
      containerStyle={PANEL}
      indicatorStyle={{ backgroundColor: colors.edge }}
      backdropProps={{ accessible: false }}
    >
      <SheetHeading title={title} onClose={onClose} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-gutter pb-6 pt-2">{children}</View>
      </ScrollView>
    </ActionSheet>
  );
}
