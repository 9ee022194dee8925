import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Chip } from "@/components/ui/chip";
import { Hairline } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/loading";
import { SectionHeader } from "@/components/ui/section";
import { SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { useScrollProps } from "@/hooks/use-insets";
import { usePassQuery, usePassTime } from "@/hooks/use-passes";
import { groupByDay } from "@/lib/passes/days";
import { findBrightest, type Forecast, isBright } from "@/lib/passes/forecast";
import { formatPassId } from "@/lib/passes/identity";
import { dropEnded, stageOfPass } from "@/lib/passes/stage";
import type { TonightKind } from "@/lib/passes/tonight";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { DAY_MS } from "@skyglint/astro/time";

import { PassRow } from "./pass-row";
import { TonightEmpty } from "./tonight-empty";
import { type TonightSetting, useTonight } from "./use-tonight";

const INTRODUCTIONS: Record<TonightKind, string> = {
  visible: "The brightest objects and your favourites, sunlit in a dark sky.",
  favourites: "Every pass of your favourites in the next day, in daylight too.",
};

/** A day's heading, or a pass. */
type Line = string | Forecast;

function Introduction(): ReactNode {
  const view = useApp().tonightView;
  const { kind, brightOnly } = useStore(view);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="muted" className="flex-1">
        {INTRODUCTIONS[kind]}
      </Text>
      {kind === "visible" && (
        <Chip
          label="Bright only"
          selected={brightOnly}
          onPress={() => view.setState({ brightOnly: !brightOnly })}
        />
      )}
    </View>
  );
}

/** Most passes are faint, and the one worth going out for can be a hundred rows down. */
function Brightest({ among, nowMs }: { among: Forecast[]; nowMs: number }): ReactNode {
  const times = useTimeFormat();
  const forecast = findBrightest(dropEnded(among, nowMs));
  if (!forecast) return null;
  return (
    <SettingsSection title={`The brightest · ${times.day(spanOfPass(forecast).fromMs, nowMs)}`}>
      <PassRow forecast={forecast} isUp={stageOfPass(forecast, nowMs) === "up"} named />
    </SettingsSection>
  );
}

export function TonightList(setting: TonightSetting): ReactNode {
  const scrollProps = useScrollProps();
  const times = useTimeFormat();
  const found = useTonight(setting, usePassQuery(DAY_MS));
  const nowMs = usePassTime(found ?? []);
  const bright = useMemo(() => found?.filter(isBright) ?? [], [found]);
  const brightOnly = useStore(useApp().tonightView, (state) => state.brightOnly);
  const isForWatching = setting.kind === "visible";
  const listed = isForWatching && brightOnly ? bright : (found ?? []);
  const days = groupByDay(dropEnded(listed, nowMs), times, nowMs);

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
        <View className="gap-3 px-4 pt-1">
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
