import { patientMismatch, type HealthDocument } from "@lab-tracker/core";
import { router } from "expo-router";
import { useState } from "react";
import { Button, ListCard, ListRow, Notice, Sheet } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useProfiles } from "@/hooks/use-profiles";
import { submit } from "@/lib/actions";
import { PROFILE_KIND_LABELS } from "@/lib/labels";

/** Asks, without standing in the way, when the report names someone other than its profile. */
export function PatientNotice({ document, onConfirm }: { document: HealthDocument; onConfirm: () => void }) {
  const profiles = useProfiles();
  const [isChoosing, setChoosing] = useState(false);
  const move = useAction(async (profileId: string) => {
    setChoosing(false);
    await submit("moveDocument", { id: document.id, profileId });
  });
  const profile = profiles.find(({ id }) => id === document.profileId);
  const mismatch = profile && !document.savedAt && patientMismatch(document.patientName, profile, profiles);
  if (!mismatch) return null;

  const { likelier } = mismatch;
  const others = profiles.filter((other) => other !== profile);
  return (
    <>
      <Notice
        icon="person-outline"
        title={`Is this report for ${profile.name}?`}
        message={move.error ?? `The name on it reads “${document.patientName}”.`}
      >
        {likelier ? (
          <Button
            size="small"
            label={`Move to ${likelier.name}`}
            busy={move.busy}
            onPress={() => move.run(likelier.id)}
          />
        ) : (
          <Button
            size="small"
            variant="secondary"
            label="Move to another profile"
            busy={move.busy}
            onPress={() => setChoosing(true)}
          />
        )}
        <Button size="small" variant="secondary" label="Yes, it is" onPress={onConfirm} />
      </Notice>
      {isChoosing && (
        <Sheet title="Move to" onClose={() => setChoosing(false)}>
          <ListCard>
            {others.map(({ id, name, kind }) => (
              <ListRow key={id} icon={PROFILE_KIND_LABELS[kind].icon} label={name} onPress={() => move.run(id)} />
            ))}
            <ListRow
              icon="add"
              label="Add profile"
              hint="Then come back and move the report"
              onPress={() => {
                setChoosing(false);
                router.push({ pathname: "/profile/[id]", params: { id: "new" } });
              }}
            />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
