import { Text } from "@/components/ui";
import { DISCLAIMER } from "@/lib/labels";

export function Disclaimer({ className = "" }: { className?: string }) {
  return (
    <Text variant="caption" tone="quiet" className={className}>
      {DISCLAIMER}
    </Text>
  );
}
