import type { HealthDocument } from "@lab-tracker/core";
import { router } from "expo-router";
import { Image, Pressable } from "react-native";
import { Icon } from "@/components/ui";
import { usePageUris } from "@/hooks/use-page-uris";

const SIZES = { small: { width: 52, height: 68 }, large: { width: 132, height: 176 } };

/** The first page, small. It opens the original. */
export function PageThumbnail({ document, size = "small" }: { document: HealthDocument; size?: keyof typeof SIZES }) {
  const [first] = usePageUris(document);
  return (
    <Pressable
      role="button"
      aria-label="Open the original"
      onPress={() => router.push({ pathname: "/original/[id]", params: { id: document.id } })}
      className="items-center justify-center overflow-hidden rounded-lg bg-raised active:opacity-70"
      style={SIZES[size]}
    >
      {first?.uri ? (
        <Image source={{ uri: first.uri }} resizeMethod="resize" style={SIZES[size]} />
      ) : (
        <Icon name={document.locked ? "lock-closed-outline" : "document-text-outline"} size={24} tone="accent" />
      )}
    </Pressable>
  );
}
