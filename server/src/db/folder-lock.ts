import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { OperatorError } from "../operator-error";

export class FolderInUse extends OperatorError {}

/** Two processes on one embedded database lose commits. The system frees this lock if its holder dies. */
export function lockFolder(dataDir: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(dataDir, "lock"), "a", 0o600);
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUse(`Another server is using ${dataDir}. Stop it, or give this one a folder of its own.`);
}
