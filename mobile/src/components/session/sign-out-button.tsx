import { useState } from "react";
import { Button, ConfirmDialog } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useUnsent } from "@/hooks/use-unsent";
import { signOut } from "@/lib/actions";
import { countOf } from "@/lib/format";

/** Asks before signing out, and says what would be lost. */
export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const unsent = useUnsent().length;
  const { run, busy, error } = useAction(signOut);
  const loss = `${countOf(unsent, "change")} on this device ${unsent === 1 ? "has" : "have"} not reached the server and will be lost.`;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={unsent > 0 ? loss : "Your records are removed from this device. They stay on your server."}
      actions={[{ label: unsent > 0 ? "Sign out and lose them" : "Sign out", variant: "danger", busy, onPress: run }]}
      error={error}
      onCancel={onCancel}
    />
  );
}

export function SignOutButton() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button variant="plain" label="Sign out" onPress={() => setAsking(true)} />
      {isAsking && <SignOutDialog onCancel={() => setAsking(false)} />}
    </>
  );
}
