import type { ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { formatRelative } from "@/lib/format";
import { type Hold, toCheckIn } from "@/lib/game/hold";
import { isDoneThisPass } from "@/lib/game/targets";
import { haptics } from "@/lib/haptics";
import type { Course } from "@/lib/sky/course";
import type { Sky } from "@/lib/sky/sky";
import { MAX_CHECK_INS_PER_DAY } from "@skyglint/api/game/check-ins";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { AimPanel } from "./aim-panel";
import { OutcomePanel } from "./outcome-panel";
import { PendingCheckIns } from "./pending-check-ins";
import { TargetList } from "./target-list";
import { usePastCheckIns } from "./use-past-check-ins";

const DAY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export interface GameProps {
  sky: Sky;
  /** The chosen target's, plotted from the place that is scored. */
  course: Course | null;

  holdProgress: SharedValue<number>;
}

export function Game({ sky, course, holdProgress }: GameProps): ReactNode {
  const app = useApp();
  const { submission } = useStore(app.checkIns.result);
  const checkIns = usePastCheckIns();
  const nowMs = useNow(DAY_CHECK_INTERVAL_MS);
  const close = (): void => app.skyMode.leave();
  const showTargets = (): void => app.skyMode.enter({ name: "spot", noradId: null });

  async function submit(hold: Hold, target: Course): Promise<void> {
    const checkIn = toCheckIn(hold, target, app.system.randomUuid());
    const isRepeat = isDoneThisPass(target, checkIns, app.clock.nowMs());
    await app.checkIns.submit(checkIn, { isRepeat });
    const outcome = app.checkIns.result.getState().submission?.outcome;
    if (outcome?.kind === "refused") haptics.error();
    else if (outcome) haptics.success();
  }

  if (submission) return <OutcomePanel {...submission} onNext={showTargets} onClose={close} />;

  const utcDayStartMs = nowMs - (nowMs % DAY_MS);
  if (checkIns.filter(({ atMs }) => atMs >= utcDayStartMs).length >= MAX_CHECK_INS_PER_DAY) {
    const wait = formatRelative(utcDayStartMs + DAY_MS, nowMs);
    return (
      <SkyPanel title="SatSpot" mayCoverCrosshair onClose={close}>
        <PanelBody>
          <Text variant="muted">{`You have made today's ${MAX_CHECK_INS_PER_DAY} check-ins. A new day starts ${wait}, at 00:00 UTC.`}</Text>
          <PendingCheckIns />
        </PanelBody>
      </SkyPanel>
    );
  }

  if (course) {
    return (
      <AimPanel
        course={course}
        holdProgress={holdProgress}
        onHeld={(hold) => void submit(hold, course)}
        onClose={showTargets}
      />
    );
  }

  return (
    <SkyPanel title="SatSpot" onClose={close}>
      <Text variant="muted" className="px-4 pb-2">
        Choose a target, or tap any dot.
      </Text>
      <PendingCheckIns className="px-4 pb-3" />
      <TargetList sky={sky} checkIns={checkIns} />
    </SkyPanel>
  );
}
