/** A point's opacity from its middle to its rim. Android draws with no antialiasing. */
export const SOFT_DOT_GLSL = `
  float softDot() {
    return 1.0 - smoothstep(0.35, 1.0, 2.0 * length(gl_PointCoord - 0.5));
  }
`;
