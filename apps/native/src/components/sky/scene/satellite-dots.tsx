import { type ReactNode, useMemo, useState } from "react";
import { PixelRatio } from "react-native";
import type { BufferGeometry } from "three";

import { createDotGeometry } from "@/components/gl/geometry";
import { type SceneColours, useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import { DOT_FRAGMENT_SHADER, OFF_SCREEN, ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import { getEllipses } from "@/lib/catalog/ellipses";
import { ANY_ALTITUDE } from "@/lib/catalog/row-filter";
import type { Sky } from "@/lib/sky/sky";
import { measureLighting } from "@/lib/sky/visible-lights";
import { EARTH_FLATTENING, EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import { MAGNITUDE_GLSL } from "@skyglint/astro/light/brightness";
import { ARC_GLSL, arcTimeS } from "@skyglint/astro/orbit/arcs";
import { ELLIPSE_GLSL, ellipseTimeS } from "@skyglint/astro/orbit/ellipses";
import { SUNLIT_GLSL } from "@skyglint/astro/sky/sky-queries";
import { isCaughtUp } from "@skyglint/astro/sky/sky-tracker";

import { LAYERS } from "./layers";

/** `locateGlsl` defines `bool locate(out vec3 localKm)`. */
function createVertexShader(locateGlsl: string): string {
  return `
    uniform float timeS, pixelRatio, faintestMagnitude, darkness;
    uniform bool faintObjects;
    uniform vec2 altitudeRangeKm;
    uniform vec3 earthCentreKm, pole, equinox, sunDirection, ink, typeColours[4];
    attribute float shown, typeIndex, standardMagnitude;
    varying vec4 dotColour;
    ${locateGlsl}
    ${SUNLIT_GLSL}
    ${MAGNITUDE_GLSL}

    bool isInAltitudeRange(vec3 localKm) {
      vec3 fromCentreKm = localKm - earthCentreKm;
      float sinLat = dot(normalize(fromCentreKm), pole);
      float altitudeKm = length(fromCentreKm) - ${EARTH_RADIUS_KM} * (1.0 - ${EARTH_FLATTENING} * sinLat * sinLat);
      return altitudeKm >= altitudeRangeKm.x && altitudeKm <= altitudeRangeKm.y;
    }

    void main() {
      vec3 localKm = vec3(0.0);
      gl_Position = ${OFF_SCREEN};
      gl_PointSize = 1.0;
      if (shown == 0.0 || !locate(localKm) || localKm.z <= 0.0 || !isInAltitudeRange(localKm)) return;

      bool isLit = isSunlit(localKm, earthCentreKm, sunDirection);
      float magnitude = estimateMagnitude(standardMagnitude, localKm, sunDirection);
      vec3 colour = typeColours[int(typeIndex)];
      if (isLit && magnitude <= faintestMagnitude) {
        dotColour = vec4(mix(colour, ink, 0.25), 1.0);
        gl_PointSize = pixelRatio * clamp(13.0 - 1.2 * magnitude, 7.0, 16.0);
      } else {
        if (darkness == 1.0 && !faintObjects) return;
        float prominence = 1.0 - smoothstep(1.0, 11.0, magnitude);
        dotColour = mix(0.85, 0.4, darkness) * (isLit ? 1.0 : 0.6) * vec4(colour, 1.0);
        gl_PointSize = pixelRatio * mix(4.0, 10.0, prominence) * mix(1.0, 0.7, darkness);
      }
      gl_Position = projectionMatrix * viewMatrix * vec4(normalize(localKm), 1.0);
    }
  `;
}

const ARC_SHADER = createVertexShader(`
  ${ARC_GLSL}

  bool locate(out vec3 localKm) {
    return readArc(timeS, localKm);
  }
`);

const ELLIPSE_SHADER = createVertexShader(`
  ${ELLIPSE_GLSL}

  bool locate(out vec3 localKm) {
    vec3 temeKm;
    bool hasPosition = readEllipse(timeS, temeKm);
    localKm = mat3(equinox, cross(pole, equinox), pole) * temeKm + earthCentreKm;
    return hasPosition;
  }
`);

interface SatelliteDotsProps {
  sky: Sky;
  faintObjects: boolean;
  colours: SceneColours;
}

interface DotsProps extends SatelliteDotsProps {
  geometry: BufferGeometry;
  vertexShader: string;
  readTimeS(timeMs: number): number;
}

function Dots({
  sky,
  faintObjects,
  colours,
  geometry,
  vertexShader,
  readTimeS,
}: DotsProps): ReactNode {
  const { viewTime } = useApp();
  const { site } = sky.tracker;
  return (
    <points geometry={geometry} frustumCulled={false} renderOrder={LAYERS.satellites}>
      <ShaderMaterial
        vertexShader={vertexShader}
        fragmentShader={DOT_FRAGMENT_SHADER}
        uniforms={{
          typeColours: colours.types,
          ink: colours.ink,
          faintObjects,
          earthCentreKm: site.earthCentreKm,
          pole: [0, site.cosLat, site.sinLat],
          pixelRatio: PixelRatio.get(),
          altitudeRangeKm: ANY_ALTITUDE,
          equinox: [1, 0, 0],
          sunDirection: [0, 0, 1],
          faintestMagnitude: 0,
          darkness: 0,
          timeS: 0,
        }}
        eachFrame={() => {
          const timeMs = viewTime.timeMs();
          return {
            ...measureLighting(sky, timeMs),
            altitudeRangeKm: sky.band,
            equinox: toLocalDirection(site, [1, 0, 0], timeMs),
            timeS: readTimeS(timeMs),
          };
        }}
      />
    </points>
  );
}

function ArcDots(props: SatelliteDotsProps): ReactNode {
  const { viewTime } = useApp();
  const { sky } = props;
  const { tracker } = sky;
  const [drawn, setDrawn] = useState({ arcs: tracker.slots.arcs, styles: sky.slotStyles });
  const { geometry, upload } = useMemo(() => createDotGeometry(drawn), [drawn]);
  useDisposal(geometry);

  useSceneFrame(() => {
    // The sky swaps its arrays for larger ones as it fills.
    const isCurrent = drawn.styles === sky.slotStyles;
    if (!isCurrent) setDrawn({ arcs: tracker.slots.arcs, styles: sky.slotStyles });
    const isDrawn = isCurrent && isCaughtUp(tracker, viewTime.timeMs());
    if (isDrawn) upload(sky.slotRevision);
    geometry.setDrawRange(0, isDrawn ? tracker.slots.objectIndexes.length : 0);
  });

  return (
    <Dots
      {...props}
      geometry={geometry}
      vertexShader={ARC_SHADER}
      readTimeS={(timeMs) => arcTimeS(tracker, timeMs)}
    />
  );
}

function EllipseDots(props: SatelliteDotsProps): ReactNode {
  const { viewTime } = useApp();
  const { sky } = props;
  const { catalog, rowStyles, tracker } = sky;
  const [packedForMs, setPackedForMs] = useState(viewTime.timeMs);
  const ellipses = getEllipses(catalog, packedForMs);
  const { geometry, upload } = useMemo(
    () => createDotGeometry({ ellipses, styles: rowStyles }),
    [ellipses, rowStyles],
  );
  useDisposal(geometry);

  useSceneFrame(() => {
    const timeMs = viewTime.timeMs();
    if (getEllipses(catalog, timeMs) !== ellipses) setPackedForMs(timeMs);
    upload(sky.rowRevision);
    geometry.setDrawRange(0, isCaughtUp(tracker, timeMs) ? 0 : catalog.size);
  });

  return (
    <Dots
      {...props}
      geometry={geometry}
      vertexShader={ELLIPSE_SHADER}
      readTimeS={(timeMs) => ellipseTimeS(ellipses, timeMs)}
    />
  );
}

/** The dots follow their arcs when the tracker has them all for the time shown, and else their ellipses. */
export function SatelliteDots(props: SatelliteDotsProps): ReactNode {
  return (
    <>
      <EllipseDots {...props} />
      <ArcDots {...props} />
    </>
  );
}
