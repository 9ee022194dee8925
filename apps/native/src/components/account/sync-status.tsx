import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import { uniq } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { ACCOUNT_SYNC_ROUTES } from "@/lib/account/sync";
import { twMerge } from "@/lib/classes";

/** Word of changes to favourites and presets that are held up or were refused. */
export function SyncNotices({ className }: { className?: string }): ReactNode {
  const { api, outbox } = useApp();
  const { changes, notices } = useStore(outbox);
  const hasFailed = useStore(api.backoffs, (backoffs) =>
    ACCOUNT_SYNC_ROUTES.some((route) => backoffs[route]),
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
          action={{ label: "Dismiss", onPress: () => outbox.dismissNotice(notice) }}
        />
      ))}
    </View>
  );
}

/** Looks for changes from other phones as a screen opens, and gives a player's pull to refresh. */
export function useSyncOnOpen(): (() => Promise<void>) | undefined {
  const { accountSync } = useApp();
  useEffect(() => void accountSync.run(), [accountSync]);
  return useSession().status === "signed-in" ? () => accountSync.run() : undefined;
}
