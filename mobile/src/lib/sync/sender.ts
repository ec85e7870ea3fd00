import { EDIT_AGE_HEADER, ENTRY_ID_HEADER, type CommandName, type HealthDocument } from "@lab-tracker/core";
import { postExtraction, postFiles } from "../api/documents";
import { ApiError, failureOf } from "../api/errors";
import { requestOf } from "../api/writes";
import type { Sync } from "./engine";
import { findUnsent, isCommand, readyEntries, scanOf, subjectOf, withDependents, type Entry } from "./entry";
import { coalesce } from "./turns";

/** An entry that crashes the server this often is set aside, so that it does not hold up the rest. */
const MAX_CRASHES = 4;

const isRefusal = ({ status }: ApiError) => status >= 400 && status < 500 && ![401, 408, 429].includes(status);
const isDeletion = ({ name }: Entry) => name.startsWith("delete");

/** Sends the outbox in order. Uploads have a lane of their own, so that a large one delays no edit. */
export class Sender {
  private readonly crashes = new Map<string, number>();
  private readonly lanes = [
    this.lane("uploads", ({ name }) => name === "upload"),
    this.lane("edits", ({ name }) => name !== "upload"),
  ];

  constructor(private readonly sync: Sync) {}

  /** Resolves when nothing more can be sent. Rejects when the server should be tried later. */
  async drain() {
    const lanes = await Promise.allSettled(this.lanes.map((drain) => drain().finally(this.sync.retire)));
    for (const lane of lanes) if (lane.status === "rejected") throw lane.reason;
  }

  private lane(name: string, takes: (entry: Entry) => boolean) {
    const next = () => (this.sync.isClosed ? undefined : readyEntries(this.sync.outbox.entries).find(takes));
    return coalesce(async () => {
      if (!next()) return;
      await this.sync.exclusively(name, async () => {
        await this.sync.outbox.load();
        for (let entry = next(); entry; entry = next()) {
          await this.send(entry);
          // The other lane may have waited for this entry.
          if (entry.name === "createDocument" || entry.name === "upload") this.sync.wake();
        }
      });
    });
  }

  private async send(entry: Entry) {
    const startedAt = Date.now();
    let verdict: Partial<Entry> | undefined;
    let trouble: unknown;
    try {
      verdict = { state: "accepted", ...(await this.request(entry)) };
    } catch (error) {
      verdict = this.verdictOn(entry, error);
      trouble = error;
    }

    await this.sync.outbox.change((entries) => {
      if (!entries.some(({ id }) => id === entry.id)) return {};
      const judged = !verdict ? [] : verdict.state === "void" ? withDependents(entries, entry) : [entry];
      const outcome =
        verdict?.state === "accepted" && isCommand(entry) ? this.sync.overlay.changesOf(entry) : undefined;
      const later = keepLaterEditsLater(entries, entry, Date.now() - startedAt).filter(
        (each) => !judged.some(({ id }) => id === each.id),
      );
      return { put: [...later, ...judged.map((each) => ({ ...each, ...verdict, outcome }) as Entry)] };
    });
    if (!verdict) throw trouble;
  }

  /** What a failed request means for its entry. Undefined leaves it pending. */
  private verdictOn(entry: Entry, error: unknown): Partial<Entry> | undefined {
    const failure = failureOf(error);
    if (!(error instanceof ApiError)) return { state: "refused", failure };
    if (error.status === 500) {
      this.crashes.set(entry.id, (this.crashes.get(entry.id) ?? 0) + 1);
      return (this.crashes.get(entry.id) ?? 0) >= MAX_CRASHES ? { state: "refused", failure } : undefined;
    }
    if (!isRefusal(error)) return undefined;
    if (isDeletion(entry) && [404, 410].includes(error.status)) return { state: "accepted" };
    // A deletion beats any write, but this device may hold the only copy of a scan.
    const isUnsentScan = findUnsent(this.sync.outbox.entries, "upload", scanOf(entry)) !== undefined;
    return { state: error.status === 410 && !isUnsentScan ? "void" : "refused", failure };
  }

  private async request(entry: Entry): Promise<{ documentFields?: Partial<HealthDocument> }> {
    const { http } = this.sync;
    if (entry.name === "upload") {
      const { fileKeys, mimeType, pageCount, sizeBytes, contentHash, locked } = await this.upload(entry.input);
      return { documentFields: { fileKeys, mimeType, pageCount, sizeBytes, contentHash, locked } };
    }
    if (entry.name === "read") {
      const { extractionStatus, extractionError } = await postExtraction(http, entry.input.id, entry.input.locale);
      return { documentFields: { extractionStatus, extractionError } };
    }
    const { affects, ...request } = requestOf<CommandName>(entry.name, entry.input);
    const headers = { [ENTRY_ID_HEADER]: entry.id, [EDIT_AGE_HEADER]: Math.max(0, Date.now() - entry.editedAt) };
    await http.request({ ...request, headers });
    return {};
  }

  private async upload({ id, files }: { id: string; files: string[] }) {
    const { http, state, fileStore } = this.sync;
    const parts = await Promise.all(files.map((name) => fileStore.formPart(id, name)));
    state.setState({ upload: { documentId: id, progress: 0 } });
    try {
      return await postFiles(http, id, parts, (progress) => {
        if (state.getState().upload?.documentId === id) state.setState({ upload: { documentId: id, progress } });
      });
    } finally {
      state.setState({ upload: undefined });
    }
  }
}

/**
 * The server dates an edit by its age on arrival, which is late by the time that the request was under way. Later edits
 * of the same record are dated at least as late, or a slow request would beat the correction that followed it.
 */
function keepLaterEditsLater(entries: Entry[], sent: Entry, elapsed: number) {
  const editedAt = Math.min(sent.editedAt + elapsed + 1, Date.now());
  const subject = subjectOf(sent);
  if (!subject || !isCommand(sent)) return [];
  return entries
    .filter((entry) => entry.state === "pending" && entry.order > sent.order && entry.editedAt < editedAt)
    .filter((entry) => subjectOf(entry) === subject)
    .map((entry) => ({ ...entry, editedAt }));
}
