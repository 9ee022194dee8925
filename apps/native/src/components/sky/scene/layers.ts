/** Everything lies on the unit sphere around the camera, in [east, north, up], and is painted in order. */
export const LAYERS = { dome: 0, lines: 1, stars: 2, satellites: 3, aircraft: 4 };
