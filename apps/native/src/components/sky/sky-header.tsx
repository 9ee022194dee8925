import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconMoon from "@tabler/icons-react-native/IconMoon";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useApp, useSetting } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { useIsPointing } from "@/hooks/use-sky";
import { countFilters } from "@/lib/catalog/filters";
import { formatCompassPoint, formatDegrees, UNKNOWN } from "@/lib/format";
import { toSkyPoint } from "@skyglint/astro/geometry/vectors";
import type { CameraAxes } from "@skyglint/astro/pointing/pointing";

const HEADING_INTERVAL_MS = 250;

function formatHeading(axes: CameraAxes | null): string {
  if (!axes) return UNKNOWN;
  const { azimuthDeg, elevationDeg } = toSkyPoint(axes.forward);
  const tilt = `${formatDegrees(Math.abs(elevationDeg))} ${elevationDeg < -0.5 ? "down" : "up"}`;
  return `${formatCompassPoint(azimuthDeg)} ${tilt}`;
}

function Heading(): ReactNode {
  const app = useApp();
  const isPointing = useIsPointing();
  const [heading, setHeading] = useState(UNKNOWN);

  useEffect(() => {
    if (!isPointing) return undefined;
    const read = (): void => setHeading(formatHeading(app.pointing.getState().axes));
    read();
    return app.clock.every(HEADING_INTERVAL_MS, read);
  }, [isPointing, app]);

  return (
    <View className="border-line bg-surface/90 mr-auto min-h-11 min-w-28 shrink justify-center rounded-full border px-3">
      <Text numberOfLines={1} className="text-center font-mono">
        {heading}
      </Text>
    </View>
  );
}

export function SkyHeader(): ReactNode {
  const { settings, skyMode } = useApp();
  const nightMode = useSetting("nightMode");
  const isFiltered = countFilters(useFilters()) > 0;

  return (
    <View pointerEvents="box-none" className="flex-row gap-2">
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
