import { useLoader } from "@react-three/fiber/native";
import { type ReactNode, useRef } from "react";
import { type Mesh, TextureLoader, type Vector3 } from "three";

import { type SceneColours, useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import { ShaderMaterial } from "@/components/gl/shader-material";
import { useApp, useSetting } from "@/hooks/use-app";
import { siderealRad } from "@skyglint/astro/geometry/frames";

import dayPicture from "../../../../assets/earth/day.jpg";
import lightsPicture from "../../../../assets/earth/lights.jpg";
import { LAYERS } from "./layers";

const VERTEX_SHADER = `
  varying vec2 mapPoint;
  varying vec3 ground;

  void main() {
    mapPoint = uv;
    ground = (modelMatrix * vec4(position, 1.0)).xyz;
    gl_Position = projectionMatrix * viewMatrix * vec4(ground, 1.0);
  }
`;

const FRAGMENT_SHADER = `
  uniform sampler2D dayMap, lightsMap;
  uniform vec3 sunDirection, airColour, lightColour;
  uniform bool nightMode;
  varying vec2 mapPoint;
  varying vec3 ground;

  void main() {
    vec3 up = normalize(ground);
    vec3 toEye = normalize(cameraPosition - ground);
    float sunHeight = dot(up, sunDirection);
    float daylight = smoothstep(-0.12, 0.16, sunHeight);

    vec3 surface = texture2D(dayMap, mapPoint).rgb;
    float water = smoothstep(0.02, 0.07, surface.b - max(surface.r, 0.8 * surface.g));
    // Calmer seas and dimmer ice let the dots stand out everywhere.
    surface = mix(surface, airColour * vec3(0.1, 0.2, 0.32), 0.7 * water);
    surface = 1.45 * surface / (1.0 + 0.9 * surface);

    float sheen = pow(max(dot(up, normalize(sunDirection + toEye)), 0.0), 70.0);
    vec3 day = surface * (0.62 + 0.55 * sqrt(max(sunHeight, 0.0))) + 0.16 * water * sheen;
    float lights = texture2D(lightsMap, mapPoint).r * (1.0 - smoothstep(-0.1, 0.02, sunHeight));
    vec3 moonlit = airColour * vec3(1.1, 0.85, 1.1) * mix(0.19 + 0.17 * surface.g, 0.095, water);
    vec3 colour = mix(moonlit, day, daylight) + 1.5 * pow(lightColour, vec3(2.5)) * lights;

    float haze = pow(1.0 - clamp(dot(up, toEye), 0.0, 1.0), 3.0);
    colour = mix(colour, airColour, haze * (0.1 + 0.55 * daylight));

    if (nightMode) colour = vec3(0.6 * max(colour.r, colour.g), 0.0, 0.0);
    gl_FragColor = vec4(colour, 1.0);
  }
`;

export interface SunlitProps {
  sunDirection: Vector3;
  colours: SceneColours;
}

/** The pictures are NASA's Blue Marble and Black Marble. */
export function Earth({ sunDirection, colours }: SunlitProps): ReactNode {
  const { viewTime } = useApp();
  const nightMode = useSetting("nightMode");
  const [dayMap, lightsMap] = useLoader(TextureLoader, [dayPicture, lightsPicture]);
  const mesh = useRef<Mesh>(null);
  // The loader keeps its textures, and they would keep every renderer that has drawn them.
  useDisposal(dayMap!);
  useDisposal(lightsMap!);

  // three's sphere has its poles on y, so it is stood upright and then turned with the Earth.
  useSceneFrame(() =>
    mesh.current?.rotation.set(Math.PI / 2, 0, siderealRad(viewTime.timeMs()), "ZYX"),
  );

  return (
    <mesh ref={mesh} renderOrder={LAYERS.earth}>
      <sphereGeometry args={[1, 96, 48]} />
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{
          dayMap,
          lightsMap,
          sunDirection,
          airColour: colours.sky,
          lightColour: colours.glint,
          nightMode,
        }}
      />
    </mesh>
  );
}
