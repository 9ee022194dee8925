import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import type { Transmitter } from "@skyglint/api/radio";

import { findBand, isInBand, LINKS, tuneTo, tuneToMiddle, type Tuning } from "./tuning";

const OwnTuning = z.object({
  /** The place in a band that was last tuned to. */
  place: z.object({ link: z.enum(LINKS), frequencyHz: z.number() }).optional(),
  /** Added to the downlink, for a transponder or a receiver that is off frequency. */
  correctionHz: z.number().optional(),
});
export type OwnTuning = z.infer<typeof OwnTuning>;

const TunerState = z.object({
  byTransmitterId: z.record(z.string(), OwnTuning),
  speaksCues: z.boolean(),
});

/** What the operator has set, kept from one pass to the next. */
export interface TunerStore extends StoreApi<z.infer<typeof TunerState>> {
  change(transmitter: Transmitter, change: OwnTuning): void;
}

export function createTunerStore(services: Services): TunerStore {
  const store = createStoredState(services, {
    key: "tuner",
    schema: TunerState,
    initial: { byTransmitterId: {}, speaksCues: false },
  });
  return {
    ...store,
    change({ id }, change) {
      store.setState(({ byTransmitterId }) => ({
        byTransmitterId: { ...byTransmitterId, [id]: { ...byTransmitterId[id], ...change } },
      }));
    },
  };
}

/** SatNOGS can revise a band, and leave the remembered place outside it. */
export function restoreTuning(transmitter: Transmitter, { place }: OwnTuning = {}): Tuning {
  const band = place && findBand(transmitter, place.link);
  return band && isInBand(band, place.frequencyHz)
    ? tuneTo(transmitter, place.link, place.frequencyHz)
    : tuneToMiddle(transmitter);
}

export function applyCorrection({ downlink, uplink }: Tuning, correctionHz: number): Tuning {
  return { downlink: downlink && downlink + correctionHz, uplink };
}
