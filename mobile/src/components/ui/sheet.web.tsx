import { Modal, ScrollView, View } from "react-native";
import { SheetHeading, type SheetProps } from "./sheet-heading";

/** The phone's sheet needs Reanimated, which would be a fifth of a browser's download. */
export function Sheet({ title, onClose, children }: SheetProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-end pt-12">
        <div className="absolute inset-0 bg-scrim/70" onClick={onClose} />
        <View className="w-full max-w-column shrink rounded-t-card border border-b-0 border-edge bg-page pt-2">
          <SheetHeading title={title} onClose={onClose} />
          <ScrollView contentContainerClassName="gap-4 px-gutter pb-6 pt-2">{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}
