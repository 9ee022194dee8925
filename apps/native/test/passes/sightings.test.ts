import { expect, test } from "vitest";

import { describeSighting, explainUnseen } from "@/lib/passes/describe-sighting";
import { chooseNextSighting, describeNextSighting } from "@/lib/passes/next-sighting";
import { describePassStatus, describeSteps, needsScreenAwake } from "@/lib/passes/pass-status";
import { findObjectPass, findObservedObject } from "@/lib/passes/passes";
import { createCalendarEvent } from "@/lib/passes/share";
import { nakedEyeSightingOf, searchSightings } from "@/lib/passes/sightings";
import { describeTrackedObject, trackObject } from "@/lib/sky/tracked-object";
import { runToEnd } from "@/lib/slices";
import { UTC_FORMAT } from "@/lib/time-format";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { makeCatalog, NOW_MS } from "../catalog/builders";
import { RISE_MS, SO_50_ELEMENTS, UTRECHT, watchEveningPass } from "./builders";

const EVENING = watchEveningPass();
const TRAIN = {
  ...EVENING.sighting,
  train: { name: "Starlink train", count: 22, durationMs: 12 * MINUTE_MS },
};

function foretell(facts, { nowMs = NOW_MS, maxMagnitude = 4, observer = UTRECHT } = {}) {
  const object = findObservedObject(makeCatalog([{ noradId: 1, ...facts }]), 1, observer);
  const sightings = runToEnd(searchSightings(object, nowMs - (nowMs % HOUR_MS)));
  return describeNextSighting(
    chooseNextSighting(object, sightings, { nowMs, maxMagnitude }),
    UTC_FORMAT,
    nowMs,
  );
}

test("a sighting is told by its time, place, length and brightness", () => {
  expect(describeSighting(EVENING.sighting, UTC_FORMAT)).toBe(
    "17:59 UTC, from the north-west to high in the south-west, eight minutes, like a bright star",
  );
});

test.each([
  [-3, "brighter than any star"],
  [3.5, "like a faint star"],
  [4.5, "only seen in a dark sky"],
])("magnitude %d is %j", (magnitude, phrase) => {
  expect(describeSighting({ ...EVENING.sighting, magnitude }, UTC_FORMAT)).toContain(phrase);
});

test.each([
  ["In shadow", {}, "2027-01-03T00:50Z"],
  ["Daylight", { elements: SO_50_ELEMENTS }, "2027-01-02T14:45Z"],
  ["Too faint", { elements: SO_50_ELEMENTS, standardMagnitude: 9 }, "2027-01-02T18:00Z"],
  ["Too far", { elements: { meanMotion: 6.4, inclination: 70 } }, "2027-01-02T23:30Z"],
])("a pass that cannot be seen says why: %s", (word, facts, time) => {
  const key = { noradId: 1, peakMs: Date.parse(time) };
  const pass = findObjectPass(makeCatalog([{ noradId: 1, ...facts }]), key, UTRECHT);

  expect(nakedEyeSightingOf(pass)).toBeNull();
  expect(explainUnseen(pass).word).toBe(word);
});

test("a sighting that is days ahead is marked as approximate", () => {
  expect(foretell({ standardMagnitude: -1.8 })).toMatchObject({
    headline: "Next visible on Tue, Jan 12",
    detail: expect.stringMatching(/^About 18:19 UTC, /),
  });
});

test("once a sighting is over, the next one takes its place", () => {
  const facts = { elements: SO_50_ELEMENTS, standardMagnitude: 1 };
  const { toMs } = EVENING.sighting;

  expect(foretell(facts, { nowMs: toMs - 1 }).headline).toBe("Visible now");
  expect(foretell(facts, { nowMs: toMs }).headline).toBe("Next visible tomorrow");
});

test.each([
  ["17:58", "Visible from 17:59 UTC."],
  ["18:02", "Visible until 18:0"],
  ["18:09", "Sets in"],
])("at %s, the Sky says of the object that it follows %j", (time, words) => {
  const catalog = makeCatalog([{ noradId: 1, elements: SO_50_ELEMENTS, standardMagnitude: 1 }]);
  const nowMs = Date.parse(`2027-01-02T${time}Z`);
  const tracked = trackObject(catalog, { noradId: 1, observer: UTRECHT, minPeakDeg: 10 }, nowMs);

  expect(describeTrackedObject(tracked, UTC_FORMAT, nowMs)).toContain(words);
});

test("a sighting that needs a darker sky than the user's is given if there is no other", () => {
  const facts = { elements: SO_50_ELEMENTS, standardMagnitude: 5.5 };

  expect(foretell(facts, { maxMagnitude: 3 }).detail).toContain("only seen in a dark sky");
});

test.each([
  ["Too faint to see by eye", { standardMagnitude: 10 }, UTRECHT],
  ["Too far away to see by eye", { elements: { meanMotion: 6.4 } }, UTRECHT],
  ["Not visible in the next two weeks", { standardMagnitude: -1.8 }, { ...UTRECHT, latDeg: 75 }],
])("no date is promised: %s", (headline, facts, observer) => {
  expect(foretell(facts, { observer }).headline).toBe(headline);
});

test("an object that has risen is not called visible until its sighting starts", () => {
  expect(describePassStatus(EVENING, UTC_FORMAT, RISE_MS + MINUTE_MS).timing).toBe("Visible in");
});

test("during a sighting, the status says where to look at that second", () => {
  const { fromMs, toMs } = EVENING.sighting;

  const headlines = [fromMs, toMs - 1].map(
    (nowMs) => describePassStatus(EVENING, UTC_FORMAT, nowMs).headline,
  );

  expect(headlines).toEqual(["Look low in the north-west", "Look low in the south-east"]);
});

test("a sighting has ended once it fades, though the object is still up", () => {
  const nowMs = EVENING.sighting.toMs + 2 * MINUTE_MS;

  expect(describePassStatus(EVENING, UTC_FORMAT, nowMs).timing).toBe("Ended 2 minutes ago");
});

test("a train is visible after its leader has gone", () => {
  const nowMs = TRAIN.toMs + MINUTE_MS;

  expect(describePassStatus({ ...EVENING, sighting: TRAIN }, UTC_FORMAT, nowMs)).toMatchObject({
    timing: "Visible now · gone in",
    detail: expect.stringMatching(/^22 lights in a line/),
  });
});

test("a train that has spread out is not called a line", () => {
  const spread = { ...TRAIN, train: { ...TRAIN.train, durationMs: 36 * MINUTE_MS } };

  expect(describeSighting(spread, UTC_FORMAT)).toContain("22 lights one after another");
});

test("the last step says where it fades into the shadow", () => {
  expect(describeSteps(EVENING.sighting, UTC_FORMAT).at(-1)).toEqual({
    headline: expect.stringMatching(/^Fades at 18:06:3\d UTC$/),
    detail: "21° up in the south-east, into the Earth’s shadow",
  });
});

test("the screen stays awake from five minutes before a sighting to its end", () => {
  const { fromMs, toMs } = EVENING.sighting;
  const timesMs = [fromMs - 5 * MINUTE_MS - 1, fromMs - 5 * MINUTE_MS, toMs - 1, toMs];

  expect(timesMs.map((nowMs) => needsScreenAwake(EVENING, nowMs))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test("a calendar event spans the sighting, not the pass", () => {
  const { fromMs, toMs } = EVENING.sighting;

  expect(createCalendarEvent(EVENING, UTC_FORMAT)).toMatchObject({ fromMs, toMs });
});

test("a train's calendar event has its name and its whole length", () => {
  expect(createCalendarEvent({ ...EVENING, sighting: TRAIN }, UTC_FORMAT)).toMatchObject({
    title: "Look up: Starlink train",
    toMs: TRAIN.fromMs + 12 * MINUTE_MS,
  });
});

test("the calendar event of a pass that cannot be seen says so", () => {
  expect(createCalendarEvent(watchEveningPass({ standardMagnitude: 9 }), UTC_FORMAT)).toMatchObject(
    {
      title: "OBJECT pass, not visible",
      fromMs: EVENING.pass.riseMs,
    },
  );
});
