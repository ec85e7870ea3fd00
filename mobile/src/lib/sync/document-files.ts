import type { HealthDocument } from "@lab-tracker/core";
import type { Http } from "../api/client";
import { filePath } from "../api/documents";
import { mimeTypeOf, originalIndex, originalName, pictureName } from "./file-names";
import type { FileStore, PickedFile } from "./ports";

/** The originals and page pictures on the device. Each is fetched once, since a key's bytes never change. */
export class DocumentFiles {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly pictured = new Set<string>();

  constructor(
    private readonly http: Http,
    private readonly store: FileStore,
  ) {}

  /** Copies picked files to lasting storage, and gives them as stored. */
  async keep(documentId: string, files: PickedFile[]) {
    for (const [index, { uri, mimeType }] of files.entries()) {
      await this.store.copy(uri, documentId, originalName(index, mimeType));
    }
    return this.storedOriginals(documentId);
  }

  async storedOriginals(documentId: string): Promise<Required<PickedFile>[]> {
    const names = (await this.store.names(documentId)).filter((name) => originalIndex(name) >= 0);
    names.sort((a, b) => originalIndex(a) - originalIndex(b));
    return Promise.all(
      names.map(async (name) => ({
        ...(await this.store.describe(documentId, name)),
        name,
        mimeType: mimeTypeOf(name),
      })),
    );
  }

  /** Fetches those that the device lacks. */
  async originals(document: HealthDocument) {
    for (const key of document.fileKeys) await this.uriOf(document, key);
    return this.storedOriginals(document.id);
  }

  async uriOf({ id, fileKeys, mimeType }: Pick<HealthDocument, "id" | "fileKeys" | "mimeType">, key: string) {
    const index = fileKeys.indexOf(key);
    const wanted = index < 0 ? pictureName(key) : originalName(index, mimeType);
    const stored = (await this.store.names(id)).find((name) =>
      index < 0 ? name === wanted : originalIndex(name) === index,
    );
    if (!stored) await this.download(key, id, wanted);
    return (await this.store.describe(id, stored ?? wanted)).uri;
  }

  /** A document that was captured or opened here gets all its page pictures, since not every device can show a PDF. */
  async completePictures(documents: HealthDocument[]) {
    const folders = new Set(await this.store.folders());
    for (const document of documents.filter(({ id }) => folders.has(id))) {
      const wanted = document.pages.filter(({ key }) => !this.pictured.has(key));
      const names = wanted.length > 0 ? await this.store.names(document.id) : [];
      for (const { key } of wanted) {
        if (!names.includes(pictureName(key))) await this.download(key, document.id, pictureName(key));
        this.pictured.add(key);
      }
    }
  }

  private download(key: string, folder: string, name: string) {
    const running =
      this.downloads.get(key) ??
      this.store.download(this.http, filePath(key), folder, name).finally(() => this.downloads.delete(key));
    this.downloads.set(key, running);
    return running;
  }
}
