import IconMoonStars from "@tabler/icons-react-native/IconMoonStars";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useCatalog } from "@/hooks/use-catalog";
import { useClockValue, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { useLimitingMagnitude } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { shortNameOf } from "@/lib/catalog/catalog";
import { twMerge } from "@/lib/classes";
import { formatSightingTime } from "@/lib/passes/describe-sighting";
import { nameNight } from "@/lib/passes/nights";
import { type ObjectSighting, stageOfSighting } from "@/lib/passes/sightings";
import { chooseNext } from "@/lib/passes/tonight";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { useFirstNoonMs, useVerdict } from "./use-verdict";

/** Leaves the thread to the Globe until it has drawn itself. */
const START_DELAY_MS = SECOND_MS;

const PLAIN_LABEL = (
  <Text variant="row" className="text-glint font-medium">
    Tonight
  </Text>
);

function SightingLabel({ sighting, day }: { sighting: ObjectSighting; day: string }): ReactNode {
  const times = useTimeFormat();
  const isUp = useClockValue((nowMs) => stageOfSighting(sighting, nowMs) === "up");
  return (
    <View className="flex-1">
      <Text numberOfLines={1} className={twMerge("font-medium", isUp ? "text-good" : "text-glint")}>
        {isUp ? "Visible now" : `${day}, ${formatSightingTime(sighting, times)}`}
      </Text>
      <Text variant="caption" numberOfLines={1} className="text-ink">
        See {sighting.train?.name ?? shortNameOf(sighting)}
      </Text>
    </View>
  );
}

function NextLabel({ observer }: { observer: Observer }): ReactNode {
  const catalog = useCatalog();
  const times = useTimeFormat();
  const nowMs = useStartOf(MINUTE_MS);
  const noonMs = useFirstNoonMs(observer);
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const query = { observer, noonMs, maxMagnitude: useLimitingMagnitude() };
  const { best = [], next } = useVerdict(hasWaited ? catalog : null, query);
  const sighting = chooseNext(next?.best ?? best);
  if (!sighting) return PLAIN_LABEL;
  const day = next ? times.day(sighting.fromMs, nowMs) : nameNight(noonMs, times, nowMs).title;
  return <SightingLabel sighting={sighting} day={day} />;
}

/** The way from the Globe to Tonight. Once it knows the next thing worth seeing, it names that. */
export function TonightCard({ className }: { className: string }): ReactNode {
  const place = usePlace();
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens all that can be seen tonight."
      onPress={() => router.push("/tonight")}
      className={className}
    >
      <Icon icon={IconMoonStars} size={18} colour="glint" />
      {place ? <NextLabel observer={place.observer} /> : PLAIN_LABEL}
    </Pressable>
  );
}
