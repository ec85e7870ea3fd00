import { readFile } from "node:fs/promises";
import { expect, expectAccessible, samplePath, test } from "./support";
import { openTab, pressButton, shownText } from "./support/browsing";

const lab = { type: "lab", title: "Check-up", eventDate: "2026-03-12" } as const;
const ferritin = { name: "Ferritin", value: 24, unit: "ng/mL", takenOn: lab.eventDate };

test("the list filters by type, and leads unfinished documents to their next step", async ({ page, api, profile }) => {
  const profileId = profile.id;
  const report = await api.addDocument({ profileId, ...lab }, samplePath("earlier-report.pdf"));
  const draft = await api.addDocument({ profileId }, samplePath("prescription.pdf"));
  await api.addDocument({ profileId, type: "referral", title: "To the clinic", eventDate: "2025-05-05" });
  await api.read(report.id);
  await page.goto("/documents");

  await pressButton(page, /^Check-up.*To review$/);
  await expect(page).toHaveURL(`/review/${report.id}`);
  await page.goto("/documents");
  await pressButton(page, /Needs details$/);
  await expect(page).toHaveURL(`/details/${draft.id}`);
  await page.goto("/documents");

  await page.getByRole("radio", { name: "Referral" }).click();
  await expect(shownText(page, /Check-up|To the clinic|New document/)).toHaveText(["To the clinic"]);
  await expectAccessible(page);
});

test("a document shows its pages and links, shares its original, and moves its results with its date", async ({
  page,
  api,
  profile,
}) => {
  const path = samplePath("two-page-report.pdf");
  const { id } = await api.addDocument({ profileId: profile.id, ...lab }, path);
  await api.addResults(profile.id, [ferritin], id);
  await page.goto(`/document/${id}`);
  await pressButton(page, "Next page");
  await expect(page.getByRole("button", { name: "Open page 2" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Ferritin/ })).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await pressButton(page, "Share the original");
  expect(await readFile(await (await download).path())).toEqual(await readFile(path));

  await pressButton(page, "Add a reminder");
  await page.getByLabel("Title").fill("Ask about iron");
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: /^Ask about iron/ })).toBeVisible();

  await pressButton(page, "Edit document");
  await page.getByLabel("Date", { exact: true }).fill("2026-03-10");
  await expect(page.getByRole("checkbox", { name: "Move its 1 result to the new date too" })).toBeChecked();
  await expectAccessible(page);
  await pressButton(page, "Save");
  await expect.poll(() => api.list("results")).toMatchObject([{ takenOn: "2026-03-10" }]);
});

test("deleting a document asks whether its results stay", async ({ page, api, profile }) => {
  for (const [title, value] of [
    ["Kept", 1],
    ["Dropped", 2],
  ] as const) {
    const { id } = await api.addDocument({ profileId: profile.id, ...lab, title });
    await api.addResults(profile.id, [{ ...ferritin, value }], id);
  }
  await page.goto("/documents");
  for (const [title, answer] of [
    [/^Kept/, "Delete, keep results"],
    [/^Dropped/, "Delete with results"],
  ] as const) {
    await pressButton(page, title);
    await pressButton(page, "Delete document");
    await pressButton(page, answer);
    await expect(page).toHaveURL("/documents");
  }
  await expect(shownText(page, "No documents yet.")).toBeVisible();
  await expect.poll(() => api.list("results")).toMatchObject([{ value: 1, documentId: null }]);
  await openTab(page, "Timeline");
  await expect(page.getByRole("button", { name: "Lab panel Mar 12, 2026 · 1 result" })).toBeVisible();
});
