import { Hono } from "hono";

import { flySampleFlights } from "../sample/flights";
import { formatAircraftReply } from "./aircraft-reply";
import { type FeedSource, readRecording } from "./source";

/** One recording is from around Portland, Oregon, and the larger one from around New York. */
function chooseRecording(lonDeg: number): string {
  return lonDeg < -100 ? "adsb/point.json" : "adsb/point-large.json";
}

export function aircraftStandIn(source: FeedSource): Hono {
  return new Hono().get("/:lat/:lon/:nm{[0-9]+}", async (c) => {
    const centre = { latDeg: Number(c.req.param("lat")), lonDeg: Number(c.req.param("lon")) };
    const nowMs = source.clock.now().getTime();
    if (source.kind === "recordings") {
      const recorded = JSON.parse(await readRecording(source, chooseRecording(centre.lonDeg)));
      return c.json({ ...recorded, now: nowMs });
    }
    const body = formatAircraftReply(nowMs, flySampleFlights(centre, nowMs));
    return c.body(body, 200, { "Content-Type": "application/json" });
  });
}
