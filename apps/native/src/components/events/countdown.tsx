import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-clock";
import { formatCountdown, formatRelative } from "@/lib/format";

interface CountdownProps {
  date: string;
  variant: "caption" | "figure";
}

/** Past zero it does not claim a liftoff: the launch may have been called off in the last minute. */
export function Countdown({ date, variant }: CountdownProps): ReactNode {
  const nowMs = useNow();
  const liftoffMs = Date.parse(date);
  const isAhead = liftoffMs > nowMs;
  return (
    <Text
      role="timer"
      aria-label={isAhead ? `Liftoff ${formatRelative(liftoffMs, nowMs)}` : undefined}
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit={variant === "figure"}
      className="text-glint font-mono"
    >
      {isAhead ? `T−${formatCountdown(liftoffMs - nowMs)}` : "Awaiting news"}
    </Text>
  );
}
