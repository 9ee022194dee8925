import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useAppStore } from "@/hooks/use-app-store";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { dismissOutboxNotice, outboxStore } from "@/lib/account/outbox";
import { SAVED_ITEMS_ROUTES } from "@/lib/account/saved-items";
import { backoffStore } from "@/lib/backoff";
import { twMerge } from "@/lib/classes";

/** Word of changes to favourites and presets that are held up or were refused. */
export function SyncNotices({ className }: { className?: string }): ReactNode {
  const services = useServices();
  const { changes, notices } = useAppStore(outboxStore, (outbox) => outbox);
  const hasFailed = useAppStore(backoffStore, (backoffs) =>
    SAVED_ITEMS_ROUTES.some((route) => backoffs[route]),
  );
  const expired = useSession().status === "expired";
  const isHeldUp = changes.length > 0 && (expired || hasFailed);
  if (!isHeldUp && notices.length === 0) return null;

  const when = expired ? "you sign in again" : "the server is back";
  return (
    <View className={twMerge("gap-2", className)}>
      {isHeldUp && (
        <Banner
          icon={IconCloudUpload}
          message={`Your changes are saved on this phone, and will sync when ${when}.`}
        />
      )}
      {uniq(notices).map((notice) => (
        <Banner
          key={notice}
          icon={IconAlertTriangle}
          tone="warning"
          message={notice}
          action={{ label: "Dismiss", onPress: () => dismissOutboxNotice(services, notice) }}
        />
      ))}
    </View>
  );
}
