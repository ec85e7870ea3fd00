import type { Profile } from "@lab-tracker/core";
import { router } from "expo-router";
import { useState } from "react";
import { Pressable } from "react-native";
import { Button, Icon, IconButton, ListCard, ListRow, RoundIcon, Sheet, Text } from "@/components/ui";
import { useActiveProfile } from "@/hooks/use-active-profile";
import { useProfiles } from "@/hooks/use-profiles";
import { switchProfile } from "@/lib/actions";
import { formatShortDate, joinFacts } from "@/lib/format";
import { PROFILE_KIND_LABELS } from "@/lib/labels";

const describe = ({ kind, species, birthDate }: Profile) =>
  joinFacts(PROFILE_KIND_LABELS[kind].label, species, birthDate && formatShortDate(birthDate));

function ProfileSheet({ active, onClose }: { active: Profile; onClose: () => void }) {
  const profiles = useProfiles();
  function openForm(id: string) {
    onClose();
    router.push(`/profile/${id}`);
  }

  return (
    <Sheet title="Profiles" onClose={onClose}>
      <ListCard>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            icon={PROFILE_KIND_LABELS[profile.kind].icon}
            label={profile.name}
            hint={describe(profile)}
            current={profile.id === active.id}
            action={
              <IconButton
                icon="create-outline"
                tone="secondary"
                label={`Edit ${profile.name}`}
                onPress={() => openForm(profile.id)}
              />
            }
            onPress={() => {
              onClose();
              switchProfile(profile.id);
            }}
          />
        ))}
      </ListCard>
      <Button variant="secondary" icon="add" label="Add profile" onPress={() => openForm("new")} />
    </Sheet>
  );
}

/** Shows whose records are open, and opens the sheet of all profiles. */
export function ProfileSwitcher() {
  const active = useActiveProfile();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${active.name}, switch profile`}
        onPress={() => setOpen(true)}
        className="min-h-touch shrink flex-row items-center gap-2 rounded-full border border-hairline bg-card pl-1.5 pr-3 active:bg-pressed"
      >
        <RoundIcon name={PROFILE_KIND_LABELS[active.kind].icon} size={16} />
        <Text variant="strong" numberOfLines={1} className="shrink">
          {active.name}
        </Text>
        <Icon name="chevron-down" size={16} tone="quiet" />
      </Pressable>
      {open && <ProfileSheet active={active} onClose={() => setOpen(false)} />}
    </>
  );
}
