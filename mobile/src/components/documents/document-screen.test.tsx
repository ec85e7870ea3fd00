import "@test/sheet";
import { server, signInToStandIn, startApp } from "@test/app";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import Sharing from "expo-sharing/build/SharingNativeModule";

jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function openDocument(mimeType, fileKeys) {
  const details = { type: "report", title: "../../x", eventDate: "2026-03-01" };
  const id = server.run("createDocument", { profileId: server.onboard(), ...details });
  const pages = fileKeys.map((key) => ({ key: `page-of-${key}`, width: 1240, height: 1754 }));
  server.patchDocument(id, { mimeType, fileKeys, pages, pageCount: pages.length });
  await signInToStandIn();
  await startApp(`/document/${id}`);
}

async function shared() {
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  const [uri, options] = Sharing.shareAsync.mock.lastCall;
  return { uri, text: await new File(uri).text(), ...options };
}

beforeEach(() => Sharing.shareAsync.mockClear());

test("iOS shows the phone's copy of a PDF in a WebView that follows no link, and shares that file", async () => {
  await openDocument("application/pdf", ["original"]);
  const { props } = await waitFor(() => screen.UNSAFE_getByProps({ javaScriptEnabled: false }));
  expect(props.source.uri).toMatch(/^file:\/\/.*\.pdf$/);
  expect(props.onShouldStartLoadWithRequest({ url: props.source.uri })).toBe(true);
  expect(props.onShouldStartLoadWithRequest({ url: "https://example.org/" })).toBe(false);

  await press("Share the original");
  const file = await shared();
  expect(file).toMatchObject({ text: "the bytes of original", mimeType: "application/pdf" });
  expect(file.uri).not.toContain("../");
});

test("a scan shows page pictures, and shares the page chosen in a sheet", async () => {
  await openDocument("image/jpeg", ["first", "second"]);
  await screen.findByText("Page 1 of 2");
  await press("Share the original");
  await press("Page 2");
  expect(await shared()).toMatchObject({ text: "the bytes of second", mimeType: "image/jpeg" });
});

test("the export goes to the share sheet", async () => {
  server.onboard();
  await signInToStandIn();
  await startApp("/settings");
  await press("Export all data");
  expect(await shared()).toMatchObject({ uri: expect.stringMatching(/\.zip$/), mimeType: "application/zip" });
});
