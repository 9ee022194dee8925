// What the Pass screen and the operating screen both show when a pass is doubtful, over or missing.

import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceNeeded, StalePlaceBanner } from "@/components/places/device-location";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { useCatalog } from "@/hooks/use-catalog";
import { useClockValue } from "@/hooks/use-clock";
import { usePlace } from "@/hooks/use-places";
import type { ObservedObject } from "@/lib/passes/passes";
import { isStale } from "@skyglint/astro/orbit/orbit";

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
