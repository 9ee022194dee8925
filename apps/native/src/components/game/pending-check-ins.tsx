import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { usePendingCheckIns } from "@/hooks/use-game";
import { twMerge } from "@/lib/classes";
import { formatCount } from "@/lib/format";

/** Banners for the queued check-ins, and for any that the server refused later. */
export function PendingCheckIns({ className }: { className?: string }): ReactNode {
  const { checkIns } = useApp();
  const pending = usePendingCheckIns();
  const notices = useStore(checkIns, (queue) => queue.notices);
  const when = useSession().status === "expired" ? "you sign in again" : "the server is back";
  if (pending.length === 0 && notices.length === 0) return null;

  const points = sumBy(pending, (checkIn) => checkIn.points);
  const count = formatCount(pending.length, "check-in");
  return (
    <View className={twMerge("gap-2", className)}>
      {pending.length > 0 && (
        <Banner
          icon={IconCloudUpload}
          tone="glint"
          message={`${formatCount(points, "point")} pending. ${count} will be sent when ${when}.`}
        />
      )}
      {notices.map(({ id, message }) => (
        <Banner
          key={id}
          icon={IconAlertTriangle}
          tone="warning"
          message={message}
          action={{ label: "Dismiss", onPress: () => checkIns.dismissNotice(id) }}
        />
      ))}
    </View>
  );
}
