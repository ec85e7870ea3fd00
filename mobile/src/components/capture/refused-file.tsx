import { Button, Notice } from "@/components/ui";
import { useRemoveCapture } from "@/hooks/use-remove-capture";

interface RefusedFileProps {
  documentId: string;
  message: string | undefined;
  onRemoved: () => void;
}

/** The server would not take the file, so the document has nothing to show. */
export function RefusedFile({ documentId, message = "The server refused it.", onRemoved }: RefusedFileProps) {
  const removal = useRemoveCapture(documentId, onRemoved);
  return (
    <Notice tone="danger" title="This file could not be added" message={removal.error ?? message}>
      <Button
        size="small"
        variant="secondary"
        label="Remove and choose another"
        busy={removal.busy}
        onPress={removal.run}
      />
    </Notice>
  );
}
