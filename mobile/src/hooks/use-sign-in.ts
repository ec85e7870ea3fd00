import { codeRequestSchema, verificationSchema, type CodeSent } from "@lab-tracker/core";
import { useState } from "react";
import { useForm } from "@/hooks/use-form";
import { useSession } from "@/hooks/use-session";
import { requestCode, signIn } from "@/lib/actions";
import { leaveFor } from "@/lib/device/server-address";
import { parseServerUrl } from "@/lib/session/server-url";

interface SentCode extends CodeSent {
  serverUrl: string;
  email: string;
}

/** One form in two steps: it asks for a code, then verifies it. */
export function useSignIn() {
  const session = useSession();
  const [sent, setSent] = useState<SentCode>();

  async function send(serverUrl: string, email: string) {
    if (leaveFor(serverUrl)) return;
    setSent({ ...(await requestCode(serverUrl, email)), serverUrl, email });
  }

  const form = useForm({
    initialValues: { server: session.serverUrl, email: session.expiredEmail ?? "", code: "" },
    validationSchema: sent ? verificationSchema : codeRequestSchema,
    validate: ({ server }) =>
      parseServerUrl(server) ? {} : { server: "Enter your server's address, such as labs.example.org." },
    async save({ server, email, code }) {
      if (sent) return signIn(sent.serverUrl, sent.email, verificationSchema.cast({ code }, { assert: false }).code);
      await send(parseServerUrl(server) ?? "", codeRequestSchema.cast({ email }).email);
      // The code's field is new, and has not been left empty yet.
      await form.setTouched({}, false);
    },
  });

  function startOver() {
    setSent(undefined);
    form.resetForm({ values: { ...form.values, code: "" } });
  }

  return { form, sent, startOver, resend: async () => sent && send(sent.serverUrl, sent.email) };
}
