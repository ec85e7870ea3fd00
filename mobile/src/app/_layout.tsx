import "@/global.css";
import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ErrorState, ScreenFrame } from "@/components/ui";
import { useSession } from "@/hooks/use-session";
import { useStage } from "@/hooks/use-stage";
import { prepareOfflineStart } from "@/lib/device/offline-start";
import { fontFiles } from "@/lib/fonts";
import { restoreSession, runSession } from "@/lib/session/store";
import { colors } from "@/lib/tokens";

export { CrashScreen as ErrorBoundary } from "@/components/session/crash-screen";

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent } };

export default function RootLayout() {
  useEffect(() => runSession(), []);
  useEffect(() => prepareOfflineStart(), []);
  const [hasFonts, fontError] = useFonts(fontFiles);
  // A browser swaps its fonts in when they come. A phone would keep the wrong ones.
  const canDraw = hasFonts || fontError !== null || Platform.OS === "web";
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="light" />
      <ThemeProvider value={THEME}>{canDraw && <Routes />}</ThemeProvider>
    </GestureHandlerRootView>
  );
}

function Routes() {
  const stage = useStage();
  const { failure } = useSession();
  if (failure) {
    return (
      <ScreenFrame>
        <ErrorState title="Could not open this device's storage" message={failure} onRetry={restoreSession} />
      </ScreenFrame>
    );
  }
  if (stage === "loading") return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={stage === "connecting" || stage === "ready"}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "onboarding"}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
