import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";
import { ConfirmDialog } from "./dialog";

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      actions={[{ label: "Discard changes", variant: "danger", onPress: () => navigation.dispatch(leaving) }]}
      cancelLabel="Keep editing"
      onCancel={() => setLeaving(undefined)}
    />
  );
}
