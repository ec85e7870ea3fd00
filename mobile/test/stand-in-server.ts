// A server in memory for one account, built on core's commands. It shows how the screens take success, refusal and
// failure. Whether the requests are right is shown by e2e/, against the real server.
import { randomUUID } from "node:crypto";
import { applyChanges, COLLECTIONS, Refusal, runCommand, type ReadRow, type Records } from "@lab-tracker/core";
import { AxiosError } from "axios";
import { File } from "expo-file-system";
import { networkListeners } from "./phone";

export const SERVER_URL = "https://labs.example.org";

const ACTIONS = {
  discard: "discardReview",
  move: "moveDocument",
  merge: "mergeBiomarkers",
  complete: "completeReminder",
  reopen: "reopenReminder",
};
const VERBS = { post: "create", patch: "edit", delete: "delete" };
const STATUSES = { not_found: 404, conflict: 409, invalid: 422 };

export const readRow = (rawName: string, value: number, unit: string, refLow: number, refHigh: number): ReadRow => ({
  ...{ page: 1, box: { x: 0.1, y: 0.2, width: 0.8, height: 0.03 }, rawName, value, valueText: null, unit },
  ...{ refLow, refHigh, rangeText: `${refLow}-${refHigh}`, flag: null, specimen: "blood", testDate: null, doubts: [] },
});

const refusal = (status: number, code: string, message: string, fields?: object) => ({
  status,
  data: { code, message, fields },
});

class StandInServer {
  records: Records = { profiles: [], documents: [], biomarkers: [], results: [], reminders: [] };
  user = {
    id: randomUUID(),
    email: "alex@example.org",
    createdAt: new Date().toISOString(),
    disclaimerAcceptedAt: null,
  };
  token = randomUUID();
  /** Every request that arrived, as "POST /profiles". */
  requests: string[] = [];
  /** The parts of each upload. */
  uploads: { uri: string; name: string; type: string }[][] = [];
  /** What a reading finds. With none it fails. */
  rows = [
    readRow("Glucose", 108, "mg/dL", 70, 99),
    readRow("Hemoglobin A1c", 5.8, "%", 4, 5.6),
    readRow("Ferritin", 24, "ng/mL", 15, 150),
  ];
  readingsLeft = 5;
  private isOnline = true;
  private deleted = new Set<string>();
  private rowsByDocument = new Map<string, object[]>();
  private refusals: [RegExp, ReturnType<typeof refusal>][] = [];

  reset() {
    Object.assign(this, new StandInServer());
  }

  /** Switches the phone's network. */
  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of networkListeners) listener();
  }

  /** Refuses the next request that matches, such as /^PATCH \/results/. */
  refuseNext(request: RegExp, status: number, message: string, code = "invalid") {
    this.refusals.push([request, refusal(status, code, message)]);
  }

  /** Writes as another device would. A create may leave its id out, and gives it back. */
  run(name, input): string {
    const id = input.id ?? randomUUID();
    const context = { now: new Date().toISOString(), wasDeleted: (each) => this.deleted.has(each) };
    const changes = runCommand(
      name,
      this.records,
      { ownerId: name === "createProfile" ? this.user.id : undefined, ...input, id },
      context,
    );
    for (const removed of Object.values(changes.remove ?? {}).flat()) this.deleted.add(removed);
    this.records = applyChanges(this.records, changes);
    return id;
  }

  /** Accepts the notice and gives the id of a first profile. */
  onboard(name = "Alex") {
    this.user.disclaimerAcceptedAt = new Date().toISOString();
    return this.run("createProfile", { name, kind: "self" });
  }

  patchDocument(id: string, fields: object) {
    const document = { ...this.records.documents.find((each) => each.id === id), ...fields };
    this.records = applyChanges(this.records, { put: { documents: [document] } });
    return document;
  }

  signedIn() {
    return { token: this.token, user: this.user, firstVisit: !this.user.disclaimerAcceptedAt, instanceId: "stand-in" };
  }

  /** Takes the place of axios's XMLHttpRequest, which jest-expo lacks. */
  adapter = async (config) => {
    if (!server.isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const { status, data } = server.answer(
      config.method,
      config.url,
      config.headers.Authorization,
      body,
      config.params,
    );
    const response = { status, data: data === undefined ? "" : JSON.stringify(data), headers: {}, config };
    if (status >= 400) throw new AxiosError("Refused", AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  };

  /** Takes the place of File.downloadFileAsync, and fails in its words. */
  download = async (url: string, target: File, { headers }) => {
    if (!server.isOnline) throw new Error("Unable to download a file: The Internet connection appears to be offline.");
    const { status, data } = server.answer("get", url.replace(`${SERVER_URL}/api`, ""), headers.Authorization);
    if (status >= 400) throw new Error(`Unable to download a file: response has status: ${status}`);
    target.write(data);
    return target;
  };

  private answer(method: string, path: string, authorization: string, body = {}, params = {}) {
    const request = `${method.toUpperCase()} ${path}`;
    this.requests.push(request);
    const planned = this.refusals.findIndex(([pattern]) => pattern.test(request));
    if (planned >= 0) return this.refusals.splice(planned, 1)[0][1];

    if (path === "/auth/code") return { status: 200, data: { delivery: "mail" } };
    if (path === "/auth/verify") {
      const message = "This code is wrong.";
      return body.code === "123456"
        ? { status: 200, data: this.signedIn() }
        : refusal(422, "wrong_code", message, { code: message });
    }
    if (authorization !== `Bearer ${this.token}`) return refusal(401, "unauthorized", "Sign in again.");
    const [, resource, id, action] = path.split("/");
    if (method !== "get" && (this.deleted.has(id) || this.deleted.has(body.profileId))) {
      return refusal(410, "deleted", "This was deleted.");
    }
    if (action === "extract" && this.readingsLeft === 0)
      return refusal(402, "quota_reached", "This month's 5 readings are used.");
    try {
      const data = this.route(method, resource, id, action, body, params);
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (error instanceof Refusal) return refusal(STATUSES[error.code], error.code, error.message, error.fields);
      throw error;
    }
  }

  private route(method, resource, id, action, body, params) {
    if (resource === "files" || resource === "export") return `the bytes of ${id ?? resource}`;
    if (resource === "account" && method !== "delete")
      return { ...Object.assign(this.user, body), subscription: this.subscription() };
    if (resource === "samples") return [];
    if (!COLLECTIONS.includes(resource)) return undefined;
    if (method === "get" && id) return this.document(id);
    if (method === "get") return this.records[resource].filter((each) => each.profileId === params.profileId);
    if (action === "files") return this.upload(id, body);
    if (action === "unlock") return this.patchDocument(id, { locked: false });
    if (action === "extract") return this.startReading(id);

    const noun = resource[0].toUpperCase() + resource.slice(1, -1);
    if (id === "save") this.run("saveResults", body);
    else if (method === "delete") this.run(`delete${noun}`, { id, keepResults: params.results !== "delete" });
    else this.run(ACTIONS[action] ?? VERBS[method] + noun, { id, ...body });
    return undefined;
  }

  private subscription() {
    const used = { extractionsThisMonth: 5 - this.readingsLeft, extractionsLeft: this.readingsLeft };
    return { userId: this.user.id, plan: "free", ...used, periodStart: "2026-03-01", resetsOn: "2026-04-01" };
  }

  private upload(id: string, form) {
    const parts = form.getAll("files");
    this.uploads.push(parts);
    return this.patchDocument(id, {
      fileKeys: parts.map(() => randomUUID()),
      mimeType: parts[0].type,
      pageCount: parts.length,
      sizeBytes: parts.reduce((sum, { uri }) => sum + new File(uri).size, 0),
      pages: parts.map(() => ({ key: randomUUID(), width: 1240, height: 1754 })),
    });
  }

  private startReading(id: string) {
    const rows = this.rows.map((row) => ({
      ...row,
      id: randomUUID(),
      documentId: id,
      matchedBiomarkerId: null,
      include: true,
    }));
    setTimeout(() => {
      if (!this.records.documents.some((each) => each.id === id)) return;
      this.rowsByDocument.set(id, rows);
      if (rows.length > 0) this.readingsLeft -= 1;
      const failure = { extractionStatus: "failed", extractionError: "No results were found." };
      this.patchDocument(id, rows.length > 0 ? { extractionStatus: "review", pagesRead: 1 } : failure);
    }, 50);
    return this.patchDocument(id, { extractionStatus: "processing", extractionError: null });
  }

  private document(id: string) {
    const document = this.records.documents.find((each) => each.id === id);
    if (!document) throw new Refusal("not_found", "This document does not exist.");
    return { ...document, rows: this.rowsByDocument.get(id) ?? [] };
  }
}

export const server = new StandInServer();
