import { dropUnsent, submit } from "@/lib/actions";
import { useAction } from "./use-action";
import { useUnsent } from "./use-unsent";

/** Takes back a document that was just captured, with its upload if that is still waiting. */
export function useRemoveCapture(id: string, onRemoved: () => void) {
  const upload = useUnsent().find(({ entry }) => entry.name === "upload" && entry.input.id === id);
  return useAction(async () => {
    await (upload ? dropUnsent(upload) : submit("deleteDocument", { id, keepResults: true }));
    onRemoved();
  });
}
