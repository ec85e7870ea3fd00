import { MAX_PAGES, MAX_UPLOAD_BYTES } from "@lab-tracker/core";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { Button, Icon, ListCard, ListRow, LoadingState, Notice, Screen, Section, Text } from "@/components/ui";
import { useActiveProfile } from "@/hooks/use-active-profile";
import { useFileIntake } from "@/hooks/use-file-intake";
import { useSamples } from "@/hooks/use-samples";
import { useScan, type ScanPage } from "@/hooks/use-scan";
import { fetchSample } from "@/lib/actions";
import { openDetails } from "@/lib/capture/routes";
import { useFileDrop } from "@/lib/device/file-drop";
import { pickPdfs } from "@/lib/device/pick-pdfs";
import { countOf } from "@/lib/format";
import { CameraDenied } from "./camera-denied";
import { ReadingsLeft } from "./readings-left";

function Hero({
  label,
  hint,
  isDropping,
  onPress,
}: {
  label: string;
  hint: string;
  isDropping: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`items-center gap-3 rounded-card border bg-accent/10 px-4 py-8 active:bg-accent/20 ${isDropping ? "border-dashed border-accent" : "border-accent/30"}`}
    >
      <View className="h-16 w-16 items-center justify-center rounded-full bg-accent">
        <Icon name={isDropping ? "download-outline" : "camera-outline"} size={30} tone="page" />
      </View>
      <View className="gap-1">
        <Text variant="heading" className="text-center">
          {isDropping ? "Drop to add" : label}
        </Text>
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      </View>
    </Pressable>
  );
}

export function AddScreen() {
  const profile = useActiveProfile();
  const samples = useSamples();
  const scan = useScan(profile.id);
  const intake = useFileIntake(profile.id, scan);
  const { canDrop, isHovering } = useFileDrop(intake.take);
  const choosePdfs = () => void intake.takeFrom(pickPdfs());
  const openScan = (page: ScanPage | undefined) => page && router.replace("/scan");
  const [firstPage] = scan.pages;
  const accepted = intake.documentIds;
  const refusals = scan.error ? [...intake.refusals, scan.error] : intake.refusals;

  return (
    <Screen title="Add a record" caption={`For ${profile.name}`}>
      {intake.busy || scan.busy ? (
        <LoadingState label="Getting it ready…" />
      ) : (
        <>
          {refusals.length > 0 && (
            <Notice tone="danger" title="Not added" message={refusals.join("\n")}>
              {accepted.length > 0 && (
                <Button
                  size="small"
                  label={`Continue with ${countOf(accepted.length, "report")}`}
                  onPress={() => openDetails(accepted)}
                />
              )}
            </Notice>
          )}
          {scan.isDenied && <CameraDenied onChoosePdf={choosePdfs} />}
          <Hero
            label={firstPage ? "Continue your scan" : "Camera scan"}
            hint={
              firstPage
                ? `${countOf(scan.pages.length, "page")} so far`
                : `Photograph a paper report, up to ${MAX_PAGES} pages`
            }
            isDropping={isHovering}
            onPress={async () => openScan(firstPage ?? (await scan.addFromCamera()))}
          />
          <ListCard>
            <ListRow
              icon="document-attach-outline"
              label="Choose PDF"
              hint={`One or several, up to ${MAX_UPLOAD_BYTES / 2 ** 20} MB each${canDrop ? ". Or drop them here" : ""}`}
              onPress={choosePdfs}
            />
            <ListRow
              icon="images-outline"
              label="Choose photos"
              hint="Pictures or screenshots of one report"
              onPress={async () => openScan(await scan.addFromLibrary())}
            />
            <ListRow
              icon="create-outline"
              label="Manual result"
              hint="Type values in yourself"
              onPress={() => router.replace("/manual")}
            />
          </ListCard>
          <ReadingsLeft />
          {samples.length > 0 && (
            <Section title="Or try a sample">
              <ListCard>
                {samples.map(({ name, title, mimeType }) => (
                  <ListRow
                    key={name}
                    icon={mimeType === "application/pdf" ? "document-text-outline" : "image-outline"}
                    label={title}
                    onPress={() => intake.take(fetchSample(name).then((file) => [file]))}
                  />
                ))}
              </ListCard>
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
