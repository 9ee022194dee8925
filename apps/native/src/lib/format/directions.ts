import { formatDegrees } from "./numbers";

const POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const NAMES = "north north-east east south-east south south-west west north-west".split(" ");

function pickNearest(rose: string[], azimuthDeg: number): string {
  return rose.at(Math.round((azimuthDeg / 360) * rose.length) % rose.length)!;
}

/** "NNE". */
export function formatCompassPoint(azimuthDeg: number): string {
  return pickNearest(POINTS, azimuthDeg);
}

/** "north-east", for sentences and screen readers. */
export function formatCompassName(azimuthDeg: number): string {
  return pickNearest(NAMES, azimuthDeg);
}

/** "52.37° N, 4.90° E". */
export function formatCoordinates({ latDeg, lonDeg }: { latDeg: number; lonDeg: number }): string {
  const latitude = `${formatDegrees(Math.abs(latDeg), 2)} ${latDeg < 0 ? "S" : "N"}`;
  const longitude = `${formatDegrees(Math.abs(lonDeg), 2)} ${lonDeg < 0 ? "W" : "E"}`;
  return `${latitude}, ${longitude}`;
}
