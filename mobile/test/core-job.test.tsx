import { readFileSync } from "node:fs";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { PDFDocument } from "pdf-lib";
import { Linking } from "react-native";
import { filesOnPhone, pickedFile, server, signInToStandIn, startApp } from "./app";
import { documentPicker, imagePicker, photoResult } from "./camera";

jest.mock("expo-image-picker/src/ExponentImagePicker", () => ({
  __esModule: true,
  default: jest.requireActual("./camera").imagePicker,
}));
jest.mock("expo-document-picker/build/ExpoDocumentPicker", () => ({
  __esModule: true,
  default: jest.requireActual("./camera").documentPicker,
}));
jest.mock("expo-image-manipulator/src/NativeImageManipulatorModule", () => ({
  __esModule: true,
  default: jest.requireActual("./camera").imageManipulator,
}));

// Jest cannot run a dynamic import.
jest.mock("@/lib/device/pdf-lib", () => ({ loadPdfLib: async () => jest.requireActual("pdf-lib") }));

async function press(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

function willPickPdf(name, bytes) {
  documentPicker.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [pickedFile(name, "application/pdf", bytes)],
  });
}

const SAMPLE = new Uint8Array(readFileSync(`${__dirname}/../../samples/two-page-report.pdf`));

beforeEach(async () => {
  server.onboard();
  await signInToStandIn();
});

it("goes from the camera through the upload and the review to saved results", async () => {
  await startApp("/add");
  await press(/Camera scan/);
  await press("Add page");
  await screen.findByText(/Page 2 of 2/);
  await press("Rotate");
  await press("Move page earlier");
  await press("Use 2 pages");
  await screen.findByText("Uploaded");

  const [parts] = server.uploads;
  expect(parts).toEqual(
    Array(2).fill({ uri: expect.stringContaining(Paths.document.uri), name: expect.any(String), type: "image/jpeg" }),
  );
  expect(await Promise.all(parts.map(({ uri }) => new File(uri).text()))).toEqual([
    "rotate 90, crop 0,0 4000×3000, resize 2828×2121, jpeg",
    "rotate 0, crop 0,0 3000×4000, resize 2121×2828, jpeg",
  ]);
  expect(filesOnPhone([Paths.cache])).toEqual([]);

  await press("Read report");
  await screen.findByText("3 results found");
  await press(/^Keep /);
  await act(async () => fireEvent.press(screen.getByRole("checkbox", { name: "Include Ferritin" })));
  await press(/Hemoglobin A1c/);
  expect((await screen.findByLabelText("Value")).props.keyboardType).toBe("numbers-and-punctuation");
  await type("Value", "5,6");
  await press("Done");
  expect(server.records.results).toEqual([]);

  await press("Save 2 results");
  await screen.findByText("2 results saved");
  expect(server.records.results).toMatchObject([
    { value: 108, editedByUser: false },
    { value: 5.6, editedByUser: true },
  ]);
});

it("explains a denied camera, links to Settings and takes a PDF instead", async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, status: "denied" });
  imagePicker.launchCameraAsync.mockClear();
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await startApp("/add");
  await press(/Camera scan/);
  await screen.findByText("The camera is not allowed");
  await press("Open Settings");
  expect([imagePicker.launchCameraAsync.mock.calls.length, openSettings.mock.calls.length]).toEqual([0, 1]);

  willPickPdf("spring_panel.pdf", SAMPLE);
  await press("Choose a PDF instead");
  await screen.findByText("Uploaded");
  expect(server.uploads).toMatchObject([[{ type: "application/pdf" }]]);
  expect(server.records.documents).toMatchObject([{ title: "Spring panel", sizeBytes: SAMPLE.length }]);
});

it("says why a camera could not be opened", async () => {
  imagePicker.launchCameraAsync.mockRejectedValueOnce(new Error("Camera not available on simulator"));
  await startApp("/add");
  await press(/Camera scan/);
  expect(await screen.findByText("Camera not available on simulator")).toBeTruthy();
});

it("refuses a PDF of eleven pages before any upload", async () => {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < 11; page++) pdf.addPage();
  willPickPdf("long.pdf", await pdf.save());
  await startApp("/add");
  await press(/Choose PDF/);
  await screen.findByText("long.pdf: A report can have at most 10 pages. This one has 11.");
  expect([server.records.documents, filesOnPhone([Paths.cache])]).toEqual([[], []]);
});

it("keeps a scan, and the photo being taken, when Android ends the app for the camera", async () => {
  const app = await startApp("/add");
  await press(/Camera scan/);
  await screen.findByText(/Page 1 of 1/);
  app.unmount();

  imagePicker.getPendingResultAsync.mockResolvedValueOnce(photoResult());
  await startApp("/add");
  expect(await screen.findByText("2 pages so far")).toBeTruthy();
});

it("keeps a report captured offline, and has it read when the connection returns", async () => {
  await startApp("/add");
  await act(async () => server.setOnline(false));
  await press(/Choose photos/);
  await press("Use 1 page");
  await press("Read report");
  await screen.findByText(/will be read as soon as/);
  expect(server.uploads).toEqual([]);

  await act(async () => server.setOnline(true));
  await screen.findByText("3 results found");
  await waitFor(() => expect(server.records.documents).toMatchObject([{ type: "lab" }]));
});
