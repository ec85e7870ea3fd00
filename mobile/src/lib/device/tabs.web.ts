import { createStore, update } from "idb-keyval";
import type { Tabs } from "@/lib/sync/ports";
import { createSingleTab } from "@/lib/sync/turns";
import { newId } from "./ids";

// Web Locks are absent on plain HTTP, so a lock is a short lease that its holder keeps renewing.
const LEASE = { lasts: 3000, renewal: 1000, retry: 100 };

interface Lease {
  holder: string;
  renewedAt: number;
}

const leases = createStore("lab-tracker-leases", "leases");
const channel = new BroadcastChannel("lab-tracker");
const thisTab = createSingleTab();
const holder = newId();

/** Takes or renews the lease, or with a time long past gives it up. False when another tab holds it. */
async function claim(name: string, renewedAt = Date.now()) {
  let isOurs = false;
  await update<Lease | undefined>(
    name,
    (lease) => {
      isOurs = !lease || lease.holder === holder || Math.abs(Date.now() - lease.renewedAt) > LEASE.lasts;
      return isOurs ? { holder, renewedAt } : lease;
    },
    leases,
  );
  return isOurs;
}

export const tabs: Tabs = {
  exclusively: (name, task) =>
    thisTab.exclusively(name, async () => {
      while (!(await claim(name))) await new Promise((resolve) => setTimeout(resolve, LEASE.retry));
      const renewal = setInterval(() => void claim(name), LEASE.renewal);
      try {
        return await task();
      } finally {
        clearInterval(renewal);
        await claim(name, 0);
      }
    }),

  announce: (prefix) => channel.postMessage(prefix),

  listen(listener) {
    const onMessage = ({ data }: MessageEvent<string>) => listener(data);
    channel.addEventListener("message", onMessage);
    return () => channel.removeEventListener("message", onMessage);
  },
};
