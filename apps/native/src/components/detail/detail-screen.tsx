import { Stack } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { ScrollView, View } from "react-native";

import { FavouriteButton } from "@/components/catalog/favourite-button";
import { useOrbit } from "@/components/catalog/use-orbit";
import { RelatedNews } from "@/components/news/related-news";
import { SubscribeToggle } from "@/components/notifications/subscriptions";
import { PassesSection } from "@/components/passes/passes-section";
import { RadioSection } from "@/components/radio/radio-section";
import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { QueryFailure, SavedCopyBanner } from "@/components/ui/query-view";
import { useScrollProps } from "@/hooks/use-insets";
import { applyOrbitStatus, isDown, type KnownObject } from "@/lib/catalog/object-detail";

import { CatalogSection } from "./catalog-section";
import { Description } from "./description";
import { Hero, HERO_HEIGHT } from "./hero";
import { LaunchSection } from "./launch-section";
import { ModelSection } from "./model-section";
import { ElementsSection, OrbitSection } from "./orbit-section";
import { useKnownObject } from "./use-known-object";
import { Whereabouts } from "./whereabouts";

const TITLE_HEIGHT = 30;

const SKELETON = (
  <Skeleton className="gap-4 px-4">
    <SkeletonBlock className="h-52 rounded-xl" />
    <SkeletonBlock className="h-8 w-3/5" />
    <SkeletonBlock className="h-4 w-2/5" />
    <SkeletonBlock className="h-32 rounded-xl" />
  </Skeleton>
);

/** The name moves into the header once it has scrolled out of sight. */
function TitledScroll({
  object,
  children,
}: {
  object: KnownObject;
  children: ReactNode;
}): ReactNode {
  const { noradId, name } = object;
  const scrollProps = useScrollProps();
  const [isPastTitle, setIsPastTitle] = useState(false);
  const headerRight = useCallback(
    () => <FavouriteButton noradId={noradId} name={name} />,
    [name, noradId],
  );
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
        options={{ title: isPastTitle ? name : "", headerRight, fullScreenGestureEnabled: false }}
      />
      {children}
    </ScrollView>
  );
}

export function DetailScreen({ noradId }: { noradId: number }): ReactNode {
  const { object: known, query } = useKnownObject(noradId);
  const { orbit, status } = useOrbit(known?.elements ?? null);
  if (!known) return query.isError ? <QueryFailure query={query} /> : SKELETON;

  const object = applyOrbitStatus(known, status);
  const { name, elements, modelUrl, inOrbit } = object;
  return (
    <TitledScroll object={object}>
      <Hero object={object} />
      <View className="gap-6 px-4 pt-5">
        <SavedCopyBanner query={query} />
        <Whereabouts object={object} orbit={orbit} />
        <Description object={object} />
        {inOrbit !== false && <SubscribeToggle noradId={noradId} />}
        {elements && <PassesSection noradId={noradId} />}
        <RadioSection noradId={noradId} isDown={isDown(object)} />
        {modelUrl ? <ModelSection modelUrl={modelUrl} name={name} /> : null}
        {elements && <OrbitSection elements={elements} />}
        {known.elements && <ElementsSection elements={known.elements} />}
        <CatalogSection object={object} />
        <LaunchSection object={object} hasFailed={query.isError} />
        <RelatedNews noradId={noradId} />
      </View>
    </TitledScroll>
  );
}
