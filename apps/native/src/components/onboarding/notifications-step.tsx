import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { usePushPermission } from "@/hooks/use-notifications";

import { PermissionStep } from "./permission-step";
import { ReminderPicture } from "./pictures/reminder-picture";

export function NotificationsStep({ onDone }: { onDone(): void }): ReactNode {
  const { request } = usePushPermission();
  const { mutate, isPending } = useMutation({ mutationFn: request, onSettled: onDone });
  return (
    <PermissionStep
      picture={<ReminderPicture />}
      title="Never miss a pass"
      text="Get a reminder before any pass that you pick. Sign in, and you can hear of launches and falling satellites too."
    >
      <Button label="Allow notifications" busy={isPending} onPress={() => mutate()} />
      <Button variant="plain" label="Not now" onPress={onDone} />
    </PermissionStep>
  );
}
