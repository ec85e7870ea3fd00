import { useSyncState } from "./use-sync";

export const useProfiles = () => useSyncState(({ records }, { views }) => views.list(records, "profiles"));
