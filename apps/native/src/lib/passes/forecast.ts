import { clamp, minBy } from "es-toolkit";

import { type Catalog, findRow, nameAt, orbitAt } from "@/lib/catalog/catalog";
import { estimateStandardMagnitude } from "@/lib/catalog/describe-object";
import { createSite, type Observer, toLocalDirection } from "@skyglint/astro/geometry/frames";
import { toDirection } from "@skyglint/astro/geometry/vectors";
import { estimateSatelliteMagnitude } from "@skyglint/astro/light/brightness";
import { sunDirectionTeme } from "@skyglint/astro/light/sun";
import { type Look, lookAt } from "@skyglint/astro/orbit/look";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { findSighting, listVisiblePasses, type Sighting } from "@skyglint/astro/passes/pass-light";
import { listPasses, type PassQuery } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";

import { findPassNear, type PassKey } from "./identity";

/** About as bright as the stars of the Plough, which show from a town. */
export const BRIGHT_MAGNITUDE = 2.5;

/** An object, as it is watched from one place. */
export interface Subject {
  noradId: number;
  /** The station that it is docked to, or else its own number. */
  carrierId: number;
  name: string;
  standardMagnitude: number;
  orbit: Orbit;
  observer: Observer;
}

/** A pass, with all that is needed to show it. */
export interface Forecast extends Pass, Subject {
  sighting: Sighting | null;
}

/** Null for an object that is not in the catalog, or has no orbit. */
export function findSubject(catalog: Catalog, noradId: number, observer: Observer): Subject | null {
  const row = findRow(catalog, noradId);
  const orbit = row === undefined ? null : orbitAt(catalog, row);
  if (row === undefined || !orbit) return null;
  return {
    noradId,
    carrierId: catalog.hostId[row] || noradId,
    name: nameAt(catalog, row),
    standardMagnitude: estimateStandardMagnitude(catalog, row),
    orbit,
    observer,
  };
}

function toForecast(subject: Subject, pass: Pass): Forecast {
  return { ...subject, ...pass, sighting: findSighting(subject.orbit, subject.observer, pass) };
}

function risesOrSets({ riseMs, setMs }: Pass): boolean {
  return riseMs !== null || setMs !== null;
}

/** What is always up has no passes. */
export function forecastPasses(subject: Subject, query: PassQuery): Forecast[] {
  const passes = listPasses(subject.orbit, subject.observer, query).filter(risesOrSets);
  return passes.map((pass) => toForecast(subject, pass));
}

export function forecastVisiblePasses(subject: Subject, query: PassQuery): Forecast[] {
  const passes = listVisiblePasses(subject.orbit, subject.observer, query);
  return passes.map((pass) => ({ ...subject, ...pass }));
}

/** Null if, from this place and by these elements, the object does not rise near that time. */
export function findForecast(catalog: Catalog, key: PassKey, observer: Observer): Forecast | null {
  const subject = findSubject(catalog, key.noradId, observer);
  const pass = subject && findPassNear(subject.orbit, observer, key.peakMs);
  return pass && risesOrSets(pass) ? toForecast(subject, pass) : null;
}

export function lookAtSubject({ orbit, observer }: Subject, timeMs: number): Look | null {
  return lookAt(orbit, observer, timeMs);
}

/** At the highest point at which it is visible. Null if it never is. */
export function estimateMagnitude(forecast: Forecast): number | null {
  const { sighting, peakMs, observer, standardMagnitude } = forecast;
  if (!sighting) return null;
  const timeMs = clamp(peakMs, sighting.fromMs, sighting.toMs);
  const look = lookAtSubject(forecast, timeMs);
  if (!look) return null;
  const sun = toLocalDirection(createSite(observer), sunDirectionTeme(timeMs), timeMs);
  const position = { direction: toDirection(look), rangeKm: look.rangeKm };
  return estimateSatelliteMagnitude(standardMagnitude, position, sun);
}

export function isBright(forecast: Forecast): boolean {
  return (estimateMagnitude(forecast) ?? Infinity) <= BRIGHT_MAGNITUDE;
}

export function findBrightest(forecasts: Forecast[]): Forecast | undefined {
  return minBy(forecasts, (forecast) => estimateMagnitude(forecast) ?? Infinity);
}
