import { screen, waitFor } from "@testing-library/react-native";

import { routeOfPass, routeOfRadio } from "@/lib/passes/identity";

import { openApp } from "./open-app";

export const ISS = 25_544;
export const SO_50 = 27_607;

/** A UTC time of day on 2 January 2027. */
export const at = (time) => Date.parse(`2027-01-02T${time}Z`);

/** By Skyfield 1.54, from 52°N 5°E: 17:56:44 to 18:10:20, with a peak of 70.7°. */
export const SO_50_PASS = routeOfPass({ noradId: SO_50, peakMs: at("18:03:30") });
export const SO_50_RADIO = routeOfRadio({ noradId: SO_50, peakMs: at("18:03:30") });

/** Opens the app at a time of that day, with times shown in UTC. */
export function openAt(server, time, route, { settings, ...options } = {}) {
  return openApp(server, {
    route,
    now: at(time),
    settings: { utcTimes: true, ...settings },
    ...options,
  });
}

export function queryPassRows() {
  return screen.queryAllByLabelText(/Rises at/);
}

export async function findPassRows() {
  await waitFor(() => expect(queryPassRows()).not.toHaveLength(0));
  return queryPassRows();
}

export function readLabel({ props }) {
  return props.accessibilityLabel ?? props["aria-label"];
}

/** As a traveller does: the app is left, and opened again somewhere else. */
export async function travelTo(app, latDeg, lonDeg) {
  await app.setActive(false);
  app.phone.location.fix = { ...app.phone.location.fix, latDeg, lonDeg };
  await app.setActive(true);
}
