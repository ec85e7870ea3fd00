import { existsSync } from "node:fs";
import { defineConfig } from "@playwright/test";

// Without a Chromium of the system's, Playwright's own is used: `npx playwright install chromium`.
const executablePath = process.env.CHROMIUM ?? ["/usr/bin/chromium", "/usr/bin/chromium-browser"].find(existsSync);

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    // It would hide requests from `page.route`. The tests of starting offline allow it.
    serviceWorkers: "block",
    launchOptions: { executablePath },
  },
});
