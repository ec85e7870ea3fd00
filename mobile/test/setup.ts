/* eslint-disable @typescript-eslint/no-require-imports -- A mock factory is hoisted above the imports. */
import "./form-data";
import "react-native-gesture-handler/jestSetup";
import { cleanup, configure } from "@testing-library/react-native";
import axios from "axios";
import { File, Paths } from "expo-file-system";
import { storage } from "@/lib/device/storage";
import { session } from "@/lib/session/store";
import { keychain } from "./phone";
import { server } from "./stand-in-server";

jest.mock("expo-sqlite", () => require("./sqlite"));

jest.mock("expo-secure-store", () => {
  const { keychain } = require("./phone");
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
    return key;
  };
  return {
    getItemAsync: async (key) => keychain.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void keychain.set(checked(key), value),
    deleteItemAsync: async (key) => void keychain.delete(checked(key)),
  };
});

jest.mock("expo-network", () => ({
  addNetworkStateListener(listener) {
    const { networkListeners } = require("./phone");
    networkListeners.add(listener);
    return { remove: () => networkListeners.delete(listener) };
  },
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));

// A phone that has not been asked for permission. The tests of reminders bring a fuller one.
jest.mock("expo-notifications", () => {
  const undetermined = async () => ({ status: "undetermined", granted: false, canAskAgain: true });
  return {
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: undetermined,
    requestPermissionsAsync: undetermined,
    scheduleNotificationAsync: async ({ identifier }) => identifier,
    cancelScheduledNotificationAsync: async () => {},
    cancelAllScheduledNotificationsAsync: async () => {},
    dismissAllNotificationsAsync: async () => {},
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }));

// A list draws only the rows that fit, and nothing here has a size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

axios.defaults.adapter = server.adapter;
File.downloadFileAsync = server.download;
configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  session.getState().sync?.close();
  session.setState(session.getInitialState(), true);
  server.reset();
  keychain.clear();
  await storage.clear("");
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});
