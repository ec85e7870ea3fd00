import { useEffect, useState } from "react";

/** The present moment, renewed every half minute, so that a reminder turns overdue while it is shown. */
export function useNow() {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), 30_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
