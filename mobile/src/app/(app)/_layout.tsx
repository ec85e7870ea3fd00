import { Stack } from "expo-router";
import { Fragment } from "react";
import { ReminderNotifications } from "@/components/reminders/reminder-notifications";
import { ConnectingScreen } from "@/components/session/connecting-screen";
import { useSession } from "@/hooks/use-session";
import { useStage } from "@/hooks/use-stage";

/** A link or a reload that opens a deeper screen still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  const stage = useStage();
  const { sessionId } = useSession();
  if (stage === "connecting") return <ConnectingScreen key={sessionId} />;
  // The guard removes this layout a moment later, and no screen may be drawn without a profile meanwhile.
  if (stage !== "ready") return null;
  return (
    <Fragment key={sessionId}>
      <Stack screenOptions={{ headerShown: false }} />
      <ReminderNotifications />
    </Fragment>
  );
}
