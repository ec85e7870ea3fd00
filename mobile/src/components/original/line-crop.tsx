import type { Box, Doubt } from "@lab-tracker/core";
import { useEffect, useRef } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSize } from "@/hooks/use-size";
import type { Picture } from "@/lib/capture/framing";
import { centredOn, lineScale } from "@/lib/capture/page-view";
import { PlacedPage } from "./placed-page";

// A page this many points wide shows ordinary print at the size of the app's own text.
const READING_WIDTH = 860;
const MAX_STRIP_HEIGHT = 96;
/** Roughly where along a line each field is printed. */
const PLACES: Record<Doubt["field"], number> = { name: 0, value: 0.5, date: 0.5, unit: 0.8, range: 1 };

interface StripProps {
  page: Picture;
  line: Box;
  width: number;
  context: number;
  label: string;
  onPress: () => void;
}

function Strip({ page, line, width, context, label, onPress }: StripProps) {
  const scale = lineScale(line, page, width);
  const room = { width, height: Math.min(MAX_STRIP_HEIGHT, line.height * page.height * scale + 2 * context) };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="overflow-hidden bg-paper active:opacity-80"
      style={room}
    >
      <PlacedPage page={page} line={line} view={centredOn(line, scale, page, room)} />
    </Pressable>
  );
}

interface LineCropProps {
  page: Picture;
  line: Box;
  /** The field to bring under the magnifier. */
  field: Doubt["field"];
  onPress: () => void;
}

/** One line of the original: whole, and below that magnified, where the whole is too small to read. */
export function LineCrop({ page, line, field, onPress }: LineCropProps) {
  const [room, onLayout] = useSize();
  const magnifier = useRef<ScrollView>(null);
  const width = room?.width ?? 0;
  const magnified = line.width * READING_WIDTH;
  const aim = () =>
    magnifier.current?.scrollTo({ x: Math.max(0, magnified * PLACES[field] - width / 2), animated: false });
  useEffect(aim, [field, line, magnified, width]);

  return (
    <View onLayout={onLayout} className="min-h-touch gap-0.5 overflow-hidden rounded-xl">
      {width > 0 && (
        <Strip
          page={page}
          line={line}
          width={width}
          context={14}
          label="Show this line on its page"
          onPress={onPress}
        />
      )}
      {width > 0 && magnified > width * 1.25 && (
        <ScrollView
          ref={magnifier}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={aim}
          keyboardShouldPersistTaps="always"
        >
          <Strip
            page={page}
            line={line}
            width={magnified}
            context={15}
            label="The same line, magnified"
            onPress={onPress}
          />
        </ScrollView>
      )}
    </View>
  );
}
