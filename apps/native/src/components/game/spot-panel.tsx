import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { uniqBy } from "es-toolkit";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Figure } from "@/components/ui/facts";
import { Spinner } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useOwnCheckIns, usePendingCheckIns } from "@/hooks/use-game";
import { usePlace, useStalePlaceAge } from "@/hooks/use-places";
import { formatCount, formatDegrees, formatNumber, formatRelative } from "@/lib/format";
import {
  type CheckInOutcome,
  type PastCheckIn,
  type Submission,
  toPastCheckIn,
} from "@/lib/game/check-ins";
import { type Hold, toCheckIn } from "@/lib/game/hold";
import { isDoneThisPass } from "@/lib/game/targets";
import { haptics } from "@/lib/haptics";
import type { Sky } from "@/lib/sky/sky";
import type { TrackedObject } from "@/lib/sky/tracked-object";
import {
  type CheckInResult,
  MAX_CHECK_INS_PER_DAY,
  MAX_QUEUED_HOURS,
} from "@skyglint/api/game/check-ins";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { AimPanel } from "./aim-panel";
import { PendingCheckIns } from "./pending-check-ins";
import { TargetList } from "./target-list";

const OUTCOME_TITLES: Record<CheckInOutcome["kind"], string> = {
  accepted: "Checked in",
  queued: "Saved for later",
  refused: "No points",
};

const DAY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

const BLOCKERS = {
  guest: {
    message: "Aim at a satellite and hold steady to win points. You need an account to keep them.",
    label: "Sign in",
    href: "/sign-in",
  },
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

function PointsWon({ points, name }: { points: string; name: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="title" className="text-glint">
        {points}
      </Text>
      <Text variant="muted">{name}</Text>
    </View>
  );
}

function Accepted({ result }: { result: CheckInResult }): ReactNode {
  const { object, points, bonusPoints, errorDeg, totalPoints, checkInsLeftToday } = result;
  return (
    <>
      <PointsWon points={formatCount(points, "point")} name={object.displayName} />
      {bonusPoints > 0 && (
        <Badge
          icon={IconSparkles}
          tone="glint"
          label={`Includes ${formatNumber(bonusPoints)} for a visible pass`}
          className="self-start"
        />
      )}
      <View className="flex-row gap-3">
        <Figure label="Off target" value={formatDegrees(errorDeg, 1)} className="flex-1" />
        <Figure label="Total points" value={formatNumber(totalPoints)} className="flex-1" />
        <Figure label="Left today" value={formatNumber(checkInsLeftToday)} className="flex-1" />
      </View>
    </>
  );
}

interface OutcomePanelProps extends Submission {
  onNext(): void;
  onClose(): void;
}

function OutcomePanel({ checkIn, outcome, onNext, onClose }: OutcomePanelProps): ReactNode {
  if (!outcome) {
    return (
      <SkyPanel title="Checking in" aside={<Spinner />} onClose={onNext}>
        <PanelBody>
          <Text variant="muted">You can lower the phone.</Text>
        </PanelBody>
      </SkyPanel>
    );
  }
  const { name, points } = checkIn;
  return (
    <SkyPanel title={OUTCOME_TITLES[outcome.kind]} mayCoverCrosshair onClose={onClose}>
      <PanelBody>
        {outcome.kind === "accepted" && <Accepted result={outcome.result} />}
        {outcome.kind === "refused" && <Banner tone="danger" message={outcome.message} />}
        {outcome.kind === "queued" && (
          <>
            <PointsWon points={`${formatCount(points, "point")} pending`} name={name} />
            <Text>{`The server has not confirmed it yet. Skyglint will keep trying for ${MAX_QUEUED_HOURS} hours, whenever it is open.`}</Text>
          </>
        )}
        <Button label="Next target" onPress={onNext} />
      </PanelBody>
    </SkyPanel>
  );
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
  const nowMs = useNow(DAY_CHECK_INTERVAL_MS);
  const close = (): void => skyMode.leave();
  const showTargets = (): void => skyMode.enter({ name: "spot", noradId: null });

  async function submit(hold: Hold, target: TrackedObject): Promise<void> {
    const checkIn = toCheckIn(hold, target, system.randomUuid());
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
          <Text variant="muted">{`You have made today's ${MAX_CHECK_INS_PER_DAY} check-ins. A new day starts ${wait}, at 00:00 UTC.`}</Text>
          <PendingCheckIns />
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
      <Text variant="muted" className="px-4 pb-2">
        Choose a target, or tap any dot.
      </Text>
      <PendingCheckIns className="px-4 pb-3" />
      <TargetList sky={sky} checkIns={pastCheckIns} />
    </SkyPanel>
  );
}

export function SpotPanel(props: GameProps): ReactNode {
  const { skyMode } = useApp();
  const { status } = useSession();
  const isStale = useStalePlaceAge() !== null;
  const isLocated = usePlace()?.source === "device" && !isStale;
  if (status === "signed-in" && isLocated) return <Game {...props} />;

  const placeBlocker = isStale ? "stale" : "manual";
  const { message, label, href } = BLOCKERS[status === "signed-in" ? placeBlocker : status];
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
