import { Checkbox as Box } from "expo-checkbox";
import { boxProps, type CheckboxProps } from "./checkbox-props";

/** In a browser, expo-checkbox's input can only be named by a label around it. */
export function Checkbox({ label, checked, onChange, hideLabel }: CheckboxProps) {
  return (
    <label className="relative flex min-h-touch min-w-touch cursor-pointer items-center justify-center gap-3 rounded-lg outline-1 outline-accent has-[:focus-visible]:outline [&_input+div]:rounded-[5px] [&_input:not(:checked)+div]:bg-transparent">
      <Box {...boxProps(checked)} onValueChange={onChange} />
      <span className={hideLabel ? "sr-only" : "flex-1 font-regular text-body text-primary"}>{label}</span>
    </label>
  );
}
