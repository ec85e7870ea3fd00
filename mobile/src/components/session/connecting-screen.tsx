import { View } from "react-native";
import { ErrorState, LoadingState, ScreenFrame } from "@/components/ui";
import { SignOutButton } from "./sign-out-button";
import { useConnection } from "@/hooks/use-connection";
import { syncNow } from "@/lib/actions";

/** Stands in for the app until the account's records have been fetched for the first time. */
export function ConnectingScreen() {
  const { online, trouble } = useConnection();
  return (
    <ScreenFrame>
      <View className="flex-1 justify-center px-gutter">
        {online && !trouble ? (
          <LoadingState />
        ) : (
          <>
            <ErrorState
              title="Waiting for connection"
              message={trouble ?? "Your records are not on this device yet."}
              onRetry={syncNow}
            />
            <SignOutButton />
          </>
        )}
      </View>
    </ScreenFrame>
  );
}
