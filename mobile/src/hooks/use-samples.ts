import { useQuery } from "@tanstack/react-query";
import { useSync } from "./use-sync";

/** The demo's sample reports. Other servers have none. */
export function useSamples() {
  const { cache } = useSync();
  return useQuery(cache.samples, cache.client).data ?? [];
}
