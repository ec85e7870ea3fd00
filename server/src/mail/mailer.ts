import type { CodeSent } from "@lab-tracker/core";
import { unavailable } from "../errors";
import type { Settings } from "../settings";

export interface Mailer {
  delivery: CodeSent["delivery"];
  sendCode(email: string, code: string, minutes: number): Promise<void>;
}

/** Without a mail server, the operator reads the code from the terminal. */
const terminal: Mailer = {
  delivery: "terminal",
  async sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

export async function openMailer({ smtpUrl, mailFrom }: Settings): Promise<Mailer> {
  if (!smtpUrl) return terminal;
  const { createTransport } = await import("nodemailer");
  const url = new URL(smtpUrl);
  const login = decodeURIComponent(url.username);
  const from = mailFrom ?? { name: "Lab Results", address: login.includes("@") ? login : `no-reply@${url.hostname}` };
  for (const limit of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(limit)) url.searchParams.set(limit, "10000");
  }
  const transport = createTransport(url.href);

  return {
    delivery: "mail",
    async sendCode(address, code, minutes) {
      const text = `Your sign-in code is ${code}.\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this message.\n`;
      await transport
        .sendMail({ from, to: { name: "", address }, subject: "Your Lab Results sign-in code", text })
        .catch((error) => Promise.reject(unavailable("mail server", error)));
    },
  };
}
