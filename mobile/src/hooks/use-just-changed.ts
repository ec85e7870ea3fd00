import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 300;

/** True for a moment after a value changes: a button that takes another's place must not get a double tap's second half. */
export function useJustChanged(value: unknown) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const moment = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(moment);
  }, [value]);
  return settled !== value;
}
