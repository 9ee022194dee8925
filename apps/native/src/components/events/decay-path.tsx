import { upperFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";

import { WorldMap } from "@/components/drawing/earth";
import { Card } from "@/components/ui/card";
import { Hairline } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCatalog, useCatalogObject } from "@/hooks/use-catalog";
import { useNow, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import { locateOnMap, MAP_HEIGHT, MAP_WIDTH } from "@/lib/catalog/ground-track";
import { drawDecay } from "@/lib/events/decay-map";
import {
  summariseDecayPath,
  type DecayPass,
  type DecayPath,
  findDecayPaths,
} from "@/lib/events/decay-passes";
import { roundTimeMs, spanOfWindow } from "@/lib/events/decays";
import { describeSkyPoint } from "@/lib/passes/describe-sighting";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { OrbitElements } from "@skyglint/astro/orbit/orbit";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { EventSummary, PendingSummary } from "./event-summary";

interface DecayMapProps {
  decay: DecayPrediction;
  elements: OrbitElements;
  passes: DecayPass[];
}

/** By catalog number. Undefined without a place or the catalog, and during the search. */
export function useDecayPaths(decays: DecayPrediction[]): Map<number, DecayPath> | undefined {
  const catalog = useCatalog();
  const place = usePlace();
  return useSlicedWork(findDecayPaths, catalog && place && [catalog, decays, place.observer])
    .result;
}

function DecayMap({ decay, elements, passes }: DecayMapProps): ReactNode {
  const { ground, ink, glint } = useColours();
  const place = usePlace();
  const you = place && locateOnMap(place.observer);
  const window = spanOfWindow(decay);
  const fromMs = Math.max(window.fromMs, useStartOf(HOUR_MS));
  const drawing = useSlicedWork(drawDecay, [elements, { ...window, fromMs }, passes]).result;
  return (
    <View className="gap-2 px-2 pb-4">
      <View
        accessible
        role="img"
        aria-label="Its path over the Earth"
        style={{ aspectRatio: MAP_WIDTH / MAP_HEIGHT }}
      >
        <Svg viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`} width="100%" height="100%">
          <WorldMap />
          {drawing && (
            <G fill="none" stroke={glint}>
              <Path
                d={drawing.band}
                fill={glint}
                fillOpacity={0.08}
                strokeOpacity={0.4}
                strokeWidth={0.6}
              />
              <Path d={drawing.track} strokeOpacity={0.5} strokeWidth={0.6} />
              <Path d={drawing.passes} strokeWidth={1.6} strokeLinecap="round" />
            </G>
          )}
          {you && (
            <Circle cx={you.x} cy={you.y} r={3.5} fill={ink} stroke={ground} strokeWidth={1.5} />
          )}
        </Svg>
      </View>
      <Text variant="caption" className="px-2 text-center">
        {drawing?.caption}
        {you && " The dot is you."}
      </Text>
    </View>
  );
}

function PassLine({ pass, nowMs }: { pass: DecayPass; nowMs: number }): ReactNode {
  const format = useTimeFormat();
  const timeMs = roundTimeMs(pass.peakMs, 5 * MINUTE_MS, format);
  return (
    <>
      <Hairline />
      <View accessible className="flex-row flex-wrap justify-between gap-x-3 px-4 py-3">
        <Text className="font-medium">
          {format.day(timeMs, nowMs)}, about {format.time(timeMs)}
        </Text>
        <Text variant="muted">{upperFirst(describeSkyPoint(pass.highest))}</Text>
      </View>
    </>
  );
}

export function DecayPathSection({ decay }: { decay: DecayPrediction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const elements = useCatalogObject(decay.noradId)?.elements;
  const path = useDecayPaths([decay])?.get(decay.noradId);
  const summary = path && summariseDecayPath(path, nowMs);
  const passes = summary?.passes ?? [];
  return (
    <Section title="Does it come over me?">
      <Card className="p-0">
        {summary ? <EventSummary {...summary} /> : <PendingSummary />}
        {elements && <DecayMap decay={decay} elements={elements} passes={passes} />}
        {passes.map((pass) => (
          <PassLine key={pass.peakMs} pass={pass} nowMs={nowMs} />
        ))}
      </Card>
    </Section>
  );
}
