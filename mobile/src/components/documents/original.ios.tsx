import type { HealthDocument } from "@lab-tracker/core";
import { router } from "expo-router";
import { View } from "react-native";
import { WebView } from "react-native-webview";
import { Button } from "@/components/ui";
import { useFileUri } from "@/hooks/use-file-uri";
import { colors } from "@/lib/tokens";
import { PAGE_HEIGHT, PagePictures } from "./page-pictures";

/** Only iOS has a WebView that shows a PDF. It is given the copy on the phone, and follows no link out of it. */
export function Original({ document }: { document: HealthDocument }) {
  const uri = useFileUri(document.mimeType === "application/pdf" ? document.fileKeys[0] : undefined);
  if (!uri) return <PagePictures document={document} />;
  return (
    <View className="gap-1">
      <View className="overflow-hidden rounded-card border border-hairline" style={{ height: PAGE_HEIGHT }}>
        <WebView
          source={{ uri }}
          style={{ backgroundColor: colors.card }}
          // A request outside this list would be handed to Safari.
          originWhitelist={["*"]}
          onShouldStartLoadWithRequest={({ url }) => url.startsWith("file://")}
          javaScriptEnabled={false}
          allowsLinkPreview={false}
        />
      </View>
      <Button
        variant="plain"
        size="small"
        icon="expand-outline"
        label="Open full screen"
        onPress={() => router.push(`/original/${document.id}`)}
      />
    </View>
  );
}
