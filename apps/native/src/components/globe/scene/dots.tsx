import { clamp } from "es-toolkit";
import { type ReactNode, useMemo } from "react";
import { PixelRatio } from "react-native";

import { createDotGeometry } from "@/components/gl/geometry";
import { useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import { DOT_FRAGMENT_SHADER, OFF_SCREEN, ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import { HOME_DISTANCE } from "@/lib/globe/camera-geometry";
import type { Block, GlobeDots } from "@/lib/globe/dots";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { ARC_GLSL, arcTimeS } from "@skyglint/astro/orbit/arcs";
import { SUNLIT_GLSL } from "@skyglint/astro/sky/sky-queries";

import type { SunlitProps } from "./earth";
import { LAYERS, OCCLUSION_GLSL } from "./layers";

const VERTEX_SHADER = `
  uniform float timeS, pixelRatio, crowding;
  uniform vec3 sunDirection, typeColours[4];
  attribute float shown, typeIndex, favourite;
  varying vec4 dotColour;
  ${ARC_GLSL}
  ${OCCLUSION_GLSL}
  ${SUNLIT_GLSL}

  void main() {
    vec3 positionKm;
    bool hasPosition = readArc(timeS, positionKm);
    vec3 world = positionKm / ${EARTH_RADIUS_KM};
    if (!hasPosition || shown == 0.0 || isBehindEarth(world)) {
      gl_Position = ${OFF_SCREEN};
      gl_PointSize = 1.0;
      dotColour = vec4(0.0);
      return;
    }

    // Only low orbits are crowded. There the dots shrink, and thin out in front of the Earth.
    bool isFavourite = favourite > 0.0;
    float low = 1.0 - smoothstep(1.3, 2.5, length(world));
    float crowd = isFavourite ? 0.0 : crowding * (0.82 + 0.18 * low);
    float overEarth = 1.0 - smoothstep(0.9, 1.02, length(closestApproach(world)));
    float shadow = isSunlit(positionKm, vec3(0.0), sunDirection) ? 0.0 : 1.0;
    float opacity = 1.0 - crowd * crowd * (0.25 + 0.17 * overEarth + 0.1 * shadow);
    // From afar they would pile up into one blot.
    float nearness = min(1.0, float(${HOME_DISTANCE}) / length(cameraPosition));
    opacity *= pow(nearness, low * pow(crowd, 4.0) * (0.8 + 0.6 * overEarth));

    vec3 colour = typeColours[int(typeIndex)];
    dotColour = opacity * vec4(colour, 1.0 - 0.25 * crowd);
    gl_PointSize = pixelRatio * (isFavourite ? 7.0 : mix(5.5, 1.5, crowd));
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
}

function BlockOfDots({
  block,
  dots,
  sunDirection,
  colours,
}: DotsProps & { block: Block }): ReactNode {
  const { clock } = useApp();
  const { geometry, upload } = useMemo(() => createDotGeometry(block), [block]);
  useDisposal(geometry);
  useSceneFrame(() => upload(block.version));

  return (
    <points geometry={geometry} frustumCulled={false} renderOrder={LAYERS.dots}>
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={DOT_FRAGMENT_SHADER}
        uniforms={{
          sunDirection,
          typeColours: colours.types,
          pixelRatio: PixelRatio.get(),
          timeS: 0,
          crowding: 0,
        }}
        eachFrame={({ camera }) => ({
          timeS: arcTimeS(dots, clock.nowMs()),
          crowding: measureCrowding(dots.shownCount, camera.position.length()),
        })}
      />
    </points>
  );
}

export function Dots(props: DotsProps): ReactNode {
  return props.dots.blocks.map((block) => (
    <BlockOfDots key={block.rows[0]} block={block} {...props} />
  ));
}
