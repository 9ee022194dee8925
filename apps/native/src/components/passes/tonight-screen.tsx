import { FlashList } from "@shopify/flash-list";
import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconMoonStars from "@tabler/icons-react-native/IconMoonStars";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router, Stack } from "expo-router";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceNeeded, StalePlaceBanner } from "@/components/places/device-location";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/loading";
import { SectionHeader } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useTimeFormat } from "@/hooks/use-clock";
import { useScrollProps } from "@/hooks/use-insets";
import { usePassQuery, usePassTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import type { Catalog } from "@/lib/catalog/catalog";
import { formatPassId } from "@/lib/passes/identity";
import {
  dropEnded,
  findBrightest,
  groupByDay,
  isBright,
  type ObjectPass,
  stageOfPass,
} from "@/lib/passes/passes";
import { searchTonight, type TonightKind } from "@/lib/passes/tonight";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { DAY_MS } from "@skyglint/astro/time";

import { PassRow } from "./pass-row";
import { PlaceLine } from "./place-line";

const INTRODUCTIONS: Record<TonightKind, string> = {
  visible: "The brightest objects and your favourites, sunlit in a dark sky.",
  favourites: "Every pass of your favourites in the next day, in daylight too.",
};

const KINDS = [
  { label: "Visible passes", value: "visible" },
  { label: "Favourites", value: "favourites" },
] as const;

/** A day's heading, or a pass. */
type ListItem = string | ObjectPass;

interface TonightListProps {
  catalog: Catalog;
  observer: Observer;
  kind: TonightKind;
}

function TonightEmpty(): ReactNode {
  const { tonightView } = useApp();
  const { kind, brightOnly } = useStore(tonightView);
  const hasFavourites = useFavourites().length > 0;

  if (kind === "favourites" && !hasFavourites) {
    return (
      <EmptyState
        icon={IconStar}
        title="No favourites yet"
        message="Star the satellites that you follow, and their passes gather here."
        action={{ label: "Find a satellite", onPress: () => router.push("/search") }}
      />
    );
  }
  if (kind === "visible" && brightOnly) {
    return (
      <EmptyState
        icon={IconMoonStars}
        title="No bright passes tonight"
        message="There may be fainter ones, for a darker sky."
        action={{ label: "Show all", onPress: () => tonightView.setState({ brightOnly: false }) }}
      />
    );
  }
  return (
    <EmptyState
      icon={IconMoonStars}
      title={kind === "visible" ? "Nothing to see tonight" : "No passes in the next day"}
      message="There may be some that stay close to the horizon."
      action={{ label: "Include lower passes", onPress: () => router.push("/pass-settings") }}
    />
  );
}

function Introduction(): ReactNode {
  const { tonightView } = useApp();
  const { kind, brightOnly } = useStore(tonightView);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="muted" className="flex-1">
        {INTRODUCTIONS[kind]}
      </Text>
      {kind === "visible" && (
        <Chip
          label="Bright only"
          selected={brightOnly}
          onPress={() => tonightView.setState({ brightOnly: !brightOnly })}
        />
      )}
    </View>
  );
}

/** Most passes are faint, and the one worth going out for can be a hundred rows down. */
function Brightest({ among, nowMs }: { among: ObjectPass[]; nowMs: number }): ReactNode {
  const times = useTimeFormat();
  const pass = findBrightest(dropEnded(among, nowMs));
  if (!pass) return null;
  return (
    <SettingsSection title={`The brightest · ${times.day(spanOfPass(pass).fromMs, nowMs)}`}>
      <PassRow pass={pass} isUp={stageOfPass(pass, nowMs) === "up"} named />
    </SettingsSection>
  );
}

function TonightList(props: TonightListProps): ReactNode {
  const scrollProps = useScrollProps();
  const times = useTimeFormat();
  const { catalog, observer, kind } = props;
  const query = usePassQuery(DAY_MS);
  const favouriteIds = useFavourites();
  const request = { ...query, kind, favouriteIds, observer };
  const found = useSlicedWork(searchTonight, [catalog, request]).result;
  const nowMs = usePassTime(found ?? []);
  const bright = useMemo(() => found?.filter(isBright) ?? [], [found]);
  const brightOnly = useStore(useApp().tonightView, (state) => state.brightOnly);
  const isForWatching = props.kind === "visible";
  const listed = isForWatching && brightOnly ? bright : (found ?? []);
  const days = groupByDay(dropEnded(listed, nowMs), times, nowMs);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === "string") return <SectionHeader title={item} className="px-4 pt-4 pb-2" />;
    return (
      <>
        <Hairline />
        <PassRow pass={item} isUp={stageOfPass(item, nowMs) === "up"} named />
      </>
    );
  }

  return (
    <FlashList<ListItem>
      {...scrollProps}
      data={days.flatMap(({ heading, passes }) => [heading, ...passes])}
      keyExtractor={(item) => (typeof item === "string" ? item : formatPassId(item))}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className="gap-3 px-4 pt-1">
          <PlaceLine />
          <Introduction />
          {isForWatching && !brightOnly && <Brightest among={bright} nowMs={nowMs} />}
        </View>
      }
      ListEmptyComponent={found ? <TonightEmpty /> : <SkeletonRows />}
      // Otherwise, passes that a filter lets back in would be put above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function renderSettingsButton(): ReactNode {
  return (
    <IconButton
      icon={IconAdjustmentsHorizontal}
      label="Pass settings"
      onPress={() => router.push("/pass-settings")}
    />
  );
}

function TonightBody(): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const { tonightView } = useApp();
  const kind = useStore(tonightView, (state) => state.kind);

  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;
  return (
    <>
      <SegmentedControl
        options={KINDS}
        value={kind}
        onChange={(chosen) => tonightView.setState({ kind: chosen })}
        className="mx-4 my-2"
      />
      <StalePlaceBanner className="mx-4 mb-2" />
      <TonightList key={kind} catalog={catalog} observer={place.observer} kind={kind} />
    </>
  );
}

export function TonightScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Tonight", headerRight: renderSettingsButton }} />
      <TonightBody />
    </>
  );
}
