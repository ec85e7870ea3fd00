import { useState } from "react";

/** Runs what a button does, and keeps whether it is under way and why it failed. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(...args: Args) {
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: (error as Error).message });
    }
  }

  return { ...state, run, reset: () => setState({ busy: false }) };
}
