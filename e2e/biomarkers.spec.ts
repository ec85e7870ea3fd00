import { expect, expectAccessible, samplePath, test } from "./support";
import { inTwoZones, openTab, pressButton, shownText } from "./support/browsing";

const glucose = { name: "Glucose", unit: "mg/dL", refLow: 70, refHigh: 99 };
const DISCLAIMER = /gives no diagnosis/;

inTwoZones(() => {
  test("acceptance 4: 90 then 108 is high, by +18 and +20.0%, with two chart points", async ({
    page,
    api,
    profile,
  }) => {
    await api.addResults(profile.id, [
      { ...glucose, value: 108, takenOn: "2026-03-01" },
      { ...glucose, value: 90, takenOn: "2026-01-01" },
    ]);
    await page.goto("/biomarkers");
    await pressButton(page, "Glucose Mar 1, 2026 108 mg/dL Rising High");

    const latest = page.getByTestId("latest-result");
    await expect(latest).toContainText("High");
    await expect(latest).toContainText("Δ +18 (+20.0%)");
    await expect(latest).toContainText("Previous: 90 mg/dL on Jan 1, 2026");
    await expect(page.getByTestId("chart-point")).toHaveCount(2);
    await expect(page.getByTestId("chart-band")).toHaveCount(1);
    await expect(shownText(page, DISCLAIMER)).toBeVisible();
  });
});

test("other units and texts are listed, not plotted or compared, until the default unit changes", async ({
  page,
  api,
  profile,
}) => {
  await api.addResults(profile.id, [
    { name: "Calcium", value: 94, unit: "mg/L", takenOn: "2025-01-10" },
    { name: "Calcium", valueText: "<20", unit: "mg/L", takenOn: "2024-01-10" },
    { name: "Calcium", value: 2.35, unit: "mmol/L", takenOn: "2026-01-10" },
  ]);
  await page.goto("/biomarkers");
  const row = page.getByRole("button", { name: "Calcium Jan 10, 2026 2.35 mmol/L Unknown" });
  await row.waitFor();
  await expectAccessible(page);
  await row.click();

  const tagged = page.getByTestId("history-row").filter({ hasText: "different unit" });
  await expect(tagged).toHaveText(/2\.35 mmol\/L/);
  await expect(page.getByTestId("chart-point")).toHaveCount(1);
  await expect(page.getByText("Not plotted: 1 result in a different unit and 1 result given as text.")).toBeVisible();
  await expect(page.getByText("Δ")).toHaveCount(0);
  await pressButton(page, "About this test");
  await expect(page.getByRole("button", { name: "About this test" })).toHaveAttribute("aria-expanded", "true");
  await expectAccessible(page);

  await pressButton(page, "Edit biomarker");
  await page.getByLabel("Name").fill(" Total calcium ");
  await page.getByRole("radio", { name: "mmol/L" }).click();
  await expectAccessible(page);
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Total calcium" })).toBeVisible();
  await expect(tagged).toHaveCount(2);
});

test("a result leads to its source, and can be corrected or deleted", async ({ page, api, profile }) => {
  const details = { profileId: profile.id, type: "lab", title: "Check-up", eventDate: "2026-01-15" } as const;
  const document = await api.addDocument(details, samplePath("earlier-report.pdf"));
  const saved = await api.addResults(profile.id, [{ ...glucose, value: 108, takenOn: "2026-01-15" }], document.id);
  await page.goto(`/biomarker/${saved.biomarkers[0]?.id}`);
  await page.getByRole("link", { name: "Source: Check-up" }).click();
  await expect(page).toHaveURL(`/original/${document.id}?resultId=${saved.results[0]?.id}`);
  await pressButton(page, "Back");

  await pressButton(page, "Edit the result of Jan 15, 2026");
  await page.getByLabel("Value").fill(" 96,4 ");
  await pressButton(page, "Back");
  await expectAccessible(page);
  await pressButton(page, "Keep editing");

  const refusal = { status: 422, json: { code: "invalid", message: "The server says no." } };
  await page.route("**/api/results/*", (route) => route.fulfill(refusal), { times: 1 });
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toContainText("The server says no.");
  await expect(page.getByLabel("Value")).toHaveValue(" 96,4 ");
  await expectAccessible(page);

  await pressButton(page, "Save");
  await expect(page.getByTestId("latest-result")).toHaveText(/Normal96\.4/);
  await expect.poll(() => api.list("results")).toMatchObject([{ value: 96.4, status: "normal", editedByUser: true }]);

  await pressButton(page, "Edit the result of Jan 15, 2026");
  await pressButton(page, "Delete result");
  await pressButton(page, "Delete");
  await expect(shownText(page, "This biomarker has no results.")).toBeVisible();

  await pressButton(page, "Edit biomarker");
  await pressButton(page, "Delete biomarker");
  await pressButton(page, "Delete");
  await expect(shownText(page, "Results appear here after you save a lab report.")).toBeVisible();
});

test("a merge is previewed, moves the results, and keeps the old name for searching", async ({
  page,
  api,
  profile,
}) => {
  await api.addResults(profile.id, [
    { ...glucose, value: 90, takenOn: "2026-01-01" },
    { ...glucose, name: "Morning reading", value: 95, takenOn: "2026-02-01" },
  ]);
  await page.goto("/");
  await openTab(page, "Biomarkers");
  await pressButton(page, /^Morning reading/);
  await pressButton(page, "Edit biomarker");
  await pressButton(page, /^Merge into another/);
  await pressButton(page, /^Glucose/);
  await expect(page.getByRole("dialog")).toHaveText(/gains 1 result.*\+ 95 mg\/dL.*90 mg\/dL/);
  await expectAccessible(page);
  await pressButton(page, "Merge");

  await expect(page.getByRole("heading", { name: "Glucose" })).toBeVisible();
  await expect(page.getByTestId("history-row")).toHaveCount(2);
  await pressButton(page, "Back");
  await page.getByRole("searchbox").fill("MORNING");
  await expect(page.getByRole("button", { name: /mg\/dL/ })).toHaveText([/^GlucoseFeb 1/]);
});
