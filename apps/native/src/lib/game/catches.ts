import { type Catalog, findLaunchRows, type ObjectFacts } from "@/lib/catalog/catalog";
import { isCatalogued, OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { type Catch, isNewLaunch } from "@skyglint/api/game/catches";
import { predictReentryMs } from "@skyglint/astro/orbit/decay";
import { type OrbitElements, orbitShape } from "@skyglint/astro/orbit/orbit";

type Circumstances = Pick<Catch, "atMs" | "lonDeg" | "elevationDeg" | "visible">;

function countLaunchPayloads(catalog: Catalog, object: ObjectFacts): number {
  return findLaunchRows(catalog, object).filter(
    (row) => OBJECT_TYPES[catalog.type[row]!] === "payload" && isCatalogued(catalog.noradId[row]!),
  ).length;
}

/** A check-in as the server will see it, worked out from the phone's catalog. */
export function toCatch(
  catalog: Catalog,
  object: ObjectFacts,
  elements: OrbitElements,
  circumstances: Circumstances,
): Catch {
  const { noradId, displayName, type, owner, groups, active, launchDate } = object;
  const { perigeeKm, apogeeKm } = orbitShape(elements);
  return {
    object: { noradId, displayName, type, owner, groups, active, launchDate },
    orbit: { perigeeKm, apogeeKm },
    reentryMs: predictReentryMs(elements),
    newLaunchSize: isNewLaunch(launchDate, circumstances.atMs)
      ? countLaunchPayloads(catalog, object)
      : 0,
    ...circumstances,
  };
}
