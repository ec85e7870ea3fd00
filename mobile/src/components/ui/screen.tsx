import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSize } from "@/hooks/use-size";
import { useFocusedFieldInView } from "@/lib/device/focused-field";
import { goBack } from "@/lib/navigation";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface HeaderProps {
  title: string;
  caption?: string;
  /** What the back arrow does, or false for none. */
  back?: false | (() => void);
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

/** A title with a one-line caption. */
export function ScreenHeader({ title, caption, back = goBack, actions }: HeaderProps) {
  return (
    <View className="flex-row items-center gap-1 px-gutter py-3">
      {back && <IconButton icon="chevron-back" label="Back" className="-ml-3" onPress={back} />}
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
      {actions ? <View className="-mr-2.5 flex-row items-center">{actions}</View> : null}
    </View>
  );
}

/** The page: a centred column clear of the system's bars and the keyboard. A tab bar keeps clear of the bottom itself. */
export function ScreenFrame({ inTabs, children }: { inTabs?: boolean; children: ReactNode }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingBottom: inTabs ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <View className="flex-1 bg-page" style={padding}>
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-column flex-1 self-center">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const MIN_SCROLL_HEIGHT = 96;

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays in view above the content. */
  pinned?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A screen above the tabs: its header, its content and its main action. */
export function Screen({ children, pinned, footer, scroll = true, scrollRef, ...header }: ScreenProps) {
  const scroller = useRef<ScrollView>(null);
  const keepsFieldInView = useFocusedFieldInView(scroller);
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scroller.current);
  const [room, onRoomLayout] = useSize();
  const [topSize, onTopLayout] = useSize();
  // With the keyboard open on a small phone, what is pinned would leave no room for a field. It then scrolls too.
  const isTight = room !== undefined && topSize !== undefined && room.height - topSize.height < MIN_SCROLL_HEIGHT;
  const top = (
    <View onLayout={pinned ? onTopLayout : undefined}>
      <ScreenHeader {...header} />
      {pinned ? <View className="px-gutter pb-3">{pinned}</View> : null}
    </View>
  );
  return (
    <ScreenFrame>
      <View className="flex-1" onLayout={pinned ? onRoomLayout : undefined}>
        {!isTight && top}
        {scroll ? (
          <ScrollView ref={scroller} {...keepsFieldInView} keyboardShouldPersistTaps="handled">
            {isTight && top}
            <View className="gap-4 px-gutter pb-6 pt-1">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </View>
      {footer ? <View className="gap-2 border-t border-hairline px-gutter py-3">{footer}</View> : null}
    </ScreenFrame>
  );
}
