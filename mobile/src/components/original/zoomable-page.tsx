import type { LineBox } from "@lab-tracker/core";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton } from "@/components/ui";
import type { Picture, Size } from "@/lib/capture/framing";
import { levelled, markOf, openingView, settled, turnedAbout, zoomed, type PageView } from "@/lib/capture/page-view";
import { PlacedPage } from "./placed-page";
import { Shade } from "./shade";

const STEP = 1.6;

function LineMark({ line, view, page }: { line: LineBox; view: PageView; page: Size }) {
  const level = levelled(line, page);
  const mark = markOf(level.line, view, page);
  return (
    <View className="absolute inset-0" style={turnedAbout(mark, level.radians)}>
      <Shade around={mark} variant="line" />
    </View>
  );
}

interface ZoomablePageProps {
  page: Picture;
  room: Size;
  label: string;
  line?: LineBox;
}

/** A page to drag, pinch or double-tap, with buttons for one hand or a mouse. */
export function ZoomablePage({ page, room, label, line }: ZoomablePageProps) {
  const opening = openingView(line, page, room);
  const [moved, setMoved] = useState<PageView>();
  const view = settled(moved ?? opening, page, room);
  const change = (to: (view: PageView) => PageView) => setMoved((before) => to(settled(before ?? opening, page, room)));
  const zoom = (by: number, x = room.width / 2, y = room.height / 2) =>
    change((view) => zoomed(view, by, { x, y }, page, room));

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onChange(({ changeX, changeY }) => change((view) => ({ ...view, x: view.x + changeX, y: view.y + changeY }))),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, focalX, focalY)),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(16)
      .onStart(({ x, y }) => (view.scale > opening.scale * STEP ? setMoved(undefined) : zoom(STEP * STEP, x, y))),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} className="absolute inset-0 overflow-hidden">
          <PlacedPage page={page} view={view} />
          {line && <LineMark line={line} view={view} page={page} />}
        </View>
      </GestureDetector>
      <View className="absolute bottom-2 right-2 flex-row rounded-full border border-edge bg-page/90">
        <IconButton icon="remove" label="Zoom out" onPress={() => zoom(1 / STEP)} />
        <IconButton icon="add" label="Zoom in" onPress={() => zoom(STEP)} />
      </View>
    </>
  );
}
