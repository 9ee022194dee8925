import { groupBy, sortBy, uniqWith } from "es-toolkit";

import { formatPassId, routeOfPass } from "@/lib/passes/identity";
import type { TimeFormat } from "@/lib/time-format";
import type { LocalNotification } from "@/services/notifications";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { AlertedPass, SightingAlert } from "./alert-search";
import { chooseDueMs } from "./reminder-forecast";

/** Time to get outside, though the orbit has drifted by a few minutes. */
export const ALERT_LEAD_MS = 10 * MINUTE_MS;
export const MAX_ALERTS_PER_NIGHT = 3;
/** Half a low orbit, since new elements can put another satellite at the head of a train. */
const SAME_PASS_MS = 45 * MINUTE_MS;

/** Hours of the day on the phone's clock, since its owner sleeps where the phone is. */
interface QuietHours {
  /** Null for none. */
  quietFromHour: number | null;
  quietUntilHour: number;
}

interface Limits extends QuietHours {
  /** The passes that have a reminder. */
  reminded: AlertedPass[];
  phoneTimes: TimeFormat;
  nowMs: number;
}

type DueAlert = SightingAlert & { dueMs: number };

function isSamePass(a: AlertedPass, b: AlertedPass): boolean {
  const isSameTrain = a.launchDate !== null && a.launchDate === b.launchDate;
  return (a.noradId === b.noradId || isSameTrain) && Math.abs(a.peakMs - b.peakMs) < SAME_PASS_MS;
}

function hasGoneOff(alert: SightingAlert, nowMs: number): alert is DueAlert {
  return alert.dueMs !== null && alert.dueMs <= nowMs;
}

/** How long before `timeMs` the phone's clock last showed that hour. */
function sinceHourMs(hour: number, timeMs: number, phoneTimes: TimeFormat): number {
  return (timeMs + phoneTimes.utcOffsetMs(timeMs) - hour * HOUR_MS) % DAY_MS;
}

function isQuiet(timeMs: number, { quietFromHour, quietUntilHour, phoneTimes }: Limits): boolean {
  return (
    quietFromHour !== null &&
    sinceHourMs(quietFromHour, timeMs, phoneTimes) < sinceHourMs(quietUntilHour, timeMs, phoneTimes)
  );
}

/** Those that went off in the last day stay, so that none comes again or leaves room for another. */
export function mergeAlerts(
  old: SightingAlert[],
  found: SightingAlert[],
  nowMs: number,
): SightingAlert[] {
  const past = old.filter((alert) => hasGoneOff(alert, nowMs) && alert.dueMs > nowMs - DAY_MS);
  // A watched satellite may also be in a train.
  const coming = uniqWith(sortBy(found, [({ isTrain }) => !isTrain, "magnitude"]), isSamePass)
    .filter((alert) => !past.some((other) => isSamePass(alert, other)))
    .map((alert) => ({
      ...alert,
      dueMs: old.find((other) => isSamePass(alert, other))?.dueMs ?? null,
    }));
  return [...past, ...coming];
}

/** The same alerts in order, with a `dueMs` for those that have gone off or should. */
export function timeAlerts(alerts: SightingAlert[], limits: Limits): SightingAlert[] {
  const { reminded, nowMs } = limits;

  function time(alert: SightingAlert): SightingAlert {
    if (hasGoneOff(alert, nowMs)) return alert;
    const dueMs = chooseDueMs(alert.dueMs, { ...alert, leadMs: ALERT_LEAD_MS }, nowMs);
    const hasReminder = reminded.some((pass) => isSamePass(alert, pass));
    const isAllowed = dueMs !== null && !isQuiet(dueMs, limits) && !hasReminder;
    return { ...alert, dueMs: isAllowed ? dueMs : null };
  }

  function keepBrightest(ofNight: SightingAlert[]): SightingAlert[] {
    const ranked = sortBy(ofNight, [
      (alert) => !hasGoneOff(alert, nowMs),
      ({ dueMs }) => dueMs === null,
      "magnitude",
    ]);
    return ranked.map((alert, rank) =>
      rank < MAX_ALERTS_PER_NIGHT ? alert : { ...alert, dueMs: null },
    );
  }

  const nights = Object.values(groupBy(alerts.map(time), ({ night }) => night));
  return sortBy(nights.flatMap(keepBrightest), ["startMs"]);
}

/** The earliest that fit, and a last notice at the noon before they run out. */
export function toNotifications(
  alerts: SightingAlert[],
  searchedToMs: number,
  freeSlots: number,
  phoneTimes: TimeFormat,
): LocalNotification[] {
  const all = alerts.flatMap(({ title, body, dueMs: atMs, ...pass }) =>
    atMs === null
      ? []
      : { id: `alert-${formatPassId(pass)}`, title, body, url: routeOfPass(pass), atMs },
  );
  const endMs = all[freeSlots - 1]?.atMs ?? searchedToMs;
  const notice = {
    id: "alerts-run-out",
    title: "Your sighting alerts are running out",
    body: "Orbits change. Open Skyglint, and it will work out the next two weeks.",
    url: "/tonight",
    atMs: endMs - sinceHourMs(12, endMs, phoneTimes),
    canWait: true,
  };
  return [...all.slice(0, freeSlots - 1), notice];
}
