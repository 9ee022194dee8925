import { useEffect, useEffectEvent, useState } from "react";
import type { SharedValue } from "react-native-reanimated";

import { useApp } from "@/hooks/use-app";
import { useInFront } from "@/hooks/use-focus";
import { type AimSample, extendHold, type Hold, measureHold, STALL_S } from "@/lib/game/hold";
import { haptics } from "@/lib/haptics";
import type { Course } from "@/lib/sky/course";
import { toSkyPoint } from "@skyglint/astro/geometry/vectors";
import { scoreAim } from "@skyglint/astro/pointing/scoring";
import { SECOND_MS } from "@skyglint/astro/time";

const READOUT_INTERVAL_MS = 200;
const TICKS_PER_HOLD = 4;

export interface Aim {
  /** Null until the first reading, and if the object has no position. */
  sample: AimSample | null;
  isHolding: boolean;
  isStalled: boolean;
}

function countTicks(progress: number): number {
  return Math.ceil(progress * TICKS_PER_HOLD);
}

/** Scores every reading and fills the ring, but renders only five times a second. */
export function useAim(
  course: Course,
  progress: SharedValue<number>,
  onHeld: (hold: Hold) => void,
): Aim {
  const { clock, pointing } = useApp();
  const inFront = useInFront();
  const [aim, setAim] = useState<Aim>({ sample: null, isHolding: false, isStalled: false });
  const finish = useEffectEvent(onHeld);

  useEffect(() => {
    if (!inFront) return undefined;

    let hold: Hold = [];
    let filled = 0;
    let sample: AimSample | null = null;
    let readAtMs = clock.nowMs();

    const stopReading = pointing.subscribe(({ axes, timestampS }) => {
      if (!axes || filled === 1) return;
      readAtMs = clock.nowMs();
      const point = toSkyPoint(axes.forward);
      const score = scoreAim(course.orbit, course.observer, readAtMs, point);
      sample = score && { ...score, aim: point, atMs: readAtMs, timestampS };

      const ticksBefore = countTicks(filled);
      hold = sample ? extendHold(hold, sample) : [];
      filled = measureHold(hold);
      progress.set(filled);
      if (countTicks(filled) > ticksBefore) haptics.tick();
      if (filled === 1) finish(hold);
    });

    const stopReadout = clock.every(READOUT_INTERVAL_MS, () => {
      const isStalled = clock.nowMs() - readAtMs > STALL_S * SECOND_MS;
      if (isStalled) progress.set(0);
      setAim({ sample, isHolding: hold.length > 0, isStalled });
    });

    return () => {
      stopReading();
      stopReadout();
      progress.set(0);
    };
  }, [clock, course, inFront, pointing, progress]);

  return aim;
}
