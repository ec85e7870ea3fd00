import { useEffect, useRef } from "react";
import { Image, Pressable, ScrollView, View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import type { ScanPage } from "@/hooks/use-scan";

const THUMBNAIL = { width: 48, height: 64 };
const STEP = THUMBNAIL.width + 12;

interface PageStripProps {
  pages: ScanPage[];
  index: number;
  disabled: boolean;
  onChoose: (page: ScanPage) => void;
  /** Gives the chosen page another place. */
  onMove: (index: number) => void;
}

export function PageStrip({ pages, index, disabled, onChoose, onMove }: PageStripProps) {
  const strip = useRef<ScrollView>(null);
  const reveal = () => strip.current?.scrollTo({ x: Math.max(0, index - 1) * STEP });
  useEffect(reveal, [index]);

  return (
    <View className="flex-row items-center">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={reveal}
        contentContainerClassName="gap-2"
      >
        {pages.map((page, at) => (
          <Pressable
            key={page.id}
            role="button"
            aria-label={`Show page ${at + 1}`}
            onPress={() => onChoose(page)}
            className={`overflow-hidden rounded-lg border-2 active:opacity-70 ${at === index ? "border-accent" : "border-edge"}`}
          >
            <Image source={{ uri: page.picture.uri }} resizeMethod="resize" style={THUMBNAIL} />
            <View
              className={`absolute bottom-0 right-0 rounded-tl-md px-1.5 ${at === index ? "bg-accent" : "bg-edge"}`}
            >
              <Text variant="label" tone={at === index ? "page" : "primary"} maxFontSizeMultiplier={1.2}>
                {at + 1}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <>
          <IconButton
            icon="arrow-back"
            label="Move page earlier"
            disabled={disabled || index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-forward"
            label="Move page later"
            disabled={disabled || index === pages.length - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
    </View>
  );
}
