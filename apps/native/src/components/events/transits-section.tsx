import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import { describeViewpoint, nameTransit } from "@/lib/events/describe-transit";
import {
  MAX_TRANSIT_DISTANCE_KM,
  type ObjectTransit,
  routeOfTransit,
  searchTransits,
} from "@/lib/events/transits";
import { STATION_IDS } from "@skyglint/api/catalog/objects";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { TransitThumbnail } from "./transit-disc";

const MAX_ROWS_AT_FIRST = 2;

function TransitRow({ transit, nowMs }: { transit: ObjectTransit; nowMs: number }): ReactNode {
  const when = useTimeFormat().dayAndTime(transit.atMs, nowMs);
  const filter = transit.body === "sun" ? ", with a solar filter" : "";
  return (
    <ListRow
      title={nameTransit(transit)}
      subtitle={when}
      facts={`From ${describeViewpoint(transit)}${filter}`}
      leading={<TransitThumbnail transit={transit} />}
      onPress={() => router.push(routeOfTransit(transit))}
    />
  );
}

/** The transits of one station, or of both. It shows nothing until they have been found. */
export function TransitsSection({ noradId }: { noradId?: number }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const nowMs = useNow(MINUTE_MS);
  const fromMs = useStartOf(HOUR_MS);
  const [showsAll, setShowsAll] = useState(false);
  const { result } = useSlicedWork(
    searchTransits,
    catalog && place && [catalog, noradId ? [noradId] : STATION_IDS, place.observer, fromMs],
  );
  if (!result) return null;

  const coming = result.filter(({ atMs }) => atMs > nowMs);
  const shown = showsAll ? coming : coming.slice(0, MAX_ROWS_AT_FIRST);
  const showAll = { label: `All ${coming.length}`, onPress: () => setShowsAll(true) };
  return (
    <Section
      title="Across the Sun and Moon"
      action={shown.length < coming.length ? showAll : undefined}
    >
      {shown.length === 0 ? (
        <Text variant="muted">
          {`No crossing can be seen within ${MAX_TRANSIT_DISTANCE_KM} km in the next two weeks.`}
        </Text>
      ) : (
        <RowGroup>
          {shown.map((transit) => (
            <TransitRow key={routeOfTransit(transit)} transit={transit} nowMs={nowMs} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
