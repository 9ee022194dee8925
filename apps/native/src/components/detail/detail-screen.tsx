import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";

import { FavouriteButton } from "@/components/catalog/favourite-button";
import { OwnElementsRow, OwnFrequencyRow } from "@/components/catalog/own-elements-screen";
import { TransitsSection } from "@/components/events/transits-section";
import { NotFoundScreen } from "@/components/navigation/error-screens";
import { RelatedNews } from "@/components/news/related-news";
import { ObjectAlerts } from "@/components/notifications/object-alerts";
import { PassesSection } from "@/components/passes/passes-section";
import { RadioSection } from "@/components/radio/radio-section";
import { Fact, FactGrid } from "@/components/ui/facts";
import { RowGroup } from "@/components/ui/list-row";
import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { QueryFailure, SavedCopyBanner } from "@/components/ui/query-view";
import { Section } from "@/components/ui/section";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject, useOrbit } from "@/hooks/use-catalog";
import { useScrollProps } from "@/hooks/use-insets";
import { shortNameOf } from "@/lib/catalog/catalog";
import {
  applyOrbitStatus,
  isDown,
  mergeObjectDetail,
  type ObjectDetail,
} from "@/lib/catalog/object-detail";
import { isOwnObject } from "@/lib/catalog/own-elements";
import { objectQuery } from "@/lib/catalog/queries";
import { formatNumber, UNKNOWN } from "@/lib/format";
import { refetchDelayMs } from "@/lib/query-client";
import { UTC_FORMAT } from "@/lib/time-format";
import { nameLaunchSite } from "@skyglint/api/catalog/launch-sites";
import { isCatalogued, type SpaceObject, STATION_IDS } from "@skyglint/api/catalog/objects";
import { SECOND_MS } from "@skyglint/astro/time";

import { Description, Hero, HERO_HEIGHT } from "./introduction";
import { LaunchSection } from "./launch-section";
import { ModelSection } from "./model-section";
import { OrbitSection } from "./orbit-section";
import { TrackingSection } from "./tracking-section";

const DESCRIPTION_POLL_MS = 3 * SECOND_MS;

const TITLE_HEIGHT = 30;

const SKELETON = (
  <Skeleton className="gap-4 px-4">
    <SkeletonBlock className="h-52 rounded-xl" />
    <SkeletonBlock className="h-8 w-3/5" />
    <SkeletonBlock className="h-4 w-2/5" />
    <SkeletonBlock className="h-32 rounded-xl" />
  </Skeleton>
);

/** What the catalog knows at once, and what the server adds when it answers. */
function useObjectDetail(noradId: number): {
  object: ObjectDetail | undefined;
  query: UseQueryResult<SpaceObject>;
} {
  const { api, catalog } = useApp();
  const cached = useCatalogObject(noradId);
  const query = useQuery({
    ...objectQuery(api, noradId),
    refetchInterval: ({ state }) =>
      state.data?.descriptionPending && !state.error ? DESCRIPTION_POLL_MS : refetchDelayMs(state),
  });

  // An object can be announced before the phone has its orbit, and passes come from the catalog.
  const isCatalogBehind = Boolean(query.data?.elements) && !cached?.elements;
  useEffect(() => {
    if (isCatalogBehind) void catalog.sync();
  }, [catalog, isCatalogBehind]);

  const object = mergeObjectDetail(cached, query.data);
  return { object, query };
}

function formatArea(areaM2: number | null): string {
  return areaM2 === null ? UNKNOWN : `${formatNumber(areaM2, areaM2 < 1 ? 4 : 1)} m²`;
}

/** Many are estimates, so a large one shows no decimals: "0.25 kg", "3.5 m", "11,110 kg". */
function formatMeasure(value: number, unit: string): string {
  if (value < 1) return `${formatNumber(value, 2)} ${unit}`;
  return `${formatNumber(value, value < 10 ? 1 : 0)} ${unit}`;
}

function KnownFacts({ object }: { object: ObjectDetail }): ReactNode {
  const { purpose, operator, massKg, spanM } = object;
  if (!purpose && !operator && !massKg && !spanM) return null;
  return (
    <FactGrid>
      {massKg ? <Fact label="Mass" value={formatMeasure(massKg, "kg")} /> : null}
      {spanM ? <Fact label="Size, end to end" value={formatMeasure(spanM, "m")} /> : null}
      {purpose ? <Fact label="Purpose" value={purpose} className="w-full" /> : null}
      {operator ? <Fact label="Operator" value={operator} className="w-full" /> : null}
    </FactGrid>
  );
}

function CatalogSection({ object }: { object: ObjectDetail }): ReactNode {
  const { noradId, name, intlDesignator, launchDate, launchSite, rcsM2, otherNames } = object;
  return (
    <Section title="In the catalog">
      <FactGrid>
        <Fact label="Catalog name" value={name} className="w-full" />
        <Fact
          label={isCatalogued(noradId) ? "Catalog number" : "Temporary number"}
          value={String(noradId)}
          mono
        />
        <Fact label="Designator" value={intlDesignator || UNKNOWN} mono />
        <Fact
          label="Launched"
          value={launchDate ? UTC_FORMAT.date(Date.parse(launchDate)) : UNKNOWN}
        />
        <Fact label="Size on radar" value={formatArea(rcsM2)} />
        {launchSite ? (
          <Fact label="Launch site" value={nameLaunchSite(launchSite)} className="w-full" />
        ) : null}
        {otherNames.length > 0 && (
          <Fact label="Also known as" value={otherNames.join(", ")} className="w-full" />
        )}
      </FactGrid>
    </Section>
  );
}

/** The name moves into the header once it has scrolled out of sight. */
function TitledScroll({
  object,
  children,
}: {
  object: ObjectDetail;
  children: ReactNode;
}): ReactNode {
  const { noradId, displayName } = object;
  const scrollProps = useScrollProps();
  const [isPastTitle, setIsPastTitle] = useState(false);
  const headerRight = () => <FavouriteButton noradId={noradId} name={displayName} />;
  return (
    <ScrollView
      {...scrollProps}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        setIsPastTitle(nativeEvent.contentOffset.y > HERO_HEIGHT + TITLE_HEIGHT)
      }
    >
      {/* On iOS, a swipe back from anywhere on the screen would take the drags that turn a model. */}
      <Stack.Screen
        options={{
          title: isPastTitle ? shortNameOf(object) : "",
          headerRight,
          fullScreenGestureEnabled: false,
        }}
      />
      {children}
    </ScrollView>
  );
}

function PublishedDetail({ noradId }: { noradId: number }): ReactNode {
  const { object: detail, query } = useObjectDetail(noradId);
  const { orbit, status } = useOrbit(detail?.elements ?? null);
  if (!detail) return query.isError ? <QueryFailure query={query} /> : SKELETON;

  const object = applyOrbitStatus(detail, status);
  const { displayName, elements, modelUrl, inOrbit } = object;
  return (
    <TitledScroll object={object}>
      <Hero object={object} orbit={orbit} />
      <View className="gap-6 px-4 pt-5">
        <SavedCopyBanner query={query} />
        <TrackingSection object={object} orbit={orbit} />
        <Description object={object} />
        <KnownFacts object={object} />
        {inOrbit !== false && isCatalogued(noradId) && <ObjectAlerts noradId={noradId} />}
        {elements && <PassesSection noradId={noradId} />}
        {STATION_IDS.includes(noradId) && <TransitsSection noradId={noradId} />}
        <RadioSection noradId={noradId} isDown={isDown(object)} />
        {modelUrl ? <ModelSection modelUrl={modelUrl} name={displayName} /> : null}
        {elements && <OrbitSection elements={elements} />}
        <CatalogSection object={object} />
        <LaunchSection object={object} hasFailed={query.isError} />
        <RelatedNews noradId={noradId} />
      </View>
    </TitledScroll>
  );
}

/** It asks the server nothing. */
function OwnDetail({ noradId }: { noradId: number }): ReactNode {
  const cached = useCatalogObject(noradId);
  const { orbit, status } = useOrbit(cached?.elements ?? null);
  if (!cached) return <NotFoundScreen />;

  const object = applyOrbitStatus(cached, status);
  return (
    <TitledScroll object={object}>
      <Hero object={object} orbit={orbit} />
      <View className="gap-6 px-4 pt-5">
        <TrackingSection object={object} orbit={orbit} />
        <RowGroup>
          <OwnFrequencyRow ownId={noradId} />
          <OwnElementsRow />
        </RowGroup>
        {object.elements && <PassesSection noradId={noradId} />}
        {object.elements && <OrbitSection elements={object.elements} />}
      </View>
    </TitledScroll>
  );
}

export function DetailScreen({ noradId }: { noradId: number }): ReactNode {
  return isOwnObject(noradId) ? (
    <OwnDetail noradId={noradId} />
  ) : (
    <PublishedDetail noradId={noradId} />
  );
}
