import { Hono } from "hono";

import { length, subtract } from "@skyglint/astro/geometry/vectors";
import { createOrbit, stateAt } from "@skyglint/astro/orbit/orbit";

import type { SampleObject } from "../sample/objects/types";
import { formatApproaches, type SampleApproach } from "./celestrak-csv";
import { type FeedSource, readRecording } from "./source";

/** Measures the encounters that the sample catalog arranged, closest first. */
function screen(catalog: SampleObject[]): SampleApproach[] {
  const approaches = catalog.flatMap(({ noradId, elements, meets }) => {
    const target = meets && catalog.find((object) => object.noradId === meets.noradId);
    if (!meets || !elements || !target?.elements) return [];
    const timeMs = elements.epochMs + meets.afterEpochMs;
    const first = stateAt(createOrbit(target.elements), timeMs)!;
    const second = stateAt(createOrbit(elements), timeMs)!;
    const missKm = length(subtract(first.positionKm, second.positionKm));
    return {
      primaryId: target.noradId,
      secondaryId: noradId,
      tca: new Date(timeMs).toISOString(),
      missKm,
      relativeSpeedKmS: length(subtract(first.velocityKmS, second.velocityKmS)),
      probability: 2e-5 / missKm ** 2,
    };
  });
  return approaches.sort((a, b) => a.missKm - b.missKm);
}

export function socratesStandIn(source: FeedSource): Hono {
  return new Hono().get("/sort-minRange.csv", async (c) => {
    const csv =
      source.kind === "sample"
        ? formatApproaches(screen(source.catalog))
        : await readRecording(source, "celestrak/socrates.csv");
    const lastByte = c.req.header("Range")?.match(/^bytes=0-(\d+)$/)?.[1];
    return lastByte ? c.text(csv.slice(0, Number(lastByte) + 1), 206) : c.text(csv);
  });
}
