import type { LineBox, HealthDocument } from "@lab-tracker/core";
import { useState } from "react";
import { View } from "react-native";
import { EmptyState, IconButton, LoadingState, Text } from "@/components/ui";
import { useConnection } from "@/hooks/use-connection";
import { usePagePicture } from "@/hooks/use-page-picture";
import { useSize } from "@/hooks/use-size";
import { ZoomablePage } from "./zoomable-page";

interface PageViewerProps {
  document: HealthDocument;
  /** Counts from 1. */
  startPage?: number;
  /** A line of the start page, to mark. */
  line?: LineBox;
}

/** A document's pages, one at a time, filling its parent. */
export function PageViewer({ document, startPage = 1, line }: PageViewerProps) {
  const [number, setNumber] = useState(startPage);
  const [room, onLayout] = useSize();
  const { online } = useConnection();
  const { picture, pageCount } = usePagePicture(document, number);
  const marked = number === startPage ? line : undefined;

  return (
    <View onLayout={onLayout} className="flex-1 justify-center overflow-hidden bg-card">
      {picture && room ? (
        <ZoomablePage
          key={number}
          page={picture}
          room={room}
          line={marked}
          label={`Page ${number} of the original${marked ? ", with the line marked" : ""}`}
        />
      ) : document.locked ? (
        <EmptyState icon="lock-closed-outline" message="This PDF needs its password before it can be shown." />
      ) : online ? (
        <LoadingState label="Loading the page…" />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="Waiting for connection"
          message="This page is not on this device yet."
        />
      )}
      {pageCount > 1 && (
        <View className="absolute bottom-2 left-2 flex-row items-center rounded-full border border-edge bg-page/90">
          <IconButton
            icon="chevron-back"
            label="Previous page"
            disabled={number <= 1}
            onPress={() => setNumber(number - 1)}
          />
          <Text
            variant="label"
            tabular
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
          >{`${number} / ${pageCount}`}</Text>
          <IconButton
            icon="chevron-forward"
            label="Next page"
            disabled={number >= pageCount}
            onPress={() => setNumber(number + 1)}
          />
        </View>
      )}
    </View>
  );
}
