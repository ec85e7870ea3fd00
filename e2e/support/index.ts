import type { Profile } from "@lab-tracker/core";
import { expect, test as base } from "@playwright/test";
import { Api } from "./api";
import { storeSession } from "./browser";
import { DemoServer } from "./server";

export { expect } from "@playwright/test";
export * from "./api";
export * from "./browser";
export * from "./server";

interface Fixtures {
  /** A fresh account, in the API only. */
  api: Api;
  /** Its first profile, "Alex". Asking for it also signs the page in: seed, then `page.goto`. */
  profile: Profile;
}

export const test = base.extend<Fixtures, { server: DemoServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await DemoServer.start();
      await use(server);
      await server.dispose();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  async page({ page }, use) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors, "uncaught errors in the page").toEqual([]);
  },

  api: async ({ server }, use) => use(await Api.signIn(server.url)),

  async profile({ api, page }, use) {
    const profile = await api.onboard();
    await storeSession(page, api);
    await use(profile);
  },
});
