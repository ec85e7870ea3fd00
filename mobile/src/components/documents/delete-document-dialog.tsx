import { useState } from "react";
import { ConfirmDialog } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { submit } from "@/lib/actions";
import { countOf } from "@/lib/format";
import { goBack } from "@/lib/navigation";

export function DeleteDocumentDialog({
  id,
  resultCount,
  onCancel,
}: {
  id: string;
  resultCount: number;
  onCancel: () => void;
}) {
  // The question stays as it was asked while the deletion is under way.
  const [count] = useState(resultCount);
  const { run, busy, error } = useAction(async (keepResults: boolean) => {
    await submit("deleteDocument", { id, keepResults });
    goBack();
  });
  const answer = (label: string, keepResults: boolean) =>
    ({ label, variant: "danger", disabled: busy, onPress: () => run(keepResults) }) as const;

  return (
    <ConfirmDialog
      title="Delete this document?"
      message={`Its original is deleted at once, for good.${count > 0 ? ` You can keep its ${countOf(count, "result")} in the history.` : ""}`}
      actions={
        count > 0
          ? [answer("Delete, keep results", true), answer("Delete with results", false)]
          : [answer("Delete", true)]
      }
      error={error}
      onCancel={onCancel}
    />
  );
}
