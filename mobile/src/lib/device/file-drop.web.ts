import { useEffect, useEffectEvent, useState } from "react";
import type { PickedFile } from "@/lib/actions";

const toPicked = (file: File): PickedFile => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  mimeType: file.type,
  size: file.size,
});

/** Takes the files dropped anywhere on the window. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void) {
  const [isHovering, setHovering] = useState(false);

  const handle = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes("Files")) return;
    // The browser would otherwise open the file in place of the app.
    event.preventDefault();
    setHovering(event.type === "dragover" || (event.type === "dragleave" && event.relatedTarget !== null));
    if (event.type === "drop") onDrop([...event.dataTransfer.files].map(toPicked));
  });

  useEffect(() => {
    const listening = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"] as const) {
      window.addEventListener(type, (event) => handle(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  return { canDrop: matchMedia("(pointer: fine)").matches, isHovering };
}
