import { expect, expectAccessible, samplePath, test } from "./support";
import {
  button,
  choose,
  field,
  openReview,
  openRow,
  reportOf,
  rowOf,
  save,
  savedResults,
  scrollToRow,
} from "./support/core-job";

const PANEL = [
  "Glucose | 108 | mg/dL | 70-99 | H",
  "Hemoglobin A1c | 5.8 | % | 4.0-5.6 | H",
  "Ferritin | 44 | ng/mL | 30-400",
];

test("acceptance 2: a two-page PDF lists its rows, and no result exists until Save", async ({ page, api, profile }) => {
  await page.goto("/");
  await button(page, /^Add/).click();
  await choose(page, "Choose PDF", samplePath("two-page-report.pdf"));
  await button(page, "Read report").click();

  await expect(page.getByText("40 results found")).toBeVisible();
  await expect(rowOf(page, "Hemoglobin")).toContainText(/Hemoglobin14.113–17 · Mar 12, 2026g\/dLNew biomarkerNormal/);
  await expectAccessible(page);
  await scrollToRow(page, "Free T4");
  await expect(button(page, /^Save/)).toHaveCount(0);
  await button(page, "Use March 12, 2026").dblclick();
  await expect(button(page, "Save 40 results")).toBeEnabled();
  expect(await api.list("results", profile.id)).toEqual([]);

  await button(page, "Save 40 results").dblclick();
  await expect(page.getByText("40 results saved")).toBeVisible();
  await expectAccessible(page);
  const results = await savedResults(api, profile.id);
  expect(results).toEqual(Array(40).fill(expect.objectContaining({ takenOn: "2026-03-12", editedByUser: false })));
  expect(await api.list("documents", profile.id)).toMatchObject([
    { eventDate: "2026-03-12", extractionStatus: "done" },
  ]);
});

test("acceptance 3: a corrected value is saved as corrected, and an unchecked row not at all", async ({
  page,
  api,
  profile,
}) => {
  const id = await openReview(page, api, profile.id, await reportOf(PANEL));
  await openRow(page, "Hemoglobin A1c");
  await button(page, "Show this line on its page").click();
  await expect(page.getByRole("img", { name: "Page 1 of the original, with the line marked" })).toBeVisible();
  await button(page, "Back").click();
  await expectAccessible(page);
  await expect(field(page, "Value")).toHaveValue("5.8");
  await field(page, "Value").fill("5.6");
  await button(page, "Done").click();
  await page.getByRole("checkbox", { name: "Include Ferritin" }).uncheck();

  await page.reload();
  await expect(rowOf(page, "Hemoglobin A1c")).toContainText("5.6");
  await save(page, 2);
  const results = await savedResults(api, profile.id);
  expect(results).toMatchObject([
    { name: "Glucose", editedByUser: false },
    { name: "Hemoglobin A1c", value: 5.6, status: "normal", editedByUser: true },
  ]);
  await button(page, /Hemoglobin A1c/).click();
  await expect(page.getByRole("heading", { name: "Hemoglobin A1c" })).toBeVisible();
  await expect(page.getByText("5.6 %").filter({ visible: true }).first()).toBeVisible();

  await page.goto(`/original/${id}?resultId=${results[1].id}`);
  await expect(page.getByRole("img", { name: "Page 1 of the original, with the line marked" })).toBeVisible();
  await expectAccessible(page);
  const { width } = await page.getByTestId("line-mark").boundingBox();
  await button(page, "Zoom in").click();
  expect((await page.getByTestId("line-mark").boundingBox()).width).toBeGreaterThan(1.5 * width);
});

test("acceptance 10: a failed reading keeps the document, and offers Retry and manual entry", async ({
  page,
  api,
  profile,
  server,
}) => {
  await server.restart({ READER: "failing" });
  try {
    await page.goto("/add");
    await choose(page, "Choose PDF", samplePath("earlier-report.pdf"));
    await button(page, "Read report").click();
    await expect(page.getByText("Could not read this report")).toBeVisible();
    await expect(button(page, "Enter manually")).toBeVisible();
    await expectAccessible(page);
    expect(await api.list("documents", profile.id)).toMatchObject([{ extractionStatus: "failed", pageCount: 1 }]);
  } finally {
    await server.restart();
  }
  await button(page, "Retry").click();
  await expect(page.getByText("16 results found")).toBeVisible();
});

test("doubtful rows come first, and each takes one tap or an edit before Save", async ({ page, api, profile }) => {
  await api.addResults(profile.id, [
    { name: "Potassium", value: 4.1, unit: "mmol/L", takenOn: "2026-01-15" },
    { name: "Ferritin", value: 41, unit: "ng/mL", takenOn: "2026-03-12" },
  ]);
  const misflagged = "Sodium | 140 | mmol/L | 135-146 | H";
  await openReview(
    page,
    api,
    profile.id,
    await reportOf([...PANEL, misflagged, "Potassium | 43 | mmol/L | 3.5-5.3 | H"]),
  );

  await expect(page.getByText("Check these first · 3")).toBeVisible();
  await expect(page.getByTestId("review-rows").getByRole("group").first()).toContainText(
    "41 is already saved for this test on the same day",
  );
  await expect(button(page, /^Save/)).toHaveCount(0);
  await expectAccessible(page);
  await rowOf(page, "Ferritin").getByRole("button", { name: "Looks right" }).click();

  await button(page, "Check 2 rows before saving").click();
  await expect(field(page, "Test name")).toHaveValue("Sodium");
  await expect(page.getByText(/flags this as high/).filter({ visible: true })).toBeVisible();
  await expect(page.getByText("Value · check")).toBeVisible();
  await button(page, "Looks right").click();
  await expect(page.getByText("About 10 times larger than the saved 4.1").filter({ visible: true })).toBeVisible();
  await expect(page.getByText("Previous: 4.1 mmol/L on Jan 15, 2026")).toBeVisible();
  await field(page, "Value").fill("4,3");
  await button(page, "Done").click();

  await save(page, 5);
  expect((await savedResults(api, profile.id)).map(({ value }) => value).sort()).toEqual([
    108, 140, 4.1, 4.3, 41, 44, 5.8,
  ]);
});

test("a match is changed, a missed row added, all rows checked and all dated at once", async ({
  page,
  api,
  profile,
}) => {
  await api.addResults(
    profile.id,
    ["Iron stores", "Sodium"].map((name) => ({ name, value: 40, unit: "ng/mL", takenOn: "2025-01-15" })),
  );
  await openReview(page, api, profile.id, await reportOf(PANEL));
  await page.getByRole("checkbox", { name: "Include all" }).uncheck();
  await expect(button(page, "Save 0 results")).toBeDisabled();
  await page.getByRole("checkbox", { name: "Include all" }).check();

  await openRow(page, "Ferritin");
  await button(page, "Biomarker: New biomarker").click();
  await page.getByRole("searchbox").fill("STORES");
  await expect(button(page, /Sodium/)).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole("dialog").getByRole("button", { name: "Iron stores" }).click();
  await button(page, "Done").click();
  await expect(rowOf(page, "Ferritin")).toContainText("Iron stores · previous 40");

  await button(page, "Add a missed row").click();
  await expect(page.getByRole("img", { name: "Page 1 of the original" })).toBeVisible();
  await field(page, "Test name").fill("TSH");
  await field(page, "Value").fill("<0,01");
  await button(page, "Done").click();
  await button(page, "Set date for all").click();
  await field(page, "Date").fill("2026-03-11");
  await button(page, /^Set date$/).click();

  await save(page, 4);
  const saved = (await savedResults(api, profile.id)).filter(({ takenOn }) => takenOn === "2026-03-11");
  expect(saved).toMatchObject([
    { name: "Glucose" },
    { name: "Hemoglobin A1c" },
    { name: "Iron stores", value: 44 },
    { name: "TSH", valueText: "<0,01" },
  ]);
});

test("an ambiguous date is asked about once, and the document keeps its own when the user says so", async ({
  page,
  api,
  profile,
}) => {
  await openReview(page, api, profile.id, await reportOf(PANEL, { date: "07/04/2021" }), "2021-04-09");
  await expect(button(page, /^Use /)).toHaveText(["Use July 4, 2021", "Use April 7, 2021"]);
  await button(page, "Keep April 9, 2021").click();
  await save(page, 3);
  expect(await api.list("documents", profile.id)).toMatchObject([{ eventDate: "2021-04-09" }]);
  expect(await savedResults(api, profile.id)).toMatchObject(Array(3).fill({ takenOn: "2021-04-09" }));
});

test("rows are grouped by their dates, and unread pages are named", async ({ page, api, profile }) => {
  // The server's answers are altered, since a clean table has one date and no unreadable page.
  await page.route(/\/api\/documents(\?|\/[^/]+$)/, async (route) => {
    const json = await (await route.fetch()).json();
    for (const document of [json].flat()) document.unreadPages = [2, 3];
    if (json.rows) json.rows[0].testDate = "2025-01-02";
    await route.fulfill({ json });
  });
  await openReview(page, api, profile.id, await reportOf(PANEL));
  await expect(page.getByText("Pages 2 and 3 could not be read")).toBeVisible();
  await expect(page.getByTestId("review-rows").getByRole("heading")).toHaveText([
    "March 12, 2026 · 2",
    "January 2, 2025 · 1",
  ]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a report in another's name is moved to their profile, where its duplicates start unchecked", async ({
  page,
  api,
  profile,
}) => {
  const child = await api.addProfile({ name: "Mia", kind: "child" });
  await api.addResults(child.id, [{ name: "Glucose", value: 108, unit: "mg/dl", takenOn: "2026-03-12" }]);
  await openReview(page, api, profile.id, await reportOf(PANEL, { patientName: "Mia Larsen" }));
  await expect(page.getByText("Is this report for Alex?")).toBeVisible();
  await button(page, "Move to Mia").click();

  await expect(rowOf(page, "Glucose")).toContainText("Duplicate: already saved");
  await expect(page.getByRole("checkbox", { name: "Include Glucose" })).not.toBeChecked();
  await save(page, 2);
  expect(
    [await api.list("results", profile.id), await api.list("results", child.id)].map(({ length }) => length),
  ).toEqual([0, 3]);
  await button(page, "See biomarkers").click();
  await expect(button(page, /Ferritin/)).toBeVisible();
});

test("Discard asks first and keeps the document, whose rows reopen without using a reading", async ({
  page,
  api,
  profile,
}) => {
  await openReview(page, api, profile.id, await reportOf(PANEL));
  await button(page, "Discard").click();
  await expectAccessible(page);
  await button(page, "Discard rows").click();
  await button(page, "Reopen rows").click();
  expect(await api.list("results", profile.id)).toEqual([]);
  await save(page, 3);
  expect(await api.send("GET", "/account")).toMatchObject({ subscription: { extractionsThisMonth: 1 } });
});

test("the review holds at 320 px with large text, and a field stays above the keyboard", async ({
  page,
  api,
  profile,
}) => {
  const name = "Low-density lipoprotein cholesterol";
  await page.setViewportSize({ width: 320, height: 640 });
  await openReview(
    page,
    api,
    profile.id,
    await reportOf([`${name} | 114.25 | mg/dL | <200 | H`, ...PANEL]),
    "2026-09-30",
  );
  await page.addStyleTag({ content: ".text-body, .text-caption, .text-heading { zoom: 1.4 }" });
  const overflowing = () =>
    page
      .locator("[dir=auto]:visible")
      .evaluateAll((texts) =>
        texts.filter((text) => text.getBoundingClientRect().right > innerWidth).map((text) => text.textContent),
      );

  await expect(button(page, "Keep September 30, 2026")).toBeInViewport({ ratio: 1 });
  expect(await overflowing()).toEqual([]);
  await openRow(page, name);
  await field(page, "Reference high").focus();
  expect(await overflowing()).toEqual([]);
  await page.setViewportSize({ width: 320, height: 380 });
  await expect(field(page, "Reference high")).toBeInViewport({ ratio: 0.95 });
  await expect(button(page, "Looks right")).toBeInViewport({ ratio: 1 });
});
