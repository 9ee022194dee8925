import type { ReactNode } from "react";

import { TypeDot } from "@/components/catalog/type-dot";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { toKnownType, TYPE_LABELS } from "@/lib/catalog/describe-object";
import { formatOutlook } from "@/lib/events/decays";
import { formatDuration } from "@/lib/format";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { EventName, EventRow } from "./event-row";

export function DecayRow({ decay }: { decay: DecayPrediction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const day = format.day(Date.parse(decay.predictedAt), nowMs);
  const leeway = formatDuration(decay.windowHours * HOUR_MS);
  const type = toKnownType(decay.type);
  return (
    <EventRow
      href={`/decay/${decay.noradId}`}
      when={formatOutlook(decay, nowMs)}
      facts={`${TYPE_LABELS[type]} · ${day}, give or take ${leeway}`}
    >
      <EventName name={decay.name} leading={<TypeDot type={type} />} />
    </EventRow>
  );
}
