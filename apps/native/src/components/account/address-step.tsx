import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextButton } from "@/components/ui/text-button";
import { TextField } from "@/components/ui/text-field";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { requestCode } from "@/lib/account/actions";
import { Email } from "@skyglint/api/account/account";

import { StepHeading } from "./step-heading";
import { useFieldForm } from "./use-field-form";

interface AddressStepProps {
  initialEmail: string;
  onDone(email: string): void;
}

export function AddressStep({ initialEmail, onDone }: AddressStepProps): ReactNode {
  const { api } = useApp();
  const { user } = useSession();
  const form = useFieldForm({
    schema: Email,
    initialText: initialEmail,
    send: (email) => requestCode(api, email),
    onSent: (_, email) => onDone(email),
  });

  function skipSending(): void {
    const email = form.validate();
    if (email) onDone(email);
  }

  return (
    <>
      {user ? (
        <StepHeading title="Welcome back">
          Your session as {user.handle} has ended. Unless the account was deleted, the same address
          takes you back to it.
        </StepHeading>
      ) : (
        <StepHeading title="What is your email?">
          We will send you a code, so there is no password. If you are new, this opens your free
          account.
        </StepHeading>
      )}
      <View className="gap-3">
        <TextField
          autoFocus
          label="Email address"
          hint="Other players never see it."
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="send"
          submitBehavior="submit"
          value={form.text}
          error={form.error}
          onChangeText={form.change}
          onSubmitEditing={() => form.submit()}
        />
        <Button label="Send me a code" busy={form.busy} onPress={() => form.submit()} />
        <TextButton label="I already have a code" onPress={skipSending} />
      </View>
    </>
  );
}
