import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import type { Account, Biomarker, DocumentWithRows, Profile, Result, SavedRow } from "@lab-tracker/core";
import { SAMPLES_DIR } from "../paths";

export const sample = (name: string) => readFileSync(join(SAMPLES_DIR, name));

export function formOf(...files: Uint8Array[]) {
  const form = new FormData();
  for (const bytes of files) form.append("files", new Blob([bytes]), "report");
  return form;
}

/** Asks until the answer is truthy. */
export async function until<Found>(look: () => Promise<Found> | Found, { seconds = 50, everyMs = 25 } = {}) {
  for (const deadline = performance.now() + seconds * 1000; performance.now() < deadline; await setTimeout(everyMs)) {
    const found = await look();
    if (found) return found as NonNullable<Exclude<Found, false>>;
  }
  throw new Error(`Waited ${seconds} s in vain for: ${look}`);
}

export const typedRow = (name: string, value: number, more: Partial<SavedRow> = {}): SavedRow => ({
  id: randomUUID(),
  name,
  value,
  unit: "mg/dL",
  takenOn: "2026-03-12",
  box: null,
  ...more,
});

export const rowsToSave = ({ rows }: DocumentWithRows): SavedRow[] =>
  rows.map(({ id, rawName, value, valueText, unit, refLow, refHigh, testDate }) => {
    return { id, name: rawName, value, valueText, unit, refLow, refHigh, takenOn: testDate ?? "2026-03-12", box: null };
  });

type Headers = Record<string, string>;

/** The API as one signed-in device sees it, for tests and benchmarks. */
export class Client {
  constructor(
    public url: string,
    public token = "",
  ) {}

  fetch(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
    });
  }

  /** The status and body, whatever they are. */
  async send(method: string, path: string, body?: unknown, headers?: Headers) {
    const response = await this.fetch(method, path, body, headers);
    const isJson = response.headers.get("content-type")?.startsWith("application/json") && method !== "HEAD";
    return {
      status: response.status,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** The body of a success. Anything else throws. */
  async ok<Body>(method: string, path: string, body?: unknown, headers?: Headers) {
    const answer = await this.send(method, path, body, headers);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body as Body;
  }

  get = <Body>(path: string) => this.ok<Body>("GET", path);
  post = <Body>(path: string, body?: unknown, headers?: Headers) => this.ok<Body>("POST", path, body, headers);
  patch = <Body>(path: string, body: unknown, headers?: Headers) => this.ok<Body>("PATCH", path, body, headers);
  delete = (path: string) => this.ok("DELETE", path);

  addProfile = (name = "Ada") => this.post<Profile>("/profiles", { name, kind: "self" });
  document = (id: string) => this.get<DocumentWithRows>(`/documents/${id}`);
  readingsUsed = async () => (await this.get<Account>("/account")).subscription.extractionsThisMonth;

  addDocument = (profileId: string, fields = {}) =>
    this.post<DocumentWithRows>("/documents", { profileId, type: "lab", eventDate: "2026-03-12", ...fields });

  async upload(profileId: string, files = [sample("earlier-report.pdf")], fields = {}) {
    const { id } = await this.addDocument(profileId, fields);
    return this.post<DocumentWithRows>(`/documents/${id}/files`, formOf(...files));
  }

  waitFor = (id: string, isThere: (document: DocumentWithRows) => unknown) =>
    until(async () => {
      const document = await this.document(id);
      return Boolean(isThere(document)) && document;
    });

  pictured = (id: string) => this.waitFor(id, ({ pages }) => pages.length);
  settled = (id: string) => this.waitFor(id, (document) => !/queued|processing/.test(document.extractionStatus));

  async read(id: string) {
    await this.post(`/documents/${id}/extract`);
    return this.settled(id);
  }

  save = (profileId: string, rows: SavedRow[], documentId?: string) =>
    this.post<{ results: Result[]; biomarkers: Biomarker[] }>("/results/save", { profileId, documentId, rows });
}
