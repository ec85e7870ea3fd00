import type { PickedFile } from "@/lib/actions";

/** Files can be dropped only on a browser's window. */
export function useFileDrop(_onDrop: (files: PickedFile[]) => void) {
  return { canDrop: false, isHovering: false };
}
