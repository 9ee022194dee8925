import IconStar from "@tabler/icons-react-native/IconStar";
import type { ReactNode } from "react";

import { TypeDot } from "@/components/catalog/type-dot";
import { Badge } from "@/components/ui/badge";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { judgeConjunction } from "@/lib/events/conjunctions";
import { formatDistance, formatSpeed } from "@/lib/format";
import type { ListedConjunction } from "@skyglint/api/events/conjunctions";
import { MINUTE_MS } from "@skyglint/astro/time";

import { EventName, EventRow } from "./event-row";

export function ConjunctionRow({ conjunction }: { conjunction: ListedConjunction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const { id, primary, secondary, tca, missKm, relativeSpeedKmS, favourite } = conjunction;
  return (
    <EventRow
      href={`/conjunction/${id}`}
      when={format.dayAndTime(Date.parse(tca), nowMs)}
      badge={
        <>
          {favourite && <Badge label="Favourite" tone="glint" icon={IconStar} />}
          {judgeConjunction(conjunction, nowMs) === "past" && <Badge label="Past" />}
        </>
      }
      facts={`${formatDistance(missKm)} apart, at ${formatSpeed(relativeSpeedKmS)}`}
    >
      <EventName name={primary.name} leading={<TypeDot type={primary.type} />} />
      <EventName name={secondary.name} leading={<TypeDot type={secondary.type} />} />
    </EventRow>
  );
}
