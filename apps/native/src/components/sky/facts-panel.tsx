import type { ReactNode } from "react";
import { View } from "react-native";

import { Fact } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useViewTime } from "@/hooks/use-clock";
import { formatCompassName, formatDegrees, formatDistance, formatNumber } from "@/lib/format";
import { aircraftId, findAircraft, nameAircraft } from "@/lib/sky/aircraft";
import type { Sky } from "@/lib/sky/sky";
import { describeLight, listLights } from "@/lib/sky/visible-lights";
import type { Aircraft } from "@skyglint/api/sky";
import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import { toSkyPoint } from "@skyglint/astro/geometry/vectors";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";

import { PanelBody, SkyPanel } from "./sky-panel";

const KM_H_PER_M_S = 3.6;

interface Summary {
  title: string;
  sentence: string;
  facts: { label: string; value: string }[];
}

const LOST_AIRCRAFT: Summary = {
  title: "Aircraft",
  sentence: "It has flown out of range, or has not been heard for a minute.",
  facts: [],
};

function summariseAircraft(sky: Sky, aircraft: Aircraft | undefined, timeMs: number): Summary {
  const position = aircraft && findAircraft(aircraft, sky.observer, timeMs);
  if (!position) return LOST_AIRCRAFT;
  const { altM, headingDeg, groundSpeedMS } = aircraft;
  const hasVelocity = groundSpeedMS > 0;
  const heading = hasVelocity ? `, flying ${formatCompassName(headingDeg)}` : "";
  const facts = [{ label: "Altitude", value: `${formatNumber(altM)} m` }];
  if (hasVelocity) {
    facts.push({ label: "Speed", value: `${formatNumber(groundSpeedMS * KM_H_PER_M_S)} km/h` });
  }
  return {
    title: nameAircraft(aircraft),
    sentence: `An aircraft, ${formatDistance(position.rangeKm)} away${heading}.`,
    facts,
  };
}

function describeBrightness(magnitude: number): string {
  if (magnitude < -1.5) return "Very bright";
  return magnitude < 1.5 ? "Bright" : "Fairly bright";
}

function summariseLight(sky: Sky, light: NaturalLight, timeMs: number): Summary {
  const direction = toLocalDirection(sky.tracker.site, light.teme, timeMs);
  const { azimuthDeg, elevationDeg } = toSkyPoint(direction);
  const where =
    elevationDeg < 0
      ? "It has set."
      : `It is ${formatDegrees(elevationDeg)} up in the ${formatCompassName(azimuthDeg)}.`;
  const facts = [
    {
      label: `Magnitude ${formatNumber(light.magnitude, 1)}`,
      value: describeBrightness(light.magnitude),
    },
  ];
  if (light.kind !== "star") {
    const millionsKm = `${formatNumber(light.distanceKm / 1e6)} million km`;
    const value = light.kind === "moon" ? formatDistance(light.distanceKm) : millionsKm;
    facts.push({ label: "Distance", value });
  }
  return { title: light.name, sentence: `${describeLight(light)}. ${where}`, facts };
}

interface FactsPanelProps {
  sky: Sky;
  aircraft: Aircraft[];
  markerId: string;
}

/** About what is not in the catalog: an aircraft, the Moon, a planet or a star. */
export function FactsPanel({ sky, aircraft, markerId }: FactsPanelProps): ReactNode {
  const { skyMode } = useApp();
  const timeMs = useViewTime();
  const light = listLights(sky, timeMs).find(({ name }) => name === markerId);
  const plane = aircraft.find((candidate) => aircraftId(candidate) === markerId);
  const { title, sentence, facts } = light
    ? summariseLight(sky, light, timeMs)
    : summariseAircraft(sky, plane, timeMs);

  return (
    <SkyPanel title={title} onClose={() => skyMode.leave()}>
      <PanelBody>
        <Text variant="muted">{sentence}</Text>
        {facts.length > 0 && (
          <View className="flex-row">
            {facts.map((fact) => (
              <Fact key={fact.label} {...fact} />
            ))}
          </View>
        )}
      </PanelBody>
    </SkyPanel>
  );
}
