import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Figure } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { useInFront } from "@/hooks/use-focus";
import { formatDegrees, formatNumber } from "@/lib/format";
import { type AimSample, extendHold, type Hold, measureHold, STALL_S } from "@/lib/game/hold";
import { haptics } from "@/lib/haptics";
import type { TrackedObject } from "@/lib/sky/tracked-object";
import { toSkyPoint } from "@skyglint/astro/geometry/vectors";
import { OVERHEAD_DEG, scoreAim } from "@skyglint/astro/pointing/scoring";
import { SECOND_MS } from "@skyglint/astro/time";

const READOUT_INTERVAL_MS = 200;
const TICKS_PER_HOLD = 4;

interface Aim {
  /** Null until the first reading, and if the object has no position. */
  sample: AimSample | null;
  isHolding: boolean;
  isStalled: boolean;
}

function countTicks(progress: number): number {
  return Math.ceil(progress * TICKS_PER_HOLD);
}

/** Scores every reading and fills the ring, but renders only five times a second. */
function useAim(
  tracked: TrackedObject,
  progress: SharedValue<number>,
  onHeld: AimPanelProps["onHeld"],
): Aim {
  const { clock, pointing } = useApp();
  const [aim, setAim] = useState<Aim>({ sample: null, isHolding: false, isStalled: false });
  const finish = useEffectEvent(onHeld);
  const readTracked = useEffectEvent(() => tracked);
  const inFront = useInFront();
  const isInFront = useEffectEvent(() => inFront);

  useEffect(() => {
    let target = readTracked();
    let hold: Hold = [];
    let filled = 0;
    let sample: AimSample | null = null;
    let readAtMs = clock.nowMs();

    const stopReading = pointing.subscribe(({ axes, timestampS }) => {
      if (!axes || filled === 1) return;
      readAtMs = clock.nowMs();
      const point = toSkyPoint(axes.forward);
      // A sync may bring new elements, but a hold ends on those that it began with.
      if (hold.length === 0) target = readTracked();
      const score = scoreAim(target.orbit, target.observer, readAtMs, point);
      sample = score && { ...score, aim: point, atMs: readAtMs, timestampS };

      const ticksBefore = countTicks(filled);
      hold = sample ? extendHold(hold, sample) : [];
      filled = measureHold(hold);
      progress.set(filled);
      if (countTicks(filled) > ticksBefore) haptics.tick();
      if (filled === 1) finish(hold, target);
    });

    const stopReadout = clock.every(READOUT_INTERVAL_MS, () => {
      if (!isInFront()) return;
      const isStalled = clock.nowMs() - readAtMs > STALL_S * SECOND_MS;
      if (isStalled) progress.set(0);
      setAim({ sample, isHolding: hold.length > 0, isStalled });
    });

    return () => {
      stopReading();
      stopReadout();
      progress.set(0);
    };
  }, [clock, pointing, progress]);

  return aim;
}

function describeAim({ sample, isHolding, isStalled }: Aim): string {
  if (isStalled) return "The motion sensors have stopped answering.";
  if (sample && !sample.overhead)
    return `It is under ${formatDegrees(OVERHEAD_DEG)}, too low for a check-in.`;
  return isHolding ? "Hold it there for two seconds." : "Put the crosshair on the marker.";
}

interface AimPanelProps {
  tracked: TrackedObject;
  holdProgress: SharedValue<number>;
  onHeld(hold: Hold, target: TrackedObject): void;
  onClose(): void;
}

export function AimPanel({ tracked, holdProgress, onHeld, onClose }: AimPanelProps): ReactNode {
  const aim = useAim(tracked, holdProgress, onHeld);
  const sample = aim.isStalled ? null : aim.sample;
  const advice = describeAim(aim);
  useAnnouncement(advice);

  return (
    <SkyPanel title={tracked.displayName} onClose={onClose}>
      <PanelBody>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Figure
            mono
            label="Off target"
            value={formatDegrees(sample?.errorDeg, 1)}
            className="min-w-22"
          />
          <Figure
            mono
            label="Points"
            value={formatNumber(sample?.overhead ? sample.points : null)}
            className="min-w-11"
          />
          <Text className="min-w-26 flex-1">{advice}</Text>
        </View>
      </PanelBody>
    </SkyPanel>
  );
}
