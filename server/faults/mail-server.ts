import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** Takes mail on loopback, and keeps the last code that each address was sent. */
export async function startMailServer() {
  const codes = new Map<string, string | undefined>();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, accept) {
      const code = /code is (\d{6})/.exec(await text(stream))?.[1];
      for (const { address } of envelope.rcptTo) codes.set(address, code);
      accept();
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return { codes, url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, close: () => server.close() };
}
