import { isCalendarDate } from "@lab-tracker/core";
import { useState } from "react";
import { ConfirmDialog, DateField } from "@/components/ui";

interface DateDialogProps {
  title: string;
  message?: string;
  date: string;
  onChoose: (date: string) => void;
  onClose: () => void;
}

export function DateDialog({ title, message, date, onChoose, onClose }: DateDialogProps) {
  const [chosen, setChosen] = useState<string | null>(date);
  const [error, setError] = useState<string>();

  function confirm() {
    if (!chosen || !isCalendarDate(chosen)) return setError("Choose a date.");
    onChoose(chosen);
    onClose();
  }

  return (
    <ConfirmDialog
      title={title}
      message={message}
      actions={[{ label: "Set date", onPress: confirm }]}
      onCancel={onClose}
    >
      <DateField label="Date" value={chosen} error={error} onChange={setChosen} />
    </ConfirmDialog>
  );
}
