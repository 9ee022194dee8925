import { countBy, range } from "es-toolkit";
import { expect, test } from "vitest";

import { summariseDecayPath, findDecayPath } from "@/lib/events/decay-passes";
import { runToEnd } from "@/lib/slices";
import { estimateDecay } from "@skyglint/astro/orbit/decay";
import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit, maxLatitudeDeg } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

import { TEST_NOW } from "../support/now";
import { ELEMENT_SETS } from "./recorded-orbits";

const NOW_MS = Date.parse(TEST_NOW);
const OBSERVERS = range(-70, 75, 6).map((latDeg) => ({
  latDeg,
  lonDeg: (latDeg * 137) % 180,
  heightM: 0,
}));

/** Each coming re-entry from each place, asked now and in the last hours of its window. */
const answers = ELEMENT_SETS.flatMap((elements) => {
  const { predictedAtMs = 0, windowHours = 0 } = estimateDecay(elements) ?? {};
  const [fromMs, toMs] = [-1, 1].map((side) => predictedAtMs + side * windowHours * HOUR_MS);
  if (toMs < NOW_MS) return [];
  return OBSERVERS.flatMap((observer) => {
    const path = runToEnd(findDecayPath(elements, { fromMs, toMs }, observer));
    return [NOW_MS, toMs - 6 * HOUR_MS].map((nowMs) => {
      const { likelihood } = summariseDecayPath(path, nowMs);
      return {
        elements,
        observer,
        kind: path.kind,
        likelihood,
        fromMs: Math.max(nowMs, fromMs),
        toMs,
      };
    });
  });
});
const noes = answers.filter(({ likelihood }) => likelihood === "no");

/** By plain stepping, so that it shares no shortcut with the search. */
function comesOver({ elements, observer, fromMs, toMs }, dragFactor) {
  const orbit = createOrbit({ ...elements, bstar: elements.bstar * dragFactor });
  return range(fromMs, toMs, 20 * SECOND_MS).some(
    (timeMs) => lookAt(orbit, observer, timeMs)?.elevationDeg >= 10,
  );
}

test("the real re-entries give plenty of each kind of no", () => {
  const counts = countBy(noes, ({ kind }) => kind);
  expect(Math.min(counts.tracked, counts["out-of-reach"])).toBeGreaterThan(50);
});

test.each([0.5, 1, 1.5])("a no from the track holds with %d times the drag", (dragFactor) => {
  const tracked = noes.filter(({ kind }) => kind === "tracked");
  expect(tracked.filter((no) => comesOver(no, dragFactor))).toEqual([]);
});

test("an object that is only just out of reach is never 10° up in its next day", () => {
  const day = { fromMs: NOW_MS, toMs: NOW_MS + DAY_MS };
  const unreachable = noes.filter(
    ({ kind, observer, elements }) =>
      kind === "out-of-reach" && Math.abs(observer.latDeg) < maxLatitudeDeg(elements) + 11,
  );
  expect(unreachable.length).toBeGreaterThan(50);
  expect(unreachable.filter((no) => comesOver({ ...no, ...day }, 1))).toEqual([]);
});
