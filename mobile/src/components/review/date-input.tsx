import { isCalendarDate } from "@lab-tracker/core";
import { memo, useState } from "react";
import { DateField, type FieldProps } from "@/components/ui";
import { formatDate } from "@/lib/format";

interface DateInputProps extends FieldProps {
  date: string;
  onChoose: (date: string) => void;
}

/** A date that takes effect as it is changed. One half typed in a browser leaves the last whole one standing. */
export const DateInput = memo(function DateInput({ date, onChoose, ...field }: DateInputProps) {
  const [unfinished, setUnfinished] = useState<{ text: string | null }>();

  function change(text: string | null) {
    const isWhole = text !== null && isCalendarDate(text);
    setUnfinished(isWhole ? undefined : { text });
    if (isWhole) onChoose(text);
  }

  const error = unfinished && `Finish the date. Until then it stays ${formatDate(date)}.`;
  return <DateField {...field} value={unfinished ? unfinished.text : date} error={error} onChange={change} />;
});
