/** Browsers offer service workers only over HTTPS and on localhost. Elsewhere the page needs the server to open. */
export function prepareOfflineStart() {
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
}
