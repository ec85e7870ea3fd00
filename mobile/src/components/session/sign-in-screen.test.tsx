import { keychain } from "@test/phone";
import { server, signInToStandIn, startApp } from "@test/app";
import { act, fireEvent, screen } from "@testing-library/react-native";

const EMPTY_TIMELINE = "No records yet. Scan or upload your first document.";
const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

test("a fresh install asks for the server, signs in, onboards, and is still signed in after a restart", async () => {
  const app = await startApp();
  await type("E-mail", "alex@example.org");
  await press("Send code");
  await screen.findByText(/Enter your server's address/);

  await type("Server address", " Labs.Example.org/ ");
  await press("Send code");
  await type("Code", "000000");
  await press("Sign in");
  await screen.findByText("This code is wrong.");
  await type("Code", "123456");
  await press("Sign in");

  await type("Name", "Alex");
  fireEvent.press(screen.getByRole("checkbox", { name: "I understand" }));
  await press("Get started");
  await screen.findByText(EMPTY_TIMELINE);
  expect(server.records.profiles).toMatchObject([{ name: "Alex", kind: "self" }]);
  expect([...keychain.values()]).toEqual([server.token]);

  app.unmount();
  server.setOnline(false);
  await startApp();
  await screen.findByText(EMPTY_TIMELINE);
  await screen.findByText("Waiting for connection");
});

test("a 401 clears the token and returns to Sign in with the address filled in", async () => {
  server.onboard();
  await signInToStandIn();
  await startApp();
  await screen.findByText(EMPTY_TIMELINE);

  server.token = "another";
  act(() => server.setOnline(true));
  await screen.findByText(/Your session has ended/);
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("alex@example.org");
  expect(keychain.size).toBe(0);
});
