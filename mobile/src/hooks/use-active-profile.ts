import type { Profile } from "@lab-tracker/core";
import { useProfiles } from "./use-profiles";
import { useSyncState } from "./use-sync";

/** The signed-in screens are mounted only while there is a profile. */
export function useActiveProfile() {
  const profiles = useProfiles();
  const activeId = useSyncState(({ activeProfileId }) => activeProfileId);
  return (profiles.find(({ id }) => id === activeId) ?? profiles[0]) as Profile;
}
