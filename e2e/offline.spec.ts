import { cp, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import {
  Api,
  DemoServer,
  expect,
  expectAccessible,
  ROOT,
  samplePath,
  signInOnScreen,
  storeSession,
  test,
} from "./support";
import { pressButton, shownText } from "./support/browsing";
import { button, choose } from "./support/core-job";

const hasServiceWorker = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** The keys in one of the app's IndexedDB stores. */
const storedKeys = (page: Page, database: string, store: string) =>
  page.evaluate(
    async ([database, store]) => {
      const done = <Value>(request: IDBRequest<Value>) =>
        new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const opened = await done(indexedDB.open(database!));
      return done(opened.transaction(store!).objectStore(store!).getAllKeys());
    },
    [database, store],
  );

/** Cuts the API off and leaves the page's own files, so that it can be reloaded without a service worker. */
const cutApi = (page: Page) => page.context().route("**/api/**", (route) => route.abort());
const restoreApi = (page: Page) => page.context().unroute("**/api/**");

async function scanWhileCutOff(page: Page) {
  await page.goto("/add");
  await expect(button(page, "Choose PDF")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await cutApi(page);
  await choose(page, "Choose PDF", samplePath("earlier-report.pdf"));
  await page.waitForURL(/details/);
}

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance 9: started offline, the Timeline and a document show, and the reading waits for a connection", async ({
    page,
    context,
    api,
    profile,
  }) => {
    const details = { profileId: profile.id, type: "lab", title: "Winter panel", eventDate: "2026-01-15" } as const;
    const { id } = await api.addDocument(details, samplePath("earlier-report.pdf"));
    const picture = page.locator("img[src^='blob:']").first();
    await page.goto(`/document/${id}`);
    await expect(picture).toBeAttached();
    await hasServiceWorker(page);

    await context.setOffline(true);
    await page.goto("/");
    await expect(shownText(page, "Waiting for connection")).toBeVisible();
    await button(page, /Winter panel/)
      .first()
      .click();
    await expect(picture).toBeAttached();
    await expect(button(page, "Waiting for connection")).toBeVisible();
    await expect(button(page, "Read this report")).toHaveCount(0);

    await context.setOffline(false);
    await expect(button(page, "Read this report")).toBeVisible();
  });

  test("a new release replaces the kept one", async ({ page }, { outputDir }) => {
    await cp(process.env.WEB_DIR ?? join(ROOT, "mobile/dist"), outputDir, { recursive: true });
    const rewrite = async (name: string, from: RegExp, to: string) =>
      writeFile(join(outputDir, name), (await readFile(join(outputDir, name), "utf8")).replace(from, to));
    const server = await DemoServer.start({ WEB_DIR: outputDir });
    try {
      await page.goto(server.url);
      await hasServiceWorker(page);
      await rewrite("index.html", /<body>/, "<body data-release='next'>");
      await rewrite("service-worker.js", /"id":"\w+"/, '"id":"next"');
      await page.reload();
      await expect(page.locator("body")).toHaveAttribute("data-release", "next");
      await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(["next"]);
    } finally {
      await server.dispose();
    }
    await page.reload();
    await expect(page.locator("body")).toHaveAttribute("data-release", "next");
  });
});

test("a scan survives a restart and a 401, and uploads after signing in again", async ({ page, api, profile }) => {
  await scanWhileCutOff(page);
  await page.goto("/unsent");
  await expect(shownText(page, "Upload a document")).toBeVisible();

  await api.send("POST", "/auth/sign-out", {});
  await restoreApi(page);
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await signInOnScreen(page, api.session.user.email);
  const again = await Api.signIn(api.serverUrl, api.session.user.email);
  await expect.poll(() => again.list("documents")).toMatchObject([{ profileId: profile.id, pageCount: 1 }]);
});

test("signing out warns of unsent work, then clears the device", async ({ page, profile }) => {
  await scanWhileCutOff(page);
  await page.goto("/unsent");
  await expect(shownText(page, new RegExp(profile.name))).toBeVisible();
  await page.goto("/settings");
  await button(page, "Sign out").click();
  await expect(page.getByText("1 change on this device has not reached the server")).toBeVisible();
  await pressButton(page, "Sign out and lose them");
  await expect(button(page, "Send code")).toBeVisible();
  expect(await storedKeys(page, "lab-tracker-records", "pairs")).toEqual(["device/session"]);
  expect(await storedKeys(page, "lab-tracker-files", "files")).toEqual([]);
});

test("a scan for a profile that was deleted elsewhere is moved to another", async ({ page, api, profile }, info) => {
  const robin = await api.addProfile({ name: "Robin", kind: "child" });
  await scanWhileCutOff(page);
  await api.send("DELETE", `/profiles/${profile.id}`);
  await restoreApi(page);
  await page.goto("/");
  await button(page, /1 change not saved/).click();
  await expect(button(page, "Move to Robin")).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: info.outputPath("unsent.png") });
  await pressButton(page, "Move to Robin");
  await expect(page.getByText("Everything has reached the server.")).toBeVisible();
  await expect.poll(() => api.list("documents")).toMatchObject([{ profileId: robin.id, pageCount: 1 }]);
});

test("without what plain HTTP lacks, two tabs share one outbox and send a scan once", async ({
  page,
  context,
  api,
}) => {
  await context.addInitScript(() => {
    for (const name of ["serviceWorker", "locks", "storage"]) Reflect.deleteProperty(Navigator.prototype, name);
    for (const name of ["subtle", "randomUUID"]) Reflect.deleteProperty(Crypto.prototype, name);
  });
  await api.onboard();
  await storeSession(page, api);
  const second = await context.newPage();
  await second.goto("/unsent");
  await scanWhileCutOff(page);
  await expect(shownText(second, "Upload a document")).toBeVisible();

  const uploads: string[] = [];
  context.on("response", (response) => void (response.url().endsWith("/files") && uploads.push(response.url())));
  await restoreApi(page);
  await Promise.all([page, second].map((tab) => tab.evaluate(() => dispatchEvent(new Event("online")))));
  await expect(second.getByText("Everything has reached the server.")).toBeVisible();
  expect(uploads).toHaveLength(1);
});
