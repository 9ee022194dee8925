import { Hono } from "hono";

import { RADIO_SATELLITES, type RadioSatellite } from "../sample/radio";
import { type FeedSource, readRecording } from "./source";

function toHertz(megahertz: number | undefined): number | null {
  return megahertz ? Math.round(megahertz * 1e6) : null;
}

function formatTransmitters({ noradId, transmitters }: RadioSatellite): object[] {
  return transmitters.map((transmitter, index) => ({
    uuid: `sample${noradId}x${index}`,
    norad_cat_id: noradId,
    norad_follow_id: null,
    description: transmitter.description,
    downlink_low: toHertz(transmitter.down?.[0]),
    downlink_high: toHertz(transmitter.down?.[1]),
    uplink_low: toHertz(transmitter.up?.[0]),
    uplink_high: toHertz(transmitter.up?.[1]),
    mode: transmitter.mode,
    uplink_mode: transmitter.uplinkMode ?? null,
    invert: transmitter.invert ?? false,
    baud: transmitter.baud ?? null,
    status: transmitter.inactive ? "inactive" : "active",
  }));
}

function formatSatellite({ noradId, names: [name, ...others] }: RadioSatellite): object {
  return { norad_cat_id: noradId, norad_follow_id: null, name, names: others.join(", ") };
}

export function satnogsStandIn(source: FeedSource): Hono {
  const app = new Hono();
  const samples = {
    transmitters: RADIO_SATELLITES.flatMap(formatTransmitters),
    satellites: RADIO_SATELLITES.map(formatSatellite),
  };
  for (const [list, sample] of Object.entries(samples)) {
    app.get(`/${list}/`, async (c) => {
      if (source.kind === "sample") return c.json(sample);
      return c.body(await readRecording(source, `satnogs/${list}.json`));
    });
  }
  return app;
}
