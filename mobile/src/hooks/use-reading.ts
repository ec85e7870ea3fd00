import type { DocumentWithRows } from "@lab-tracker/core";
import { requestReading } from "@/lib/actions";
import { useAction } from "./use-action";
import { useConnection } from "./use-connection";
import { useReadingRequest } from "./use-reading-request";
import { useUpload } from "./use-upload";

export type ReadingPhase =
  | "fileRefused"
  | "locked"
  | "unread"
  | "offline"
  | "uploading"
  | "reading"
  | "limit"
  | "failed"
  | "review"
  | "reviewed";

/** Where a document stands between its capture and its review. */
export function useReading(document: DocumentWithRows) {
  const upload = useUpload(document.id);
  const request = useReadingRequest(document.id);
  const { online } = useConnection();
  const start = useAction(() => requestReading(document.id));
  const status = document.extractionStatus;

  function phase(): ReadingPhase {
    if (upload?.state === "refused") return "fileRefused";
    if (status === "review" && document.rows.length > 0) return "review";
    if (status === "done" && document.rows.length > 0) return "reviewed";
    if (document.locked) return "locked";
    const isUnderWay =
      ["queued", "processing", "review"].includes(status) || request?.state === "waiting" || start.busy;
    if (isUnderWay) return !online ? "offline" : upload ? "uploading" : "reading";
    if (request?.code === "quota_reached") return "limit";
    if (status === "failed" || request || start.error) return "failed";
    return online ? "unread" : "offline";
  }

  return {
    phase: phase(),
    start: () => void start.run(),
    uploaded: upload?.progress ?? 1,
    message: upload?.message ?? start.error ?? request?.message ?? document.extractionError ?? undefined,
  };
}

export type Reading = ReturnType<typeof useReading>;
