import type { Http } from "../api/client";

// What the sync engine needs of a device. The phone, the browser and the tests each bring their own.

export interface KeyValueStore {
  /** Every pair whose key starts with the prefix. */
  read(prefix: string): Promise<[key: string, value: string][]>;
  /** All or none. A null removes its key. */
  write(pairs: [key: string, value: string | null][]): Promise<void>;
  clear(prefix: string): Promise<void>;
}

/** One account's files, in a folder per document. A file is there whole or not at all. */
export interface FileStore {
  folders(): Promise<string[]>;
  names(folder: string): Promise<string[]>;
  copy(uri: string, folder: string, name: string): Promise<void>;
  download(http: Http, path: string, folder: string, name: string): Promise<void>;
  /** For a file that is only passed on, such as the export. Gives its uri. */
  downloadTemporary(http: Http, path: string, name: string): Promise<string>;
  /** Removes the copy that a picker left behind. */
  release(uri: string): void;
  describe(folder: string, name: string): Promise<{ uri: string; size: number }>;
  /** What a FormData takes to send the file. */
  formPart(folder: string, name: string): Promise<Blob>;
  remove(folder: string): Promise<void>;
  clear(): Promise<void>;
}

/** The other open copies of the app, which share its storage. */
export interface Tabs {
  /** Runs the task while no other holds the name, in this tab or another. */
  exclusively<Value>(name: string, task: () => Promise<Value>): Promise<Value>;
  /** Tells the others that what is stored under this prefix has changed. */
  announce(prefix: string): void;
  listen(listener: (prefix: string) => void): () => void;
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  size?: number;
}
