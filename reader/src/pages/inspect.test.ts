import { readFile } from "node:fs/promises";
import { crc32 } from "node:zlib";
import { MAX_UPLOAD_BYTES } from "@lab-tracker/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { drawPages, inspect, loadPages, unlock } from ".";
import { ReaderError } from "../errors";
import { drawTable, LINES, linesOf, pdfOf, photoOf, withPassword } from "./test-files";

const pdf = await pdfOf(drawTable, drawTable);
const jpeg = await (await photoOf(pdf)).jpeg().toBuffer();
const png = await (await photoOf(pdf)).png().toBuffer();
const heic = await readFile(new URL("test-table.heic", import.meta.url));
const half = (file) => file.subarray(0, file.length >> 1);

/** A PNG whose header claims this size. */
function pngClaiming(width, height) {
  const file = Buffer.from(png);
  file.writeUInt32BE(width, 16);
  file.writeUInt32BE(height, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

test("knows files by their content", async () => {
  expect(await inspect([pdf])).toEqual({
    mimeType: "application/pdf",
    fileTypes: ["application/pdf"],
    pageCount: 2,
    locked: false,
  });
  expect(await inspect([png, heic, jpeg])).toMatchObject({
    fileTypes: ["image/png", "image/heic", "image/jpeg"],
    pageCount: 3,
  });
});

test("accepts a PDF with stray bytes before and after it", async () => {
  expect(await inspect([Buffer.concat([Buffer.from("\r\n"), pdf, Buffer.alloc(3000)])])).toMatchObject({
    pageCount: 2,
  });
});

test.each([
  ["no file", [], "empty_file"],
  ["an empty file", [new Uint8Array()], "empty_file"],
  ["plain text", [Buffer.from("Glucose 90")], "wrong_type"],
  ["an SVG", [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')], "wrong_type"],
  ["a PDF with a picture", [pdf, jpeg], "wrong_type"],
  ["a PDF header over noise", [Buffer.from("%PDF-1.7 and nothing else")], "corrupt_file"],
  ["half a PDF", [half(pdf)], "corrupt_file"],
  ["half a JPEG", [half(jpeg)], "corrupt_file"],
  ["half a PNG", [half(png)], "corrupt_file"],
  ["the start of a HEIC", [heic.subarray(0, 60)], "corrupt_file"],
  ["over 100 megapixels", [pngClaiming(12_000, 9_000)], "too_large"],
  ["a giant page", [await pdfOf(drawTable, (_, page) => page.setSize(14_400, 14_400))], "too_large"],
  ["over 20 MB", [Buffer.concat([pdf], MAX_UPLOAD_BYTES + 1)], "too_large"],
  ["eleven pages", [await pdfOf(...Array(11).fill(drawTable))], "too_many_pages"],
  ["eleven pictures", Array(11).fill(jpeg), "too_many_pages"],
])("refuses %s by name", async (_, files, code) => {
  for (const open of [inspect, loadPages, drawPages])
    await expect(open(files)).rejects.toMatchObject({ name: "ReaderError", code });
});

test("refuses half a HEIC", async () => {
  await expect(loadPages([half(heic)])).rejects.toMatchObject({ code: "corrupt_file" });
});

test("a damaged file is either accepted or refused by name", async () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(pdf, jpeg, png, heic), damage, async (original, changes) => {
      const file = Uint8Array.from(original);
      for (const [at, byte] of changes) file[at % file.length] = byte;
      await inspect([file]).catch((error) => expect(error).toBeInstanceOf(ReaderError));
    }),
    { seed: 1, numRuns: 60 },
  );
});

describe("passwords", () => {
  const firstPage = async (file) => linesOf((await loadPages([file])).pages[0]);

  test("an owner's password alone does not stop reading", async () => {
    const restricted = await withPassword(pdf, "");
    expect(Buffer.from(restricted).includes("/Encrypt")).toBe(true);
    expect(await inspect([restricted])).toMatchObject({ locked: false, pageCount: 2 });
    expect(await firstPage(restricted)).toEqual(LINES);
  });

  test("an open password is asked for, and gives a copy that needs none", async () => {
    const locked = await withPassword(pdf, "süß 12");
    expect(await inspect([locked])).toMatchObject({ locked: true, pageCount: 0 });
    await expect(loadPages([locked])).rejects.toMatchObject({ code: "password_needed" });
    await expect(unlock(locked, "sweet")).rejects.toMatchObject({ code: "wrong_password" });
    expect(await firstPage(await unlock(locked, "süß 12"))).toEqual(LINES);
  });
});
