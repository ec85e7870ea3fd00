import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { beginSession, currentSync, session } from "@/lib/session/store";
import { server, SERVER_URL } from "./stand-in-server";

export { filesOnPhone, pickedFile } from "./phone";
export { readRow, server, SERVER_URL } from "./stand-in-server";

/** Signs the stand-in's account in and fetches its records, so seed the server first. Hooks and actions then work. */
export async function signInToStandIn() {
  await beginSession(SERVER_URL, server.signedIn());
  await currentSync().refresh();
  await currentSync().tidy();
}

/** Starts the whole app at a route, from what the phone has stored. Timers are fake from here on; `findBy` moves them. */
export async function startApp(initialUrl = "/") {
  session.getState().sync?.close();
  session.setState(session.getInitialState(), true);
  const app = renderRouter("./src/app", { initialUrl });
  await act(async () => {});
  return app;
}
