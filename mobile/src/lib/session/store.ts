import type { SignedIn, User } from "@lab-tracker/core";
import { createStore } from "zustand/vanilla";
import { createHttp } from "@/lib/api/client";
import { failureOf } from "@/lib/api/errors";
import { createFileStore } from "@/lib/device/files";
import { newId } from "@/lib/device/ids";
import { onChanceToSync } from "@/lib/device/network";
import { defaultServerUrl } from "@/lib/device/server-address";
import { storage } from "@/lib/device/storage";
import { tabs } from "@/lib/device/tabs";
import { readToken, removeToken, writeToken } from "@/lib/device/token";
import { Sync } from "@/lib/sync/engine";
import { Shelf } from "@/lib/sync/shelf";
import { createQueue } from "@/lib/sync/turns";

/** Kept apart from the token, since iOS's keychain outlives the app: a fresh install starts signed out. */
interface StoredSession {
  serverUrl: string;
  account?: { scope: string; user: User };
  /** Whose session the server ended. */
  expiredEmail?: string;
}

interface SessionState extends StoredSession {
  status: "loading" | "signedOut" | "signedIn";
  sync?: Sync;
  /** New whenever `sync` is, so that screens can be mounted anew with it. */
  sessionId?: string;
  /** Why the device's storage could not be opened. */
  failure?: string;
}

export const session = createStore<SessionState>(() => ({ status: "loading", serverUrl: defaultServerUrl }));

const SESSION = "session";
const shelf = new Shelf(storage, tabs, "device/");
const inTurn = createQueue();

export function currentSync() {
  const { sync } = session.getState();
  if (!sync) throw new Error("You are signed out.");
  return sync;
}

/** Makes the running app follow what is stored. */
async function follow() {
  const stored = (await shelf.get<StoredSession>(SESSION)) ?? { serverUrl: defaultServerUrl };
  const { account, serverUrl } = stored;
  const token = account && (await readToken(account.scope));
  session.getState().sync?.close();
  if (!account || !token) return session.setState({ ...stored, status: "signedOut", account: undefined }, true);

  const sync: Sync = new Sync({
    scope: account.scope,
    http: createHttp(serverUrl, token),
    store: storage,
    fileStore: createFileStore(account.scope),
    tabs,
    newId,
    onUnauthorized: () => void endSession(sync, "expired"),
  });
  await sync.load();
  session.setState({ ...stored, status: "signedIn", sync, sessionId: newId() }, true);
  sync.wake();
}

export const restoreSession = () =>
  inTurn(follow).catch((error: unknown) => session.setState({ failure: failureOf(error).message }));

/** Restores the session, and keeps it in step with other tabs and the network. Gives a function that stops it. */
export function runSession() {
  void restoreSession();
  const stops = [shelf.listen(restoreSession), onChanceToSync(() => void session.getState().sync?.refresh())];
  return () => {
    for (const stop of stops) stop();
    session.getState().sync?.close();
    session.setState(session.getInitialState(), true);
  };
}

export const beginSession = (serverUrl: string, { token, user, instanceId }: SignedIn) =>
  inTurn(async () => {
    const scope = `${instanceId}.${user.id}`;
    await writeToken(scope, token);
    await shelf.set(SESSION, { serverUrl, account: { scope, user } } satisfies StoredSession);
    await follow();
  });

/** Signing out clears the device. A session that expired leaves its unsent work for the same account's next one. */
export const endSession = (sync: Sync, reason: "signedOut" | "expired") =>
  inTurn(async () => {
    const { serverUrl, account, sync: running } = session.getState();
    const isRunning = running === sync && account !== undefined;
    if (reason === "signedOut") await sync.erase();
    else if (isRunning) await sync.eraseAllButUnsent();
    if (!isRunning) return;

    const expiredEmail = reason === "expired" ? account.user.email : undefined;
    await removeToken(account.scope);
    await shelf.set(SESSION, { serverUrl, expiredEmail } satisfies StoredSession);
    await follow();
  });
