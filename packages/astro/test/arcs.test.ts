import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { length, subtract } from "../src/geometry/vectors";
import { ARC_FLOATS, clearArc, readArc, writeArc } from "../src/orbit/arcs";
import { stateAt } from "../src/orbit/orbit";
import { SECOND_MS } from "../src/time";
import { at, ISS } from "./known-orbits";

const SLOT = 1;

function writeFiveMinutes() {
  const arcs = new Float32Array(2 * ARC_FLOATS);
  const [startMs, endMs] = [at("12:00"), at("12:05")];
  const samples = { start: stateAt(ISS, startMs), end: stateAt(ISS, endMs), startMs, endMs };
  writeArc({ arcs, slot: SLOT, originMs: startMs }, samples);
  return arcs;
}

test("an arc keeps within a kilometre of the orbit, between its samples and just beyond", () => {
  const arcs = writeFiveMinutes();

  for (const timeS of range(-60, 361, 10)) {
    const drawnKm = [0, 0, 0];
    readArc(arcs, SLOT, timeS, drawnKm);
    const { positionKm } = stateAt(ISS, at("12:00") + timeS * SECOND_MS);
    expect(length(subtract(drawnKm, positionKm))).toBeLessThan(1);
  }
});

test("an arc gives a position for its own time and a moment more", () => {
  const arcs = writeFiveMinutes();

  expect([-70, -61, 361, 370].map((timeS) => readArc(arcs, SLOT, timeS, [0, 0, 0]))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test("a cleared slot gives no position", () => {
  const arcs = writeFiveMinutes();

  clearArc(arcs, SLOT);

  expect(readArc(arcs, SLOT, 0, [0, 0, 0])).toBe(false);
});
