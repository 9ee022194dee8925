import type { ReactNode } from "react";

import { PermissionBanner } from "@/components/notifications/prompts";
import type { WatchedPermission } from "@/hooks/use-permission";

export function SilencedBanner({ permission }: { permission: WatchedPermission }): ReactNode {
  return (
    <PermissionBanner
      permission={permission}
      message="Notifications are off for Skyglint, so it cannot remind you."
    />
  );
}
