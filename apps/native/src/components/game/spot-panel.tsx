import { uniqBy } from "es-toolkit";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useCollection, useOwnCheckIns, usePendingCheckIns } from "@/hooks/use-game";
import { usePlace, useStalePlaceAge } from "@/hooks/use-places";
import { isScorable } from "@/lib/catalog/own-catalog";
import { formatRelative } from "@/lib/format";
import { type PastCheckIn, toPastCheckIn } from "@/lib/game/check-ins";
import { type Hold, toCheckIn } from "@/lib/game/hold";
import { isDoneThisPass } from "@/lib/game/targets";
import { haptics } from "@/lib/haptics";
import type { Sky } from "@/lib/sky/sky";
import type { TrackedObject } from "@/lib/sky/tracked-object";
import { MAX_CHECK_INS_PER_DAY } from "@skyglint/api/game/check-ins";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { AimPanel } from "./aim-panel";
import { OutcomePanel } from "./outcome-panel";
import { PendingCheckIns } from "./pending-check-ins";
import { TargetList } from "./target-list";

const DAY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

const BLOCKERS = {
  expired: {
    message: "Your session has ended. Sign in again to play on.",
    label: "Sign in",
    href: "/sign-in",
  },
  manual: {
    message:
      "Check-ins are off because you entered your location by hand. They count only from where your phone really is.",
    label: "Change location",
    href: "/location",
  },
  stale: {
    message:
      "Check-ins are off until your phone finds its location again. They count only from where it really is.",
    label: "Update location",
    href: "/location",
  },
} satisfies Record<string, { message: string; label: string; href: Href }>;

/** Every check-in that could belong to today or to a pass still under way, confirmed or not. */
function usePastCheckIns(): PastCheckIn[] {
  const pending = usePendingCheckIns();
  const accepted = useStore(useApp().checkIns, (queue) => queue.accepted);
  const history = useOwnCheckIns().data?.pages[0]?.checkIns;

  const fetched = (history ?? []).map(({ id, object, at }) => ({
    id,
    noradId: object.noradId,
    atMs: Date.parse(at),
  }));
  return uniqBy([...fetched, ...accepted, ...pending.map(toPastCheckIn)], ({ id }) => id);
}

interface GameProps {
  sky: Sky;
  /** The chosen target, seen from the rounded place that the server scores by. */
  tracked: TrackedObject | null;
  holdProgress: SharedValue<number>;
}

/** A round goes from the list of targets, through the aim, to the result. */
function Game({ sky, tracked, holdProgress }: GameProps): ReactNode {
  const { checkIns, clock, skyMode, system } = useApp();
  const { submission } = useStore(checkIns.result);
  const pastCheckIns = usePastCheckIns();
  const { collection: own } = useCollection();
  const collection = useSession().user && own;
  const nowMs = useNow(DAY_CHECK_INTERVAL_MS);
  const close = (): void => skyMode.leave();
  const showTargets = (): void => skyMode.enter({ name: "spot", noradId: null });

  async function submit(hold: Hold, target: TrackedObject): Promise<void> {
    const checkIn = toCheckIn(hold, target, sky.catalog, system.randomUuid());
    const isRepeat = isDoneThisPass(target, pastCheckIns, clock.nowMs());
    await checkIns.submit(checkIn, { isRepeat });
    // There is none if the player closed the result while it was being sent.
    const outcome = checkIns.result.getState().submission?.outcome;
    if (outcome?.kind === "refused") haptics.error();
    else if (outcome) haptics.success();
  }

  if (submission) return <OutcomePanel {...submission} onNext={showTargets} onClose={close} />;

  const utcDayStartMs = nowMs - (nowMs % DAY_MS);
  if (pastCheckIns.filter(({ atMs }) => atMs >= utcDayStartMs).length >= MAX_CHECK_INS_PER_DAY) {
    const wait = formatRelative(utcDayStartMs + DAY_MS, nowMs);
    return (
      <SkyPanel title="SatSpot" mayCoverCrosshair onClose={close}>
        <PanelBody>
          <Text variant="muted">{`You have made today’s ${MAX_CHECK_INS_PER_DAY} check-ins. A new day starts ${wait}, at 00:00 UTC.`}</Text>
          <PendingCheckIns />
        </PanelBody>
      </SkyPanel>
    );
  }

  if (tracked && !isScorable(sky.catalog, tracked.noradId)) {
    return (
      <SkyPanel title={tracked.displayName} onClose={showTargets}>
        <PanelBody>
          <Text variant="muted">
            Its orbit is not from the public catalog, so it cannot be checked in.
          </Text>
        </PanelBody>
      </SkyPanel>
    );
  }

  if (tracked) {
    return (
      <AimPanel
        key={tracked.noradId}
        tracked={tracked}
        holdProgress={holdProgress}
        onHeld={(hold, target) => void submit(hold, target)}
        onClose={showTargets}
      />
    );
  }

  return (
    <SkyPanel title="SatSpot" onClose={close}>
      {!collection?.objectCount && (
        <Text variant="muted" className="px-4 pb-2">
          Choose a target, or tap any dot.
        </Text>
      )}
      <PendingCheckIns className="px-4 pb-3" />
      <TargetList sky={sky} checkIns={pastCheckIns} collection={collection} />
    </SkyPanel>
  );
}

export function SpotPanel(props: GameProps): ReactNode {
  const { skyMode } = useApp();
  const { status } = useSession();
  const isStale = useStalePlaceAge() !== null;
  const isLocated = usePlace()?.source === "device" && !isStale;
  if (status !== "expired" && isLocated) return <Game {...props} />;

  const placeBlocker = isStale ? "stale" : "manual";
  const { message, label, href } = BLOCKERS[status === "expired" ? status : placeBlocker];
  return (
    <SkyPanel title="SatSpot" mayCoverCrosshair onClose={() => skyMode.leave()}>
      <PanelBody>
        <Text variant="muted">{message}</Text>
        <PendingCheckIns />
        <Button label={label} onPress={() => router.push(href)} />
      </PanelBody>
    </SkyPanel>
  );
}
