import type { DocumentWithRows } from "@lab-tracker/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { ProgressBar } from "@/components/capture/progress-bar";
import { RefusedFile } from "@/components/capture/refused-file";
import { PageThumbnail } from "@/components/original/page-thumbnail";
import { Button, EmptyState, Screen, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import type { Reading } from "@/hooks/use-reading";
import { useReadingRequest } from "@/hooks/use-reading-request";
import { finishDocument, nextParam } from "@/lib/capture/routes";
import { documentTitle } from "@/lib/labels";
import { colors } from "@/lib/tokens";
import { PasswordForm } from "./password-form";
import { FAILED_TITLE, failureMessage, LIMIT_TITLE, limitMessage } from "./reading-texts";

interface ReadingScreenProps {
  document: DocumentWithRows;
  reading: Reading;
  next?: string;
}

function Progress({ document, reading }: ReadingScreenProps) {
  const { pagesRead, pageCount, extractionStatus } = document;
  const pages = Math.max(1, pageCount);
  const step =
    reading.phase === "uploading"
      ? `Uploading, ${Math.round(reading.uploaded * 100)}%`
      : extractionStatus === "processing"
        ? `Page ${Math.min(pagesRead + 1, pages)} of ${pages}`
        : "Starting";
  return (
    <View className="w-full max-w-xs items-center gap-5 self-center py-16">
      <PageThumbnail document={document} size="large" />
      <View className="items-center gap-1" aria-live="polite">
        <View className="flex-row items-center gap-2">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="heading" className="shrink">
            Reading report…
          </Text>
        </View>
        <Text tone="secondary" tabular>
          {step}
        </Text>
      </View>
      <ProgressBar label="Reading" progress={(reading.uploaded + pagesRead) / (pages + 1.5)} />
      <Text variant="caption" className="text-center">
        You can leave and come back. Nothing joins the history until you save it.
      </Text>
    </View>
  );
}

/** What stands in the review's place until there are rows. */
export function ReadingScreen({ document, reading, next }: ReadingScreenProps) {
  const { id } = document;
  const resetsOn = useAccount()?.subscription.resetsOn;
  const isRequested = useReadingRequest(id) !== undefined || document.extractionStatus !== "none";
  const enterManually = () => router.replace({ pathname: "/manual", params: { documentId: id, ...nextParam(next) } });
  const manual = (variant: "primary" | "secondary") => (
    <Button variant={variant} icon="create-outline" label="Enter manually" onPress={enterManually} />
  );
  const screen = (content: ReactNode, actions?: ReactNode) => (
    <Screen
      title="Review"
      caption={documentTitle(document)}
      footer={
        <>
          {actions}
          <Button
            variant="plain"
            label={next ? "Go on to the next report" : "Open the document"}
            onPress={() => finishDocument(id, next)}
          />
        </>
      }
    >
      {content}
    </Screen>
  );

  switch (reading.phase) {
    case "fileRefused":
      return screen(
        <RefusedFile
          documentId={id}
          message={reading.message}
          onRemoved={() => (next ? finishDocument(id, next) : router.replace("/add"))}
        />,
      );
    case "locked":
      return screen(<PasswordForm document={document} />);
    case "failed":
      return screen(
        <EmptyState icon="alert-circle-outline" title={FAILED_TITLE} message={failureMessage(reading.message)} />,
        <>
          <Button icon="refresh-outline" label="Retry" onPress={reading.start} />
          {manual("secondary")}
        </>,
      );
    case "limit":
      return screen(
        <EmptyState icon="calendar-outline" title={LIMIT_TITLE} message={limitMessage(resetsOn)} />,
        manual("primary"),
      );
    case "offline":
      return screen(
        <EmptyState
          icon="cloud-offline-outline"
          title="Waiting for connection"
          message={
            isRequested
              ? "The report is kept, and will be read as soon as your server can be reached."
              : "A report is read on your server, which cannot be reached now."
          }
        />,
        <>
          {!isRequested && <Button icon="scan-outline" label="Read when connected" onPress={reading.start} />}
          {manual("secondary")}
        </>,
      );
    case "unread":
      return screen(
        <EmptyState
          icon="scan-outline"
          title="Not read yet"
          message="Your server finds the results, and you check them before they are saved."
        />,
        <>
          <Button icon="scan-outline" label="Read this report" onPress={reading.start} />
          {manual("secondary")}
        </>,
      );
    default:
      return screen(<Progress document={document} reading={reading} />);
  }
}
