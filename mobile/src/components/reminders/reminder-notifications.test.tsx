import { server, signInToStandIn, startApp } from "@test/app";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Linking, Platform } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { signOut } from "@/lib/actions";

// The library's own JavaScript runs, over stand-ins for its native modules.
const mockPhone = { scheduled: new Map(), permission: {}, answer: {}, lastResponse: null, calls: [] };

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/build/NotificationPermissions"),
  ...jest.requireActual("expo-notifications/build/NotificationsEmitter"),
  ...jest.requireActual("expo-notifications/build/scheduleNotificationAsync"),
  cancelScheduledNotificationAsync: async (id) => void mockPhone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
  setNotificationChannelAsync: async (id) => void mockPhone.calls.push(`channel ${id}`),
  setNotificationHandler() {},
}));
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  async scheduleNotificationAsync(_id, content, trigger) {
    const id = String(Math.random());
    mockPhone.scheduled.set(id, { content, trigger });
    return id;
  },
}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: async () => mockPhone.permission,
  async requestPermissionsAsync() {
    mockPhone.calls.push("ask");
    return (mockPhone.permission = mockPhone.answer);
  },
}));
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => ({
  addListener() {},
  removeListeners() {},
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse: () => (mockPhone.lastResponse = null),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DUE_AT = "2047-03-01T08:00:00.000Z";

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const scheduled = () => [...mockPhone.scheduled.values()];
const tapOn = ({ content }) => ({ notification: { request: { content } } });
const addReminder = (profileId, title) =>
  server.run("createReminder", { profileId, title, category: "exam", dueAt: DUE_AT });

beforeEach(() =>
  Object.assign(mockPhone, {
    scheduled: new Map(),
    permission: GRANTED,
    answer: GRANTED,
    lastResponse: null,
    calls: [],
  }),
);
afterEach(() => jest.restoreAllMocks());

test("acceptance 7: every profile's reminders are scheduled, and a tap opens one in its profile", async () => {
  server.onboard();
  addReminder(server.run("createProfile", { name: "Mia", kind: "child" }), "Eye test");
  await signInToStandIn();
  await startApp();
  await waitFor(() =>
    expect(scheduled()).toMatchObject([
      {
        content: { title: "Eye test", body: "Examination · Mia" },
        trigger: { type: "date", timestamp: Date.parse(DUE_AT), channelId: "reminders" },
      },
    ]),
  );

  act(() => DeviceEventEmitter.emit("onDidReceiveNotificationResponse", tapOn(scheduled()[0])));
  await screen.findByText("Reminder for Mia");
  await press("Mark done");
  await screen.findByRole("button", { name: "Mark not done", busy: false });
  await waitFor(() => expect(scheduled()).toEqual([]));
});

test("notifications outlast a closed app, a tap on one starts the app at its reminder, and signing out ends them", async () => {
  addReminder(server.onboard(), "Dentist");
  await signInToStandIn();
  const app = await startApp();
  await waitFor(() => expect(scheduled()).toHaveLength(1));
  app.unmount();
  await act(async () => {});
  expect(scheduled()).toHaveLength(1);

  mockPhone.lastResponse = tapOn(scheduled()[0]);
  await startApp();
  await screen.findByText("Reminder for Alex");
  expect(mockPhone.lastResponse).toBeNull();

  await act(async () => void signOut());
  await waitFor(() => expect(scheduled()).toEqual([]));
});

test("on Android the first reminder makes a channel, asks, and is scheduled for the time chosen in the pickers", async () => {
  mockPhone.permission = { status: "denied", granted: false, canAskAgain: true };
  server.onboard();
  await signInToStandIn();
  await startApp("/reminder/new");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Blood test");
  for (const [field, chosen] of [
    [/^Due date/, new Date(2047, 2, 1, 0, 5)],
    [/^Time/, new Date(2000, 0, 1, 23, 45)],
  ]) {
    await press(field);
    const picker = screen.UNSAFE_getAllByType(DateTimePickerModal).find(({ props }) => props.isVisible);
    await act(async () => picker.props.onConfirm(chosen));
  }

  jest.replaceProperty(Platform, "OS", "android");
  await press("Save");
  await screen.findByRole("heading", { name: "Timeline" });
  await waitFor(() =>
    expect(scheduled()).toMatchObject([{ trigger: { timestamp: new Date(2047, 2, 1, 23, 45).getTime() } }]),
  );
  expect(mockPhone.calls.slice(0, 2)).toEqual(["channel reminders", "ask"]);
});

test("with permission denied, reminders are listed under a banner that opens the system's settings", async () => {
  mockPhone.permission = { status: "denied", granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  addReminder(server.onboard(), "Dentist");
  await signInToStandIn();
  await startApp("/reminders");
  await press("Open system settings");
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText("Dentist")).toBeOnTheScreen();
  await waitFor(() => expect(scheduled()).toEqual([]));
});
