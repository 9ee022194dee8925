import { expect, test } from "vitest";

import { listEarlierTimes, matchObservation, PLACES_IN_SKY } from "@/lib/sky/earlier";
import { runToEnd } from "@/lib/slices";
import { UTC_FORMAT } from "@/lib/time-format";
import { isDark } from "@skyglint/astro/light/visibility";
import { MINUTE_MS } from "@skyglint/astro/time";

import { makeBatch, makeCatalog } from "../catalog/builders";
import { riseAt, UTRECHT } from "../passes/builders";

const at = (time) => Date.parse(`2027-01-15T${time}Z`);
/** The ISS's orbit crosses the south of Utrecht's sky from 17:30. */
const SEEN = {
  observer: UTRECHT,
  fromMs: at("17:00"),
  toMs: at("18:00"),
  where: null,
  isLine: false,
  maxMagnitude: 4,
};
const ISS = { noradId: 25544, name: "ISS", standardMagnitude: -1.3 };
const catalog = makeCatalog([ISS, ...makeBatch([10, 20, 30, 40, 50])]);

const placeOf = (label) => PLACES_IN_SKY.find((place) => place.label === label).value;
const listNames = (change) =>
  runToEnd(matchObservation(catalog, { ...SEEN, ...change })).map(({ name }) => name);

test("the brightest comes first, and a train is one answer", () => {
  expect(listNames({ where: placeOf("In the south") })).toEqual(["ISS", "Starlink train"]);
});

test("only a train fits a line of lights, however bright the sky", () => {
  expect(listNames({ isLine: true, maxMagnitude: 0 })).toEqual(["Starlink train"]);
});

test("nothing fits in another part of the sky", () => {
  expect(listNames({ where: placeOf("In the north") })).toEqual([]);
});

test("nothing fits at another time", () => {
  expect(listNames({ fromMs: at("17:45"), toMs: at("18:45") })).toEqual([]);
});

test("of two that are alike, the one nearer the remembered time comes first", () => {
  const twins = ["17:32", "17:55"].map((time, index) => ({
    ...ISS,
    noradId: index + 1,
    elements: riseAt(Date.parse(`2027-01-02T${time}Z`)),
  }));
  const span = { fromMs: Date.parse("2027-01-02T17:30Z"), toMs: Date.parse("2027-01-02T18:30Z") };

  const matches = runToEnd(matchObservation(makeCatalog(twins), { ...SEEN, ...span }));

  expect(matches.map(({ noradId }) => noradId)).toEqual([2, 1]);
});

test("a station can be the answer in a twilight that hides the rest", () => {
  const elements = riseAt(at("16:18"));
  const objects = [
    { noradId: 1, standardMagnitude: 4, elements },
    { ...ISS, elements },
  ];
  const span = { fromMs: at("16:20"), toMs: at("16:30") };

  const matches = runToEnd(matchObservation(makeCatalog(objects), { ...SEEN, ...span }));

  expect(isDark(UTRECHT, span.toMs)).toBe(false);
  expect(matches.map(({ name }) => name)).toEqual(["ISS"]);
});

test("at midday, the times to choose from go straight back to dawn", () => {
  const [justNow, latest] = listEarlierTimes(UTRECHT, UTC_FORMAT, at("12:10"));

  expect(justNow.value.toMs - justNow.value.fromMs).toBe(10 * MINUTE_MS);
  expect(latest.label).toBe("Today, about 08:00 UTC");
});
