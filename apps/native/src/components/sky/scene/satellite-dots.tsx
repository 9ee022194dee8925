import { type ReactNode, useMemo, useState } from "react";
import { PixelRatio } from "react-native";
import type { Color } from "three";

import { createArcGeometry } from "@/components/gl/arc-geometry";
import { DOT_FRAGMENT_SHADER, OFF_SCREEN } from "@/components/gl/glsl";
import { Paint } from "@/components/gl/paint";
import { useDisposal } from "@/components/gl/use-disposal";
import { useSceneFrame } from "@/components/gl/use-scene-frame";
import { useApp } from "@/hooks/use-app";
import { DOT_FLOATS, type Sky } from "@/lib/sky/sky";
import { STANDARD_RANGE_KM } from "@skyglint/astro/light/brightness";
import { ARC_GLSL } from "@skyglint/astro/orbit/arcs";
import { localSunDirection, SUNLIT_GLSL } from "@skyglint/astro/sky/sky-queries";
import { skyTimeS } from "@skyglint/astro/sky/sky-tracker";

import { LAYERS } from "./layers";

const VERTEX_SHADER = `
  uniform float timeS, pixelRatio;
  uniform vec3 earthCentreKm, sunDirection, typeColours[4];
  attribute vec2 style;
  varying vec4 paint;
  ${ARC_GLSL}
  ${SUNLIT_GLSL}

  void main() {
    vec3 positionKm;
    bool isPlaced = readArc(timeS, positionKm);
    bool isShown = isPlaced && style.x != 0.0 && positionKm.z > 0.0;
    bool isLit = isSunlit(positionKm, earthCentreKm, sunDirection);

    // What the eye could see stands out from the thousands that it could not.
    float magnitude = style.y + 5.0 * log(length(positionKm) / ${STANDARD_RANGE_KM}.0) / log(10.0);
    float prominence = 1.0 - smoothstep(1.0, 11.0, magnitude);
    float opacity = mix(0.8, 1.0, prominence) * (isLit ? 1.0 : 0.45);

    paint = opacity * vec4(typeColours[int(abs(style.x) - 0.5)], 1.0);
    gl_PointSize = pixelRatio * mix(4.0, 10.0, prominence);
    gl_Position = isShown ? projectionMatrix * viewMatrix * vec4(normalize(positionKm), 1.0) : ${OFF_SCREEN};
  }
`;

export function SatelliteDots({ sky, typeColours }: { sky: Sky; typeColours: Color[] }): ReactNode {
  const { clock } = useApp();
  const { tracker } = sky;
  const [drawn, setDrawn] = useState({ arcs: tracker.slots.arcs, dots: sky.dots });
  const { geometry, upload } = useMemo(
    () => createArcGeometry(drawn.arcs, drawn.dots, DOT_FLOATS),
    [drawn],
  );
  useDisposal(geometry);

  useSceneFrame(() => {
    // The sky swaps its arrays for larger ones as it fills.
    if (drawn.dots !== sky.dots) return setDrawn({ arcs: tracker.slots.arcs, dots: sky.dots });
    upload(sky.revision);
    geometry.setDrawRange(0, tracker.slots.objectIndexes.length);
  });

  return (
    <points geometry={geometry} frustumCulled={false} renderOrder={LAYERS.satellites}>
      <Paint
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
          timeS: skyTimeS(tracker, clock.nowMs()),
        })}
      />
    </points>
  );
}
