import IconBell from "@tabler/icons-react-native/IconBell";
import type { ReactNode } from "react";

import { PlayersOnly } from "@/components/account/players-only";

/** Shows its children to a player, and to a guest what an account's alerts are. */
export function AlertsSignIn({ children }: { children: ReactNode }): ReactNode {
  return (
    <PlayersOnly
      icon={IconBell}
      title="Sign in for alerts"
      message="Hear of launches, new satellites, and the close approaches and re-entries of your favourites."
    >
      {children}
    </PlayersOnly>
  );
}
