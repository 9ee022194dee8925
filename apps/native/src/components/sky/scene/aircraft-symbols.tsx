import { type ReactNode, useMemo } from "react";
import { PixelRatio } from "react-native";
import { BufferGeometry, type Color, Float32BufferAttribute } from "three";

import { useDisposal } from "@/components/gl/scene-hooks";
import { MAX_POINT_SIZE, OFF_SCREEN, ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import { type Aircraft, AIRCRAFT_MAX_AGE_MS, AIRCRAFT_RANGE_KM } from "@skyglint/api/sky";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { extrapolateAircraft } from "@skyglint/astro/geometry/ground";
import { scale } from "@skyglint/astro/geometry/vectors";

import { LAYERS } from "./layers";

// Each flies in a straight line from where it was last seen, for as long as that report holds.
const VERTEX_SHADER = `
  uniform float timeMs, sizePx;
  attribute vec3 destination;
  attribute float seenMs;
  varying vec2 nose;

  void main() {
    float flown = (timeMs - seenMs) / float(${AIRCRAFT_MAX_AGE_MS});
    vec3 localKm = mix(position, destination, flown);
    bool isShown = flown <= 1.0 && localKm.z > 0.0 && length(localKm.xy) <= float(${AIRCRAFT_RANGE_KM});

    vec4 sight = viewMatrix * vec4(normalize(localKm), 1.0);
    vec4 course = viewMatrix * vec4(destination - position, 0.0);
    vec2 acrossScreen = sight.xy * course.z - course.xy * sight.z;
    nose = length(acrossScreen) > 0.0 ? normalize(acrossScreen) : vec2(0.0, 1.0);
    gl_PointSize = sizePx;
    gl_Position = isShown ? projectionMatrix * sight : ${OFF_SCREEN};
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 colour;
  varying vec2 nose;

  // How far a point lies outside a stroke that tapers from one radius to another.
  float stroke(vec2 point, vec2 from, vec2 to, float fromRadius, float toRadius) {
    float along = clamp(dot(point - from, to - from) / dot(to - from, to - from), 0.0, 1.0);
    return distance(point, mix(from, to, along)) - mix(fromRadius, toRadius, along);
  }

  void main() {
    vec2 offset = vec2(2.0, -2.0) * (gl_PointCoord - 0.5);
    vec2 point = vec2(abs(offset.x * nose.y - offset.y * nose.x), dot(offset, nose));
    float body = stroke(point, vec2(0.0, 0.8), vec2(0.0, -0.7), 0.14, 0.09);
    float wings = stroke(point, vec2(0.0, 0.22), vec2(0.86, -0.2), 0.2, 0.06);
    float tail = stroke(point, vec2(0.0, -0.68), vec2(0.32, -0.84), 0.11, 0.05);
    gl_FragColor = vec4(colour, 1.0) * (1.0 - smoothstep(-0.03, 0.05, min(body, min(wings, tail))));
  }
`;

interface Flights {
  geometry: BufferGeometry;
  /** The shader's times count from here, as 32 bits cannot hold a date. */
  originMs: number;
}

function plotFlights(aircraft: Aircraft[], observer: Observer, originMs: number): Flights {
  function locateAll(sinceReportMs: number): Float32BufferAttribute {
    const positions = aircraft.map((report) =>
      extrapolateAircraft(report, sinceReportMs, observer),
    );
    const localKm = positions.flatMap(({ direction, rangeKm }) => scale(direction, rangeKm));
    return new Float32BufferAttribute(localKm, 3);
  }

  const seenMs = aircraft.map(({ seenAt }) => Date.parse(seenAt) - originMs);
  const geometry = new BufferGeometry()
    .setAttribute("position", locateAll(0))
    .setAttribute("destination", locateAll(AIRCRAFT_MAX_AGE_MS))
    .setAttribute("seenMs", new Float32BufferAttribute(seenMs, 1));
  return { geometry, originMs };
}

interface AircraftSymbolsProps {
  aircraft: Aircraft[];
  observer: Observer;
  colour: Color;
}

/** A small plane for every aircraft, labelled or not, pointing the way that it crosses the screen. */
export function AircraftSymbols({ aircraft, observer, colour }: AircraftSymbolsProps): ReactNode {
  const { clock } = useApp();
  const { geometry, originMs } = useMemo(
    () => plotFlights(aircraft, observer, clock.nowMs()),
    [aircraft, clock, observer],
  );
  useDisposal(geometry);

  return (
    <points geometry={geometry} frustumCulled={false} renderOrder={LAYERS.aircraft}>
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ colour, sizePx: MAX_POINT_SIZE * PixelRatio.get(), timeMs: 0 }}
        eachFrame={() => ({ timeMs: clock.nowMs() - originMs })}
      />
    </points>
  );
}
