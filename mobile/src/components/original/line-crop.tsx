import type { Box, Doubt, LineBox } from "@lab-tracker/core";
import { useEffect, useRef } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSize } from "@/hooks/use-size";
import type { Picture } from "@/lib/capture/framing";
import { centredOn, levelled, lineScale, markOf, turnedAbout } from "@/lib/capture/page-view";
import { PlacedPage } from "./placed-page";
import { Shade } from "./shade";

// Heights of print on screen, in points.
const LEGIBLE = 12;
const MAGNIFIED = 17;
const MIN_STRIP = 44;
const MAX_STRIP = 104;

interface StripProps {
  page: Picture;
  line: Box;
  /** How far the line is off level. */
  radians: number;
  /** The part of the line to frame. */
  mark: Box;
  width: number;
  label: string;
  onPress: () => void;
}

function Strip({ page, line, radians, mark, width, label, onPress }: StripProps) {
  const scale = lineScale(line, page, width);
  const room = { width, height: Math.min(MAX_STRIP, Math.max(MIN_STRIP, mark.height * page.height * scale + 20)) };
  const view = centredOn({ ...line, y: mark.y, height: mark.height }, scale, page, room);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="overflow-hidden rounded-lg bg-paper active:opacity-80"
      style={room}
    >
      <View className="absolute inset-0" style={turnedAbout(markOf(line, view, page), -radians)}>
        <PlacedPage page={page} view={view} />
      </View>
      <Shade around={markOf(mark, view, page)} variant="strip" />
    </Pressable>
  );
}

/** How far along its line a field is printed. A unit follows its value, or ends the line after a range. */
function placeOf(field: Doubt["field"], line: LineBox) {
  const along = (part: Box | undefined) => part && (part.x + part.width / 2 - line.x) / line.width;
  const [value = 0.5, range = 1] = [along(line.value), along(line.range)];
  const endsWithRange = !line.range || line.range.x + line.range.width >= line.x + line.width - 0.01;
  return { name: 0, value, date: value, unit: endsWithRange ? (value + range) / 2 : 1, range }[field];
}

interface LineCropProps {
  page: Picture;
  line: LineBox;
  /** The field to bring under the magnifier. */
  field: Doubt["field"];
  onPress: () => void;
}

/** One line of the original: whole, and below that magnified, where the whole is too small to read. */
export function LineCrop({ page, field, onPress, ...placed }: LineCropProps) {
  const { line, radians } = levelled(placed.line, page);
  const [room, onLayout] = useSize();
  const magnifier = useRef<ScrollView>(null);
  const width = room?.width ?? 0;
  const print = (line.value ?? line).height * page.height * lineScale(line, page, width);
  const magnified = width * Math.min(3, MAGNIFIED / print);
  const x = Math.max(0, magnified * placeOf(field, line) - width / 2);
  const aim = () => void magnifier.current?.scrollTo({ x, animated: false });
  useEffect(aim, [x]);

  const strip = { page, line, radians, onPress };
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
            mark={((field === "value" || field === "range") && line[field]) || line}
            width={magnified}
            label="The same line, magnified"
          />
        </ScrollView>
      )}
    </View>
  );
}
