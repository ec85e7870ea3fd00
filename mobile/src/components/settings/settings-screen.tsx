import type { Subscription } from "@lab-tracker/core";
import { useState } from "react";
import { DeleteDialog } from "@/components/records/delete-dialog";
import { PermissionBanner } from "@/components/reminders/permission-banner";
import { SignOutDialog } from "@/components/session/sign-out-button";
import { Button, Card, ListCard, ListRow, Notice, Screen, Section, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";
import { deleteAccount, downloadExport } from "@/lib/actions";
import { shareFile } from "@/lib/device/share";
import { countOf, formatShortDate } from "@/lib/format";
import { DISCLAIMER } from "@/lib/labels";
import { useNotificationPermission } from "@/lib/notifications/permission";

const PERMISSIONS = { granted: "Allowed", denied: "Not allowed", undetermined: "Not allowed yet" };

function PlanRow({ subscription: { extractionsLeft, resetsOn } }: { subscription: Subscription }) {
  if (extractionsLeft === null) return <ListRow icon="scan-outline" label="Premium plan" hint="No limit on readings" />;
  const hint = `${countOf(extractionsLeft, "reading")} left until ${formatShortDate(resetsOn)}`;
  return <ListRow icon="scan-outline" label="Free plan" hint={hint} />;
}

function ExportButton({ label }: { label: string }) {
  const { run, busy, error } = useAction(async () => shareFile(await downloadExport()));
  return (
    <>
      <Button variant="secondary" icon="download-outline" label={label} busy={busy} onPress={run} />
      {error && <Notice tone="danger" message={error} />}
    </>
  );
}

export function SettingsScreen() {
  const { user, serverUrl } = useSession();
  const subscription = useAccount()?.subscription;
  const permission = useNotificationPermission();
  const [asking, ask] = useState<"signOut" | "delete">();
  const cancel = () => ask(undefined);

  return (
    <Screen title="Settings" caption="Your account and your data">
      <Section title="Account">
        <ListCard>
          <ListRow icon="mail-outline" label={user?.email ?? ""} hint={serverUrl} />
          {subscription && <PlanRow subscription={subscription} />}
          <ListRow icon="notifications-outline" label="Notifications" hint={permission && PERMISSIONS[permission]} />
          <ListRow icon="log-out-outline" label="Sign out" onPress={() => ask("signOut")} />
        </ListCard>
        <PermissionBanner />
      </Section>
      <Section title="Your data">
        <Card className="gap-3">
          <Text tone="secondary">
            One ZIP file for all profiles: every original, the results as CSV, and everything else as JSON.
          </Text>
          <ExportButton label="Export all data" />
        </Card>
      </Section>
      <Section title="Disclaimer">
        <Card className="gap-3">
          <Text tone="secondary">{DISCLAIMER} Your documents are used only for the features that you ask for.</Text>
          <Text variant="caption" tone="quiet">
            Contains LOINC® codes (loinc.org), © Regenstrief Institute, Inc.
          </Text>
        </Card>
      </Section>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete account"
        className="mt-4"
        onPress={() => ask("delete")}
      />

      {asking === "signOut" && <SignOutDialog onCancel={cancel} />}
      {asking === "delete" && (
        <DeleteDialog
          title="Delete your account?"
          message="Every profile, document, file and result is deleted at once, from the server and from this device. This cannot be undone."
          typeAgain="delete"
          onDelete={deleteAccount}
          onCancel={cancel}
        >
          <ExportButton label="Export first" />
        </DeleteDialog>
      )}
    </Screen>
  );
}
