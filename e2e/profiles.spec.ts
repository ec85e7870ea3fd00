import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { unzipSync } from "fflate";
import { expect, expectAccessible, samplePath, test } from "./support";
import { inTwoZones, pressButton, shownText } from "./support/browsing";

const result = { value: 5, takenOn: "2026-03-01" };
const lab = { type: "lab", eventDate: "2026-03-01" } as const;

const openSwitcher = (page: Page) => pressButton(page, /switch profile$/);

async function askToDelete(page: Page, name: string) {
  await openSwitcher(page);
  await pressButton(page, `Edit ${name}`);
  await pressButton(page, "Delete profile");
  return page.getByLabel(`Type “${name}” to confirm`);
}

inTwoZones(() => {
  test("acceptance 6: Biomarkers shows only the active profile's", async ({ page, api, profile }) => {
    const mia = await api.addProfile({ name: "Mia", kind: "child" });
    await api.addResults(profile.id, [{ ...result, name: "Glucose" }]);
    await api.addResults(mia.id, [{ ...result, name: "Ferritin" }]);
    await page.goto("/biomarkers");
    const rows = page.getByRole("button", { name: /Mar 1, 2026/ });
    await expect(rows).toHaveText([/Glucose/]);

    await openSwitcher(page);
    await pressButton(page, "Mia Child");
    await expect(rows).toHaveText([/Ferritin/]);
  });

  test("acceptance 12: a profile is deleted by typing its name, with its records and files", async ({
    page,
    api,
    profile,
  }) => {
    const mia = await api.addProfile({ name: "Mia", kind: "child" });
    const hers = await api.addDocument({ profileId: mia.id, ...lab }, samplePath("earlier-report.pdf"));
    const his = await api.addDocument(
      { profileId: profile.id, ...lab, title: "Stays" },
      samplePath("prescription.pdf"),
    );
    await api.addResults(mia.id, [{ ...result, name: "Ferritin" }], hers.id);
    const kept = await api.addResults(profile.id, [{ ...result, name: "Glucose" }], his.id);
    await page.goto("/");

    const confirmation = await askToDelete(page, "Mia");
    await confirmation.fill("Mi");
    await expect(page.getByRole("button", { name: "Delete", exact: true })).toBeDisabled();
    await confirmation.fill("Mia");
    await pressButton(page, "Delete");
    await expect(shownText(page, "Stays")).toBeVisible();

    await expect.poll(() => api.list("profiles")).toEqual([profile]);
    expect(await api.list("documents")).toMatchObject([{ id: his.id }]);
    expect(await api.list("results")).toEqual(kept.results);
    const headers = { authorization: `Bearer ${api.session.token}` };
    const statusOf = async (key?: string) => (await page.request.get(`/api/files/${key}`, { headers })).status();
    expect([await statusOf(hers.fileKeys[0]), await statusOf(his.fileKeys[0])]).toEqual([404, 200]);
  });
});

test("a pet is added with its species and edited, and has no About this test", async ({ page, api, profile }) => {
  await page.goto("/reminders");
  await openSwitcher(page);
  await expectAccessible(page);
  await pressButton(page, "Add profile");
  await pressButton(page, "Save");
  await expect(page.getByText("Enter a name.")).toBeVisible();
  await page.getByLabel("Name").fill("Bello");
  await page.getByRole("radio", { name: "Pet" }).click();
  await page.getByLabel("Species").fill("Dog");
  await expectAccessible(page);
  await pressButton(page, "Save");

  await pressButton(page, "Bello, switch profile");
  await pressButton(page, "Edit Bello");
  await page.getByLabel("Birth date").fill("2020-02-29");
  await pressButton(page, "Save");
  await expect
    .poll(() => api.list("profiles"))
    .toMatchObject([profile, { kind: "pet", species: "Dog", birthDate: "2020-02-29" }]);

  const [, pet = profile] = await api.list("profiles");
  const { biomarkers } = await api.addResults(pet.id, [{ ...result, name: "Glucose", unit: "mmol/L" }]);
  await page.goto(`/biomarker/${biomarkers[0]?.id}`);
  await expect(page.getByTestId("history-row")).toBeVisible();
  await expect(page.getByText("About this test")).toHaveCount(0);
});

test("deleting the last profile leads back to creating one", async ({ page, profile }) => {
  await page.goto("/");
  await (await askToDelete(page, profile.name)).fill(" alex ");
  await expectAccessible(page);
  await pressButton(page, "Delete");
  await expect(page).toHaveURL("/onboarding");
  await expect(page.getByLabel("Name")).toHaveValue("");
});

test("Settings offers the export before it deletes the account", async ({ page, api, profile }) => {
  await api.addDocument({ profileId: profile.id, ...lab }, samplePath("earlier-report.pdf"));
  await page.goto("/");
  await pressButton(page, "Settings");
  await expect(page.getByText(api.session.user.email)).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, "Delete account");
  const download = page.waitForEvent("download");
  await pressButton(page, "Export first");
  const names = Object.keys(unzipSync(await readFile(await (await download).path())));
  expect(names.map((name) => name.split(".").at(-1)).sort()).toEqual(["csv", "json", "pdf"]);

  await page.getByLabel("Type “delete” to confirm").fill("delete");
  await pressButton(page, "Delete");
  await expect(page).toHaveURL("/sign-in");
  await expect(api.list("profiles")).rejects.toThrow("401");
});
