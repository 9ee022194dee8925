import { expect, test } from "vitest";

import { findObjectPass } from "@/lib/passes/passes";

import { makeCatalog } from "../../apps/native/test/catalog/builders";
import { createHeadlessApp } from "../support/headless-app";
import { ELEMENT_SETS, indexOf } from "./recorded-orbits";

const CAIRO = { latDeg: 30.06, lonDeg: 31.25, heightM: 23 };
const ISS = { noradId: 25_544, standardMagnitude: -1.3, elements: ELEMENT_SETS[indexOf(25_544)] };

test("in Cairo, the reminder of a high pass that is mostly in shadow is for its low, sunlit end", async () => {
  const phone = createHeadlessApp({ clock: { nowMs: () => Date.parse("2027-01-04T17:00:00Z") } });
  const catalog = makeCatalog([ISS]);
  phone.catalog.setState({ catalog });
  phone.notifications.permission.state = "granted";
  phone.localization.timeSettings = { timeZone: "Africa/Cairo", uses24HourClock: true };
  phone.places.setManual({ observer: CAIRO, label: "Cairo" });
  const key = { noradId: ISS.noradId, peakMs: Date.parse("2027-01-05T04:35:00+02:00") };

  await phone.reminders.add({ kind: "pass", pass: findObjectPass(catalog, key, CAIRO) });

  const [{ atMs, body }] = phone.notifications.scheduled.values();
  expect(new Date(atMs).toISOString()).toMatch(/^2027-01-05T02:32/);
  expect(body).toMatch(/^04:37, low in the south-east, /);
});
