import { router } from "expo-router";

/** A screen that was opened by a link or a notification has nothing behind it, so it goes to the Timeline. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
