import type { ReactNode } from "react";
import { ErrorState, LoadingState } from "@/components/ui";
import type { Loadable } from "@/hooks/use-profile-records";

/** Says that there is nothing only once that is known. */
export function LoadState({ source, children }: { source: Loadable; children: ReactNode }) {
  if (source.isLoading) return <LoadingState />;
  if (source.error) return <ErrorState message={source.error.message} onRetry={source.refresh} />;
  return children;
}
