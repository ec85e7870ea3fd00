import type { ErrorBoundaryProps } from "expo-router";
import { ErrorState, ScreenFrame } from "@/components/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ScreenFrame>
      <ErrorState title="Something went wrong" message="Your records and unsent work are safe." onRetry={retry} />
    </ScreenFrame>
  );
}
