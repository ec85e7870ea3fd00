import { FormikProvider, type FormikValues } from "formik";
import { useState, type ReactNode } from "react";
import { Button, FormRefusal, LeaveGuard, Screen, Text } from "@/components/ui";
import type { useForm } from "@/hooks/use-form";

interface FormScreenProps<Values extends FormikValues> {
  title: string;
  caption?: string;
  form: ReturnType<typeof useForm<Values>>;
  children: ReactNode;
  /** A choice that must be seen before saving. */
  beforeSave?: ReactNode;
  /** A button under the fields, and the question that it opens. */
  deletion?: { label: string; dialog: (cancel: () => void) => ReactNode };
}

/** A form with Save in view, which asks before it lets go of unsaved changes. */
export function FormScreen<Values extends FormikValues>({
  form,
  beforeSave,
  deletion,
  children,
  ...header
}: FormScreenProps<Values>) {
  const [deleting, setDeleting] = useState(false);
  const busy = form.isSubmitting || form.saved;
  return (
    <FormikProvider value={form}>
      <Screen
        {...header}
        footer={
          <>
            <FormRefusal />
            {/* The field at fault may have scrolled out of view. */}
            {form.submitCount > 0 && !form.isValid && !form.status && (
              <Text variant="caption" tone="danger" className="text-center">
                Not saved yet. Check the fields marked above.
              </Text>
            )}
            {beforeSave}
            <Button label="Save" busy={busy} onPress={form.handleSubmit} />
          </>
        }
      >
        {children}
        {deletion && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={deletion.label}
            className="mt-4"
            onPress={() => setDeleting(true)}
          />
        )}
      </Screen>
      {deleting && deletion?.dialog(() => setDeleting(false))}
      <LeaveGuard unsaved={form.dirty && !busy && !deleting} />
    </FormikProvider>
  );
}
