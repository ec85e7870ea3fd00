import { expect, expectAccessible, test } from "./support";
import { button, field, rowOf, save, savedResults } from "./support/core-job";

test("rows for one date are typed in a run, with names completed and the last unit and range offered", async ({
  page,
  api,
  profile,
}) => {
  await api.addResults(profile.id, [
    { name: "Ferritin", value: 41, unit: "ng/mL", refLow: 30, refHigh: 400, takenOn: "2026-01-15" },
  ]);
  await page.goto("/add");
  await button(page, "Manual result").click();
  await field(page, "Date of all these results").fill("2026-03-12");
  await field(page, "Test name").fill("ferr");
  await button(page, /^Ferritin$/).click();
  await page.keyboard.type("24");
  await expect(field(page, "Reference high")).toHaveValue("400");
  await button(page, "Add another").click();

  await page.keyboard.type("potas");
  await button(page, /^Potassium$/).click();
  await page.keyboard.type(" 4,3 ");
  await button(page, "mmol/L").click();
  await expectAccessible(page);
  await button(page, "Add another").click();

  for (const text of ["Base excess", "−1.2", "mmol/L", "-3", "3"]) {
    await page.keyboard.type(text);
    await page.keyboard.press("Enter");
  }
  await expect(rowOf(page, "Base excess")).toContainText("-3 to 3");
  await save(page, 3);
  expect((await savedResults(api, profile.id)).filter(({ takenOn }) => takenOn === "2026-03-12")).toMatchObject([
    { name: "Base excess", value: -1.2, refLow: -3, status: "normal", editedByUser: true },
    { name: "Ferritin", value: 24, unit: "ng/mL", status: "low" },
    { name: "Potassium", value: 4.3, unit: "mmol/L", status: "unknown" },
  ]);
});

test("an invalid field says why, and nothing typed is lost to a restart or a refusal", async ({
  page,
  api,
  profile,
}) => {
  await api.addResults(profile.id, [{ name: "Leukocytes", value: 610, unit: "/uL", takenOn: "2026-01-15" }]);
  await page.goto("/manual");
  await field(page, "Test name").fill("Leukocytes");
  await field(page, "Value").focus();
  await button(page, "As last time: /uL").click();
  await field(page, "Value").fill("7,200");
  await button(page, /^Save/).click();
  await expect(page.getByText("7,200 can be read two ways. Type 7200 or 7.200.")).toBeVisible();

  await page.reload();
  await expect(field(page, "Value")).toHaveValue("7,200");
  await field(page, "Value").fill("7200");
  await expect(page.getByText("About 10 times larger than the saved 610")).toBeVisible();
  await button(page, "Looks right").click();

  const refusal = { status: 422, json: { code: "invalid", message: "The server says no." } };
  await page.route("**/api/results/save", (route) => route.fulfill(refusal), { times: 1 });
  await button(page, "Save 1 result").click();
  await expect(page.getByRole("alert")).toContainText("The server says no.");
  await save(page, 1);
  expect(await savedResults(api, profile.id)).toMatchObject([{ value: 610 }, { value: 7200, unit: "/uL" }]);

  await page.goto("/manual");
  await expect(field(page, "Test name")).toHaveValue("");
});
