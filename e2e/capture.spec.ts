import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, expectAccessible, samplePath, test } from "./support";
import { button, choose, field, pdfFile, reportOf, rowOf, save, savedResults } from "./support/core-job";

async function photo(width, height, background = "white") {
  const picture = sharp({ create: { width, height, channels: 3, background } });
  const buffer = await picture
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  return { name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer };
}

async function storedPictures(api, { fileKeys }) {
  const headers = { authorization: `Bearer ${api.session.token}` };
  const download = async (key) => (await fetch(`${api.serverUrl}/api/files/${key}`, { headers })).arrayBuffer();
  return Promise.all(fileKeys.map(async (key) => sharp(await download(key)).metadata()));
}

test("pages are retaken, removed, reordered, turned and cropped, and leave small and without their location", async ({
  page,
  api,
  profile,
}) => {
  await page.goto("/add");
  await expect(page.getByText(/5 readings left this month · resets \w+ 1, \d{4}/)).toBeVisible();
  await expectAccessible(page);
  await choose(page, "Camera scan", await photo(300, 300));
  await choose(page, "Retake", await photo(3000, 4000));
  await choose(page, "Add page", await photo(500, 500));
  await expect(page.getByText("Page 2 of 2")).toBeVisible();
  await button(page, "Remove").click();
  await choose(page, "Add from photos", await photo(800, 600));
  await expect(page.getByText("Page 2 of 2")).toBeVisible();
  await button(page, "Rotate").click();
  await button(page, "Move page earlier").click();
  await expectAccessible(page);

  await button(page, "Crop").click();
  const frame = await page.getByTestId("crop-mark").boundingBox();
  await expectAccessible(page);
  await page.mouse.move(frame.x, frame.y);
  await page.mouse.down();
  await page.mouse.move(frame.x + frame.width / 2, frame.y + frame.height / 4, { steps: 20 });
  await page.mouse.up();
  await button(page, "Apply crop").click();
  await button(page, "Use 2 pages").click();

  await page.getByRole("radio", { name: "Prescription" }).click();
  await field(page, "Date").fill("2025-02-03");
  await expect(page.getByText("Uploaded", { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save document").click();
  await expect(page).toHaveURL(/\/document\//);

  const [document] = await api.list("documents", profile.id);
  expect(document).toMatchObject({ type: "prescription", eventDate: "2025-02-03", extractionStatus: "none" });
  const [cropped, large] = await storedPictures(api, document);
  expect([cropped.width / 600, cropped.height / 800]).toEqual([expect.closeTo(0.5, 1), expect.closeTo(0.75, 1)]);
  expect(large).toMatchObject({ format: "jpeg", width: 2121, height: 2828 });
  expect([cropped.exif, large.exif]).toEqual([undefined, undefined]);
});

test("a photographed report is read and saved", async ({ page, api, profile }) => {
  await page.goto("/add");
  await button(page, "Photo of a lab report").click();
  await button(page, "Use 1 page").click();
  await button(page, "Read report").click();
  await expect(page.getByText("Reading report…")).toBeVisible();
  await expect(page.getByText("Page 1 of 1", { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, "Use June 18, 2026").click({ timeout: 60_000 });
  await save(page, 15);
  expect(await savedResults(api, profile.id)).toContainEqual(
    expect.objectContaining({ name: "Glucose", value: 97, takenOn: "2026-06-18" }),
  );
});

test("bad files are refused with their cause, and hold up no good one", async ({ page, api, profile }) => {
  const lines = Array(11).fill("Glucose | 90 | mg/dL | 70-99");
  await page.goto("/add");
  await choose(page, "Choose photos", Array(11).fill(await photo(40, 40)));
  await expect(page.getByText("A report can have at most 10 pages. This one has 11.")).toBeVisible();
  await choose(page, "Choose photos", { ...(await photo(40, 40)), buffer: Buffer.from("no picture") });
  await expect(page.getByText("This picture cannot be opened.")).toBeVisible();

  await choose(page, "Choose PDF", [
    pdfFile("empty.pdf", ""),
    pdfFile("letter.pdf", "Dear Alex"),
    pdfFile("huge.pdf", Buffer.alloc(20 * 2 ** 20 + 1, "%PDF-")),
    pdfFile("long.pdf", await reportOf(lines, { rowsPerPage: 1 })),
    pdfFile("torn.pdf", "%PDF-1.7 and then nothing"),
  ]);
  await expect(page.getByRole("alert")).toContainText(
    "empty.pdf: This file is empty. letter.pdf: This is not a PDF or a photo. huge.pdf: A report can be at most 20 MB. long.pdf: A report can have at most 10 pages. This one has 11.",
  );

  // Only the server can tell that a PDF is beyond repair.
  await button(page, "Continue with 1 report").click();
  await expect(page.getByRole("alert")).toContainText(/This file could not be added.*damaged/);
  await button(page, "Remove and choose another").click();
  await expect(button(page, "Choose PDF")).toBeVisible();
  await expect.poll(() => api.list("documents", profile.id)).toEqual([]);
});

test("dropped PDFs are reviewed in turn, and a file that the profile has is pointed out first", async ({
  page,
  api,
  profile,
}) => {
  await api.addDocument(
    { profileId: profile.id, type: "lab", eventDate: "2026-01-15", title: "Winter" },
    samplePath("earlier-report.pdf"),
  );
  const files = [
    ["spring_check-up.pdf", [...(await reportOf(["Glucose | 91 | mg/dL | 70-99", "Sodium | 140 | mmol/L | 135-146"]))]],
    ["again.pdf", [...(await readFile(samplePath("earlier-report.pdf")))]],
  ];
  await page.goto("/add");
  await expect(button(page, "Choose PDF")).toBeVisible();
  await page.evaluate((files) => {
    const dataTransfer = new DataTransfer();
    for (const [name, bytes] of files) dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
    document.body.dispatchEvent(new DragEvent("drop", { dataTransfer, bubbles: true, cancelable: true }));
  }, files);

  await expect(page.getByText("For Alex · 1 more to come")).toBeVisible();
  await expect(field(page, "Title (optional)")).toHaveValue("Spring check up");
  await button(page, "Read report").click();
  await button(page, "Use March 12, 2026").click();
  await save(page, 2);
  await button(page, "Next report (1 left)").click();

  await expect(page.getByText("It was added as “Winter”, dated January 15, 2026.")).toBeVisible();
  await expect(page.getByText("4 readings left")).toBeVisible();
  await button(page, "Remove this copy").click();
  await expect(page.getByRole("heading", { name: "Winter" })).toBeVisible();
  await expect.poll(() => api.list("documents", profile.id)).toHaveLength(2);
});

test("a locked PDF asks for its password", async ({ page, profile }) => {
  await page.goto("/add");
  await expect(page.getByText(`For ${profile.name}`)).toBeVisible();
  await choose(page, "Choose PDF", samplePath("locked-report.pdf"));
  await button(page, "Read report").click();
  await field(page, "PDF password").fill("guess");
  await button(page, "Unlock and read").click();
  await expect(page.getByRole("alert")).toContainText(/password/i);
  await expectAccessible(page);

  await field(page, "PDF password").fill("sample");
  await button(page, "Unlock and read").click();
  await expect(page.getByText("16 results found")).toBeVisible();
});

test("the details are filled in during the upload, and the reading goes on after the user leaves", async ({
  page,
  profile,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/api/documents/*/files", (route) => released.then(() => route.continue()));
  await page.goto("/");
  await button(page, /^Add/).click();
  await choose(page, "Choose PDF", samplePath("earlier-report.pdf"));
  await expect(page.getByText(/Uploading… \d+%/)).toBeVisible();
  await field(page, "Title (optional)").fill(`${profile.name}'s winter panel`);
  await button(page, "Read report").click();
  await expect(page.getByText("Reading report…")).toBeVisible();

  await button(page, "Back").click();
  release();
  await button(page, /winter panel.*To review/).click();
  await expect(page.getByText("16 results found").or(button(page, "Review 16 rows"))).toBeVisible();
});

test("acceptance 11: a sixth reading in a month meets the limit, and manual entry is offered", async ({
  page,
  api,
  profile,
}) => {
  for (let used = 0; used < 5; used++) {
    await api.read(
      (
        await api.addDocument(
          { profileId: profile.id, type: "lab", eventDate: "2026-01-15" },
          samplePath("earlier-report.pdf"),
        )
      ).id,
    );
  }
  await page.goto("/add");
  await expect(page.getByText("No readings left this month")).toBeVisible();
  await choose(page, "Choose PDF", samplePath("two-page-report.pdf"));
  await button(page, "Read report").click();
  await expect(page.getByText("Monthly limit reached")).toBeVisible();

  await button(page, "Enter manually").click();
  await expect(page.getByRole("img", { name: "Page 1 of the original" })).toBeVisible();
  await expect(page.getByText("When was the sample taken?")).toBeVisible();
  await field(page, "Date of all these results").fill("2026-03-12");
  await field(page, "Test name").fill("Glucose");
  await field(page, "Value").fill("108");
  await button(page, "Add another").click();
  await expect(rowOf(page, "Glucose")).toBeVisible();
  await save(page, 1);
  const document = (await api.list("documents", profile.id)).at(-1);
  expect(document.eventDate).toBe("2026-03-12");
  expect(await savedResults(api, profile.id)).toMatchObject([{ value: 108, documentId: document.id }]);
});
