import { unlockSchema, type HealthDocument } from "@lab-tracker/core";
import { FormikProvider } from "formik";
import { Button, Card, FormRefusal, FormText, Text } from "@/components/ui";
import { useForm } from "@/hooks/use-form";
import { requestReading, unlockDocument } from "@/lib/actions";

export function PasswordForm({ document }: { document: HealthDocument }) {
  const isLab = document.type === "lab";
  const form = useForm({
    initialValues: { password: "" },
    validationSchema: unlockSchema,
    async save({ password }) {
      await unlockDocument(document.id, password);
      if (isLab) await requestReading(document.id);
    },
  });

  return (
    <FormikProvider value={form}>
      <Card className="gap-3">
        <Text variant="heading">This PDF has a password</Text>
        <Text variant="caption">
          Your server uses it once, to keep an unlocked copy beside the original. The password is not stored.
        </Text>
        <FormText
          name="password"
          label="PDF password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        {!form.errors.password && <FormRefusal />}
        <Button
          icon="lock-open-outline"
          label={isLab ? "Unlock and read" : "Unlock"}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
    </FormikProvider>
  );
}
