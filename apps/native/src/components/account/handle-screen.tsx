import IconAt from "@tabler/icons-react-native/IconAt";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { useForm } from "@/hooks/use-form";
import { changeHandle } from "@/lib/account/actions";
import { toast } from "@/lib/toast";
import { Handle, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from "@skyglint/api/account/account";

import { PlayersOnly } from "./players-only";

function finish(): void {
  toast.success("Handle saved");
  router.back();
}

export function StepHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  useAnnouncement(title);
  return (
    <View className="gap-2">
      <Text variant="figure" role="heading">
        {title}
      </Text>
      <Text variant="muted">{children}</Text>
    </View>
  );
}

interface HandleFormProps {
  initialHandle?: string;
  onSaved(): void;
  /** Shown under the button. */
  children?: ReactNode;
}

export function HandleForm({ initialHandle = "", onSaved, children }: HandleFormProps): ReactNode {
  const app = useApp();
  const form = useForm({
    initial: { handle: initialHandle },
    schema: z.object({ handle: Handle }),
    send: ({ handle }) => changeHandle(app, handle),
    onSuccess: onSaved,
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
          {...form.field("handle")}
          onSubmitEditing={() => form.submit()}
        />
        <Button label="Save handle" busy={form.busy} onPress={() => form.submit()} />
        {children}
      </View>
    </>
  );
}

export function HandleScreen(): ReactNode {
  const me = useMe().data;
  return (
    <>
      <Stack.Screen options={{ title: "Handle" }} />
      <PlayersOnly
        icon={IconAt}
        title="Sign in to choose a handle"
        message="It is your name on the leaderboards."
      >
        <FormScreen>
          <HandleForm initialHandle={me?.handleChosen ? me.handle : ""} onSaved={finish} />
        </FormScreen>
      </PlayersOnly>
    </>
  );
}
