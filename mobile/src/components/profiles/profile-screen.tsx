import { changedFields, type Profile } from "@lab-tracker/core";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { DeleteDialog } from "@/components/records/delete-dialog";
import { FormScreen } from "@/components/records/form-screen";
import { RecordGate } from "@/components/records/record-gate";
import { useProfiles } from "@/hooks/use-profiles";
import { newId, submit, switchProfile, syncNow } from "@/lib/actions";
import { goBack } from "@/lib/navigation";
import { ProfileFields, useProfileForm } from "./profile-fields";

function NewProfile() {
  const [id] = useState(newId);
  const form = useProfileForm({ kind: "family" }, async (values) => {
    await submit("createProfile", { id, ...values });
    switchProfile(id);
    goBack();
  });
  return (
    <FormScreen title="Add profile" caption="Each profile keeps its own records" form={form}>
      <ProfileFields />
    </FormScreen>
  );
}

function EditProfile({ profile, isLast }: { profile: Profile; isLast: boolean }) {
  const { id, name } = profile;
  const form = useProfileForm(profile, async (values, initial) => {
    await submit("editProfile", { id, ...changedFields(initial, values) });
    goBack();
  });

  async function deleteProfile() {
    await submit("deleteProfile", { id });
    // Without a profile the app turns to creating one by itself.
    if (!isLast) goBack();
  }

  const dialog = (cancel: () => void) => (
    <DeleteDialog
      title={`Delete ${name}?`}
      message="All of this profile's documents, files, results and reminders are deleted at once. This cannot be undone."
      typeAgain={name}
      onDelete={deleteProfile}
      onCancel={cancel}
    />
  );

  return (
    <FormScreen title="Edit profile" caption={name} form={form} deletion={{ label: "Delete profile", dialog }}>
      <ProfileFields />
    </FormScreen>
  );
}

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profiles = useProfiles();
  if (id === "new") return <NewProfile />;
  return (
    <RecordGate
      title="Profile"
      record={profiles.find((profile) => profile.id === id)}
      source={{ isLoading: false, refresh: syncNow }}
    >
      {(profile) => <EditProfile profile={profile} isLast={profiles.length === 1} />}
    </RecordGate>
  );
}
