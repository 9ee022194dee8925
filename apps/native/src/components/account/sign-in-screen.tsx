import IconUserCheck from "@tabler/icons-react-native/IconUserCheck";
import { useMutation } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button, TextButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMe, useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useForm } from "@/hooks/use-form";
import { useBackButton } from "@/hooks/use-navigation";
import { redeemCode, requestCode } from "@/lib/account/actions";
import { describeError } from "@/lib/api-error";
import { formatCountdown } from "@/lib/format";
import { toast } from "@/lib/toast";
import {
  CODE_LENGTH,
  CODE_LIFE_MINUTES,
  Email,
  EmailCode,
  type Me,
} from "@skyglint/api/account/account";
import { SECOND_MS } from "@skyglint/astro/time";

import { HandleForm, StepHeading } from "./handle-screen";

/** A new code cancels the previous one, which must first have time to arrive. */
const RESEND_WAIT_MS = 30 * SECOND_MS;

type Step = "address" | "code" | "handle" | "not-needed";

interface AddressStepProps {
  initialEmail: string;
  onDone(email: string): void;
}

function AddressStep({ initialEmail, onDone }: AddressStepProps): ReactNode {
  const { api } = useApp();
  const { user } = useSession();
  const form = useForm({
    initial: { email: initialEmail },
    schema: z.object({ email: Email }),
    send: ({ email }) => requestCode(api, email),
    onSuccess: ({ email }) => onDone(email),
  });

  function skipSending(): void {
    const values = form.validate();
    if (values) onDone(values.email);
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
          {...form.field("email")}
          onSubmitEditing={() => form.submit()}
        />
        <Button label="Send me a code" busy={form.busy} onPress={() => form.submit()} />
        <TextButton label="I already have a code" onPress={skipSending} />
      </View>
    </>
  );
}

function ResendButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { api, clock } = useApp();
  const [sentAtMs, setSentAtMs] = useState(clock.nowMs);
  const waitMs = RESEND_WAIT_MS - Math.max(0, useNow() - sentAtMs);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => requestCode(api, email),
    onSuccess() {
      setSentAtMs(clock.nowMs());
      toast.success("New code sent");
      onSent();
    },
  });

  if (waitMs > 0) {
    return (
      <View className="min-h-12 items-center justify-center">
        <Text variant="muted">
          Send a new code in <Text className="text-muted font-mono">{formatCountdown(waitMs)}</Text>
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        label="Send a new code"
        variant="secondary"
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && <Banner tone="danger" message={describeError(error)} />}
    </>
  );
}

interface CodeStepProps {
  email: string;
  onChangeAddress(): void;
  onDone(me: Me): void;
}

function CodeStep({ email, onChangeAddress, onDone }: CodeStepProps): ReactNode {
  const app = useApp();
  const form = useForm({
    initial: { code: "" },
    schema: z.object({ code: EmailCode }),
    send: ({ code }) => redeemCode(app, { email, code }),
    onSuccess: (_, me) => (me ? onDone(me) : onChangeAddress()),
  });
  useBackButton(onChangeAddress);

  // The field has no `maxLength`, which would cut a pasted "123 456" before its space was removed.
  function enter(typed: string): void {
    const code = typed.normalize("NFKC").replace(/\D/g, "");
    if (code === form.texts.code) return;
    form.change({ code });
    if (code.length === CODE_LENGTH) form.submit({ code });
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
          {...form.field("code")}
          onChangeText={enter}
        />
        <Button label="Continue" busy={form.busy} onPress={() => form.submit()} />
        <ResendButton email={email} onSent={() => form.change({ code: "" })} />
        <TextButton label="Change address" onPress={onChangeAddress} />
      </View>
    </>
  );
}

function finish(): void {
  toast.success("Signed in");
  router.back();
}

export function SignInScreen(): ReactNode {
  const { status, user } = useSession();
  const [step, setStep] = useState<Step>(status === "signed-in" ? "not-needed" : "address");
  const [email, setEmail] = useState(useMe().data?.email ?? "");

  function askForCode(address: string): void {
    setEmail(address);
    setStep("code");
  }

  return (
    <FormScreen>
      <Stack.Screen options={{ title: "Sign in" }} />
      {step === "address" && <AddressStep initialEmail={email} onDone={askForCode} />}
      {step === "code" && (
        <CodeStep
          email={email}
          onChangeAddress={() => setStep("address")}
          onDone={({ handleChosen }) => (handleChosen ? finish() : setStep("handle"))}
        />
      )}
      {step === "handle" && (
        <HandleForm onSaved={finish}>
          <TextButton label={`Keep ${user?.handle} for now`} onPress={finish} />
        </HandleForm>
      )}
      {step === "not-needed" && (
        <EmptyState
          icon={IconUserCheck}
          title="You are signed in"
          message="To use another account, sign out from Profile first."
          action={{ label: "Done", onPress: router.back }}
        />
      )}
    </FormScreen>
  );
}
