import { foldText } from "@lab-tracker/core";
import { useState, type ReactNode } from "react";
import { ConfirmDialog, TextField } from "@/components/ui";
import { useAction } from "@/hooks/use-action";

interface DeleteDialogProps {
  title: string;
  message: string;
  onDelete: () => Promise<unknown>;
  onCancel: () => void;
  /** What must be typed again first. */
  typeAgain?: string;
  children?: ReactNode;
}

const plain = (text: string) => foldText(text).replace(/[‘’]/g, "'").replace(/\s+/g, " ").trim();

export function DeleteDialog({ onDelete, typeAgain, children, ...dialog }: DeleteDialogProps) {
  const { run, busy, error } = useAction(onDelete);
  const [typed, setTyped] = useState("");
  const disabled = plain(typed) !== plain(typeAgain ?? "");
  return (
    <ConfirmDialog
      {...dialog}
      error={error}
      actions={[{ label: "Delete", variant: "danger", busy, disabled, onPress: run }]}
    >
      {children}
      {typeAgain !== undefined && (
        <TextField
          label={`Type “${typeAgain}” to confirm`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </ConfirmDialog>
  );
}
