import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useAppStore } from "@/hooks/use-app-store";
import { useNow } from "@/hooks/use-now";
import { useReachable } from "@/hooks/use-reachable";
import { useRetryAction } from "@/hooks/use-retry-action";
import { useServices } from "@/hooks/use-services";
import { type CatalogState, catalogStore } from "@/lib/catalog/store";
import { syncCatalog } from "@/lib/catalog/sync";
import { formatRelative } from "@/lib/format";
import { MINUTE_MS } from "@skyglint/astro/time";

function describeTrouble({ failure, isSlow }: CatalogState): string | null {
  if (failure) return "Could not update.";
  return isSlow ? "Slow connection." : null;
}

/** Says how old the catalog is, but only while it cannot be brought up to date. */
export function SyncBanner({ className }: { className?: string }): ReactNode {
  const services = useServices();
  const nowMs = useNow(MINUTE_MS);
  const syncedAtMs = useAppStore(catalogStore, ({ marks }) => marks?.syncedAtMs);
  const syncTrouble = useAppStore(catalogStore, describeTrouble);
  const isSlow = useAppStore(catalogStore, (state) => state.isSlow);
  const retry = useRetryAction(() => syncCatalog(services));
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
