// What the Pass screen and the operating screen both show when a pass is doubtful, over or missing.

import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceNeeded, StalePlaceBanner } from "@/components/places/device-location";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useClockValue, useNow, useTimeFormat } from "@/hooks/use-clock";
import { usePlace } from "@/hooks/use-places";
import type { PassKey } from "@/lib/passes/identity";
import type { ObservedObject } from "@/lib/passes/passes";
import { isStale } from "@skyglint/astro/orbit/orbit";
import { chooseNextPass } from "@skyglint/astro/passes/pass-list";
import { MINUTE_MS } from "@skyglint/astro/time";

import { useComingPasses } from "./use-predictions";

export function StaleBanners({ object }: { object: ObservedObject }): ReactNode {
  const hasStaleOrbit = useClockValue((nowMs) => isStale(object.orbit.elements.epochMs, nowMs));
  return (
    <>
      {hasStaleOrbit && (
        <Banner
          icon={IconClockExclamation}
          tone="warning"
          message="This orbit is stale, so the times may be minutes out."
        />
      )}
      <StalePlaceBanner />
    </>
  );
}

interface NextPassButtonProps {
  object: ObservedObject;
  routeOf(key: PassKey): Href;
}

/** Shows nothing if no pass starts in the next three days. */
export function NextPassButton({ object, routeOf }: NextPassButtonProps): ReactNode {
  const { noradId } = object;
  const nowMs = useNow(MINUTE_MS);
  const times = useTimeFormat();
  const passes = useComingPasses(object) ?? [];
  const next = chooseNextPass(passes, nowMs, useSetting("leastPeakElevationDeg"));
  if (next.kind !== "upcoming") return null;
  return (
    <Button
      label={`Next pass: ${times.dayAndTime(next.pass.riseMs, nowMs)}`}
      onPress={() => router.replace(routeOf({ noradId, peakMs: next.pass.peakMs }))}
    />
  );
}

export function PassMissing({ noradId }: { noradId: number }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;
  return (
    <EmptyState
      icon={IconSatelliteOff}
      title="No pass at that time"
      message="The orbit or your location has changed, and the object no longer rises then."
      action={{ label: "See its passes", onPress: () => router.replace(`/object/${noradId}`) }}
    />
  );
}
