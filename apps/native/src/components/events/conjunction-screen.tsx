import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Line, Path, type PathProps, Svg } from "react-native-svg";

import { ObjectRow } from "@/components/catalog/object-row";
import { ViewButtons } from "@/components/time/view-buttons";
import { Card } from "@/components/ui/card";
import { Fact, FactGrid } from "@/components/ui/facts";
import { RowGroup } from "@/components/ui/list-row";
import { QueryView, SavedCopyBanner } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { usePlace } from "@/hooks/use-places";
import {
  type ConjunctionDrawing,
  DISC_RADIUS,
  drawConjunction,
  TRACK_HALF_SPAN_MS,
} from "@/lib/events/conjunction-map";
import {
  conjunctionStatusAt,
  describeConjunction,
  formatWorstCase,
} from "@/lib/events/conjunctions";
import { conjunctionQuery } from "@/lib/events/queries";
import { formatCoordinates, formatDistance, formatDuration, formatSpeed } from "@/lib/format";
import type { Conjunction } from "@skyglint/api/events/conjunctions";
import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { MINUTE_MS } from "@skyglint/astro/time";

import { EventHeading, type StatusBadge, toStatusBadge } from "./event-status";

/** The Globe and the Sky open this long before the approach, and play on through it. */
const REPLAY_LEAD_MS = 2 * MINUTE_MS;
const REPLAY_SPEED = 10;

const HALO_RADIUS = DISC_RADIUS + 4;
const VIEW_BOX = `${-HALO_RADIUS} ${-HALO_RADIUS} ${2 * HALO_RADIUS} ${2 * HALO_RADIUS}`;

const BADGES: Record<Conjunction["status"], StatusBadge> = {
  upcoming: { label: "Predicted", tone: "glint" },
  past: { label: "Past", tone: "muted" },
  withdrawn: { label: "Withdrawn", tone: "muted" },
};

/** The second is dashed, since night mode leaves no difference of colour. */
function useTrackStrokes(): Pick<PathProps, "stroke" | "strokeWidth" | "strokeDasharray">[] {
  const { glint, ink } = useColours();
  return [
    { stroke: glint, strokeWidth: 2 },
    { stroke: ink, strokeWidth: 2, strokeDasharray: "5 4" },
  ];
}

function Earth({ drawing }: { drawing: ConjunctionDrawing }): ReactNode {
  const { ground, raised, payload, line, glint } = useColours();
  const strokes = useTrackStrokes();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={HALO_RADIUS} fill={payload} opacity={0.14} />
      <Circle r={DISC_RADIUS} fill={raised} />
      <Path d={drawing.land} fill={payload} opacity={0.4} />
      <Path d={drawing.grid} fill="none" stroke={line} strokeWidth={0.6} />
      <Path d={drawing.night} fill={ground} opacity={0.5} />
      {drawing.tracks.map(({ path, start }, index) => (
        <G key={index}>
          <Path d={path} fill="none" {...strokes[index]} />
          <Circle cx={start.x} cy={start.y} r={4} fill={strokes[index]!.stroke} />
        </G>
      ))}
      <Circle r={11} fill={glint} fillOpacity={0.2} stroke={glint} />
    </Svg>
  );
}

function Legend({ names }: { names: string[] }): ReactNode {
  const strokes = useTrackStrokes();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {names.map((name, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <Svg width={23} height={2}>
            <Line x2={23} y1={1} y2={1} {...strokes[index]} />
          </Svg>
          <Text variant="caption" className="text-ink shrink">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The feed gives no place, so it is worked out from the orbits in the phone's catalog. */
function ConjunctionMap({ conjunction }: { conjunction: Conjunction }): ReactNode {
  const { primary, secondary, tca } = conjunction;
  const first = useCatalogObject(primary.noradId)?.elements;
  const second = useCatalogObject(secondary.noradId)?.elements;
  const observer = usePlace()?.observer;
  const drawing =
    first && second && drawConjunction([createOrbit(first), createOrbit(second)], Date.parse(tca));
  if (!drawing) return null;

  const { place } = drawing;
  const look = observer && lookAt(createOrbit(first), observer, Date.parse(tca));
  return (
    <Section title="Where the paths cross">
      <Card className="items-center gap-3">
        <View
          accessible
          role="img"
          aria-label="The two paths over the Earth"
          className="w-full max-w-80"
        >
          <View className="aspect-square w-full">
            <Earth drawing={drawing} />
          </View>
        </View>
        <Legend names={[primary.displayName, secondary.displayName]} />
        <View className="gap-1">
          <Text className="text-center font-medium">
            {formatDistance(place.altitudeKm)} above {formatCoordinates(place)}
          </Text>
          <Text variant="caption" className="text-center">
            The dots show each object {formatDuration(TRACK_HALF_SPAN_MS)} earlier. Night is shaded.
          </Text>
        </View>
      </Card>
      <ViewButtons
        noradId={primary.noradId}
        otherId={secondary.noradId}
        timeMs={Date.parse(tca) - REPLAY_LEAD_MS}
        speed={REPLAY_SPEED}
        isUp={Boolean(look && look.elevationDeg > 0)}
      />
    </Section>
  );
}

function Heading({ conjunction }: { conjunction: Conjunction }): ReactNode {
  const nowMs = useNow();
  const status = conjunctionStatusAt(conjunction, nowMs);
  return (
    <EventHeading
      status={toStatusBadge(BADGES, status)}
      title={
        status === "withdrawn"
          ? "No longer predicted"
          : `${formatDistance(conjunction.missKm)} apart`
      }
      summary={describeConjunction(conjunction, nowMs)}
    />
  );
}

function Figures({ conjunction }: { conjunction: Conjunction }): ReactNode {
  const format = useTimeFormat();
  const tcaMs = Date.parse(conjunction.tca);
  return (
    <FactGrid>
      <Fact
        label="Closest approach"
        value={`${format.date(tcaMs)}, ${format.exactTime(tcaMs)}`}
        className="w-full"
      />
      {conjunction.status === "withdrawn" && (
        <Fact label="Distance apart" value={formatDistance(conjunction.missKm)} />
      )}
      <Fact label="Relative speed" value={formatSpeed(conjunction.relativeSpeedKmS)} />
      <Fact
        label="Worst-case probability"
        value={formatWorstCase(conjunction.probability)}
        className="w-full"
      />
    </FactGrid>
  );
}

export function ConjunctionScreen({ id }: { id: string }): ReactNode {
  const query = useQuery(conjunctionQuery(useApp(), id));
  return (
    <QueryView query={query}>
      {(conjunction) => (
        <ScrollScreen onRefresh={query.refetch}>
          <SavedCopyBanner query={query} />
          <Heading conjunction={conjunction} />
          <RowGroup>
            <ObjectRow object={conjunction.primary} />
            <ObjectRow object={conjunction.secondary} />
          </RowGroup>
          {conjunction.status !== "withdrawn" && <ConjunctionMap conjunction={conjunction} />}
          <Section
            title={conjunction.status === "withdrawn" ? "The last prediction" : "The prediction"}
          >
            <Figures conjunction={conjunction} />
            <Text variant="muted">
              The real chance of a collision is usually far smaller. Thousands of approaches like
              this pass without incident every week.
            </Text>
          </Section>
          <Text variant="caption">Predicted by CelesTrak’s SOCRATES from public orbits.</Text>
        </ScrollScreen>
      )}
    </QueryView>
  );
}
