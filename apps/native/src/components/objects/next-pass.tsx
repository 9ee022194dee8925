import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { useNow } from "@/hooks/use-now";
import { usePlace } from "@/hooks/use-place";
import { useSetting } from "@/hooks/use-setting";
import { useTimeFormat } from "@/hooks/use-time-format";
import { formatNextPass } from "@/lib/format/next-pass";
import type { Observer } from "@skyglint/astro/frames";
import type { Orbit } from "@skyglint/astro/orbit";
import { findNextPass } from "@skyglint/astro/pass-list";
import { SECOND_MS } from "@skyglint/astro/time";

function NextPassFrom({ orbit, observer }: { orbit: Orbit; observer: Observer }): ReactNode {
  const nowMs = useNow(5 * SECOND_MS);
  const next = findNextPass(orbit, observer, nowMs, useSetting("leastPeakElevationDeg"));
  const { headline, detail } = formatNextPass(next, useTimeFormat(), nowMs);
  return (
    <View accessible className="gap-0.5">
      <Text variant="caption">Next pass</Text>
      <Text variant="row" className="font-medium">
        {headline}
      </Text>
      <Text variant="muted">{detail}</Text>
    </View>
  );
}

/** When an object next crosses the user's sky, in words. */
export function NextPass({ orbit }: { orbit: Orbit }): ReactNode {
  const router = useRouter();
  const place = usePlace();
  if (place) return <NextPassFrom orbit={orbit} observer={place.observer} />;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="muted" className="flex-1">
        Set your location to see when it passes over.
      </Text>
      <TextButton label="Set location" onPress={() => router.push("/location")} className="-mr-2" />
    </View>
  );
}
