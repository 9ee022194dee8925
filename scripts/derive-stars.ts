// Cuts the star chart's data out of d3-celestial: npx tsx scripts/derive-stars.ts
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";

/** About what the eye sees from a suburb. */
const FAINTEST_MAGNITUDE = 4.5;
const FAINTEST_NAMED_MAGNITUDE = 3;
const OUTPUT = new URL("../packages/astro/src/light/stars.generated.json", import.meta.url);

type Position = [raDeg: number, decDeg: number];

interface Features<Properties, Coordinates> {
  features: { id: string; properties: Properties; geometry: { coordinates: Coordinates } }[];
}

function readSource(path: string): string {
  return readFileSync(createRequire(import.meta.url).resolve(`d3-celestial/${path}`), "utf8");
}

function readData<Data>(name: string): Data {
  return JSON.parse(readSource(`data/${name}.json`)) as Data;
}

function roundPosition(position: Position): number[] {
  return position.map((degrees) => Number(degrees.toFixed(2)));
}

const names = readData<Record<string, { name: string; c: string }>>("starnames");
const constellations = readData<Features<{ name: string }, Position>>("constellations").features;
const figures = readData<Features<unknown, Position[][]>>("constellations.lines").features;
const stars = readData<Features<{ mag: number }, Position>>("stars.6")
  .features.filter((star) => star.properties.mag <= FAINTEST_MAGNITUDE)
  .sort((a, b) => a.properties.mag - b.properties.mag);

const namedStars = stars.flatMap((star, index) => {
  const entry = names[star.id];
  if (!entry?.name || star.properties.mag > FAINTEST_NAMED_MAGNITUDE) return [];
  const constellation = constellations.find(({ id }) => id === entry.c)?.properties.name;
  return [{ index, name: entry.name, constellation }];
});

writeFileSync(
  OUTPUT,
  JSON.stringify({
    source: "d3-celestial by Olaf Frohn, with stars from XHIP (Anderson and Francis, 2012)",
    licence: readSource("LICENSE"),
    positionsDeg: stars.map((star) => roundPosition(star.geometry.coordinates)),
    magnitudes: stars.map((star) => star.properties.mag),
    namedStars,
    constellations: constellations.map(({ properties, geometry }) => ({
      name: properties.name,
      positionDeg: roundPosition(geometry.coordinates),
    })),
    constellationLinesDeg: figures
      .flatMap((figure) => figure.geometry.coordinates)
      .map((line) => line.map(roundPosition)),
  }),
);
