import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support";
import { inTwoZones, pressButton, shownText, textsDownwards } from "./support/browsing";

/** Keeps each notification that the page shows, since a test cannot reach the system's own. */
const KEEP_NOTIFICATIONS = `
  window.shown = [];
  window.Notification = class extends Notification {
    constructor(...details) { super(...details); shown.push(this); }
  };`;

async function fillReminder(page: Page, title: string, date: string, time: string) {
  await pressButton(page, "Add a reminder");
  await page.getByLabel("Title").fill(title);
  await page.getByLabel("Due date").fill(date);
  await page.getByLabel("Time", { exact: true }).fill(time);
}

inTwoZones((timeZone) => {
  test("acceptance 7: a reminder due in 2 minutes notifies, and a tap opens it", async ({
    page,
    context,
    api,
    profile,
  }) => {
    await api.addProfile({ name: "Mia", kind: "child" });
    await context.grantPermissions(["notifications"]);
    await page.addInitScript(KEEP_NOTIFICATIONS);
    const start = Math.floor(Date.now() / 60_000) * 60_000;
    const [date = "", time = ""] = new Date(start + 120_000).toLocaleString("sv", { timeZone }).split(" ");
    await page.clock.install({ time: start });
    await page.goto("/reminders");
    await fillReminder(page, "Fasting glucose", date, time.slice(0, 5));
    await pressButton(page, "Save");
    await pressButton(page, `${profile.name}, switch profile`);
    await pressButton(page, "Mia Child");
    await expect(shownText(page, "No reminders yet.")).toBeVisible();

    const shown = () => page.evaluate("shown.map(({ title, body }) => [title, body])");
    expect(await shown()).toEqual([]);
    await page.clock.fastForward("02:00");
    await expect.poll(shown).toEqual([["Fasting glucose", "Blood test · Alex"]]);
    await page.evaluate("shown[0].dispatchEvent(new Event('click'))");
    await expect(page.getByRole("heading", { name: "Fasting glucose" })).toBeVisible();
    await expect(page.getByText("Reminder for Alex")).toBeVisible();
  });

  test("acceptance 8: a monthly reminder moves to Done, and the next is due a month later", async ({
    page,
    api,
    profile,
  }) => {
    await page.goto("/reminders");
    await fillReminder(page, "Vitamin B12", "2047-01-31", "08:00");
    await page.getByRole("radio", { name: "Monthly" }).click();
    await pressButton(page, "Save");
    const list = () =>
      textsDownwards(page, /^(Upcoming|Done|.*2047.*)$/).then((texts) => texts.join(" | ").replace(/\s/g, " "));

    await page.getByRole("button", { name: "Mark Vitamin B12 done" }).dblclick();
    await expect.poll(list).toBe("Upcoming | Feb 28, 2047, 8:00 AM | Done | Jan 31, 2047, 8:00 AM");

    // The next one is back on the 31st, and keeps its hour although Los Angeles has changed its clocks.
    await pressButton(page, /^Vitamin B12 Feb 28/);
    await pressButton(page, "Mark done");
    await pressButton(page, "Back");
    await expect.poll(list).toMatch(/^Upcoming \| Mar 31, 2047, 8:00 AM \| Done \| Feb 28/);
    await expect
      .poll(async () => (await api.list("reminders", profile.id)).map(({ completedAt }) => completedAt !== null))
      .toEqual([true, true, false]);
  });
});

test("with notifications denied, reminders are listed under a banner, and can be edited and deleted", async ({
  page,
  context,
  api,
  profile,
}) => {
  const profileId = profile.id;
  const { biomarkers } = await api.addResults(profileId, [{ name: "Ferritin", value: 24, takenOn: "2026-03-01" }]);
  const dueAt = "2025-04-15T09:00:30.000Z";
  await api.send("POST", "/reminders", {
    profileId,
    title: "Iron",
    category: "exam",
    dueAt,
    timeZone: "Europe/Berlin",
  });
  await context.grantPermissions([]);
  await page.goto("/reminders");
  await expect(shownText(page, /Reminders are still listed/)).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, /^Iron.*Overdue$/);
  await page.getByRole("radio", { name: "Every N months" }).click();
  await page.getByLabel("Months between").fill("1,5");
  await pressButton(page, "Save");
  await expect(page.getByText("Enter a whole number of months, from 1 to 120.")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Months between").fill(" 6 ");
  await pressButton(page, "Linked biomarker: None");
  await expectAccessible(page);
  await pressButton(page, "Ferritin");
  await pressButton(page, "Save");
  await expect
    .poll(() => api.list("reminders"))
    .toMatchObject([{ repeatMonths: 6, linkedBiomarkerId: biomarkers[0]?.id, dueAt, timeZone: "Europe/Berlin" }]);

  await pressButton(page, /^Iron.*Every 6 months$/);
  await pressButton(page, "Delete reminder");
  await pressButton(page, "Delete");
  await expect(shownText(page, "No reminders yet.")).toBeVisible();
});
