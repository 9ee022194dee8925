import { type ReactNode, useMemo, useState } from "react";
import { PixelRatio } from "react-native";
import type { Color } from "three";

import { createDotGeometry } from "@/components/gl/geometry";
import { useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import { DOT_FRAGMENT_SHADER, OFF_SCREEN, ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import type { Sky } from "@/lib/sky/sky";
import { STANDARD_RANGE_KM } from "@skyglint/astro/light/brightness";
import { ARC_GLSL, arcTimeS } from "@skyglint/astro/orbit/arcs";
import { localSunDirection, SUNLIT_GLSL } from "@skyglint/astro/sky/sky-queries";

import { LAYERS } from "./layers";

const VERTEX_SHADER = `
  uniform float timeS, pixelRatio;
  uniform vec3 earthCentreKm, sunDirection, typeColours[4];
  attribute float shown, typeIndex, standardMagnitude;
  varying vec4 dotColour;
  ${ARC_GLSL}
  ${SUNLIT_GLSL}

  void main() {
    vec3 positionKm;
    bool hasPosition = readArc(timeS, positionKm);
    bool isShown = hasPosition && shown > 0.0 && positionKm.z > 0.0;
    bool isLit = isSunlit(positionKm, earthCentreKm, sunDirection);

    // What the eye could see stands out from the thousands that it could not.
    float magnitude = standardMagnitude + 5.0 * log(length(positionKm) / ${STANDARD_RANGE_KM}.0) / log(10.0);
    float prominence = 1.0 - smoothstep(1.0, 11.0, magnitude);
    float opacity = mix(0.8, 1.0, prominence) * (isLit ? 1.0 : 0.45);

    dotColour = opacity * vec4(typeColours[int(typeIndex)], 1.0);
    gl_PointSize = pixelRatio * mix(4.0, 10.0, prominence);
    gl_Position = isShown ? projectionMatrix * viewMatrix * vec4(normalize(positionKm), 1.0) : ${OFF_SCREEN};
  }
`;

export function SatelliteDots({ sky, typeColours }: { sky: Sky; typeColours: Color[] }): ReactNode {
  const { clock } = useApp();
  const { tracker } = sky;
  const [drawn, setDrawn] = useState({ arcs: tracker.slots.arcs, styles: sky.styles });
  const { geometry, upload } = useMemo(() => createDotGeometry(drawn), [drawn]);
  useDisposal(geometry);

  useSceneFrame(() => {
    // The sky swaps its arrays for larger ones as it fills.
    if (drawn.styles !== sky.styles)
      return setDrawn({ arcs: tracker.slots.arcs, styles: sky.styles });
    upload(sky.revision);
    geometry.setDrawRange(0, tracker.slots.objectIndexes.length);
  });

  return (
    <points geometry={geometry} frustumCulled={false} renderOrder={LAYERS.satellites}>
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={DOT_FRAGMENT_SHADER}
        uniforms={{
          typeColours,
          earthCentreKm: tracker.site.earthCentreKm,
          pixelRatio: PixelRatio.get(),
          sunDirection: [0, 0, 1],
          timeS: 0,
        }}
        eachFrame={() => ({
          sunDirection: localSunDirection(tracker, clock.nowMs()),
          timeS: arcTimeS(tracker, clock.nowMs()),
        })}
      />
    </points>
  );
}
