import { useLocalSearchParams } from "expo-router";
import { SavedScreen } from "@/components/review/saved-screen";

export default function SavedRoute() {
  return <SavedScreen {...useLocalSearchParams<{ profileId: string; resultId: string; next?: string }>()} />;
}
