import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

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
import { formatNextPass, type PassText } from "@/lib/passes/format";
import { isPassNear, type PassKey, routeOfPass } from "@/lib/passes/identity";
import {
  describeNextSighting,
  explainNextPass,
  type NextSighting,
} from "@/lib/passes/next-sighting";
import { type ObservedObject, observedObjectAt } from "@/lib/passes/passes";
import { chooseNextPass } from "@skyglint/astro/passes/pass-list";
import { SECOND_MS } from "@skyglint/astro/time";

import { useComingPasses, useNextSighting } from "./use-predictions";

const SKELETON = (
  <Skeleton className="min-h-11 justify-center gap-2">
    <SkeletonBlock className="h-4 w-3/5" />
    <SkeletonBlock className="h-3 w-4/5" />
  </Skeleton>
);

interface PredictionsProps {
  object: ObservedObject;
  isBrief: boolean;
}

interface PredictionRowProps extends PassText {
  icon: ReactNode;
  /** The pass that a tap opens. */
  opens: PassKey | undefined;
}

function PredictionRow({ icon, headline, detail, opens }: PredictionRowProps): ReactNode {
  const open = opens && (() => router.push(routeOfPass(opens)));
  return (
    <Pressable
      {...(open && { role: "button", accessibilityHint: "Opens this pass.", onPress: open })}
      className={twMerge("flex-row items-center gap-3", open && "active:opacity-70")}
    >
      {icon}
      <View className="flex-1">
        <Text variant="row" className={open ? "font-medium" : undefined}>
          {headline}
        </Text>
        {detail !== "" && <Text variant="muted">{detail}</Text>}
      </View>
      {open && <Icon icon={IconChevronRight} size={16} colour="muted" />}
    </Pressable>
  );
}

function NextSightingRow({
  nextSighting,
  isBrief,
}: {
  nextSighting: NextSighting;
  isBrief: boolean;
}): ReactNode {
  const nowMs = useNow(5 * SECOND_MS);
  const { headline, detail, brief } = describeNextSighting(nextSighting, useTimeFormat(), nowMs);
  const sighting = typeof nextSighting === "string" ? undefined : nextSighting;
  return (
    <PredictionRow
      icon={<Icon icon={sighting ? IconEye : IconEyeOff} colour={sighting ? "glint" : "muted"} />}
      headline={headline}
      detail={isBrief ? brief : detail}
      opens={sighting}
    />
  );
}

function NextPassRow({
  object,
  nextSighting,
  isBrief,
}: PredictionsProps & { nextSighting?: NextSighting }): ReactNode {
  const nowMs = useNow(5 * SECOND_MS);
  const times = useTimeFormat();
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const passes = useComingPasses(object);
  if (!passes) return SKELETON;

  const next = chooseNextPass(passes, nowMs, minPeakDeg);
  const pass = passes.find(({ peakMs }) => "pass" in next && peakMs === next.pass.peakMs);
  if (pass && typeof nextSighting === "object" && isPassNear(pass, nextSighting.peakMs))
    return null;

  const { headline, detail } = formatNextPass(next, times, nowMs);
  const sentences = compact([pass && nextSighting && explainNextPass(pass, nextSighting), detail]);
  return (
    <PredictionRow
      icon={<Icon icon={IconClock} colour="muted" />}
      headline={headline}
      detail={isBrief ? sentences[0]! : sentences.join(" ")}
      opens={pass}
    />
  );
}

function Predictions({ object, isBrief }: PredictionsProps): ReactNode {
  const nextSighting = useNextSighting(object);
  return (
    <View className={isBrief ? "gap-1" : "gap-3"}>
      {nextSighting ? <NextSightingRow nextSighting={nextSighting} isBrief={isBrief} /> : SKELETON}
      <NextPassRow object={object} nextSighting={nextSighting} isBrief={isBrief} />
    </View>
  );
}

/** When an object can next be seen, and its next pass if that is another. A tap opens either. */
export function NextPass({
  noradId,
  isBrief = false,
}: {
  noradId: number;
  isBrief?: boolean;
}): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const object =
    catalog &&
    place &&
    observedObjectAt(catalog, findHostOrOwnRow(catalog, noradId), place.observer);
  if (object) return <Predictions key={noradId} object={object} isBrief={isBrief} />;
  if (place)
    return <Text variant="muted">Its passes will show once the catalog is up to date.</Text>;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="muted" className="flex-1">
        When does it come over you?
      </Text>
      <TextButton label="Set location" onPress={() => router.push("/location")} className="-mr-2" />
    </View>
  );
}
