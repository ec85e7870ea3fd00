import type { Readable } from "node:stream";
import type { Settings } from "../settings";
import { openDiskStore } from "./disk-store";

/** Bytes by key. It knows nothing of accounts: the `files` table says whose they are. */
export interface FileStore {
  /** Resolves once the bytes would outlast a power cut. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  open(key: string): Promise<Readable>;
  /** A key that is not there is no error. */
  remove(key: string): Promise<void>;
  /** Rejects if the store cannot take a file now. */
  check(): Promise<void>;
}

export async function openStore({ s3, dataDir }: Settings): Promise<FileStore> {
  return s3 ? (await import("./s3-store")).openS3Store(s3) : openDiskStore(dataDir);
}
