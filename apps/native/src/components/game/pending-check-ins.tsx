import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { QueueBanners } from "@/components/account/sync-status";
import { useApp } from "@/hooks/use-app";
import { usePendingCheckIns } from "@/hooks/use-game";
import { formatCount } from "@/lib/format";

/** Banners for the queued check-ins, and for any that the server refused later. */
export function PendingCheckIns({ className }: { className?: string }): ReactNode {
  const { checkIns } = useApp();
  const pending = usePendingCheckIns();
  const notices = useStore(checkIns, (queue) => queue.notices);

  const points = sumBy(pending, (checkIn) => checkIn.points);
  const count = formatCount(pending.length, "check-in");
  return (
    <QueueBanners
      waiting={
        pending.length > 0 ? `${formatCount(points, "point")} pending. ${count} will be sent` : null
      }
      tone="glint"
      notices={notices}
      onDismiss={checkIns.dismissNotice}
      className={className}
    />
  );
}
