import { useRef, type RefObject } from "react";
import { TextInput, type ScrollView, type ScrollViewProps, type View } from "react-native";

// Room for the field's error or suggestions below it.
const MARGIN = 56;

/** Props for a scroll view, which keep the field being typed in visible when the keyboard makes the view shorter. */
export function useFocusedFieldInView(scroll: RefObject<ScrollView | null>): ScrollViewProps {
  const content = useRef<View>(null);
  const offset = useRef(0);
  return {
    innerViewRef: content as RefObject<View>,
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN - layout.height);
        if (y > offset.current) scroll.current?.scrollTo({ y });
      });
    },
  };
}
