import { expect, test } from "vitest";

import { findNextChances } from "@/lib/game/chances";
import { runToEnd } from "@/lib/slices";
import { SETS } from "@skyglint/api/game/sets";
import { isVisibleAt } from "@skyglint/astro/light/visibility";
import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit } from "@skyglint/astro/orbit/orbit";

import { ISS_ELEMENTS, makeBatch, makeCatalog, NOW_MS } from "../catalog/builders";
import { HOME } from "../sky/builders";

const ISS = { noradId: 25544, bright: true };
const HUBBLE = { noradId: 20580, elements: { inclination: 28.5 } };
const ISS_ORBIT = createOrbit(ISS_ELEMENTS);

function search(setId, objects, { nowMs = NOW_MS, held = [] } = {}) {
  const set = SETS.find(({ id }) => id === setId);
  return runToEnd(findNextChances(makeCatalog(objects), HOME, set, held, nowMs));
}

test("a chance starts as the object climbs past 10°", () => {
  const { chance } = search("landmarks", [ISS])[ISS.noradId];
  expect(lookAt(ISS_ORBIT, HOME, chance.fromMs).elevationDeg).toBeCloseTo(10, 1);
});

test("an object that is overhead can be caught at once", () => {
  const nowMs = Date.parse("2027-01-02T00:02:00Z");
  expect(search("landmarks", [ISS], { nowMs })[ISS.noradId].chance.fromMs).toBe(nowMs);
});

test("an orbit that stays too far south is told apart from an object that is not there", () => {
  expect(search("landmarks", [HUBBLE, ISS])).toMatchObject({
    20580: { chance: null, obstacle: "out-of-reach" },
    48274: { chance: null, obstacle: "none-in-orbit" },
  });
});

test("of several objects that would do, the first to come is offered", () => {
  const batch = makeBatch([40, 30, 0, 20, 10]);
  expect(search("train", batch).any.chance.object.noradId).toBe(batch[2].noradId);
});

test("an object that the set holds is not offered again", () => {
  expect(search("retired", [ISS], { held: [{ id: "25544" }] }).any.chance).toBeNull();
});

test("a set of visible objects is offered a time at which one is visible", () => {
  const { fromMs, toMs } = search("visible", [ISS], { nowMs: Date.parse("2027-01-25") }).any.chance;
  expect(isVisibleAt(ISS_ORBIT, HOME, (fromMs + toMs) / 2)).toBe(true);
});
