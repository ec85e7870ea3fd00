import * as SecureStore from "expo-secure-store";

// The token stays on this phone: it is in no backup, and moves to no new one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const keyOf = (scope: string) => `token.${scope}`;

export const readToken = (scope: string) => SecureStore.getItemAsync(keyOf(scope), OPTIONS);
export const writeToken = (scope: string, token: string) => SecureStore.setItemAsync(keyOf(scope), token, OPTIONS);
export const removeToken = (scope: string) => SecureStore.deleteItemAsync(keyOf(scope), OPTIONS);
