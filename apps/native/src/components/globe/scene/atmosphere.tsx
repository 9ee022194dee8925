import type { ReactNode } from "react";

import { ShaderMaterial, SURFACE_VERTEX_SHADER } from "@/components/gl/shader-material";

import type { SunlitProps } from "./earth";
import { LAYERS, OCCLUSION_GLSL } from "./layers";

const GLOW_RADIUS = 1.5;

const FRAGMENT_SHADER = `
  uniform vec3 sunDirection, airColour;
  varying vec3 surface;
  ${OCCLUSION_GLSL}

  void main() {
    vec3 limb = closestApproach(surface);
    float height = length(limb) - 1.0;
    float sunlight = 0.3 + 0.7 * smoothstep(-0.35, 0.3, dot(limb, sunDirection));

    // The rim straddles the Earth's edge, which also hides that edge's steps on Android.
    float rim = exp(-abs(height) / 0.014);
    float fade = 1.0 - clamp(height / ${GLOW_RADIUS - 1}, 0.0, 1.0);
    float halo = smoothstep(-0.01, 0.0, height) * fade * fade * fade;
    gl_FragColor = vec4(airColour * sunlight * (0.75 * rim + 0.14 * halo), 0.6 * rim);
  }
`;

export function Atmosphere({ sunDirection, colours }: SunlitProps): ReactNode {
  return (
    <mesh renderOrder={LAYERS.atmosphere}>
      <sphereGeometry args={[GLOW_RADIUS, 32, 16]} />
      <ShaderMaterial
        vertexShader={SURFACE_VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ sunDirection, airColour: colours.sky }}
      />
    </mesh>
  );
}
