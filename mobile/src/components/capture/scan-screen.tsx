import { MAX_PAGES } from "@lab-tracker/core";
import { router } from "expo-router";
import { useState } from "react";
import { ActivityIndicator, Image, Pressable, View } from "react-native";
import {
  Button,
  ConfirmDialog,
  EmptyState,
  Icon,
  IconButton,
  Notice,
  Screen,
  Text,
  type IconName,
} from "@/components/ui";
import { useActiveProfile } from "@/hooks/use-active-profile";
import { useScan, type ScanPage } from "@/hooks/use-scan";
import { turnedClockwise } from "@/lib/capture/framing";
import { openDetails } from "@/lib/capture/routes";
import { countOf, joinFacts } from "@/lib/format";
import { colors } from "@/lib/tokens";
import { CameraDenied } from "./camera-denied";
import { CropEditor } from "./crop-editor";
import { PageStrip } from "./page-strip";

function Tool({
  icon,
  label,
  disabled,
  onPress,
}: {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-touch flex-1 items-center gap-0.5 rounded-xl py-1.5 active:bg-pressed ${disabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} size={22} tone="primary" />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Pressable>
  );
}

export function ScanScreen() {
  const profile = useActiveProfile();
  const scan = useScan(profile.id);
  const { pages, busy } = scan;
  const [chosenId, setChosenId] = useState<string>();
  const [open, setOpen] = useState<"crop" | "discard">();
  const page = pages.find(({ id }) => id === chosenId) ?? pages.at(-1);
  const index = page ? pages.indexOf(page) : 0;
  const isFull = pages.length >= MAX_PAGES;
  const show = (added: ScanPage | undefined) => added && setChosenId(added.id);

  if (page && open === "crop") {
    return (
      <CropEditor
        page={page}
        onClose={() => setOpen(undefined)}
        onCrop={(crop) => scan.reframe(page, { ...page.framing, crop })}
      />
    );
  }

  return (
    <Screen
      title="Scan"
      caption={joinFacts(`For ${profile.name}`, page && `Page ${index + 1} of ${pages.length}`)}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="images-outline"
            label="Add from photos"
            disabled={busy || isFull}
            onPress={async () => show(await scan.addFromLibrary())}
          />
          {page && <IconButton icon="close" label="Discard scan" onPress={() => setOpen("discard")} />}
        </>
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            icon="camera-outline"
            label={isFull ? `${MAX_PAGES}-page limit` : "Add page"}
            disabled={busy || isFull}
            className="flex-1"
            onPress={async () => show(await scan.addFromCamera())}
          />
          <Button
            label={page ? `Use ${countOf(pages.length, "page")}` : "Use pages"}
            disabled={busy || !page}
            className="flex-1"
            onPress={() => scan.finish((id) => openDetails([id]))}
          />
        </View>
      }
    >
      <View className="flex-1 gap-3 px-gutter pb-2">
        {scan.isDenied && <CameraDenied onChoosePdf={() => router.replace("/add")} />}
        {scan.error ? <Notice tone="danger" message={scan.error} /> : null}
        <View className="flex-1 justify-center overflow-hidden rounded-card border border-hairline bg-card p-2">
          {page ? (
            <Image
              source={{ uri: page.picture.uri }}
              alt={`Page ${index + 1}`}
              aria-label={`Page ${index + 1}`}
              resizeMode="contain"
              style={{ flex: 1 }}
            />
          ) : (
            <EmptyState
              icon="camera-outline"
              message="Lay the page flat in good light, and fill the picture with it."
            />
          )}
          {busy && (
            <View className="absolute inset-0 items-center justify-center bg-page/50">
              <ActivityIndicator aria-label="Preparing the page" size="large" color={colors.accent} />
            </View>
          )}
        </View>
        {page && (
          <>
            <PageStrip
              pages={pages}
              index={index}
              disabled={busy}
              onChoose={show}
              onMove={(to) => {
                show(page);
                scan.moveTo(page, to);
              }}
            />
            <View className="flex-row">
              <Tool icon="camera-reverse-outline" label="Retake" disabled={busy} onPress={() => scan.retake(page)} />
              <Tool
                icon="refresh-outline"
                label="Rotate"
                disabled={busy}
                onPress={() => scan.reframe(page, turnedClockwise(page.framing))}
              />
              <Tool icon="crop-outline" label="Crop" disabled={busy} onPress={() => setOpen("crop")} />
              <Tool icon="trash-outline" label="Remove" disabled={busy} onPress={() => scan.remove(page)} />
            </View>
          </>
        )}
      </View>
      {open === "discard" && (
        <ConfirmDialog
          title="Discard this scan?"
          message="Its pages have not been added to your records."
          actions={[
            {
              label: "Discard pages",
              variant: "danger",
              onPress: () => {
                scan.discard();
                router.replace("/add");
              },
            },
          ]}
          cancelLabel="Keep scanning"
          onCancel={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
