import IconAntenna from "@tabler/icons-react-native/IconAntenna";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconFilterOff from "@tabler/icons-react-native/IconFilterOff";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FilterBar } from "@/components/catalog/filter-bar";
import { SyncBanner } from "@/components/catalog/sync-status";
import { OVER_SCENE } from "@/components/gl/scene-canvas";
import { TonightCard } from "@/components/passes/tonight/tonight-card";
import { TimeButton, TimeControl } from "@/components/time/time-control";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useColour } from "@/hooks/use-colours";
import { useEmptyReason, useShownCount } from "@/hooks/use-globe";
import { useBottomInset } from "@/hooks/use-insets";
import { usePlaceLabel } from "@/hooks/use-places";
import { twMerge } from "@/lib/classes";
import { formatCount } from "@/lib/format";
import { zoom } from "@/lib/globe/camera";

import type { CameraControls } from "./globe-view";

const TOP_SCRIM_HEIGHT = 130;
const BOTTOM_SCRIM_HEIGHT = 145;

const PILL =
  "min-h-12 flex-row items-center gap-2 rounded-full border border-line bg-surface/90 active:opacity-70";

/** On a narrower phone, the card beside it needs the room. */
const MIN_WIDTH_FOR_SEARCH_LABEL = 375;

const ZOOM_STEP = 2;

function EmptyBanner(): ReactNode {
  const { title, action } = useEmptyReason();
  const isEmpty = useShownCount() === 0;
  return (
    isEmpty && <Banner icon={IconFilterOff} message={title} action={action} className="mx-4" />
  );
}

function ObjectCount(): ReactNode {
  const count = useShownCount();
  if (count === null) return null;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens them as a list."
      onPress={() => router.push("/objects")}
      className={twMerge(
        "min-h-11 shrink flex-row items-center gap-1 active:opacity-70",
        OVER_SCENE,
      )}
    >
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit className="shrink">
        {formatCount(count, "object")}
      </Text>
      <Icon icon={IconChevronRight} colour="muted" />
    </Pressable>
  );
}

/** Dims the scene behind the controls, so that they can be read over a sunlit desert too. */
export function Scrim(): ReactNode {
  const ground = useColour("ground");
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View pointerEvents="none" className="absolute inset-0 justify-between">
      <LinearGradient colors={[ground, `${ground}00`]} style={{ height: top + TOP_SCRIM_HEIGHT }} />
      <LinearGradient
        colors={[`${ground}00`, `${ground}d8`, ground]}
        locations={[0, 0.32, 1]}
        style={{ height: bottom + BOTTOM_SCRIM_HEIGHT }}
      />
    </View>
  );
}

function SearchButton(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      aria-label="Search the catalog"
      onPress={() => router.push("/search")}
      className={twMerge(PILL, "px-3.5")}
    >
      <Icon icon={IconSearch} size={18} colour="muted" />
      {width / fontScale >= MIN_WIDTH_FOR_SEARCH_LABEL && (
        <Text variant="row" className="text-muted">
          Search
        </Text>
      )}
    </Pressable>
  );
}

export function GlobeHeader(): ReactNode {
  return (
    <View className={twMerge("gap-1.5 pt-2", OVER_SCENE)}>
      <View className="flex-row gap-2 px-4">
        <SearchButton />
        <TonightCard className={twMerge(PILL, "flex-1 px-3")} />
      </View>
      <FilterBar />
      <SyncBanner className="mx-4" />
      <EmptyBanner />
    </View>
  );
}

export function GlobeFooter({ camera, recentre }: CameraControls): ReactNode {
  const placeLabel = usePlaceLabel();
  return (
    <View pointerEvents="box-none" className="px-4 pb-3">
      <TimeControl />
      <View pointerEvents="box-none" className="my-1 flex-row items-center gap-1">
        <ObjectCount />
        <IconButton
          variant="floating"
          icon={IconAntenna}
          label="Radio planner"
          onPress={() => router.push("/planner")}
          className="ml-auto"
        />
        <TimeButton />
      </View>
      <View className={twMerge("flex-row items-center gap-1", OVER_SCENE)}>
        <View className="flex-1 items-start">
          <Chip
            icon={IconMapPin}
            label={placeLabel ?? "Set location"}
            onPress={() => router.push("/location")}
          />
        </View>
        <IconButton
          variant="floating"
          icon={IconMinus}
          label="Zoom out"
          repeatable
          onPress={() => zoom(camera, 1 / ZOOM_STEP)}
        />
        <IconButton
          variant="floating"
          icon={IconPlus}
          label="Zoom in"
          repeatable
          onPress={() => zoom(camera, ZOOM_STEP)}
        />
        <IconButton
          variant="floating"
          icon={IconCurrentLocation}
          label="Recentre"
          onPress={recentre}
        />
      </View>
    </View>
  );
}
