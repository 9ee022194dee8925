import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import type { ReactNode } from "react";

import { PlayersOnly } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import { useApp } from "@/hooks/use-app";
import type { WatchedPermission } from "@/hooks/use-permission";

export const ACCOUNT_ALERTS =
  "Hear of launches, new satellites, and the close approaches and re-entries of your favourites.";
const NO_PUSHES = "Notifications are off on this phone, so alerts only reach your inbox.";

/** Shows its children to a player, and to a guest what an account's alerts are. */
export function AlertsSignIn({ children }: { children: ReactNode }): ReactNode {
  return (
    <PlayersOnly icon={IconBell} title="Sign in for alerts" message={ACCOUNT_ALERTS}>
      {children}
    </PlayersOnly>
  );
}

interface PermissionBannerProps {
  permission: WatchedPermission;
  message?: string;
}

/** Shown for as long as the system allows no notifications. */
export function PermissionBanner({
  permission,
  message = NO_PUSHES,
}: PermissionBannerProps): ReactNode {
  const { system } = useApp();
  if (permission.state === null || permission.state === "granted") return null;
  return (
    <Banner
      icon={IconBellOff}
      tone="warning"
      message={message}
      action={
        permission.state === "askable"
          ? { label: "Turn on", onPress: permission.request }
          : { label: "Settings", onPress: system.openSettings }
      }
    />
  );
}
