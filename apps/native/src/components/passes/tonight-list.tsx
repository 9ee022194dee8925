import { FlashList } from "@shopify/flash-list";
import IconMoonStars from "@tabler/icons-react-native/IconMoonStars";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline } from "@/components/ui/hairline";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useFavourites } from "@/hooks/use-favourites";
import { usePassWindow } from "@/hooks/use-pass-window";
import { useScrollProps } from "@/hooks/use-scroll-props";
import { useTimeFormat } from "@/hooks/use-time-format";
import { groupByDay } from "@/lib/passes/days";
import { type Forecast, isBright } from "@/lib/passes/forecast";
import { formatPassId } from "@/lib/passes/identity";
import { dropEnded, stageOfPass } from "@/lib/passes/stage";
import type { TonightKind } from "@/lib/passes/tonight";
import { DAY_MS } from "@skyglint/astro/time";

import { PassRow } from "./pass-row";
import { type TonightSetting, useTonight } from "./use-tonight";

const INTRODUCTIONS: Record<TonightKind, string> = {
  visible: "The brightest objects and your favourites, sunlit in a dark sky.",
  favourites: "Every pass of your favourites in the next day, in daylight too.",
};

/** A day's heading, or a pass. */
type Line = string | Forecast;

function NoPasses({ kind }: { kind: TonightKind }): ReactNode {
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
  return (
    <EmptyState
      icon={IconMoonStars}
      title={kind === "visible" ? "Nothing to see tonight" : "No passes in the next day"}
      message="There may be some below your least peak elevation."
      action={{ label: "Change the least peak", onPress: () => router.push("/pass-settings") }}
    />
  );
}

export function TonightList(setting: TonightSetting): ReactNode {
  const scrollProps = useScrollProps();
  const times = useTimeFormat();
  const { query, nowMs } = usePassWindow(DAY_MS);
  const found = useTonight(setting, query);
  const [brightOnly, setBrightOnly] = useState(false);
  const listed = useMemo(() => (brightOnly ? found?.filter(isBright) : found), [brightOnly, found]);
  const days = groupByDay(dropEnded(listed ?? [], nowMs), times, nowMs);

  function renderLine({ item }: { item: Line }): ReactElement {
    if (typeof item === "string") return <SectionHeader title={item} className="px-4 pt-4 pb-2" />;
    return (
      <>
        <Hairline />
        <PassRow forecast={item} isUp={stageOfPass(item, nowMs) === "up"} named />
      </>
    );
  }

  function renderEmpty(): ReactElement {
    if (!found) return <SkeletonRows />;
    if (!brightOnly) return <NoPasses kind={setting.kind} />;
    return (
      <EmptyState
        icon={IconMoonStars}
        title="No bright passes tonight"
        message="There may be fainter ones, for a darker sky."
        action={{ label: "Show all", onPress: () => setBrightOnly(false) }}
      />
    );
  }

  return (
    <FlashList<Line>
      {...scrollProps}
      data={days.flatMap(({ heading, forecasts }) => [heading, ...forecasts])}
      keyExtractor={(line) => (typeof line === "string" ? line : formatPassId(line))}
      getItemType={(line) => typeof line}
      renderItem={renderLine}
      ListHeaderComponent={
        <View className="flex-row items-center gap-3 px-4 pt-1">
          <Text variant="muted" className="flex-1">
            {INTRODUCTIONS[setting.kind]}
          </Text>
          {setting.kind === "visible" && (
            <Chip
              label="Bright only"
              selected={brightOnly}
              onPress={() => setBrightOnly(!brightOnly)}
            />
          )}
        </View>
      }
      ListEmptyComponent={renderEmpty()}
      // Otherwise, passes that a filter lets back in would be put above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
