// Makes the README's pictures by going through the core job in the demo: `npm run screenshots`.
import { chromium } from "@playwright/test";
import config from "../playwright.config";
import { Api, DemoServer, samplePath, storeSession } from "./support";
import { openTab } from "./support/browsing";
import { button, choose, openRow } from "./support/core-job";

const { launchOptions, viewport, locale } = config.use ?? {};
const server = await DemoServer.start();
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport, locale, deviceScaleFactor: 1.5 });

async function capture(name: string) {
  await page.waitForTimeout(1500);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function startReview(sample: string) {
  await page.goto(server.url);
  await button(page, /^Add/).click();
  await capture("add");
  await choose(page, "Choose PDF", samplePath(sample));
  await button(page, "Read report").click();
  await button(page, /^Use .* 2026/).click();
  await page.waitForTimeout(1000);
}

async function save() {
  await button(page, /^Save \d+/).click();
  await page.getByText(/results saved$/).waitFor();
}

try {
  const api = await Api.signIn(server.url);
  await api.onboard();
  await storeSession(page, api);

  await startReview("earlier-report.pdf");
  await save();
  await startReview("two-page-report.pdf");
  await capture("review");
  await openRow(page, "Hemoglobin");
  await capture("row");
  await button(page, "Done").click();
  await page.waitForTimeout(1000);
  await save();

  await page.goto(server.url);
  await capture("timeline");
  await openTab(page, "Biomarkers");
  await capture("biomarkers");
  await page
    .getByPlaceholder(/search/i)
    .filter({ visible: true })
    .fill("glucose");
  await page.getByText("Glucose", { exact: true }).filter({ visible: true }).first().click();
  await capture("history");
} finally {
  await browser.close();
  await server.dispose();
}
