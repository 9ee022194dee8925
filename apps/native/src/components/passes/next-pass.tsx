import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { usePassQuery } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { twMerge } from "@/lib/classes";
import { formatNextPass } from "@/lib/passes/format";
import { routeOfPass } from "@/lib/passes/identity";
import type { Observer } from "@skyglint/astro/geometry/frames";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { chooseNextPass, listPasses, PASS_WINDOW_MS } from "@skyglint/astro/passes/pass-list";
import { SECOND_MS } from "@skyglint/astro/time";

interface NextPassProps {
  noradId: number;
  orbit: Orbit;
}

function NextPassFrom({
  noradId,
  orbit,
  observer,
}: NextPassProps & { observer: Observer }): ReactNode {
  const nowMs = useNow(5 * SECOND_MS);
  const query = usePassQuery(PASS_WINDOW_MS);
  // Left to itself, the React Compiler would repeat this search whenever `nowMs` changes.
  const passes = useMemo(
    () => listPasses(orbit, observer, { ...query, minPeakDeg: 0 }),
    [observer, orbit, query],
  );
  const next = chooseNextPass(passes, nowMs, query.minPeakDeg);
  const { headline, detail } = formatNextPass(next, useTimeFormat(), nowMs);
  const open =
    "pass" in next && (() => router.push(routeOfPass({ noradId, peakMs: next.pass.peakMs })));

  return (
    <Pressable
      {...(open && { role: "button", accessibilityHint: "Opens this pass.", onPress: open })}
      className={twMerge("flex-row items-center gap-3", open && "active:opacity-70")}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption">Next pass</Text>
        <Text variant="row" className="font-medium">
          {headline}
        </Text>
        <Text variant="muted">{detail}</Text>
      </View>
      {open && <Icon icon={IconChevronRight} colour="muted" />}
    </Pressable>
  );
}

/** When an object next crosses the user's sky, in words. A tap opens that pass. */
export function NextPass(props: NextPassProps): ReactNode {
  const place = usePlace();
  if (place) return <NextPassFrom {...props} observer={place.observer} />;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="muted" className="flex-1">
        Set your location to see when it passes over.
      </Text>
      <TextButton label="Set location" onPress={() => router.push("/location")} className="-mr-2" />
    </View>
  );
}
