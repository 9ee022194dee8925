// A train is five or more satellites of one launch, under 30 days old, that follow one another
// across the sky. They drift apart, so who is in one depends on the time.
import { countBy, groupBy, maxBy, median, range, sortBy } from "es-toolkit";

import { MAX_TRAIN_AGE_DAYS, MIN_TRAIN_SIZE, OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { TWO_PI, wrapTwoPi } from "@skyglint/astro/geometry/angles";
import { dot, normalise } from "@skyglint/astro/geometry/vectors";
import { semiMajorAxisKm, stateAt } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { type Catalog, findRow, launchAt, namesAt, orbitAt } from "./catalog";

const MAX_AGE_MS = MAX_TRAIN_AGE_DAYS * DAY_MS;
/** About as long as one takes to cross the sky, so the next comes before the last has gone. */
export const MAX_TRAIN_GAP_MS = 5 * MINUTE_MS;
/** A rideshare leaves its satellites in several orbits, and a failed one sinks below the rest. */
const MAX_HEIGHT_GAP_KM = 50;
const MAX_INCLINATION_GAP_DEG = 0.5;

const PAYLOAD = OBJECT_TYPES.indexOf("payload");

/** The satellites that one launch has left in one orbit. They may form a train, several, or none. */
export interface Batch {
  /** What a train of them is called, such as "Starlink train". */
  name: string;
  /** As `YYYY-MM-DD`. */
  launchDate: string;
  /** Of a typical member. */
  standardMagnitude: number;
  rows: number[];
}

/** Its `rows` are in the order in which they fly. */
export interface Train extends Batch {
  leaderId: number;
  /** How long after the leader each member comes. */
  behindMs: number[];
  /** The same for the last one. */
  lengthMs: number;
}

interface Follower {
  row: number;
  behindMs: number;
}

const batchesByCatalog = new WeakMap<Catalog, Batch[]>();

/** Sorts by a measure, cuts wherever it jumps, and keeps the parts that could be a train. */
function splitAtGaps<Item>(
  items: Item[],
  measure: (item: Item) => number,
  maxGap: number,
): Item[][] {
  const parts: Item[][] = [];
  let previous = -Infinity;
  for (const item of [...items].sort((a, b) => measure(a) - measure(b))) {
    if (measure(item) - previous > maxGap) parts.push([]);
    parts[parts.length - 1]!.push(item);
    previous = measure(item);
  }
  return parts.filter((part) => part.length >= MIN_TRAIN_SIZE);
}

/** After the word that most of their names start with. A rideshare has none. */
function nameTrain(catalog: Catalog, rows: number[]): string {
  const counts = countBy(rows, (row) => namesAt(catalog, row).displayName.split(/[ -]/)[0]!);
  const family = Object.keys(counts).find((word) => counts[word]! > rows.length / 2);
  return `${family && family !== "Object" ? family : "Satellite"} train`;
}

/** Reading every launch date would be slow, and nothing is catalogued before its launch. */
function findNewPayloadRows({ size, type, addedAtMs, elements: { epochMs } }: Catalog): number[] {
  const rows: number[] = [];
  for (let row = 0; row < size; row++) {
    // Twice the age, as a view can go back in time.
    if (epochMs[row]! - addedAtMs[row]! < 2 * MAX_AGE_MS && type[row] === PAYLOAD) rows.push(row);
  }
  return rows;
}

function groupIntoBatches(catalog: Catalog): Batch[] {
  const { meanMotion, inclination } = catalog.elements;
  const sizeKm = (row: number): number => semiMajorAxisKm(meanMotion[row]!);
  return Object.values(groupBy(findNewPayloadRows(catalog), (row) => catalog.launchStart[row]!))
    .flatMap((rows) => splitAtGaps(rows, (row) => inclination[row]!, MAX_INCLINATION_GAP_DEG))
    .flatMap((rows) => splitAtGaps(rows, sizeKm, MAX_HEIGHT_GAP_KM))
    .flatMap((rows) => {
      const { launchDate } = launchAt(catalog, rows[0]!);
      if (!launchDate) return [];
      const standardMagnitude = median(rows.map((row) => catalog.standardMagnitude[row]!));
      return { name: nameTrain(catalog, rows), launchDate, standardMagnitude, rows };
    });
}

/** Those young enough to form a train at that time. The first call for a catalog reads all its rows. */
export function findBatches(catalog: Catalog, timeMs: number): Batch[] {
  if (!batchesByCatalog.has(catalog)) batchesByCatalog.set(catalog, groupIntoBatches(catalog));
  return batchesByCatalog.get(catalog)!.filter(({ launchDate }) => {
    const ageMs = timeMs - Date.parse(launchDate);
    return ageMs >= 0 && ageMs < MAX_AGE_MS;
  });
}

export function findBatchOf(catalog: Catalog, noradId: number, timeMs: number): Batch | undefined {
  const row = findRow(catalog, noradId) ?? -1;
  return findBatches(catalog, timeMs).find(({ rows }) => rows.includes(row));
}

/** An orbit has no start, so the one with most room ahead of it leads. */
function lineUp(catalog: Catalog, rows: number[], timeMs: number): Follower[] {
  const flying = rows.flatMap((row) => {
    const state = stateAt(orbitAt(catalog, row)!, timeMs);
    return state ? { row, ...state } : [];
  });
  if (!flying[0]) return [];
  const up = normalise(flying[0].positionKm);
  const ahead = normalise(flying[0].velocityKmS);
  const phases = flying.map(({ row, positionKm }) => ({
    row,
    rad: Math.atan2(dot(positionKm, ahead), dot(positionKm, up)),
  }));

  const rads = sortBy(phases, ["rad"]).map(({ rad }) => rad);
  const leader = maxBy(range(rads.length), (index) =>
    wrapTwoPi(rads[(index + 1) % rads.length]! - rads[index]!),
  )!;
  const msPerRad = DAY_MS / catalog.elements.meanMotion[flying[0].row]! / TWO_PI;
  return phases.map(({ row, rad }) => ({
    row,
    behindMs: wrapTwoPi(rads[leader]! - rad) * msPerRad,
  }));
}

function splitIntoTrains(catalog: Catalog, batch: Batch, timeMs: number): Train[] {
  const line = lineUp(catalog, batch.rows, timeMs);
  return splitAtGaps(line, ({ behindMs }) => behindMs, MAX_TRAIN_GAP_MS).map((members) => {
    const rows = members.map(({ row }) => row);
    const behindMs = members.map((member) => member.behindMs - members[0]!.behindMs);
    const leaderId = catalog.noradId[rows[0]!]!;
    return { ...batch, rows, leaderId, behindMs, lengthMs: Math.max(...behindMs) };
  });
}

/** The one with most members, which stands for a batch that has split. */
export function findLongestTrain(
  catalog: Catalog,
  batch: Batch,
  timeMs: number,
): Train | undefined {
  return maxBy(splitIntoTrains(catalog, batch, timeMs), ({ rows }) => rows.length);
}

/** It costs one position for each satellite of the month's batches. */
export function findTrains(catalog: Catalog, timeMs: number): Train[] {
  return findBatches(catalog, timeMs).flatMap((batch) => splitIntoTrains(catalog, batch, timeMs));
}

/** Undefined for a straggler too. */
export function findTrainOf(catalog: Catalog, noradId: number, timeMs: number): Train | undefined {
  const batch = findBatchOf(catalog, noradId, timeMs);
  const trains = batch ? splitIntoTrains(catalog, batch, timeMs) : [];
  return trains.find(({ rows }) => rows.some((row) => catalog.noradId[row] === noradId));
}
