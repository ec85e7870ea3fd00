import { create } from "zustand";
import { scheduler } from "@/lib/device/notifications";
import type { NotificationPermission } from "./scheduler";

const useStore = create<{ permission?: NotificationPermission }>(() => ({}));

/** Undefined until the system has answered. */
export const useNotificationPermission = () => useStore(({ permission }) => permission);

export async function checkPermission() {
  useStore.setState({ permission: await scheduler.permissionStatus() });
}

/** Shows the system's question, unless it was answered before. */
export async function askToNotify() {
  if (useStore.getState().permission !== "undetermined") return;
  useStore.setState({ permission: await scheduler.requestPermission() });
}
