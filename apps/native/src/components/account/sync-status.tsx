import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import { uniq } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { Tone } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { ACCOUNT_SYNC_ROUTES } from "@/lib/account/sync";
import { twMerge } from "@/lib/classes";

interface QueueBannersProps {
  /** What waits, as the start of a sentence that ends "when the server is back". */
  waiting: string | null;
  tone?: Tone;
  notices: { id: string; message: string }[];
  onDismiss(id: string): void;
  className?: string;
}

/** The state of an offline queue: what waits to be sent, and why anything was refused. */
export function QueueBanners({
  waiting,
  tone,
  notices,
  onDismiss,
  className,
}: QueueBannersProps): ReactNode {
  const when = useSession().status === "expired" ? "you sign in again" : "the server is back";
  if (waiting === null && notices.length === 0) return null;
  return (
    <View className={twMerge("gap-2", className)}>
      {waiting !== null && (
        <Banner icon={IconCloudUpload} tone={tone} message={`${waiting} when ${when}.`} />
      )}
      {notices.map(({ id, message }) => (
        <Banner
          key={id}
          icon={IconAlertTriangle}
          tone="warning"
          message={message}
          action={{ label: "Dismiss", onPress: () => onDismiss(id) }}
        />
      ))}
    </View>
  );
}

/** Changes to favourites and presets that could not be sent yet, or were refused. */
export function SyncNotices({ className }: { className?: string }): ReactNode {
  const { api, outbox } = useApp();
  const { changes, notices } = useStore(outbox);
  const hasFailed = useStore(api.backoffs, (backoffs) =>
    ACCOUNT_SYNC_ROUTES.some((route) => backoffs[route]),
  );
  const expired = useSession().status === "expired";
  const isStalled = changes.length > 0 && (expired || hasFailed);
  return (
    <QueueBanners
      waiting={isStalled ? "Your changes are saved on this phone, and will sync" : null}
      notices={uniq(notices).map((message) => ({ id: message, message }))}
      onDismiss={outbox.dismissNotice}
      className={className}
    />
  );
}

/** Syncs as a screen opens. Gives the handler for its pull to refresh, unless signed out. */
export function useSyncOnOpen(): (() => Promise<void>) | undefined {
  const { accountSync } = useApp();
  useEffect(() => void accountSync.run(), [accountSync]);
  return useSession().status === "signed-in" ? () => accountSync.run() : undefined;
}
