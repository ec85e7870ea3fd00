import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useProfiles } from "@/hooks/use-profiles";
import { useSync, useSyncState } from "@/hooks/use-sync";
import { switchProfile } from "@/lib/actions";
import { scheduler } from "@/lib/device/notifications";
import { joinFacts } from "@/lib/format";
import { CATEGORY_LABELS } from "@/lib/labels";
import { checkPermission, useNotificationPermission } from "@/lib/notifications/permission";
import { createPlanner } from "@/lib/notifications/planner";
import { session } from "@/lib/session/store";

const planner = createPlanner(scheduler);

function usePlannedNotifications() {
  const profiles = useProfiles();
  const reminders = useSyncState(({ records }, { views }) => views.list(records, "reminders"));
  const permission = useNotificationPermission();

  useEffect(() => {
    if (permission === undefined) return;
    const open = permission === "granted" ? reminders.filter(({ completedAt }) => completedAt === null) : [];
    const due = open.map(({ id, profileId, title, category, dueAt }) => {
      const name = profiles.find((profile) => profile.id === profileId)?.name;
      return { id, profileId, title, dueAt, body: joinFacts(CATEGORY_LABELS[category].label, name) };
    });
    const plan = () => void planner.plan(due);
    plan();
    // Those that were delivered meanwhile have left room for later ones.
    return onForeground(plan);
  }, [profiles, reminders, permission]);
}

function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  return () => subscription.remove();
}

/** Android also unmounts an app that is merely closed, and a session can expire. Reminders outlast both. */
function clearIfRecordsAreGone() {
  const { status, expiredEmail, sync } = session.getState();
  const hasSignedOut = status === "signedOut" && !expiredEmail;
  if (hasSignedOut || sync?.state.getState().records.profiles.length === 0) void planner.clear();
}

/** Keeps this device's notifications in step with every profile's reminders, and opens the one that is tapped. */
export function ReminderNotifications() {
  const sync = useSync();
  usePlannedNotifications();

  useEffect(() => clearIfRecordsAreGone, []);

  useEffect(() => {
    void checkPermission();
    return onForeground(checkPermission);
  }, []);

  useEffect(
    () =>
      scheduler.onOpen(({ id, profileId }) => {
        const { activeProfileId, records } = sync.state.getState();
        if (profileId !== (activeProfileId ?? records.profiles[0]?.id)) {
          // Screens that are open belong to the profile that is being left.
          if (router.canDismiss()) router.dismissAll();
          switchProfile(profileId);
        }
        router.push(`/reminder/${id}`);
      }),
    [sync],
  );

  return null;
}
