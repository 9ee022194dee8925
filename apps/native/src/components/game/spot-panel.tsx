import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { usePlace, useStalePlaceAge } from "@/hooks/use-places";

import { Game, type GameProps } from "./game";
import { PendingCheckIns } from "./pending-check-ins";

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

export function SpotPanel(props: GameProps): ReactNode {
  const { skyMode } = useApp();
  const { status } = useSession();
  const isStale = useStalePlaceAge() !== null;
  const isLocated = usePlace()?.source === "device" && !isStale;
  if (status === "signed-in" && isLocated) return <Game {...props} />;

  const placeObstacle = isStale ? "stale" : "manual";
  const { message, label, href } = OBSTACLES[status === "signed-in" ? placeObstacle : status];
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
