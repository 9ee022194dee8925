import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ObjectRow } from "@/components/catalog/object-row";
import { Banner } from "@/components/ui/banner";
import { SavedCopyBanner } from "@/components/ui/query-failure";
import { QueryView } from "@/components/ui/query-view";
import { RowGroup } from "@/components/ui/row-group";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useClockValue, useNow, useTimeFormat } from "@/hooks/use-clock";
import { describeDecay, describeReach, formatOutlook, judgeDecay } from "@/lib/events/decays";
import { decayQuery } from "@/lib/events/queries";
import { formatDistance } from "@/lib/format";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import { MINUTE_MS } from "@skyglint/astro/time";

import { DecayWindow } from "./decay-window";
import { EventHeading, findStatusLook, type StatusLook } from "./event-heading";

const STATUSES: Record<DecayPrediction["status"], StatusLook> = {
  predicted: { label: "Estimate", tone: "glint" },
  unconfirmed: { label: "Unconfirmed", tone: "muted" },
  decayed: { label: "Confirmed", tone: "good" },
  withdrawn: { label: "Withdrawn", tone: "muted" },
};

function Heading({ decay }: { decay: DecayPrediction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  return (
    <EventHeading
      status={findStatusLook(STATUSES, judgeDecay(decay, nowMs))}
      title={formatOutlook(decay, nowMs)}
      summary={describeDecay(decay, nowMs)}
    />
  );
}

function Estimate({ decay }: { decay: DecayPrediction }): ReactNode {
  const format = useTimeFormat();
  const elements = useCatalogObject(decay.noradId)?.elements;
  const isAwaited = useClockValue((nowMs) => judgeDecay(decay, nowMs) === "predicted");
  return (
    <>
      <Section title="When">
        <DecayWindow decay={decay} />
        <Banner message="This is an estimate. The upper air changes with the Sun, so the window moves, and narrows as the day nears." />
      </Section>
      {isAwaited && elements && (
        <Section title="Where">
          <Text variant="muted">
            {describeReach(elements.inclination)} Most objects burn up completely, and most of what
            survives falls into the sea.
          </Text>
        </Section>
      )}
      <Text variant="caption">
        Estimated by Skyglint on {format.dateAndTime(Date.parse(decay.updatedAt))}, when the
        perigee, the orbit’s lowest point, was {formatDistance(decay.perigeeKm)} up.
      </Text>
    </>
  );
}

export function DecayScreen({ noradId }: { noradId: number }): ReactNode {
  const query = useQuery(decayQuery(useApp(), noradId));
  return (
    <QueryView query={query}>
      {(decay) => (
        <ScrollScreen onRefresh={query.refetch}>
          <SavedCopyBanner query={query} />
          <Heading decay={decay} />
          <RowGroup>
            <ObjectRow object={decay} />
          </RowGroup>
          {(decay.status === "predicted" || decay.status === "unconfirmed") && (
            <Estimate decay={decay} />
          )}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
