import { useQuery } from "@tanstack/react-query";
import { useSync } from "./use-sync";

export function useAccount() {
  const { cache } = useSync();
  return useQuery(cache.account, cache.client).data;
}
