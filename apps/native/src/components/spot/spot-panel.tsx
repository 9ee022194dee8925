import { useMutation } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { usePlace, useStalePlaceAge } from "@/hooks/use-place";
import { useReachable } from "@/hooks/use-reachable";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { haptics } from "@/lib/haptics";
import type { Course } from "@/lib/sky/course";
import { enterMode, leaveMode } from "@/lib/sky/mode";
import type { Sky } from "@/lib/sky/sky";
import { type Hold, toCheckIn } from "@/lib/spot/hold";
import { type CheckInOutcome, submitCheckIn } from "@/lib/spot/send";
import { isDoneThisPass, type PastCheckIn } from "@/lib/spot/targets";

import { AimPanel } from "./aim-panel";
import { OutcomePanel } from "./outcome-panel";
import { PendingCheckIns } from "./pending-check-ins";
import { TargetList } from "./target-list";
import { usePastCheckIns } from "./use-past-check-ins";

const OBSTACLES = {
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

interface SpotPanelProps {
  sky: Sky;
  /** The chosen target's, plotted from the place that is scored. */
  course: Course | null;
  holdProgress: SharedValue<number>;
}

interface RoundProps extends Pick<SpotPanelProps, "holdProgress"> {
  course: Course;
  checkIns: PastCheckIn[];
}

function Round({ course, checkIns, holdProgress }: RoundProps): ReactNode {
  const services = useServices();
  const reachable = useReachable();
  const showTargets = (): void => enterMode(services, { name: "spot", noradId: null });

  async function submit(hold: Hold): Promise<CheckInOutcome> {
    // In the queue, a repeat would show as pending points that can never be won.
    if (!reachable && isDoneThisPass(course, checkIns, services.clock.nowMs())) {
      return { kind: "refused", message: "Already checked in this pass" };
    }
    return submitCheckIn(services, toCheckIn(hold, course, services.system.randomUuid()));
  }

  const {
    mutate,
    isPending,
    data: outcome,
  } = useMutation({
    mutationFn: submit,
    onSuccess: ({ kind }) => (kind === "refused" ? haptics.error() : haptics.success()),
  });

  if (outcome) {
    return (
      <OutcomePanel
        name={course.object.name}
        outcome={outcome}
        onNext={showTargets}
        onClose={() => leaveMode(services)}
      />
    );
  }
  if (isPending) {
    return (
      <SkyPanel title="Checking in" aside={<Spinner />} onClose={showTargets}>
        <PanelBody>
          <Text variant="muted">You can lower the phone.</Text>
        </PanelBody>
      </SkyPanel>
    );
  }
  return (
    <AimPanel course={course} holdProgress={holdProgress} onHeld={mutate} onClose={showTargets} />
  );
}

function Game({ sky, course, holdProgress }: SpotPanelProps): ReactNode {
  const services = useServices();
  const checkIns = usePastCheckIns();
  if (course) {
    return (
      <Round
        key={course.object.noradId}
        course={course}
        checkIns={checkIns}
        holdProgress={holdProgress}
      />
    );
  }

  return (
    <SkyPanel title="SatSpot" onClose={() => leaveMode(services)} className="max-h-96">
      <Text variant="muted" className="px-4 pb-3">
        Choose a target, or tap any dot. Truer aim wins more, and visible targets add a bonus.
      </Text>
      <PendingCheckIns className="px-4 pb-3" />
      <TargetList sky={sky} checkIns={checkIns} />
    </SkyPanel>
  );
}

export function SpotPanel(props: SpotPanelProps): ReactNode {
  const services = useServices();
  const { status } = useSession();
  const isStale = useStalePlaceAge() !== null;
  const isLocated = usePlace()?.source === "device" && !isStale;
  if (status === "signed-in" && isLocated) return <Game {...props} />;

  const placeObstacle = isStale ? "stale" : "manual";
  const { message, label, href } = OBSTACLES[status === "signed-in" ? placeObstacle : status];
  return (
    <SkyPanel title="SatSpot" onClose={() => leaveMode(services)}>
      <PanelBody>
        <Text variant="muted">{message}</Text>
        <PendingCheckIns />
        <Button label={label} onPress={() => router.push(href)} />
      </PanelBody>
    </SkyPanel>
  );
}
