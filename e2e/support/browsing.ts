import { test, type Locator, type Page } from "@playwright/test";

/** Declares the tests twice: where midnight UTC is still the day before, and where it is already noon. */
export function inTwoZones(declare: (timezoneId: string) => void) {
  for (const timezoneId of ["America/Los_Angeles", "Pacific/Tongatapu"]) {
    test.describe(timezoneId, () => {
      test.use({ timezoneId });
      declare(timezoneId);
    });
  }
}

/** Screens behind the open one stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const pressButton = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** The texts that match, from the top of the screen down. A long list recycles its rows, so the page's order says nothing. */
export function textsDownwards(page: Page, pattern: RegExp) {
  return shownText(page, pattern).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ textContent }) => textContent),
  );
}
