import { useState } from "react";
import { Keyboard } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { formatDate, formatTime, localDate, localMoment, localTime, today } from "@/lib/format";
import { colors } from "@/lib/tokens";
import type { PickerFieldProps } from "./picker-props";
import { SelectField } from "./select-field";

// A date is given to the picker at noon, an hour that no change of the clocks skips.
const MODES = {
  date: {
    icon: "calendar-outline",
    show: formatDate,
    read: localDate,
    toMoment: (date: string) => localMoment(date, "12:00"),
  },
  time: {
    icon: "time-outline",
    show: formatTime,
    read: localTime,
    toMoment: (time: string) => localMoment(today(), time),
  },
} as const;

/** Opens the phone's own date or time picker. */
export function PickerField({ mode, value, onChange, optional, max, ...field }: PickerFieldProps) {
  const { icon, show, read, toMoment } = MODES[mode];
  // Held while the picker is open: Android's opens again whenever it is given another date.
  const [picker, setPicker] = useState({ isVisible: false, date: new Date() });
  const close = () => setPicker({ ...picker, isVisible: false });

  return (
    <>
      <SelectField
        {...field}
        icon={icon}
        text={value ? show(value) : null}
        placeholder={`Choose a ${mode}`}
        onClear={optional ? () => onChange(null) : undefined}
        onPress={() => {
          Keyboard.dismiss();
          setPicker({ isVisible: true, date: value ? toMoment(value) : new Date() });
        }}
      />
      <DateTimePickerModal
        {...picker}
        mode={mode}
        maximumDate={max ? localMoment(max, "23:59") : undefined}
        isDarkModeEnabled
        themeVariant="dark"
        buttonTextColorIOS={colors.accent}
        onCancel={close}
        onConfirm={(moment) => {
          close();
          onChange(read(moment));
        }}
      />
    </>
  );
}
