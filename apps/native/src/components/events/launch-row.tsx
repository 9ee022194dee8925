import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { useTimeFormat } from "@/hooks/use-clock";
import { formatLaunchDate, isFirm } from "@/lib/events/launches";
import { formatCount } from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import type { Launch } from "@skyglint/api/events/launches";

import { Countdown } from "./countdown";
import { findStatusLook } from "./event-heading";
import { EventName, EventRow } from "./event-row";
import { LAUNCH_STATUS_LOOKS } from "./launch-status";

interface LaunchRowProps {
  launch: Launch;
  /** In place of the user's own. */
  format?: TimeFormat;
}

export function LaunchRow({ launch, format }: LaunchRowProps): ReactNode {
  const ownFormat = useTimeFormat();
  const { id, name, status, vehicle, site, objectIds } = launch;
  const objects = objectIds.length > 0 && formatCount(objectIds.length, "object");
  // Nearly every launch succeeds, so a row marks only those that did something else.
  const badge = status !== "success" && <Badge {...findStatusLook(LAUNCH_STATUS_LOOKS, status)} />;
  return (
    <EventRow
      href={`/launch/${id}`}
      when={formatLaunchDate(launch, format ?? ownFormat)}
      badge={isFirm(launch) ? <Countdown date={launch.date} variant="caption" /> : badge}
      facts={compact([vehicle, objects, site]).join(" · ")}
    >
      <EventName name={name} />
    </EventRow>
  );
}
