import type { DateQuestion } from "@lab-tracker/core";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui";
import { formatDate } from "@/lib/format";
import { DateDialog } from "./date-dialog";
import { Note } from "./row-notes";

function wording({ printed, doubt }: DateQuestion) {
  if (!printed) return "No date was read from the report. When was the sample taken?";
  if (doubt) return `${doubt} Which date is right?`;
  return "The report has its own date. Which one is right?";
}

interface DatePromptProps {
  question: DateQuestion;
  documentDate: string;
  onChoose: (date: string) => void;
}

/** Takes the place of Save until it is answered, so that no result lands on a date that nobody chose. */
export function DatePrompt({ question, documentDate, onChoose }: DatePromptProps) {
  const [isPicking, setPicking] = useState(false);
  const { printed, doubt, choices } = question;
  return (
    <View role="group" aria-label="Date of the results" className="gap-2.5">
      <Note icon="calendar-outline" tone="accent">
        {wording(question)}
      </Note>
      <View className="flex-row-reverse flex-wrap gap-2">
        {choices.map((date) => (
          <Button
            key={date}
            size="small"
            variant={date === printed ? "primary" : "secondary"}
            label={`${date === documentDate && date !== printed ? "Keep" : "Use"} ${formatDate(date)}`}
            className="max-w-full grow"
            onPress={() => onChoose(date)}
          />
        ))}
        {(!printed || doubt) && (
          <Button
            size="small"
            variant={printed ? "secondary" : "primary"}
            label="Another date"
            className="grow"
            onPress={() => setPicking(true)}
          />
        )}
      </View>
      {isPicking && (
        <DateDialog
          title="Date of the sample"
          date={printed ?? documentDate}
          onChoose={onChoose}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
