import type { DocumentWithRows } from "@lab-tracker/core";
import { router } from "expo-router";
import { RefusedFile } from "@/components/capture/refused-file";
import { Button, Notice } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useReading } from "@/hooks/use-reading";
import { countOf } from "@/lib/format";
import { PasswordForm } from "./password-form";
import { FAILED_TITLE, failureMessage, LIMIT_TITLE, limitMessage } from "./reading-texts";

/** The one button or notice for where a document's reading stands. */
export function ReadingAction({ document }: { document: DocumentWithRows }) {
  const { id } = document;
  const { phase, start, message } = useReading(document);
  const resetsOn = useAccount()?.subscription.resetsOn;
  const openReview = () => router.push({ pathname: "/review/[id]", params: { id } });
  const enterManually = () => router.push({ pathname: "/manual", params: { documentId: id } });
  const manual = <Button size="small" variant="secondary" label="Enter manually" onPress={enterManually} />;
  const read = () => {
    start();
    openReview();
  };

  if (phase === "fileRefused")
    return <RefusedFile documentId={id} message={message} onRemoved={() => router.replace("/add")} />;
  if (phase === "locked") return <PasswordForm document={document} />;
  if (phase === "review")
    return <Button icon="list-outline" label={`Review ${countOf(document.rows.length, "row")}`} onPress={openReview} />;
  if (phase === "reviewed")
    return <Button variant="secondary" icon="list-outline" label="Reopen rows" onPress={openReview} />;
  if (document.type !== "lab") return null;

  switch (phase) {
    case "unread":
      return (
        <Button
          variant={document.savedAt ? "secondary" : "primary"}
          icon="scan-outline"
          label="Read this report"
          onPress={read}
        />
      );
    case "offline":
      return (
        <Button variant="secondary" icon="cloud-offline-outline" label="Waiting for connection" onPress={openReview} />
      );
    case "uploading":
    case "reading":
      return <Button variant="secondary" icon="hourglass-outline" label="Reading report…" onPress={openReview} />;
    case "limit":
    case "failed":
      return (
        <Notice
          tone="attention"
          title={phase === "limit" ? LIMIT_TITLE : FAILED_TITLE}
          message={phase === "limit" ? limitMessage(resetsOn) : failureMessage(message)}
        >
          <Button size="small" variant="secondary" label="Retry" onPress={read} />
          {manual}
        </Notice>
      );
  }
}
