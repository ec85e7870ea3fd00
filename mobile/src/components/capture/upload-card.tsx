import type { HealthDocument } from "@lab-tracker/core";
import { View } from "react-native";
import { PageThumbnail } from "@/components/original/page-thumbnail";
import { Card, Text } from "@/components/ui";
import { useConnection } from "@/hooks/use-connection";
import { useUpload } from "@/hooks/use-upload";
import { countOf, formatSize, joinFacts } from "@/lib/format";
import { ProgressBar } from "./progress-bar";

/** The captured file, and how far it has come on its way to the server. */
export function UploadCard({ document }: { document: HealthDocument }) {
  const upload = useUpload(document.id);
  const { online } = useConnection();
  const progress = upload?.progress ?? 1;
  const sending = online ? `Uploading… ${Math.round(progress * 100)}%` : "Waiting for connection";
  const { pageCount, sizeBytes, locked } = document;
  const facts = joinFacts(
    pageCount > 0 && countOf(pageCount, "page"),
    sizeBytes > 0 && formatSize(sizeBytes),
    locked && "Has a password",
  );

  return (
    <Card className="flex-row items-center gap-4">
      <PageThumbnail document={document} />
      <View className="flex-1 gap-1.5">
        <Text variant="strong" aria-live="polite">
          {upload ? sending : "Uploaded"}
        </Text>
        <ProgressBar label="Upload" progress={progress} />
        <Text variant="caption">
          {upload && !online ? "Kept on this device until it can be sent." : facts || "You can fill this in meanwhile."}
        </Text>
      </View>
    </Card>
  );
}
