const HOME_HOST = /^(localhost|[\d.]+|\[[\da-f:]+\]|[^.:/]+|[^:/]+\.local)(:\d+)?(\/|$)/i;

/** A typed address as the server's origin, or undefined when it is none. Names on a home network default to plain HTTP. */
export function parseServerUrl(typed: string) {
  const text = typed.trim();
  const address = text.includes("://") ? text : `${HOME_HOST.test(text) ? "http" : "https"}://${text}`;
  try {
    const { protocol, host } = new URL(address);
    return /^https?:$/.test(protocol) && !/\s/.test(text) ? `${protocol}//${host}` : undefined;
  } catch {
    return undefined;
  }
}
