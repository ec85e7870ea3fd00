import type { Reminder } from "@lab-tracker/core";
import { useRef } from "react";
import { submit } from "@/lib/actions";
import { useAction } from "./use-action";

const DOUBLE_TAP_MS = 400;

/** Marks a reminder done, or open again. */
export function useToggleDone() {
  const lastTap = useRef(-Infinity);
  return useAction(async ({ id, completedAt }: Reminder) => {
    // The next occurrence can slide under the finger, and a double tap must not finish that one too.
    if (performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
    lastTap.current = performance.now();
    await submit(completedAt ? "reopenReminder" : "completeReminder", { id });
  });
}
