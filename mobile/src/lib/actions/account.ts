import { lightFormat } from "date-fns/lightFormat";
import { EXPORT_PATH, patchAccount, removeAccount } from "@/lib/api/account";
import { postCodeRequest, postSignOut, postVerification } from "@/lib/api/auth";
import { createHttp } from "@/lib/api/client";
import { beginSession, currentSync, endSession } from "@/lib/session/store";
import type { PickedFile } from "@/lib/sync/ports";

export const requestCode = (serverUrl: string, email: string) => postCodeRequest(createHttp(serverUrl), email);

export async function signIn(serverUrl: string, email: string, code: string) {
  await beginSession(serverUrl, await postVerification(createHttp(serverUrl), email, code));
}

/** Clears the device, unsent work included. Without a connection the server's session is left to expire. */
export async function signOut({ everywhere = false } = {}) {
  const sync = currentSync();
  await postSignOut(sync.http, everywhere).catch((error: unknown) => {
    if (everywhere) throw error;
  });
  await endSession(sync, "signedOut");
}

export async function acceptDisclaimer() {
  const { http, cache } = currentSync();
  await patchAccount(http, { disclaimerAcceptedAt: new Date().toISOString() });
  await cache.refetch(cache.account);
}

export async function deleteAccount() {
  const sync = currentSync();
  await removeAccount(sync.http);
  await endSession(sync, "signedOut");
}

export async function downloadExport(): Promise<PickedFile> {
  const { http, fileStore } = currentSync();
  const name = `lab-results-${lightFormat(new Date(), "yyyy-MM-dd")}.zip`;
  return { uri: await fileStore.downloadTemporary(http, EXPORT_PATH, name), name, mimeType: "application/zip" };
}
