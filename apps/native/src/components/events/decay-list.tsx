import IconMeteor from "@tabler/icons-react-native/IconMeteor";
import { useInfiniteQuery } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ObjectDrawing } from "@/components/drawing/object-drawing";
import { PagedList } from "@/components/ui/paged-list";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { usePlace } from "@/hooks/use-places";
import { summariseDecayPath, type DecayPath } from "@/lib/events/decay-passes";
import { formatLeeway, formatSizeOrType } from "@/lib/events/decays";
import { decaysQuery } from "@/lib/events/queries";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Events } from "@skyglint/api/events/events";
import { MINUTE_MS } from "@skyglint/astro/time";

import { useDecayPaths } from "./decay-path";
import { EventName, EventRow, NoEvents, type SegmentOptions } from "./list-parts";

const LIKELIHOODS = {
  yes: { label: "Passes over you", className: "text-glint font-medium" },
  maybe: { label: "May pass over you", className: "text-ink" },
  unlikely: { label: "Probably not over you", className: "text-muted" },
  no: { label: "Not over you", className: "text-muted" },
};

function DecayRow({ decay, path }: { decay: DecayPrediction; path?: DecayPath }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const object = useCatalogObject(decay.noradId) ?? decay;
  const likelihood = path && LIKELIHOODS[summariseDecayPath(path, nowMs).likelihood];
  const hasPlace = usePlace() !== null;
  const leeway = formatLeeway(decay);
  return (
    <EventRow
      href={`/decay/${decay.noradId}`}
      leading={
        <View className="w-12 items-center">
          <ObjectDrawing object={object} size={decay.large ? 52 : 32} />
        </View>
      }
      trailing={
        <View className="items-end gap-0.5">
          <Text className="font-medium">{format.day(Date.parse(decay.predictedAt), nowMs)}</Text>
          <Text variant="caption" aria-label={`give or take ${leeway}`}>
            ± {leeway}
          </Text>
        </View>
      }
    >
      <EventName name={decay.displayName} />
      <Text variant="muted">{formatSizeOrType(decay)}</Text>
      {hasPlace && (
        <Text variant="caption" className={likelihood?.className}>
          {/* The space keeps the row's height during a search. */}
          {likelihood?.label ?? "\u00a0"}
        </Text>
      )}
    </EventRow>
  );
}

function listDecays({ decays }: Events): DecayPrediction[] {
  return decays;
}

export function useDecayList({ header, isShown }: SegmentOptions): ReactElement {
  const query = useInfiniteQuery({ ...decaysQuery(useApp()), enabled: isShown });
  const decays = query.data?.pages.flatMap(listDecays) ?? [];
  const paths = useDecayPaths(isShown ? decays : []);
  const firstIds = uniqBy(decays, ({ large }) => large).map(({ noradId }) => noradId);

  function renderDecay({ item }: { item: DecayPrediction }): ReactElement {
    return (
      <>
        {firstIds.includes(item.noradId) && (
          <SectionHeader
            title={item.large ? "Large objects" : "All the others"}
            className="px-4 pt-4 pb-1"
          />
        )}
        <DecayRow decay={item} path={paths?.get(item.noradId)} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      rowsOf={listDecays}
      keyOf={({ noradId }) => String(noradId)}
      renderItem={renderDecay}
      header={
        <>
          {header}
          <Text variant="muted" className="px-4 pt-1">
            Objects fall out of orbit every day, and most burn up. Each date is an estimate.
          </Text>
        </>
      }
      empty={<NoEvents icon={IconMeteor} title="No re-entries expected" query={query} />}
    />
  );
}
