import type { HealthDocument } from "@lab-tracker/core";
import { router } from "expo-router";
import { useState } from "react";
import { Image, Pressable, View } from "react-native";
import { Card, Icon, IconButton, Text } from "@/components/ui";
import { usePageUris } from "@/hooks/use-page-uris";

export const PAGE_HEIGHT = 340;

function whyNoPages({ locked, fileKeys }: HealthDocument) {
  if (locked) return "The pages appear once this PDF is unlocked.";
  if (fileKeys.length === 0) return "The pages appear once the file is uploaded.";
  return "The pages appear as soon as the server has sent them.";
}

/** The original, a page at a time. A press opens the page full screen. */
export function PagePictures({ document }: { document: HealthDocument }) {
  const pages = usePageUris(document);
  const [turnedTo, turnTo] = useState(1);
  const number = Math.min(turnedTo, pages.length);
  const page = pages[number - 1];

  if (!page) {
    return (
      <Card className="items-center gap-2 py-10">
        <Icon name={document.locked ? "lock-closed-outline" : "document-outline"} size={28} tone="quiet" />
        <Text variant="caption" className="text-center">
          {whyNoPages(document)}
        </Text>
      </Card>
    );
  }

  return (
    <View className="overflow-hidden rounded-card border border-hairline bg-card">
      <Pressable
        role="button"
        aria-label={`Open page ${number}`}
        onPress={() => router.push(`/original/${document.id}?page=${number}`)}
        className="p-3 active:opacity-80"
      >
        <Image
          source={{ uri: page.uri }}
          alt={`Page ${number}`}
          accessibilityLabel={`Page ${number}`}
          resizeMode="contain"
          style={{ height: PAGE_HEIGHT }}
        />
        <View className="absolute right-3 top-3 rounded-full bg-raised p-2">
          <Icon name="expand-outline" size={16} tone="primary" />
        </View>
      </Pressable>
      {pages.length > 1 && (
        <View className="flex-row items-center justify-between border-t border-hairline px-1">
          <IconButton
            icon="chevron-back"
            label="Previous page"
            disabled={number === 1}
            onPress={() => turnTo(number - 1)}
          />
          <Text variant="caption" aria-live="polite">
            Page {number} of {pages.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next page"
            disabled={number === pages.length}
            onPress={() => turnTo(number + 1)}
          />
        </View>
      )}
    </View>
  );
}
