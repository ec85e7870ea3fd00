import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { colors } from "@/lib/tokens";
import { Button } from "./button";
import { RoundIcon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  message: string;
  title?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-12">
      <RoundIcon name={icon} size={30} />
      {title ? (
        <Text variant="heading" className="text-center">
          {title}
        </Text>
      ) : null}
      <Text tone="secondary" className="max-w-xs text-center">
        {message}
      </Text>
      {children ? <View className="gap-2 pt-2">{children}</View> : null}
    </View>
  );
}

export function LoadingState({ label = "Loading…" }: { label?: string }) {
  return (
    <View className="items-center gap-3 py-16" aria-live="polite">
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text tone="secondary">{label}</Text>
    </View>
  );
}

export function ErrorState({
  title = "Could not load this",
  message,
  onRetry,
}: {
  title?: string;
  message: string;
  onRetry: () => void;
}) {
  return (
    <EmptyState icon="cloud-offline-outline" title={title} message={message}>
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
