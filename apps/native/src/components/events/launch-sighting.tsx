import { type ReactNode, useState } from "react";

import { SightingRow } from "@/components/passes/sighting-row";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { useLimitingMagnitude } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import { explainNoOrbits, findLaunchSighting, NONE_SOON } from "@/lib/events/launch-sighting";
import { stageOfSighting } from "@/lib/passes/sightings";
import type { Launch } from "@skyglint/api/events/launches";
import { MINUTE_MS } from "@skyglint/astro/time";

import { EventSummary, PendingSummary } from "./event-summary";

function LaunchSighting({ launch }: { launch: Launch }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const format = useTimeFormat();
  const maxMagnitude = useLimitingMagnitude();
  const nowMs = useNow(MINUTE_MS);
  const [fromMs, setFromMs] = useState(nowMs);
  const query = place && { observer: place.observer, fromMs, maxMagnitude };
  const { result: sighting, isDone } = useSlicedWork(
    findLaunchSighting,
    catalog && query && [catalog, launch.objectIds, query],
  );
  if (sighting && stageOfSighting(sighting, nowMs) === "over" && fromMs < nowMs) setFromMs(nowMs);

  const reason = catalog && explainNoOrbits(catalog, launch, nowMs);
  if (reason) return <EventSummary {...reason} />;
  if (!isDone) return <PendingSummary />;
  if (!sighting) return <EventSummary {...NONE_SOON} />;
  return (
    <>
      <Text variant="caption" className="-mb-1 px-4 pt-3 font-medium">
        {format.day(sighting.fromMs, nowMs)}
      </Text>
      <SightingRow sighting={sighting} />
    </>
  );
}

export function LaunchSightingSection({ launch }: { launch: Launch }): ReactNode {
  return (
    <Section title="When can I see it?">
      <Card className="p-0">
        <LaunchSighting launch={launch} />
      </Card>
    </Section>
  );
}
