import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { useNow } from "@/hooks/use-clock";
import { isStale } from "@skyglint/astro/orbit/orbit";
import { MINUTE_MS } from "@skyglint/astro/time";

/** Shows only once the elements are too old to trust. */
export function StaleBadge({ epochMs }: { epochMs: number }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  if (!isStale(epochMs, nowMs)) return null;
  return <Badge label="Stale" tone="warning" icon={IconClockExclamation} />;
}
