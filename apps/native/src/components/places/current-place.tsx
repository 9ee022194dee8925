import type { ReactNode } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";

import { EarthMap } from "@/components/drawing/earth-map";
import { Pin } from "@/components/drawing/pin";
import { Stars } from "@/components/drawing/stars";
import { Fact, FactGrid } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useStalePlaceAge } from "@/hooks/use-places";
import { formatCoordinates } from "@/lib/format";
import type { Place } from "@/lib/places/place";
import { toLocator } from "@skyglint/astro/geometry/locator";

const VIEW_WITH_NO_PLACE = { latDeg: 20, lonDeg: 0 };

function describeSource(place: Place | null, staleAge: string | null): string {
  if (!place) return "The sky and its passes depend on where you stand.";
  if (place.source === "manual") return "Check-ins need your phone’s own location.";
  return staleAge
    ? `Your phone was here ${staleAge}. Check-ins need its present location.`
    : "From your phone, while Skyglint is open.";
}

export function CurrentPlace({ place }: { place: Place | null }): ReactNode {
  const staleAge = useStalePlaceAge();
  return (
    <View className="gap-3">
      <View aria-hidden className="-mt-4 -mb-2 aspect-[2/1] w-full">
        <Svg width="100%" height="100%" viewBox="-200 -100 400 200">
          <Stars width={400} height={200} count={40} />
          <EarthMap centre={place?.observer ?? VIEW_WITH_NO_PLACE} radius={80} />
          {place && <Pin scale={0.8} />}
        </Svg>
      </View>
      <View className="gap-1">
        <Text variant="figure" role="heading" className="text-center">
          {staleAge ? "Last known location" : (place?.label ?? "No location yet")}
        </Text>
        <Text variant="muted" className="text-center">
          {describeSource(place, staleAge)}
        </Text>
      </View>
      {place && (
        <FactGrid>
          <Fact
            mono
            label="Coordinates"
            value={formatCoordinates(place.observer)}
            className="w-auto grow"
          />
          <Fact mono label="Locator" value={toLocator(place.observer)} className="w-auto" />
        </FactGrid>
      )}
    </View>
  );
}
