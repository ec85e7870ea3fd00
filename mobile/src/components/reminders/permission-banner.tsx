import { Button, Notice } from "@/components/ui";
import { openNotificationSettings } from "@/lib/device/notifications";
import { askToNotify, useNotificationPermission } from "@/lib/notifications/permission";

/** Says when reminders cannot notify, and leads to where that is changed. */
export function PermissionBanner() {
  const permission = useNotificationPermission();
  const notice = { icon: "notifications-off-outline", title: "Notifications are off" } as const;

  if (permission === "undetermined") {
    return (
      <Notice {...notice} message="Allow them to be told when a reminder is due.">
        <Button variant="secondary" size="small" label="Allow notifications" onPress={askToNotify} />
      </Notice>
    );
  }
  if (permission !== "denied") return null;
  if (!openNotificationSettings) {
    return (
      <Notice
        {...notice}
        message="Reminders are still listed. To be told when one is due, allow notifications in this site's settings, beside the address bar."
      />
    );
  }
  return (
    <Notice {...notice} message="Reminders are still listed, but you are not told when one is due.">
      <Button variant="secondary" size="small" label="Open system settings" onPress={openNotificationSettings} />
    </Notice>
  );
}
