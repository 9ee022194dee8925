import { FlashList } from "@shopify/flash-list";
import IconMoonStars from "@tabler/icons-react-native/IconMoonStars";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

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
import type { Forecast } from "@/lib/passes/forecast";
import { formatPassId } from "@/lib/passes/identity";
import { dropEnded, stageOfPass } from "@/lib/passes/stage";
import type { TonightKind } from "@/lib/passes/tonight";
import { DAY_MS } from "@skyglint/astro/time";

import { PassRow } from "./pass-row";
import { type TonightSetting, useTonight } from "./use-tonight";

const INTRODUCTIONS: Record<TonightKind, string> = {
  visible: "The brightest objects and your favourites, when they are sunlit in a dark sky.",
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
  const days = groupByDay(dropEnded(found ?? [], nowMs), times, nowMs);

  function renderLine({ item }: { item: Line }): ReactElement {
    if (typeof item === "string") return <SectionHeader title={item} className="px-4 pt-4 pb-2" />;
    return (
      <>
        <Hairline />
        <PassRow forecast={item} isUp={stageOfPass(item, nowMs) === "up"} named />
      </>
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
        <Text variant="muted" className="px-4 pt-1">
          {INTRODUCTIONS[setting.kind]}
        </Text>
      }
      ListEmptyComponent={found ? <NoPasses kind={setting.kind} /> : <SkeletonRows />}
    />
  );
}
