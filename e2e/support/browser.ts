import { createRequire } from "node:module";
import { expect, type Page } from "@playwright/test";
import type { AxeResults } from "axe-core";
import { DEMO_CODE, type Api } from "./api";

const { source: AXE } = createRequire(import.meta.url)("axe-core") as { source: string };

/** Stores a session as the app does, which is quicker than the sign-in screen and pins the stored format. */
export async function storeSession(page: Page, { serverUrl, session: { token, user, instanceId } }: Api) {
  const scope = `${instanceId}.${user.id}`;
  const pairs = {
    "device/session": JSON.stringify({ version: 1, value: { serverUrl, account: { scope, user } } }),
    [`token/${scope}`]: token,
  };
  // Any blank page of the server's origin will do.
  await page.route("**/api/health", (route) => route.fulfill({ contentType: "text/html", body: "" }), { times: 1 });
  await page.goto(`${serverUrl}/api/health`);
  await page.evaluate(async (pairs) => {
    const opening = indexedDB.open("lab-tracker-records");
    opening.onupgradeneeded = () => opening.result.createObjectStore("pairs");
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction("pairs", "readwrite");
    for (const [key, value] of Object.entries(pairs)) transaction.objectStore("pairs").put(value, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, pairs);
}

/** Goes through the sign-in screen, which must be open. */
export async function signInOnScreen(page: Page, email: string) {
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Code", { exact: true }).fill(DEMO_CODE);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Checks what is on screen against WCAG 2.1 A and AA. */
export async function expectAccessible(page: Page) {
  await page.evaluate(AXE);
  const tags = JSON.stringify(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"]);
  const { violations } = await page.evaluate<AxeResults>(`axe.run({ runOnly: ${tags} })`);
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual([]);
}
