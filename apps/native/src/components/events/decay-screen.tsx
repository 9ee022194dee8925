import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { type DimensionValue, View } from "react-native";

import { ObjectRow } from "@/components/catalog/object-row";
import { Fact, FactGrid } from "@/components/ui/facts";
import { RowGroup } from "@/components/ui/list-row";
import { QueryView, SavedCopyBanner } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useClockValue, useNow, useTimeFormat } from "@/hooks/use-clock";
import {
  decayStatusAt,
  describeDecay,
  formatLeeway,
  formatDecayTime,
  formatSize,
  roundTimeMs,
  spanOfWindow,
} from "@/lib/events/decays";
import { decayQuery } from "@/lib/events/queries";
import { formatDistance } from "@/lib/format";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Span } from "@skyglint/astro/passes/spans";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { DecayPathSection } from "./decay-path";
import { EventHeading, type StatusBadge, toStatusBadge } from "./event-status";

const BADGES: Record<DecayPrediction["status"], StatusBadge> = {
  predicted: { label: "Estimate", tone: "glint" },
  unconfirmed: { label: "Unconfirmed", tone: "muted" },
  decayed: { label: "Confirmed", tone: "good" },
  withdrawn: { label: "Withdrawn", tone: "muted" },
};

/** The window as a band on a line of time, brightest at its middle. */
function Timeline({ fromMs, toMs, nowMs }: Span & { nowMs: number }): ReactNode {
  const startMs = Math.min(fromMs, nowMs);
  const lengthMs = Math.max(toMs, nowMs) - startMs;
  const toShare = (durationMs: number): DimensionValue => `${(100 * durationMs) / lengthMs}%`;
  return (
    <View aria-hidden className="w-full pt-6 pr-6 pl-3">
      <View className="h-6 justify-center">
        <View className="bg-line h-0.5" />
        <View
          className="bg-glint/15 border-glint/30 absolute h-6 items-center rounded-full border"
          style={{ left: toShare(fromMs - startMs), width: toShare(toMs - fromMs) }}
        >
          <View className="bg-glint/15 h-full w-1/2 items-center justify-center rounded-full">
            <View className="bg-glint size-3 rounded-full" />
          </View>
        </View>
        <View
          className="absolute bottom-0 -ml-8 w-16 items-center"
          style={{ left: toShare(nowMs - startMs) }}
        >
          <Text variant="caption" className="text-ink font-medium">
            Now
          </Text>
          <View className="bg-ink h-7 w-0.5 rounded-full" />
        </View>
      </View>
    </View>
  );
}

function DecayWindow({ decay }: { decay: DecayPrediction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const span = spanOfWindow(decay);
  const formatHour = (timeMs: number): string =>
    format.dayAndTime(roundTimeMs(timeMs, HOUR_MS, format), nowMs);
  return (
    <FactGrid>
      <Timeline {...span} nowMs={nowMs} />
      <Fact label="Earliest" value={formatHour(span.fromMs)} />
      <Fact label="Latest" value={formatHour(span.toMs)} />
      <Fact
        label={`Most likely, give or take ${formatLeeway(decay)}`}
        value={formatHour(Date.parse(decay.predictedAt))}
        className="w-full"
      />
    </FactGrid>
  );
}

function Heading({ decay }: { decay: DecayPrediction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  return (
    <EventHeading
      status={toStatusBadge(BADGES, decayStatusAt(decay, nowMs))}
      title={formatDecayTime(decay, nowMs)}
      summary={describeDecay(decay, nowMs)}
    />
  );
}

function PredictionSections({ decay }: { decay: DecayPrediction }): ReactNode {
  const format = useTimeFormat();
  const isAwaited = useClockValue((nowMs) => decayStatusAt(decay, nowMs) === "predicted");
  return (
    <>
      {isAwaited && <DecayPathSection decay={decay} />}
      <Section title="When it comes down">
        <DecayWindow decay={decay} />
        <Text variant="muted">
          The upper air changes with the Sun, so these times move, and draw together as the day
          nears. Skyglint worked them out on {format.dateAndTime(Date.parse(decay.updatedAt))}, when
          the orbit’s lowest point was {formatDistance(decay.perigeeKm)} up.
        </Text>
      </Section>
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
          {(decay.status === "predicted" || decay.status === "unconfirmed") && (
            <PredictionSections decay={decay} />
          )}
          <RowGroup>
            <ObjectRow object={decay} facts={formatSize(decay)} />
          </RowGroup>
        </ScrollScreen>
      )}
    </QueryView>
  );
}
