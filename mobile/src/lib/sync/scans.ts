import { Refusal, uploadRefusal, type HealthDocument } from "@lab-tracker/core";
import type { Sync } from "./engine";
import { describeDocumentWork, findUnsent, isUnsent, scanOf, type Command, type Entry } from "./entry";
import type { PickedFile } from "./ports";
import { commandEntry, newEntry, submitCommand } from "./submit";
import { FILES_LOCK } from "./tidy";

export interface Capture {
  profileId: string;
  files: PickedFile[];
  title?: string;
}

/** Keeps the files, then stores the draft document and its upload together. Gives the document's id. */
export async function capture(sync: Sync, { profileId, files, title }: Capture) {
  const id = sync.newId();
  await sync.exclusively(FILES_LOCK, async () => {
    const kept = await sync.files.keep(id, files);
    const sizeBytes = kept.reduce((sum, { size }) => sum + size, 0);
    const refusal = kept.length === 0 ? "Choose a file." : uploadRefusal({ sizeBytes, pageCount: kept.length });
    if (refusal) {
      await sync.fileStore.remove(id);
      throw new Refusal("invalid", refusal);
    }

    await sync.outbox.change((entries) => {
      const { entry, changes } = commandEntry(sync, entries, {
        name: "createDocument",
        input: { id, profileId, title },
      });
      const mimeType = kept[0]?.mimeType;
      const upload = newEntry(sync, [entry], {
        name: "upload",
        input: { id, files: kept.map(({ name }) => name) },
        ...describeDocumentWork("upload", changes.put?.documents?.[0] as HealthDocument),
        // Only the server counts a PDF's pages.
        documentFields: { mimeType, sizeBytes, pageCount: mimeType === "application/pdf" ? 0 : kept.length },
      });
      return { put: [entry, upload] };
    });
  });
  for (const { uri } of files) sync.fileStore.release(uri);
  sync.wake();
  return id;
}

/** Asks for the report to be read, once it is uploaded. A refused request is replaced. */
export async function queueReading(sync: Sync, id: string, locale: string) {
  await sync.outbox.change((entries) => {
    const document = sync.overlay.records.documents.find((each) => each.id === id);
    if (!document) throw new Refusal("not_found", "This document no longer exists.");
    const earlier = findUnsent(entries, "read", id);
    if (earlier?.state === "pending") return {};
    const entry = newEntry(sync, entries, {
      name: "read",
      input: { id, locale },
      ...describeDocumentWork("read", document),
    });
    return { put: [entry], remove: earlier ? [earlier] : [] };
  });
  sync.wake();
}

const stepsOf = (entries: Entry[], id: string) => entries.filter((entry) => isUnsent(entry) && scanOf(entry) === id);

/** Gives up a scan that the server would not take, with its draft. Results that were typed for it stay. */
export async function dropScan(sync: Sync, id: string) {
  await sync.outbox.change((entries) => ({
    remove: stepsOf(entries, id).filter(
      (entry) => entry.name !== "saveResults" || entry.failure?.code === "deleted" || !isShown(sync, entry),
    ),
  }));
  await submitCommand(sync, { name: "deleteDocument", input: { id, keepResults: true } });
}

const isShown = ({ overlay }: Sync, { profileIds }: Entry) =>
  overlay.records.profiles.some(({ id }) => profileIds.includes(id));

/** Captures a scan again under another profile, since its own profile or its draft was deleted on another device. */
export async function moveScan(sync: Sync, oldId: string, profileId: string) {
  const steps = stepsOf(sync.outbox.entries, oldId);
  const files = await sync.files.storedOriginals(oldId);
  const id = await capture(sync, { profileId, files, title: steps.find(({ name }) => name === "upload")?.title });

  for (const step of steps) {
    const command = repeatedFor(sync, step, id, profileId);
    if (command)
      await sync.outbox.change((entries) => ({ put: [commandEntry(sync, entries, command).entry], remove: [step] }));
    if (step.name === "read") await queueReading(sync, id, step.input.locale);
  }
  await sync.outbox.change((entries) => ({ remove: stepsOf(entries, oldId) }));
  sync.wake();
  return id;
}

function repeatedFor({ newId }: Sync, step: Entry, id: string, profileId: string): Command | undefined {
  if (step.name === "editDocument") return { name: step.name, input: { ...step.input, id } };
  if (step.name !== "saveResults") return undefined;
  // The old profile's biomarkers are gone, so the names decide.
  const rows = step.input.rows.map((row) => ({ ...row, id: newId(), biomarkerId: undefined }));
  return { name: step.name, input: { ...step.input, documentId: id, profileId, rows } };
}
