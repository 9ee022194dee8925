import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useApp } from "@/hooks/use-app";
import { changeHandle } from "@/lib/account/actions";
import { Handle, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from "@skyglint/api/account/account";

import { StepHeading } from "./step-heading";
import { useFieldForm } from "./use-field-form";

interface HandleFormProps {
  initialHandle?: string;
  onSaved(): void;
  /** Shown under the button. */
  children?: ReactNode;
}

export function HandleForm({ initialHandle, onSaved, children }: HandleFormProps): ReactNode {
  const app = useApp();
  const form = useFieldForm({
    schema: Handle,
    initialText: initialHandle,
    send: (handle) => changeHandle(app, handle),
    onSent: onSaved,
  });

  return (
    <>
      <StepHeading title="Choose a handle">
        It is your name on the leaderboards, and how friends find you. You can change it at any
        time.
      </StepHeading>
      <View className="gap-3">
        <TextField
          autoFocus
          label="Handle"
          hint={`${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} letters, digits and underscores.`}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          value={form.text}
          error={form.error}
          onChangeText={form.change}
          onSubmitEditing={() => form.submit()}
        />
        <Button label="Save handle" busy={form.busy} onPress={() => form.submit()} />
        {children}
      </View>
    </>
  );
}
