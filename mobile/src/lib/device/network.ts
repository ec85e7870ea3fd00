import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Calls back when the network changes or the app comes to the front: moments at which to ask the server again. */
export function onChanceToSync(listener: () => void) {
  const subscriptions = [
    addNetworkStateListener(listener),
    AppState.addEventListener("change", (state) => state === "active" && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
