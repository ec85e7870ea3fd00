/** A build can be made for one server. Otherwise the address is asked for at sign-in. */
export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

/** Whether signing in to this server means leaving the app. Never on a phone. */
export const leaveFor = (_serverUrl: string) => false;
