import type { HealthDocument } from "@lab-tracker/core";
import { useWindowDimensions, View } from "react-native";
import { PageViewer } from "@/components/original/page-viewer";

// Small enough to leave a field and its suggestions above the keyboard.
const SHARE_OF_WINDOW = 0.22;

/** The original above a form, to copy from. */
export function OriginalPane({ document }: { document: HealthDocument }) {
  const { height } = useWindowDimensions();
  return (
    <View className="overflow-hidden rounded-xl border border-edge" style={{ height: height * SHARE_OF_WINDOW }}>
      <PageViewer document={document} startPage={document.unreadPages[0]} />
    </View>
  );
}
