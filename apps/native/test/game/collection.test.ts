import { expect, test } from "vitest";

import { objectAt } from "@/lib/catalog/catalog";
import { toCatch } from "@/lib/game/catches";
import { includePending } from "@/lib/game/check-ins";
import { countStreak } from "@/lib/game/progress";
import { EMPTY_COLLECTION } from "@skyglint/api/game/collection";
import { aimAt } from "@skyglint/dev/sample/aim";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { makeCatalog, NOW_MS } from "../catalog/builders";
import { HOME } from "../sky/builders";

const catalog = makeCatalog([{ noradId: 25544 }]);
const iss = objectAt(catalog, 0);
const CHECK_IN = {
  name: "ISS",
  points: 100,
  claim: aimAt(iss.elements, { id: "first", place: HOME, atMs: NOW_MS, errorDeg: 0 }),
  caught: toCatch(catalog, iss, iss.elements, {
    atMs: NOW_MS,
    lonDeg: 5,
    elevationDeg: 40,
    visible: false,
  }),
};

const offline = () => Promise.reject(new Error("fetch failed: offline"));

/** A player who has downloaded a collection of one object, and then checks in with the ISS. */
async function checkIn(answerCheckIn) {
  const collection = { ...EMPTY_COLLECTION, objectCount: 1, noradIds: [5] };
  const fetch = async ({ method }) =>
    method === "GET" ? Response.json(collection) : answerCheckIn();
  const app = createHeadlessApp({ network: { fetch } });
  await app.session.signIn({ token: "token", user: { id: "vera", handle: "Vera" } });
  await app.collection.download();
  await app.checkIns.submit(CHECK_IN, { isRepeat: false });
  return app;
}

function readAfterRestart({ storage }) {
  const { collection, checkIns } = createHeadlessApp({ storage });
  return includePending(collection.getState().saved, checkIns.getState().pending);
}

test.each([
  ["queued", offline, [25544, 5]],
  ["accepted", () => Response.json({ points: 100 }), [25544, 5]],
  ["refused", () => Response.json({ code: "missed", message: "Missed." }, { status: 422 }), [5]],
])("after a check-in is %s, the collection reads rightly offline", async (_, answer, noradIds) => {
  expect(readAfterRestart(await checkIn(answer)).noradIds).toEqual(noradIds);
});

test("signing out takes the collection off the phone", async () => {
  const app = await checkIn(offline);
  await app.session.signOut();
  expect(app.storage.getString("collection")).not.toContain("noradIds");
});

test.each([
  [[98, 99, 100], 3],
  [[98, 99], 2],
  [[100, 96, 99, 97], 2],
  [[97, 98], 0],
])("on day 100, play on the days %j is a streak of %i", (playedDays, length) => {
  expect(countStreak({ playedDays }, 100)).toBe(length);
});
