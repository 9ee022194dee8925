import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { TextField } from "@/components/ui/text-field";
import { useApp } from "@/hooks/use-app";
import { useBackButton } from "@/hooks/use-navigation";
import { redeemCode } from "@/lib/account/actions";
import { CODE_LENGTH, CODE_LIFE_MINUTES, EmailCode, type Me } from "@skyglint/api/account/account";

import { ResendButton } from "./resend-button";
import { StepHeading } from "./step-heading";
import { useFieldForm } from "./use-field-form";

interface CodeStepProps {
  email: string;
  onChangeAddress(): void;
  onDone(me: Me): void;
}

export function CodeStep({ email, onChangeAddress, onDone }: CodeStepProps): ReactNode {
  const app = useApp();
  const form = useFieldForm({
    schema: EmailCode,
    send: (code) => redeemCode(app, { email, code }),
    onSent: (me) => (me ? onDone(me) : onChangeAddress()),
  });
  useBackButton(onChangeAddress);

  // The field has no `maxLength`, which would cut a pasted "123 456" before it could be tidied.
  function enter(typed: string): void {
    const digits = typed.normalize("NFKC").replace(/\D/g, "");
    if (digits === form.text) return;
    form.change(digits);
    if (digits.length === CODE_LENGTH) form.submit(digits);
  }

  return (
    <>
      <StepHeading title="Check your email">
        Enter the six digits that we sent to <Text className="font-medium">{email}</Text>.
      </StepHeading>
      <View className="gap-3">
        <TextField
          autoFocus
          label="Code"
          hint={`It works for ${CODE_LIFE_MINUTES} minutes. If it has not come, look in your spam folder.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          inputClassName="min-h-14 text-center font-mono text-[28px] tracking-[8px]"
          value={form.text}
          error={form.error}
          onChangeText={enter}
        />
        <Button label="Continue" busy={form.busy} onPress={() => form.submit()} />
        <ResendButton email={email} onSent={() => form.change("")} />
        <TextButton label="Change address" onPress={onChangeAddress} />
      </View>
    </>
  );
}
