import type { Box } from "@lab-tracker/core";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Shade } from "@/components/original/shade";
import { Button, Screen } from "@/components/ui";
import type { ScanPage } from "@/hooks/use-scan";
import { useSize } from "@/hooks/use-size";
import { fitted, inPixels, WHOLE, withCornerMoved, type Corner, type Size } from "@/lib/capture/framing";
import { sizes } from "@/lib/tokens";

const CORNERS = (["top", "bottom"] as const).flatMap((end) =>
  (["left", "right"] as const).map((side) => ({ end, side })),
);
const NUDGE = 12;
// Handles reach past the picture, and Android passes on no touch outside a view.
const MARGIN = sizes.touch / 2;

function Handle({ corner, area, onDrag }: { corner: Corner; area: Box; onDrag: (dx: number, dy: number) => void }) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY));
  const [isLeft, isTop] = [corner.side === "left", corner.end === "top"];
  const left = area.x + (isLeft ? 0 : area.width);
  const top = area.y + (isTop ? 0 : area.height);
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={`Crop corner, ${corner.end} ${corner.side}`}
        accessibilityActions={[
          { name: "inward", label: "Move inward" },
          { name: "outward", label: "Move outward" },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === "inward" ? NUDGE : -NUDGE;
          onDrag(isLeft ? step : -step, isTop ? step : -step);
        }}
        className="absolute h-touch w-touch items-center justify-center"
        style={{ left, top }}
      >
        <View className="h-6 w-6 rounded-full border-2 border-page bg-accent" />
      </View>
    </GestureDetector>
  );
}

function TurnedPhoto({ page, size }: { page: ScanPage; size: Size }) {
  const { turns } = page.framing;
  const { width, height } = turns % 2 === 0 ? size : { width: size.height, height: size.width };
  const centred = { left: (size.width - width) / 2, top: (size.height - height) / 2 };
  return (
    <Image
      source={{ uri: page.photoUri }}
      style={{ position: "absolute", ...centred, width, height, transform: [{ rotate: `${turns * 90}deg` }] }}
    />
  );
}

interface CropEditorProps {
  page: ScanPage;
  onCrop: (crop: Box) => void;
  onClose: () => void;
}

/** A free crop, always from the whole photo, so that an earlier one can be widened again. */
export function CropEditor({ page, onCrop, onClose }: CropEditorProps) {
  const [crop, setCrop] = useState(page.framing.crop);
  const [room, onLayout] = useSize();
  usePreventRemove(true, onClose);

  const { picture, framing } = page;
  const whole = { width: picture.width / framing.crop.width, height: picture.height / framing.crop.height };
  const size = room && fitted(whole, { width: room.width - 2 * MARGIN, height: room.height - 2 * MARGIN });

  return (
    <Screen
      title="Crop"
      caption="Drag the corners to the page's edges"
      back={onClose}
      scroll={false}
      footer={
        <View className="flex-row gap-2">
          <Button variant="secondary" label="Whole photo" className="flex-1" onPress={() => setCrop(WHOLE)} />
          <Button
            label="Apply crop"
            className="flex-1"
            onPress={() => {
              onCrop(crop);
              onClose();
            }}
          />
        </View>
      }
    >
      <View className="mx-2 flex-1 items-center justify-center" onLayout={onLayout}>
        {size && (
          <View style={{ padding: MARGIN }}>
            <View style={size}>
              <TurnedPhoto page={page} size={size} />
              <Shade around={inPixels(crop, size)} variant="crop" />
            </View>
            {CORNERS.map((corner) => (
              <Handle
                key={corner.end + corner.side}
                corner={corner}
                area={inPixels(crop, size)}
                onDrag={(dx, dy) =>
                  setCrop((before) => withCornerMoved(before, corner, dx / size.width, dy / size.height))
                }
              />
            ))}
          </View>
        )}
      </View>
    </Screen>
  );
}
