import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { TextButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { usePlace } from "@/hooks/use-places";
import { findHostOrOwnRow } from "@/lib/catalog/catalog";
import { twMerge } from "@/lib/classes";
import { formatNextPass } from "@/lib/passes/format";
import { type PassKey, routeOfPass } from "@/lib/passes/identity";
import {
  describeNextSighting,
  explainNextPass,
  type NextSighting,
} from "@/lib/passes/next-sighting";
import { type ObservedObject, observedObjectAt } from "@/lib/passes/passes";
import { chooseNextPass } from "@skyglint/astro/passes/pass-list";
import { SECOND_MS } from "@skyglint/astro/time";

import { useComingPasses, useNextSighting } from "./use-predictions";

/** On a narrower phone, the whole sentence would make the sheet cover the Globe. */
const MIN_FULL_WIDTH = 360;

const SKELETON = (
  <Skeleton className="min-h-11 justify-center gap-2">
    <SkeletonBlock className="h-4 w-3/5" />
    <SkeletonBlock className="h-3 w-4/5" />
  </Skeleton>
);

interface PredictionRowProps {
  icon: ReactNode;
  detail: string;
  /** The pass that a tap opens. */
  opens: PassKey | undefined;
  children: ReactNode;
}

function PredictionRow({ icon, detail, opens, children }: PredictionRowProps): ReactNode {
  const open = opens && (() => router.push(routeOfPass(opens)));
  return (
    <Pressable
      {...(open && { role: "button", accessibilityHint: "Opens this pass.", onPress: open })}
      className={twMerge("flex-row items-center gap-3", open && "active:opacity-70")}
    >
      {icon}
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-2">{children}</View>
        {detail !== "" && <Text variant="muted">{detail}</Text>}
      </View>
      {open && <Icon icon={IconChevronRight} size={16} colour="muted" />}
    </Pressable>
  );
}

function NextSightingRow({ nextSighting }: { nextSighting: NextSighting }): ReactNode {
  const nowMs = useNow(5 * SECOND_MS);
  const { headline, detail, brief } = describeNextSighting(nextSighting, useTimeFormat(), nowMs);
  const isNarrow = useWindowDimensions().width < MIN_FULL_WIDTH;
  const sighting = typeof nextSighting === "string" ? undefined : nextSighting;
  return (
    <PredictionRow
      icon={<Icon icon={sighting ? IconEye : IconEyeOff} colour={sighting ? "glint" : "muted"} />}
      detail={isNarrow ? brief : detail}
      opens={sighting}
    >
      <Text variant="row" className={sighting ? "font-medium" : "text-muted"}>
        {headline}
      </Text>
    </PredictionRow>
  );
}

function NextPassRow({
  object,
  nextSighting,
}: {
  object: ObservedObject;
  nextSighting?: NextSighting;
}): ReactNode {
  const nowMs = useNow(5 * SECOND_MS);
  const times = useTimeFormat();
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const passes = useComingPasses(object);
  if (!passes) return SKELETON;

  const next = chooseNextPass(passes, nowMs, minPeakDeg);
  const pass = passes.find(({ peakMs }) => "pass" in next && peakMs === next.pass.peakMs);
  const { headline, detail } = formatNextPass(next, times, nowMs);
  const whyUnseen = pass && nextSighting && explainNextPass(pass, nextSighting);
  return (
    <PredictionRow
      icon={<Icon icon={IconClock} colour="muted" />}
      detail={whyUnseen ? `${detail} ${whyUnseen}` : detail}
      opens={pass}
    >
      {(next.kind === "upcoming" || next.kind === "stays-low") && (
        <Text variant="row">Next pass</Text>
      )}
      <Text variant="row" className="font-medium">
        {headline}
      </Text>
    </PredictionRow>
  );
}

function Predictions({ object }: { object: ObservedObject }): ReactNode {
  const nextSighting = useNextSighting(object);
  return (
    <View className="gap-3">
      {nextSighting ? <NextSightingRow nextSighting={nextSighting} /> : SKELETON}
      <NextPassRow object={object} nextSighting={nextSighting} />
    </View>
  );
}

/** When an object can next be seen, and when it next crosses the user's sky. A tap opens that pass. */
export function NextPass({ noradId }: { noradId: number }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const object =
    catalog &&
    place &&
    observedObjectAt(catalog, findHostOrOwnRow(catalog, noradId), place.observer);
  if (object) return <Predictions key={noradId} object={object} />;
  if (place)
    return <Text variant="muted">Its passes will show once the catalog is up to date.</Text>;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="muted" className="flex-1">
        Set your location to see when it passes over.
      </Text>
      <TextButton label="Set location" onPress={() => router.push("/location")} className="-mr-2" />
    </View>
  );
}
