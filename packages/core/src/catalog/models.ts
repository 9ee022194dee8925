import type { ModelFile } from "@skyglint/api/catalog/models";
import type { ObjectSummary } from "@skyglint/api/catalog/objects";

/** By the catalog's own names. Each module of a station shows the whole station. */
const MODELS_BY_NAME: [RegExp, ModelFile][] = [
  [/^ISS \(/, "iss.glb"],
  [/^CSS \(/, "tiangong.glb"],
  [/^HST$/, "hubble.glb"],
  [/^STARLINK\b/, "starlink.glb"],
  [/^(NAVSTAR|GPS) /, "gps.glb"],
];

/**
 * A name does not tell a satellite's size, so these are well-known one-unit CubeSats: CUTE-1,
 * XI-IV, XI-V, SwissCube, FUNcube-1 and four of AMSAT's Fox-1 series.
 */
const CUBESAT_IDS = new Set([27844, 27848, 28895, 35932, 39444, 40967, 43017, 43137, 43770]);

function chooseModel({ noradId, name, type }: ObjectSummary): ModelFile | undefined {
  if (type !== "payload") return undefined;
  if (CUBESAT_IDS.has(noradId)) return "cubesat.glb";
  return MODELS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1];
}

export function findModelUrl(object: ObjectSummary): string | null {
  const file = chooseModel(object);
  return file ? `/models/${file}` : null;
}
