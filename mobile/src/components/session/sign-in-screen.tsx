import { FormikProvider } from "formik";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { Button, FormRefusal, FormText, Notice, RoundIcon, ScreenFrame, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";
import { useSignIn } from "@/hooks/use-sign-in";

const WHERE_THE_CODE_IS = {
  mail: "We sent a six-digit code to this address. It works for 10 minutes.",
  terminal: "This server sends no mail. The code is printed in the terminal where it runs.",
  demo: "This is the demo. The code is 123456.",
};

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false } as const;

export function SignInScreen() {
  const { serverUrl, expiredEmail } = useSession();
  const { form, sent, startOver, resend } = useSignIn();
  const [showsServer, setShowsServer] = useState(serverUrl === "");
  const [wasResent, setWasResent] = useState(false);
  const resending = useAction(async () => {
    setWasResent(false);
    await resend();
    setWasResent(true);
  });
  const submit = () => void form.submitForm();

  return (
    <ScreenFrame>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center px-gutter py-8">
        <FormikProvider value={form}>
          <View className="w-full max-w-sm gap-4 self-center">
            <View className="items-center gap-2 pb-4">
              <RoundIcon name="pulse-outline" size={34} />
              <Text variant="title" role="heading" className="pt-2">
                Lab Results
              </Text>
              <Text tone="secondary" className="text-center">
                Scan a report, check its rows, and follow each test over time.
              </Text>
            </View>

            {expiredEmail && !sent ? (
              <Notice message="Your session has ended. Sign in again, and any unsent work is sent." />
            ) : null}
            {showsServer && !sent && (
              <FormText
                name="server"
                label="Server address"
                placeholder="labs.example.org"
                inputMode="url"
                onSubmitEditing={submit}
                {...AS_TYPED}
              />
            )}
            <FormText
              name="email"
              label="E-mail"
              placeholder="you@example.org"
              inputMode="email"
              autoComplete="email"
              returnKeyType="send"
              readOnly={sent !== undefined}
              onSubmitEditing={submit}
              {...AS_TYPED}
            />
            {sent && (
              <FormText
                name="code"
                label="Code"
                hint={WHERE_THE_CODE_IS[sent.delivery]}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                onSubmitEditing={submit}
              />
            )}
            {form.status === form.errors.code || form.status === form.errors.email ? null : <FormRefusal />}
            {sent && resending.error ? <Notice tone="danger" message={resending.error} /> : null}
            {sent && wasResent && <Notice message="A new code is on its way. Use the newest one." />}

            <Button label={sent ? "Sign in" : "Send code"} busy={form.isSubmitting} onPress={submit} />
            {sent ? (
              <View className="flex-row flex-wrap justify-between">
                <Button variant="plain" size="small" label="Change e-mail" onPress={startOver} />
                <Button variant="plain" size="small" label="Send again" busy={resending.busy} onPress={resending.run} />
              </View>
            ) : (
              !showsServer && (
                <Button
                  variant="plain"
                  size="small"
                  icon="server-outline"
                  label={`Server: ${serverUrl.replace(/^https?:\/\//, "")}`}
                  onPress={() => setShowsServer(true)}
                />
              )
            )}
          </View>
        </FormikProvider>
      </ScrollView>
    </ScreenFrame>
  );
}
