import { clamp } from "es-toolkit";
import { type ReactNode, useMemo } from "react";
import { PixelRatio } from "react-native";

import { createDotGeometry } from "@/components/gl/geometry";
import { useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import { DOT_FRAGMENT_SHADER, OFF_SCREEN, ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import { HOME_DISTANCE } from "@/lib/globe/camera-geometry";
import { countDots, type GlobeDots } from "@/lib/globe/dots";
import { EARTH_FLATTENING, EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { ELLIPSE_GLSL, ellipseTimeS } from "@skyglint/astro/orbit/ellipses";
import { SUNLIT_GLSL } from "@skyglint/astro/sky/sky-queries";

import type { SunlitProps } from "./earth";
import { LAYERS, OCCLUSION_GLSL } from "./layers";

const VERTEX_SHADER = `
  uniform float timeS, pixelRatio, crowding;
  uniform bool dimmed;
  uniform vec2 bandKm;
  uniform vec3 sunDirection, typeColours[4];
  attribute float eligible, typeIndex, prominent;
  varying vec4 dotColour;
  ${ELLIPSE_GLSL}
  ${OCCLUSION_GLSL}
  ${SUNLIT_GLSL}

  bool isInBand(vec3 world) {
    float sinLat = normalize(world).z;
    float altitudeKm = ${EARTH_RADIUS_KM} * (length(world) - 1.0 + ${EARTH_FLATTENING} * sinLat * sinLat);
    return altitudeKm >= bandKm.x && altitudeKm <= bandKm.y;
  }

  void main() {
    vec3 positionKm = vec3(0.0);
    bool hasPosition = eligible > 0.0 && readEllipse(timeS, positionKm);
    vec3 world = positionKm / ${EARTH_RADIUS_KM};
    if (!hasPosition || !isInBand(world) || isBehindEarth(world)) {
      gl_Position = ${OFF_SCREEN};
      gl_PointSize = 1.0;
      dotColour = vec4(0.0);
      return;
    }

    // Only low orbits are crowded. There the dots shrink, and thin out in front of the Earth.
    bool isProminent = prominent > 0.0;
    float low = 1.0 - smoothstep(1.3, 2.5, length(world));
    float crowd = isProminent ? 0.0 : crowding * (0.82 + 0.18 * low);
    float overEarth = 1.0 - smoothstep(0.9, 1.02, length(closestApproach(world)));
    float shadow = isSunlit(positionKm, vec3(0.0), sunDirection) ? 0.0 : 1.0;
    float opacity = 1.0 - crowd * crowd * (0.25 + 0.17 * overEarth + 0.1 * shadow);
    // From afar they would pile up into one blot.
    float nearness = min(1.0, float(${HOME_DISTANCE}) / length(cameraPosition));
    opacity *= pow(nearness, low * pow(crowd, 4.0) * (0.8 + 0.6 * overEarth));
    if (dimmed) opacity *= mix(0.7, 0.3, crowd);

    vec3 colour = typeColours[int(typeIndex)];
    dotColour = opacity * vec4(colour, 1.0 - 0.25 * crowd);
    gl_PointSize = pixelRatio * (isProminent ? 7.0 : mix(5.5, 1.5, crowd));
    gl_Position = projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

/** From 0 for a handful of dots on the screen, to 1 for the whole catalog. */
function measureCrowding(shownCount: number, distance: number): number {
  const spread = (distance - 1) / (HOME_DISTANCE - 1);
  return clamp(Math.log10((shownCount * spread ** 2) / 10) / 3.5, 0, 1);
}

interface DotsProps extends SunlitProps {
  dots: GlobeDots;
  /** So that a selected object stands out. */
  dimmed: boolean;
}

export function Dots({ dots, dimmed, sunDirection, colours }: DotsProps): ReactNode {
  const { viewTime } = useApp();
  const { ellipses, styles, band } = dots;
  const { geometry, upload } = useMemo(
    () => createDotGeometry({ ellipses, styles }),
    [ellipses, styles],
  );
  useDisposal(geometry);
  // The styles never change in place, so they have one version.
  useSceneFrame(() => upload(0));

  return (
    <points geometry={geometry} frustumCulled={false} renderOrder={LAYERS.dots}>
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={DOT_FRAGMENT_SHADER}
        uniforms={{
          sunDirection,
          typeColours: colours.types,
          pixelRatio: PixelRatio.get(),
          bandKm: band,
          dimmed,
          timeS: 0,
          crowding: 0,
        }}
        eachFrame={({ camera }) => ({
          timeS: ellipseTimeS(ellipses, viewTime.timeMs()),
          crowding: measureCrowding(countDots(dots), camera.position.length()),
        })}
      />
    </points>
  );
}
