import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconCameraOff from "@tabler/icons-react-native/IconCameraOff";
import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconMoon from "@tabler/icons-react-native/IconMoon";
import IconPlaneOff from "@tabler/icons-react-native/IconPlaneOff";
import IconSun from "@tabler/icons-react-native/IconSun";
import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { SyncBanner } from "@/components/catalog/sync-status";
import { StalePlaceBanner } from "@/components/places/device-location";
import { TimeButton } from "@/components/time/time-control";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useApp, useSetting } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { useIsPointing } from "@/hooks/use-sky";
import { countFilters } from "@/lib/catalog/filters";
import { formatCompassPoint, formatDegrees, UNKNOWN } from "@/lib/format";
import type { Sky } from "@/lib/sky/sky";
import { isNearSun, MIN_FROM_SUN_DEG } from "@/lib/sky/visible-lights";
import { toSkyPoint } from "@skyglint/astro/geometry/vectors";
import type { CameraAxes } from "@skyglint/astro/pointing/pointing";

import { type Backdrop, CAMERA_PROBLEMS } from "./sky-picture";

const HEADING_INTERVAL_MS = 250;

const SUN_CHECK_INTERVAL_MS = 250;
/** Keeps a trembling hand from turning the warning on and off. */
const HYSTERESIS_DEG = 5;

function formatHeading(axes: CameraAxes | null): string {
  if (!axes) return UNKNOWN;
  const { azimuthDeg, elevationDeg } = toSkyPoint(axes.forward);
  const tilt = `${formatDegrees(Math.abs(elevationDeg))} ${elevationDeg < -0.5 ? "down" : "up"}`;
  return `${formatCompassPoint(azimuthDeg)} ${tilt}`;
}

function Heading(): ReactNode {
  const { clock, pointing } = useApp();
  const isPointing = useIsPointing();
  const [heading, setHeading] = useState(UNKNOWN);

  useEffect(() => {
    if (!isPointing) return undefined;
    const read = (): void => setHeading(formatHeading(pointing.getState().axes));
    read();
    return clock.every(HEADING_INTERVAL_MS, read);
  }, [clock, isPointing, pointing]);

  return (
    <View className="border-line bg-surface/90 mr-auto min-h-11 min-w-28 shrink justify-center rounded-full border px-3">
      <Text numberOfLines={1} className="text-center font-mono">
        {heading}
      </Text>
    </View>
  );
}

function CameraNotice({ backdrop: { problem, chooseCamera } }: { backdrop: Backdrop }): ReactNode {
  const { system } = useApp();
  if (!problem) return null;

  const { message, label } = CAMERA_PROBLEMS[problem];
  const onPress = (): void =>
    void (problem === "denied" ? system.openSettings() : chooseCamera(true));
  return (
    <View className="justify-center">
      <Banner
        icon={problem === "not-asked" ? IconCamera : IconCameraOff}
        message={message}
        action={{ label, onPress }}
        className="pr-11"
      />
      <IconButton
        icon={IconX}
        label="Keep the star chart"
        colour="muted"
        onPress={() => void chooseCamera(false)}
        className="absolute right-0"
      />
    </View>
  );
}

export function SkyHeader(): ReactNode {
  const { settings, skyMode } = useApp();
  const nightMode = useSetting("nightMode");
  const isFiltered = countFilters(useFilters()) > 0;

  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap justify-end gap-2">
      <Heading />
      {isFiltered && (
        <IconButton
          icon={IconFilter}
          label="Filters are on"
          variant="floating"
          selected
          onPress={() => router.push("/filters")}
        />
      )}
      <TimeButton />
      <IconButton
        icon={IconMoon}
        label="Night mode"
        variant="floating"
        selected={nightMode}
        onPress={() => settings.setState({ nightMode: !nightMode })}
      />
      <IconButton
        icon={IconAdjustmentsHorizontal}
        label="Sky options"
        variant="floating"
        onPress={() => skyMode.enter({ name: "options" })}
      />
    </View>
  );
}

export function SunWarning({ sky }: { sky: Sky }): ReactNode {
  const { clock, pointing } = useApp();
  const isPointing = useIsPointing();
  const [isNear, setIsNear] = useState(false);

  useEffect(() => {
    if (!isPointing) return undefined;
    const withinDeg = MIN_FROM_SUN_DEG + (isNear ? HYSTERESIS_DEG : 0);
    return clock.every(SUN_CHECK_INTERVAL_MS, () => {
      const { axes } = pointing.getState();
      setIsNear(axes !== null && isNearSun(sky, axes.forward, withinDeg, clock.nowMs()));
    });
  }, [clock, isNear, isPointing, pointing, sky]);

  if (!isNear) return null;
  return (
    <Banner icon={IconSun} tone="danger" message="You are aiming near the Sun. Never look at it." />
  );
}

interface SkyNoticesProps {
  backdrop: Backdrop;
  aircraftFailure: string | null;
}

export function SkyNotices({ backdrop, aircraftFailure }: SkyNoticesProps): ReactNode {
  return (
    <>
      <CameraNotice backdrop={backdrop} />
      <SyncBanner />
      <StalePlaceBanner />
      {aircraftFailure !== null && (
        <Banner icon={IconPlaneOff} tone="warning" message={aircraftFailure} />
      )}
    </>
  );
}
