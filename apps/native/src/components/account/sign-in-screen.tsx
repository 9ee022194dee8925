import IconUserCheck from "@tabler/icons-react-native/IconUserCheck";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { FormScreen } from "@/components/ui/form-screen";
import { TextButton } from "@/components/ui/text-button";
import { useMe, useSession } from "@/hooks/use-account";
import { toast } from "@/lib/toast";

import { AddressStep } from "./address-step";
import { CodeStep } from "./code-step";
import { HandleForm } from "./handle-form";

type Step = "address" | "code" | "handle" | "not-needed";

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
