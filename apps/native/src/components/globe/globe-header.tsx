import IconFilterOff from "@tabler/icons-react-native/IconFilterOff";
import IconMoonStars from "@tabler/icons-react-native/IconMoonStars";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { FilterBar } from "@/components/catalog/filter-bar";
import { SyncBanner } from "@/components/catalog/sync-banner";
import { OVER_SCENE } from "@/components/gl/scene-canvas";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { twMerge } from "@/lib/classes";

import { useNothingShown } from "./use-nothing-shown";

const PILL =
  "min-h-12 flex-row items-center gap-2 rounded-full border border-line bg-surface/90 px-4 active:opacity-70";

function NothingShownBanner(): ReactNode {
  const { title, action } = useNothingShown();
  const isEmpty = useStore(useApp().globe, ({ settled }) => settled?.shownCount === 0);
  return (
    isEmpty && <Banner icon={IconFilterOff} message={title} action={action} className="mx-4" />
  );
}

export function GlobeHeader(): ReactNode {
  return (
    <View className={twMerge("gap-1.5 pt-2", OVER_SCENE)}>
      <View className="flex-row gap-2 px-4">
        <Pressable
          role="button"
          aria-label="Search the catalog"
          onPress={() => router.push("/search")}
          className={twMerge(PILL, "flex-1")}
        >
          <Icon icon={IconSearch} size={18} colour="muted" />
          <Text variant="row" numberOfLines={1} className="text-muted flex-1">
            Search
          </Text>
        </Pressable>
        <Pressable role="button" onPress={() => router.push("/tonight")} className={PILL}>
          <Icon icon={IconMoonStars} size={18} colour="glint" />
          <Text variant="row" className="text-glint font-medium">
            Tonight
          </Text>
        </Pressable>
      </View>
      <FilterBar />
      <SyncBanner className="mx-4" />
      <NothingShownBanner />
    </View>
  );
}
