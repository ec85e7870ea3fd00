import { FormikProvider } from "formik";
import { useState } from "react";
import { ProfileFields, useProfileForm } from "@/components/profiles/profile-fields";
import { Button, Card, Checkbox, FormRefusal, Screen, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useProfiles } from "@/hooks/use-profiles";
import { acceptDisclaimer, newId, submit } from "@/lib/actions";
import { DISCLAIMER } from "@/lib/labels";
import { SignOutButton } from "./sign-out-button";

/** Asks for what the account lacks: a first profile, the notice acknowledged, or both. */
export function OnboardingScreen() {
  const account = useAccount();
  const hasProfile = useProfiles().length > 0;
  // As they were on arrival, so that nothing moves while the answers are saved.
  const [needs] = useState({ profile: !hasProfile, notice: !account?.disclaimerAcceptedAt });
  const [isAcknowledged, setAcknowledged] = useState(!needs.notice);
  const [wasPressed, setPressed] = useState(false);

  const form = useProfileForm({ kind: "self" }, async (profile) => {
    if (!isAcknowledged) return;
    if (needs.notice) await acceptDisclaimer();
    await submit("createProfile", { id: newId(), ...profile });
  });
  const accepting = useAction(acceptDisclaimer);

  function finish() {
    setPressed(true);
    if (needs.profile) void form.submitForm();
    else if (isAcknowledged) void accepting.run();
  }

  const error = wasPressed && !isAcknowledged ? "Tick the box under the notice to go on." : accepting.error;
  return (
    <FormikProvider value={form}>
      <Screen
        title={needs.notice ? "Welcome" : "Create a profile"}
        caption={needs.profile ? "Start with you. Family and pets can follow." : account?.email}
        back={false}
        footer={
          <>
            {error ? (
              <Text variant="caption" tone="danger" role="alert">
                {error}
              </Text>
            ) : null}
            <FormRefusal />
            <Button label="Get started" busy={form.isSubmitting || accepting.busy} onPress={finish} />
          </>
        }
      >
        {needs.profile && <ProfileFields askKind={false} />}
        {needs.notice && (
          <Card className="gap-2 pb-2">
            <Text variant="strong">No diagnosis</Text>
            <Text tone="secondary">
              {DISCLAIMER} It shows your results beside the ranges on the report. Your documents are used only for what
              you ask of it.
            </Text>
            <Checkbox label="I understand" checked={isAcknowledged} onChange={setAcknowledged} />
          </Card>
        )}
        <SignOutButton />
      </Screen>
    </FormikProvider>
  );
}
