import { Api, expect, expectAccessible, freshEmail, signInOnScreen, test } from "./support";

const EMPTY_TIMELINE = "No records yet. Scan or upload your first document.";

test("acceptance 1: a new address signs in, onboards and finds an empty Timeline with one self profile", async ({
  page,
  server,
}) => {
  const email = freshEmail();
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  await expectAccessible(page);
  await signInOnScreen(page, ` ${email.toUpperCase()} `);

  await page.getByLabel("Name", { exact: true }).fill("Robin");
  await page.getByRole("button", { name: "Get started" }).click();
  await expect(page.getByText("Tick the box under the notice")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await page.getByRole("button", { name: "Get started" }).click();

  await expect(page.getByText(EMPTY_TIMELINE)).toBeVisible();
  const api = await Api.signIn(server.url, email);
  expect(api.session.firstVisit).toBe(false);
  await expect.poll(() => api.list("profiles")).toMatchObject([{ name: "Robin", kind: "self" }]);

  await page.reload();
  await expect(page.getByText(EMPTY_TIMELINE)).toBeVisible();
});

test("an unreachable server keeps the e-mail, a wrong code is shown inline, and a known account skips onboarding", async ({
  page,
  context,
  api,
}) => {
  const { email } = api.session.user;
  await api.onboard();
  await page.goto("/settings");
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await context.setOffline(true);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByText("Could not reach the server")).toBeVisible();
  await expect(page.getByLabel("E-mail", { exact: true })).toHaveValue(email);

  await context.setOffline(false);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Code", { exact: true }).fill("654321");
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Code", { exact: true })).toHaveAttribute("aria-invalid", "true");

  await page.getByLabel("Code", { exact: true }).fill("123 456");
  await page.keyboard.press("Enter");
  await expect(page.getByText(EMPTY_TIMELINE)).toBeVisible();
});

test("an account whose last profile is deleted is led to create one, without the notice", async ({
  page,
  api,
  profile,
}) => {
  await page.goto("/");
  await expect(page.getByText(EMPTY_TIMELINE)).toBeVisible();
  await api.send("DELETE", `/profiles/${profile.id}`);
  await page.evaluate(() => dispatchEvent(new Event("online")));

  await expect(page.getByRole("heading", { name: "Create a profile" })).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(0);
  await page.getByLabel("Name", { exact: true }).fill("Robin");
  await page.getByRole("button", { name: "Get started" }).click();
  await expect(page.getByText(EMPTY_TIMELINE)).toBeVisible();
});
