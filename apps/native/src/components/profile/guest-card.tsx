import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import IconUser from "@tabler/icons-react-native/IconUser";
import type { ReactNode } from "react";

import { SIGN_IN } from "@/components/account/players-only";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { useHasMotion } from "@/hooks/use-sky";

const TO_PLAY = {
  icon: IconFocus2,
  title: "Aim at satellites, win points",
  message:
    "A free account lets you play SatSpot, race friends, get alerts and keep your favourites on every phone.",
};

const TO_SYNC = {
  icon: IconUser,
  title: "Make Skyglint yours",
  message:
    "A free account lets you get alerts, follow friends and keep your favourites on every phone.",
};

export function GuestCard(): ReactNode {
  const invitation = useHasMotion() ? TO_PLAY : TO_SYNC;
  return (
    <Card>
      <EmptyState {...invitation} action={SIGN_IN} className="px-0 py-1" />
    </Card>
  );
}
