import { capitalize, lowerCase } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, type Tone } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-clock";
import { formatCountdown, formatRelative } from "@/lib/format";
import type { LaunchStatus } from "@skyglint/api/events/launches";

export const LAUNCH_BADGES: Record<LaunchStatus, StatusBadge> = {
  go: { label: "Go for launch", tone: "good" },
  to_be_confirmed: { label: "To be confirmed", tone: "muted" },
  to_be_determined: { label: "Tentative", tone: "muted" },
  hold: { label: "On hold", tone: "warning" },
  in_flight: { label: "In flight", tone: "glint" },
  deployed: { label: "Payload deployed", tone: "good" },
  success: { label: "Success", tone: "good" },
  partial_failure: { label: "Partial failure", tone: "warning" },
  failure: { label: "Failure", tone: "danger" },
  withdrawn: { label: "No longer scheduled for this date", tone: "warning" },
};

export interface StatusBadge {
  label: string;
  tone: Tone;
}

/** A status that only a newer server has is shown by its own name. */
export function toStatusBadge(badges: Record<string, StatusBadge>, status: string): StatusBadge {
  return badges[status] ?? { label: capitalize(lowerCase(status)), tone: "muted" };
}

interface EventHeadingProps {
  status: StatusBadge;
  title: string;
  summary: string;
}

export function EventHeading({ status, title, summary }: EventHeadingProps): ReactNode {
  return (
    <View className="items-start gap-2">
      <Badge {...status} />
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="row" className="text-muted">
        {summary}
      </Text>
    </View>
  );
}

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
