import { LRUCache } from "lru-cache";

import { type Aircraft, AIRCRAFT_MAX_AGE_MS, AIRCRAFT_RANGE_KM } from "@skyglint/api/sky";
import { type GroundPoint, measureGroundDistanceKm } from "@skyglint/astro/geometry/ground";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";
import { fetchAircraft } from "@skyglint/feeds/aircraft";

import type { Context } from "./context";
import { callProvider } from "./provider-limits";
import { enforceRateLimit, type RateLimit } from "./rate-limits";
import { Refusal } from "./refusal";

const CLIENT_LIMIT: RateLimit = { name: "requests for aircraft", uses: 60, windowMs: MINUTE_MS };
/** How much of the provider's daily quota one client may use up. */
const CLIENT_SHARE = 1 / 5;
/**
 * Phones ask every 15 s and move each aircraft along its course. Much longer, and a report would be
 * too old to show before the next one came.
 */
const CACHE_MS = 30 * SECOND_MS;
/** From the centre of a one-degree cell to its corner, at the equator, where cells are widest. */
const CELL_RADIUS_KM = 79;

interface CellTraffic {
  requestedAtMs: number;
  /** Null if the feed failed. That is kept too, so that retries do not drain the quota. */
  aircraft: Promise<Aircraft[] | null>;
}

export type TrafficCache = LRUCache<string, CellTraffic>;

export function createTrafficCache(): TrafficCache {
  return new LRUCache({ max: 500 });
}

/** Neighbours share a cell's request, and the provider learns only the cell. */
function findCellCentre(point: GroundPoint): GroundPoint {
  const latDeg = Math.round(point.latDeg);
  const lonDeg = Math.round(point.lonDeg);
  if (Math.abs(latDeg) === 90) return { latDeg, lonDeg: 0 };
  return { latDeg, lonDeg: lonDeg === -180 ? 180 : lonDeg };
}

async function downloadCell(context: Context, centre: GroundPoint): Promise<Aircraft[] | null> {
  const { feeds, log } = context;
  const provider = { name: "aircraft", uses: feeds.aircraft.requestsPerDay, windowMs: DAY_MS };
  const area = { ...centre, radiusKm: CELL_RADIUS_KM + AIRCRAFT_RANGE_KM };
  try {
    const { rows, skipped } = await callProvider(context, provider, () =>
      fetchAircraft(context, area),
    );
    log.debug({ aircraft: rows.length, skipped }, "Downloaded aircraft");
    return rows;
  } catch (err) {
    log.warn({ err }, "The aircraft feed is unavailable");
    return null;
  }
}

function countDownload(context: Context, clientAddress: string): Promise<void> {
  const uses = Math.ceil(context.feeds.aircraft.requestsPerDay * CLIENT_SHARE);
  const limit = { name: "aircraft updates for this network", uses, windowMs: DAY_MS };
  return enforceRateLimit(context, limit, clientAddress);
}

async function readCell(
  context: Context,
  cache: TrafficCache,
  centre: GroundPoint,
  clientAddress: string,
): Promise<Aircraft[] | null> {
  const key = `${centre.latDeg},${centre.lonDeg}`;
  const nowMs = context.clock.now().getTime();
  const findFresh = (): CellTraffic | undefined => {
    const cached = cache.get(key);
    return cached && Math.abs(nowMs - cached.requestedAtMs) < CACHE_MS ? cached : undefined;
  };
  if (!findFresh()) await countDownload(context, clientAddress);

  // A neighbour may have started the download while we were counting.
  const traffic = findFresh() ?? { requestedAtMs: nowMs, aircraft: downloadCell(context, centre) };
  cache.set(key, traffic);
  return traffic.aircraft;
}

/** The aircraft in range of the observer that were heard lately, nearest first. */
export async function findAircraft(
  context: Context,
  cache: TrafficCache,
  request: { observer: GroundPoint; clientAddress: string },
): Promise<Aircraft[]> {
  const { observer, clientAddress } = request;
  await enforceRateLimit(context, CLIENT_LIMIT, clientAddress);
  const inCell = await readCell(context, cache, findCellCentre(observer), clientAddress);
  if (!inCell) throw new Refusal("unavailable", "The aircraft feed is unavailable right now.");

  const oldestMs = context.clock.now().getTime() - AIRCRAFT_MAX_AGE_MS;
  return inCell
    .filter(({ seenAt }) => Date.parse(seenAt) >= oldestMs)
    .map((aircraft) => ({
      aircraft,
      distanceKm: measureGroundDistanceKm(observer, { latDeg: aircraft.lat, lonDeg: aircraft.lon }),
    }))
    .filter(({ distanceKm }) => distanceKm <= AIRCRAFT_RANGE_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ aircraft }) => aircraft);
}
