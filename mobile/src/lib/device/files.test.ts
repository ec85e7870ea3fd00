import { filesOnPhone, pickedFile, server, signInToStandIn } from "@test/app";
import { keychain } from "@test/phone";
import { captureDocument, downloadExport, localOriginals, signOut, submit } from "@/lib/actions";
import { currentSync, restoreSession } from "@/lib/session/store";
import { storage } from "./storage";

async function captureOffline() {
  const profileId = server.onboard();
  await signInToStandIn();
  server.setOnline(false);
  const files = [pickedFile("a.jpg", "image/jpeg"), pickedFile("b.jpg", "image/jpeg")];
  return captureDocument({ profileId, files });
}

test("a scan leaves the picker's cache, survives a restart, uploads as plain parts, and goes with its document", async () => {
  const id = await captureOffline();
  const kept = filesOnPhone();
  expect(kept).toEqual([1, 2].map((page) => expect.stringMatching(`/document/accounts/.+/${id}/original-${page}.jpg`)));

  await restoreSession();
  server.setOnline(true);
  await currentSync().catchUp();
  expect(server.uploads).toEqual([
    kept.map((uri, at) => ({ uri, name: `original-${at + 1}.jpg`, type: "image/jpeg" })),
  ]);
  await currentSync().files.completePictures(server.records.documents);

  await submit("deleteDocument", { id, keepResults: true });
  await currentSync().tidy();
  expect(filesOnPhone()).toEqual([]);
});

test("an original is downloaded once, and a refused download leaves no file", async () => {
  const id = server.run("createDocument", { profileId: server.onboard() });
  const document = server.patchDocument(id, { fileKeys: ["key"], mimeType: "application/pdf", locked: true });
  await signInToStandIn();
  server.refuseNext(/GET \/files/, 503, "Down.");
  await expect(localOriginals(document)).rejects.toMatchObject({ status: 503 });
  expect(filesOnPhone()).toEqual([]);

  const originals = await localOriginals(document);
  expect(originals).toMatchObject([{ name: "original-1.pdf", mimeType: "application/pdf" }]);
  server.setOnline(false);
  expect(await localOriginals(document)).toEqual(originals);
});

test("the export goes straight to a file, and signing out leaves no file, record or token", async () => {
  await captureOffline();
  server.setOnline(true);
  const { uri } = await downloadExport();
  expect(filesOnPhone()).toContain(uri);

  server.setOnline(false);
  await signOut();
  expect([filesOnPhone(), await storage.read("accounts/"), keychain.size]).toEqual([[], [], 0]);
});
