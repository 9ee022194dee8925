import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useReachable, useRetryAction } from "@/hooks/use-connection";
import type { CatalogState } from "@/lib/catalog/store";
import { formatRelative } from "@/lib/format";
import { MINUTE_MS } from "@skyglint/astro/time";

function describeTrouble({ failure, isSlow }: CatalogState): string | null {
  if (failure) return "Could not update.";
  return isSlow ? "Slow connection." : null;
}

/** Says how old the catalog is, but only while it cannot be brought up to date. */
export function SyncBanner({ className }: { className?: string }): ReactNode {
  const { catalog } = useApp();
  const nowMs = useNow(MINUTE_MS);
  const syncedAtMs = useStore(catalog, ({ marks }) => marks?.syncedAtMs);
  const syncTrouble = useStore(catalog, describeTrouble);
  const isSlow = useStore(catalog, (state) => state.isSlow);
  const retry = useRetryAction(() => catalog.sync());
  const trouble = useReachable() ? syncTrouble : "Offline.";
  if (!trouble || syncedAtMs === undefined) return null;

  return (
    <Banner
      icon={IconCloudOff}
      message={`${trouble} Last synced ${formatRelative(Math.min(syncedAtMs, nowMs), nowMs)}.`}
      action={{ ...retry, busy: retry.busy || isSlow }}
      className={className}
    />
  );
}
