/** A vertex that is put here is not drawn. */
export const OFF_SCREEN = "vec4(2.0, 2.0, 2.0, 1.0)";

/** In points. On the densest screens this is still under the 64 pixels that every driver allows. */
export const LARGEST_POINT_SIZE = 18;

/** A round dot of the vertex shader's `paint`. Its rim is soft, as Android has no antialiasing. */
export const DOT_FRAGMENT_SHADER = `
  varying vec4 paint;

  void main() {
    gl_FragColor = paint * (1.0 - smoothstep(0.35, 1.0, 2.0 * length(gl_PointCoord - 0.5)));
  }
`;
