import { expect, expectAccessible, samplePath, test } from "./support";
import { inTwoZones, openTab, pressButton, shownText, textsDownwards } from "./support/browsing";

inTwoZones(() => {
  test("acceptance 5: a document dated last year stands under last year's month", async ({ page, api, profile }) => {
    const year = new Date().getFullYear() - 1;
    await page.goto("/");
    await pressButton(page, "Add");
    const chooser = page.waitForEvent("filechooser");
    await pressButton(page, /^Choose PDF/);
    await (await chooser).setFiles(samplePath("prescription.pdf"));
    await page.getByRole("radio", { name: "Prescription" }).click();
    await page.getByLabel("Date", { exact: true }).fill(`${year}-03-01`);
    await pressButton(page, "Save document");
    await expect(page.getByRole("button", { name: "Edit document" })).toBeVisible();
    await pressButton(page, "Back");

    await expect(page.getByRole("heading", { level: 2 })).toHaveText([`March ${year}`]);
    await expect(page.getByRole("button", { name: `Prescription Mar 1, ${year}` })).toBeVisible();
    await expect.poll(() => api.list("documents", profile.id)).toMatchObject([{ eventDate: `${year}-03-01` }]);
  });

  test("the list and the calendar put each kind of item on its own day", async ({ page, api, profile }) => {
    const profileId = profile.id;
    const report = await api.addDocument({ profileId, type: "lab", title: "Check-up", eventDate: "2025-03-01" });
    await api.addDocument({ profileId, type: "visit", title: "Cardiologist", eventDate: "2025-03-31" });
    await api.addDocument({ profileId, title: "A draft" });
    const rows = (takenOn: string) => ["Sodium", "Potassium"].map((name) => ({ name, value: 4, takenOn }));
    await api.addResults(profileId, rows("2025-03-01"), report.id);
    await api.addResults(profileId, rows("2025-02-28"));
    await api.send("POST", "/reminders", {
      profileId,
      title: "Dentist",
      category: "exam",
      dueAt: "2025-04-15T09:00:00Z",
    });
    await page.clock.setFixedTime("2025-03-15T12:00:00Z");
    await page.goto("/");

    await expect
      .poll(() => textsDownwards(page, /^(\w+ 2025|Check-up|Cardiologist|Dentist|Lab panel|A draft)$/))
      .toEqual(["April 2025", "Dentist", "March 2025", "Cardiologist", "Check-up", "February 2025", "Lab panel"]);
    await expectAccessible(page);

    await page.getByRole("radio", { name: "Calendar" }).click();
    await expect(page.getByRole("button", { name: /has records/ })).toHaveText(["1", "31"]);
    await pressButton(page, /^March 1, 2025/);
    await expect(page.getByRole("button", { name: "Check-up Mar 1, 2025 · 2 results" })).toBeVisible();
    await expect(shownText(page, "Cardiologist")).toHaveCount(0);
    await expectAccessible(page);

    await pressButton(page, "Previous month");
    await pressButton(page, /^February 28, 2025/);
    await pressButton(page, /^Lab panel/);
    await expect(page.getByRole("button", { name: /No range/ })).toHaveCount(2);
    await expectAccessible(page);
  });
});

test("search finds titles, notes, types, aliases and reminders, offline too", async ({
  page,
  context,
  api,
  profile,
}) => {
  const profileId = profile.id;
  await api.addDocument({ profileId, type: "report", title: "Schilddrüse <b>x</b>", eventDate: "2025-01-01" });
  await api.addDocument({
    profileId,
    type: "referral",
    title: "Letter",
    note: "See Dr. Okafor",
    eventDate: "2025-01-02",
  });
  await api.addResults(profileId, [{ name: "Haemoglobin", value: 14, unit: "g/dL", takenOn: "2025-01-03" }]);
  await api.send("POST", "/reminders", {
    profileId,
    title: "Flu jab",
    category: "other",
    dueAt: "2025-04-15T09:00:00Z",
  });
  const other = await api.addProfile({ name: "Mia", kind: "child" });
  await api.addDocument({ profileId: other.id, type: "referral", title: "Hers", eventDate: "2025-01-02" });
  await page.goto("/");
  await expect(shownText(page, /Flu jab|Lab panel|Letter/)).toHaveCount(3);
  await openTab(page, "Biomarkers");
  await expect(shownText(page, "Haemoglobin")).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, "Search");

  const hits = {
    schilddruse: /^.Schilddrüse <b>x<\/b>/,
    OKAFOR: /Letter/,
    referral: /Letter/,
    hb: /Haemoglobin/,
    jab: /Flu jab/,
  };
  for (const [query, hit] of Object.entries(hits)) {
    await page.getByRole("searchbox").fill(query);
    await expect(page.getByRole("button", { name: /2025/ })).toHaveText([hit]);
  }
  await expectAccessible(page);
  await page.getByRole("searchbox").fill("hers");
  await expect(shownText(page, "Nothing was found.")).toBeVisible();
});
