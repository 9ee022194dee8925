import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import type { WatchedPermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";

/** Explains why no push will arrive, for as long as the system does not allow them. */
export function PermissionBanner({ permission }: { permission: WatchedPermission }): ReactNode {
  const { system } = useServices();
  if (permission.state === null || permission.state === "granted") return null;
  return (
    <Banner
      icon={IconBellOff}
      tone="warning"
      message="Notifications are off on this phone, so alerts only reach your inbox."
      action={
        permission.state === "askable"
          ? { label: "Turn on", onPress: permission.request }
          : { label: "Settings", onPress: system.openSettings }
      }
    />
  );
}
