import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { setTimeout } from "node:timers/promises";
import type {
  Biomarker,
  Collection,
  DocumentCreate,
  DocumentWithRows,
  HealthDocument,
  Profile,
  ProfileCreate,
  RecordTypes,
  Result,
  SavedRow,
  SignedIn,
} from "@lab-tracker/core";
import { ROOT } from "./server";

export const DEMO_CODE = "123456";

export const samplePath = (name: string) => join(ROOT, "samples", name);
export const freshEmail = () => `${randomUUID()}@example.org`;

async function call<Answer>(url: string, method: string, body?: object, token?: string): Promise<Answer> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { "content-type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url}: ${response.status} ${text}`);
  return text ? JSON.parse(text) : (undefined as Answer);
}

/** One account's way into the API, for setting a test up and for seeing what the server holds. */
export class Api {
  private constructor(
    readonly serverUrl: string,
    readonly session: SignedIn,
  ) {}

  static async signIn(serverUrl: string, email = freshEmail()) {
    return new Api(serverUrl, await call(`${serverUrl}/api/auth/verify`, "POST", { email, code: DEMO_CODE }));
  }

  /** Throws on any status but a success. */
  send<Answer>(method: "GET" | "POST" | "PATCH" | "DELETE", path: string, body?: object) {
    return call<Answer>(`${this.serverUrl}/api${path}`, method, body, this.session.token);
  }

  list<C extends Collection>(collection: C, profileId?: string) {
    return this.send<RecordTypes[C][]>("GET", `/${collection}${profileId ? `?profileId=${profileId}` : ""}`);
  }

  async onboard(name = "Alex") {
    await this.send("PATCH", "/account", { disclaimerAcceptedAt: new Date().toISOString() });
    return this.addProfile({ name, kind: "self" });
  }

  addProfile(profile: ProfileCreate) {
    return this.send<Profile>("POST", "/profiles", profile);
  }

  addResults(profileId: string, rows: Omit<SavedRow, "id">[], documentId?: string) {
    const save = { profileId, documentId, rows: rows.map((row) => ({ id: randomUUID(), ...row })) };
    return this.send<{ results: Result[]; biomarkers: Biomarker[] }>("POST", "/results/save", save);
  }

  /** With the files at these paths, if any. */
  async addDocument(details: DocumentCreate, ...paths: string[]) {
    const document = await this.send<HealthDocument>("POST", "/documents", details);
    if (paths.length === 0) return document;
    const form = new FormData();
    for (const path of paths) form.append("files", new Blob([await readFile(path)]), basename(path));
    return this.send<HealthDocument>("POST", `/documents/${document.id}/files`, form);
  }

  /** Has the document read, and waits for the outcome. */
  async read(id: string) {
    await this.send("POST", `/documents/${id}/extract`, {});
    for (;;) {
      const document = await this.send<DocumentWithRows>("GET", `/documents/${id}`);
      if (!["queued", "processing"].includes(document.extractionStatus)) return document;
      await setTimeout(100);
    }
  }
}
