import { tableReport } from "@lab-tracker/reader/generator";
import { expect, type FileChooser, type Page } from "@playwright/test";
import type { Api } from "./api";

type Files = Parameters<FileChooser["setFiles"]>[0];

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

/** A screen that another covers keeps its fields, so only the visible one counts. */
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const rowOf = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

export const openRow = (page: Page, name: string) => rowOf(page, name).getByRole("button").first().click();

/** In a browser the camera, the gallery and the PDF picker are all its file chooser. */
export async function choose(page: Page, buttonName: string, files: Files) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** The list draws only the rows near the screen. */
export async function scrollToRow(page: Page, name: string) {
  await expect(async () => {
    if (await rowOf(page, name).isVisible()) return;
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 600);
    throw new Error(`${name} is not drawn yet.`);
  }).toPass({ intervals: [100], timeout: 15_000 });
  await rowOf(page, name).scrollIntoViewIfNeeded();
}

export const pdfFile = (name: string, bytes: Uint8Array | string) => ({
  name,
  mimeType: "application/pdf",
  buffer: Buffer.from(bytes),
});

/** A report of rows written as "Glucose | 108 | mg/dL | 70-99 | H", collected on 12 March 2026. */
export function reportOf(lines: string[], facts: { patientName?: string; date?: string; rowsPerPage?: number } = {}) {
  const rows = lines.map((line) => {
    const [name = "", value = "", unit = "", range = "", flag] = line.split(" | ");
    return { name, value, unit, range, flag };
  });
  return tableReport({ patientName: "Alex Sample", date: "12 March 2026", rows, ...facts });
}

/** Uploads a lab report through the API, has it read, and opens its review. */
export async function openReview(page: Page, api: Api, profileId: string, pdf: Uint8Array, eventDate = "2026-03-12") {
  const { id } = await api.addDocument({ profileId, type: "lab", eventDate });
  const form = new FormData();
  form.append("files", new Blob([Buffer.from(pdf)]), "report.pdf");
  await api.send("POST", `/documents/${id}/files`, form);
  await api.read(id);
  await page.goto(`/review/${id}`);
  return id;
}

/** Each saved result with its biomarker's name. */
export async function savedResults(api: Api, profileId: string) {
  const [results, biomarkers] = await Promise.all([api.list("results", profileId), api.list("biomarkers", profileId)]);
  const named = results.map((result) => ({
    ...result,
    name: biomarkers.find(({ id }) => id === result.biomarkerId)?.name,
  }));
  return named.sort((a, b) => `${a.name} ${a.takenOn}`.localeCompare(`${b.name} ${b.takenOn}`));
}

export async function save(page: Page, count: number) {
  await button(page, `Save ${count} result`).click();
  await expect(page.getByText(new RegExp(`^${count} results? saved$`))).toBeVisible();
}
