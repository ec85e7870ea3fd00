import type { TimelineItem } from "@lab-tracker/core";
import { getCalendars } from "expo-localization";
import { useMemo } from "react";
import { Pressable, View } from "react-native";
import type { DateData } from "react-native-calendars";
// The package's index would bring its agenda and timeline views into the bundle too.
import Calendar from "react-native-calendars/src/calendar";
import { IconButton, Text } from "@/components/ui";
import { formatDate, joinFacts, today } from "@/lib/format";
import { colors } from "@/lib/tokens";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
// The phone counts from Sunday as 1, and the calendar from Sunday as 0.
const firstDay = (getCalendars()[0].firstWeekday ?? 2) - 1;
const THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

interface HeaderProps {
  month: { toString(format: string): string };
  addMonth: (count: number) => void;
}

/** Records span years, so the header steps by years too. */
function Header({ month, addMonth }: HeaderProps) {
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Stepper unit="month" text={month.toString("MMM")} onStep={addMonth} />
        <Stepper unit="year" text={month.toString("yyyy")} onStep={(years) => addMonth(years * 12)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {[...WEEKDAYS.slice(firstDay), ...WEEKDAYS.slice(0, firstDay)].map((weekday) => (
          <Text key={weekday} variant="section" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Stepper({ unit, text, onStep }: { unit: string; text: string; onStep: (steps: number) => void }) {
  return (
    <View className="flex-row items-center">
      <IconButton icon="chevron-back" tone="accent" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.2} className="min-w-10 text-center">
        {text}
      </Text>
      <IconButton icon="chevron-forward" tone="accent" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}

interface DayProps {
  date?: DateData;
  marking?: { marked?: boolean; selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, marking: { marked, selected } = {}, onPress }: DayProps) {
  if (!date) return null;
  const isToday = date.dateString === today();
  return (
    <Pressable
      role="button"
      aria-label={joinFacts(
        formatDate(date.dateString),
        isToday && "today",
        marked && "has records",
        selected && "selected",
      )}
      onPress={() => onPress?.(date)}
      className={`h-touch w-full items-center justify-center rounded-xl active:opacity-70 ${selected ? "bg-accent" : "bg-transparent"}`}
    >
      <Text
        variant={selected || isToday ? "strong" : "body"}
        tone={selected ? "page" : isToday ? "accent" : "primary"}
        maxFontSizeMultiplier={1.3}
      >
        {date.day}
      </Text>
      {marked && (
        <View className={`absolute bottom-1 h-1.5 w-1.5 rounded-full ${selected ? "bg-page" : "bg-accent"}`} />
      )}
    </Pressable>
  );
}

interface MonthGridProps {
  items: TimelineItem[];
  selected: string;
  onSelect: (date: string) => void;
}

/** A month with a dot on each day that has records. */
export function MonthGrid({ items, selected, onSelect }: MonthGridProps) {
  const markedDates = useMemo(() => {
    const marks = Object.fromEntries(items.map(({ date }) => [date, { marked: true }]));
    return { ...marks, [selected]: { ...marks[selected], selected: true } };
  }, [items, selected]);

  return (
    <View className="overflow-hidden rounded-card border border-hairline bg-card pb-2">
      <Calendar
        current={selected}
        firstDay={firstDay}
        hideExtraDays
        markedDates={markedDates}
        theme={THEME}
        customHeader={Header}
        dayComponent={Day}
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
    </View>
  );
}
