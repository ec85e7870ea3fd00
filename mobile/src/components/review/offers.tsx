import { ScrollView } from "react-native";
import { Button, type ButtonProps } from "@/components/ui";

/** Things to fill in with one tap, in a line that scrolls and leaves the keyboard open. */
export function Offers({
  label,
  offers,
}: {
  label: string;
  offers: Pick<ButtonProps, "label" | "icon" | "onPress">[];
}) {
  if (offers.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter -mt-2 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {offers.map((offer) => (
        <Button key={offer.label} size="small" variant="secondary" {...offer} />
      ))}
    </ScrollView>
  );
}
