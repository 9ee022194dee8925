import { mapValues } from "es-toolkit";

import { lookAtObject, type ObjectPass, type ObservedObject } from "@/lib/passes/passes";
import type { Transmitter } from "@skyglint/api/radio";
import { listenHz, sendHz } from "@skyglint/astro/orbit/doppler";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { findRootMs, sampleTimes } from "@skyglint/astro/passes/spans";

import { type Link, listBands, type Tuning } from "./tuning";

/** The finest step that every FM handheld has. */
const CHANNEL_STEP_HZ = 5000;
/** Higher up, a pass would take dozens of channels. */
const MAX_CHANNEL_HZ = 500e6;
const FM_MODE = /^(FMN?|AFSK|SSTV)$/;
/** Close enough that no channel comes and goes between two, even as the ISS passes overhead. */
const SAMPLES_PER_PASS = 60;

/** What to set a radio to, in hertz. Null where there is nothing to tune to. */
export type Dials = Record<Link, number | null>;

/** One memory of an FM radio, in use until the next begins. */
export interface Channel extends Dials {
  fromMs: number;
}

/** Both links, corrected for Doppler. */
export function dialsAt(object: ObservedObject, tuning: Tuning, timeMs: number): Dials {
  const { downlink, uplink } = tuning;
  const look = lookAtObject(object, timeMs);
  return {
    downlink: look && downlink && listenHz(downlink, look.rangeRateKmS),
    uplink: look && uplink && sendHz(uplink, look.rangeRateKmS),
  };
}

/** Whether people work it with an FM radio, which tunes in steps. */
export function usesChannels(transmitter: Transmitter): boolean {
  const { mode, downlinkHz, uplinkHz } = transmitter;
  return (
    FM_MODE.test(mode ?? "") &&
    listBands(transmitter).length === 0 &&
    Math.max(downlinkHz ?? 0, uplinkHz ?? 0) < MAX_CHANNEL_HZ
  );
}

/** The link that Doppler moves further. */
export function findHigherLink({ downlink, uplink }: Dials): Link {
  return (uplink ?? 0) > (downlink ?? 0) ? "uplink" : "downlink";
}

export function roundToChannel(frequencyHz: number): number {
  return Math.round(frequencyHz / CHANNEL_STEP_HZ) * CHANNEL_STEP_HZ;
}

/**
 * The channels of a pass, in order. The higher link is always on its nearest. The lower one changes
 * only along with it, so that one turn of a knob retunes both.
 */
export function planChannels(pass: ObjectPass, tuning: Tuning): Channel[] {
  const link = findHigherLink(tuning);
  const exactHzAt = (timeMs: number): number => dialsAt(pass, tuning, timeMs)[link] ?? 0;
  const span = spanOfPass(pass);
  const samples = sampleTimes(span, SAMPLES_PER_PASS).map((ms) => ({ ms, hz: exactHzAt(ms) }));

  const stepsMs = samples.slice(1).flatMap((to, index) => {
    const from = samples[index]!;
    if (roundToChannel(from.hz) === roundToChannel(to.hz)) return [];
    const edgeHz = (roundToChannel(from.hz) + roundToChannel(to.hz)) / 2;
    const between = { fromMs: from.ms, toMs: to.ms };
    return findRootMs((ms) => exactHzAt(ms) - edgeHz, between, from.hz - edgeHz, to.hz - edgeHz);
  });

  return [span.fromMs, ...stepsMs].map((fromMs, index) => {
    const middle = dialsAt(pass, tuning, (fromMs + (stepsMs[index] ?? span.toMs)) / 2);
    return { fromMs, ...mapValues(middle, (hz) => hz && roundToChannel(hz)) };
  });
}

/** Before the pass, it is the first. */
export function findChannelIndex(channels: Channel[], timeMs: number): number {
  return channels.slice(1).filter(({ fromMs }) => fromMs <= timeMs).length;
}
