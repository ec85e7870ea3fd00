import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { Button, type ButtonProps } from "./button";
import { Notice } from "./notice";
import { Text } from "./text";

interface ConfirmDialogProps {
  title: string;
  message?: string;
  /** The answers other than cancelling. */
  actions: ButtonProps[];
  onCancel: () => void;
  cancelLabel?: string;
  /** Why the chosen answer failed. */
  error?: string;
  children?: ReactNode;
}

/** A question that must be answered, shown while it is mounted. `Alert` does nothing in a browser, and takes no field on Android. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, actions, onCancel, cancelLabel = "Cancel", error, children } = props;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          className="bg-scrim/70"
          contentContainerClassName="grow items-center justify-center px-gutter py-12"
          keyboardShouldPersistTaps="handled"
        >
          <View className="w-full max-w-sm gap-4 rounded-card border border-edge bg-card p-5">
            <View className="gap-2">
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              {message ? <Text tone="secondary">{message}</Text> : null}
            </View>
            {children}
            {error ? <Notice tone="danger" message={error} /> : null}
            <View className="gap-2">
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              <Button variant="plain" label={cancelLabel} onPress={onCancel} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
