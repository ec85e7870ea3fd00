import type { Box, Doubt, LineBox } from "@lab-tracker/core";
import { useEffect, useRef } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSize } from "@/hooks/use-size";
import type { Picture } from "@/lib/capture/framing";
import { centredOn, lineScale } from "@/lib/capture/page-view";
import { PlacedPage } from "./placed-page";

// Heights of print on screen, in points.
const LEGIBLE = 12;
const MAGNIFIED = 17;
const MIN_STRIP = 44;
const MAX_STRIP = 104;

interface StripProps {
  page: Picture;
  line: Box;
  /** The part of the line to frame. */
  mark: Box;
  width: number;
  label: string;
  onPress: () => void;
}

function Strip({ page, line, mark, width, label, onPress }: StripProps) {
  const scale = lineScale(line, page, width);
  const room = { width, height: Math.min(MAX_STRIP, Math.max(MIN_STRIP, mark.height * page.height * scale + 20)) };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="overflow-hidden rounded-lg bg-paper active:opacity-80"
      style={room}
    >
      <PlacedPage
        page={page}
        line={mark}
        variant="strip"
        view={centredOn({ ...line, y: mark.y, height: mark.height }, scale, page, room)}
      />
    </Pressable>
  );
}

/** How far along its line a field is printed. Only the value's place is known; unit and range follow it. */
function placeOf(field: Doubt["field"], line: LineBox) {
  const value = line.value ? (line.value.x + line.value.width / 2 - line.x) / line.width : 0.5;
  return { name: 0, value, date: value, unit: (value + 1) / 2, range: 1 }[field];
}

interface LineCropProps {
  page: Picture;
  line: LineBox;
  /** The field to bring under the magnifier. */
  field: Doubt["field"];
  onPress: () => void;
}

/** One line of the original: whole, and below that magnified, where the whole is too small to read. */
export function LineCrop({ page, line, field, onPress }: LineCropProps) {
  const [room, onLayout] = useSize();
  const magnifier = useRef<ScrollView>(null);
  const width = room?.width ?? 0;
  const print = (line.value ?? line).height * page.height * lineScale(line, page, width);
  const magnified = width * Math.min(3, MAGNIFIED / print);
  const x = Math.max(0, magnified * placeOf(field, line) - width / 2);
  const aim = () => void magnifier.current?.scrollTo({ x, animated: false });
  useEffect(aim, [x]);

  const strip = { page, line, onPress };
  return (
    <View onLayout={onLayout} className="min-h-touch gap-1">
      {width > 0 && <Strip {...strip} mark={line} width={width} label="Show this line on its page" />}
      {width > 0 && print < LEGIBLE && (
        <ScrollView
          ref={magnifier}
          horizontal
          className="rounded-lg"
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={aim}
          keyboardShouldPersistTaps="always"
        >
          <Strip
            {...strip}
            mark={(field === "value" && line.value) || line}
            width={magnified}
            label="The same line, magnified"
          />
        </ScrollView>
      )}
    </View>
  );
}
