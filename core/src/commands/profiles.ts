import type { Profile, Records } from "../records";
import type { ProfileCreate, ProfileEdit } from "../schemas";
import { edited, found, idsOf, withId, type Changes, type CommandContext, type WithId } from "./changes";

export function createProfile(
  { profiles }: Pick<Records, "profiles">,
  input: WithId<ProfileCreate> & Pick<Profile, "ownerId">,
  { now, wasDeleted }: CommandContext,
): Changes {
  const { id, ownerId, name, kind, birthDate = null, sex = null, species = null } = input;
  if (withId(profiles, id) || wasDeleted(id)) return {};
  return { put: { profiles: [{ id, ownerId, name, kind, birthDate, sex, species, createdAt: now }] } };
}

export function editProfile({ profiles }: Pick<Records, "profiles">, { id, ...edit }: WithId<ProfileEdit>): Changes {
  return { put: { profiles: [edited(found(withId(profiles, id), "profile"), edit)] } };
}

export function deleteProfile(records: Records, { id }: { id: string }): Changes {
  const under = (list: { id: string; profileId: string }[]) => idsOf(list.filter(({ profileId }) => profileId === id));
  return {
    remove: {
      profiles: [id],
      documents: under(records.documents),
      biomarkers: records.biomarkers
        .filter(({ profileId }) => profileId === id)
        .flatMap((biomarker) => [biomarker.id, ...biomarker.formerIds]),
      results: under(records.results),
      reminders: under(records.reminders),
    },
  };
}
