import { SOFT_DOT_GLSL } from "@/components/gl/glsl";

/** Everything lies on the unit sphere around the camera, in [east, north, up], and is painted in order. */
export const LAYERS = { dome: 0, lines: 1, stars: 2, satellites: 3 };

export const POINT_SHADER = `
  ${SOFT_DOT_GLSL}
  varying vec4 paint;

  void main() {
    gl_FragColor = paint * softDot();
  }
`;
