export const defaultServerUrl = window.location.origin;

/** Each server serves its own web app, and answers no other's, so another address is opened as a page. */
export function leaveFor(serverUrl: string) {
  if (serverUrl === defaultServerUrl) return false;
  window.location.assign(serverUrl);
  return true;
}
