import { Linking } from "react-native";
import { Button, Notice } from "@/components/ui";

export function CameraDenied({ onChoosePdf }: { onChoosePdf?: () => void }) {
  return (
    <Notice
      tone="attention"
      icon="camera-outline"
      title="The camera is not allowed"
      message="It is used only to photograph your reports, which go only to your own server. Allow it in Settings, or add a file instead."
    >
      <Button size="small" variant="secondary" label="Open Settings" onPress={() => void Linking.openSettings()} />
      {onChoosePdf && <Button size="small" variant="secondary" label="Choose a PDF instead" onPress={onChoosePdf} />}
    </Notice>
  );
}
