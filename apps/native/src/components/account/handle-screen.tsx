import IconAt from "@tabler/icons-react-native/IconAt";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/ui/form-screen";
import { useMe } from "@/hooks/use-account";
import { toast } from "@/lib/toast";

import { HandleForm } from "./handle-form";
import { PlayersOnly } from "./players-only";

function finish(): void {
  toast.success("Handle saved");
  router.back();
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
