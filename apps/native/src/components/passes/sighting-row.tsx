import IconBellFilled from "@tabler/icons-react-native/IconBellFilled";
import { compact, upperFirst } from "es-toolkit";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useClockValue, useTimeFormat } from "@/hooks/use-clock";
import { useReminder } from "@/hooks/use-notifications";
import { twMerge } from "@/lib/classes";
import { formatCount, formatDegrees, formatNumber } from "@/lib/format";
import {
  countMinutes,
  describeSighting,
  describeSkyPoint,
  formatSightingTime,
  nameOfSighting,
  rateMagnitude,
} from "@/lib/passes/describe-sighting";
import { routeOfPass } from "@/lib/passes/identity";
import {
  LIMITING_MAGNITUDES,
  type ObjectSighting,
  passOfSighting,
  stageOfSighting,
} from "@/lib/passes/sightings";

import { PassThumbnail } from "./pass-thumbnail";

interface SightingRowProps {
  sighting: ObjectSighting;
  /** False where every row would have the same name. */
  isNamed?: boolean;
}

/** When to look, at what, where and how bright. The day is for the list's heading to give. */
export const SightingRow = memo(function SightingRow({
  sighting,
  isNamed = true,
}: SightingRowProps): ReactNode {
  const { highest, magnitude, train } = sighting;
  const pass = passOfSighting(sighting);
  const times = useTimeFormat();
  const hasReminder = useReminder({ kind: "pass", pass }) !== undefined;
  const isUp = useClockValue((nowMs) => stageOfSighting(sighting, nowMs) === "up");
  const facts = compact([
    train && formatCount(train.count, "light"),
    upperFirst(describeSkyPoint(highest)),
  ]);
  const spoken = compact([
    nameOfSighting(sighting),
    isUp && "Visible now",
    upperFirst(describeSighting(sighting, times)),
    `Magnitude ${formatNumber(magnitude, 1)}`,
    hasReminder && "Reminder set",
  ]);

  return (
    <Pressable
      role="button"
      aria-label={spoken.join(". ")}
      onPress={() => router.push(routeOfPass(sighting))}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-2.5"
    >
      <PassThumbnail pass={pass} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="section">{upperFirst(formatSightingTime(sighting, times))}</Text>
          <Text variant="caption">{`${countMinutes(sighting)} min · ${formatDegrees(highest.elevationDeg)} high`}</Text>
          {isUp && <Badge label="Visible now" tone="good" />}
          {hasReminder && <Icon icon={IconBellFilled} size={14} colour="glint" />}
        </View>
        {isNamed && (
          <Text numberOfLines={2} className="font-medium">
            {nameOfSighting(sighting)}
          </Text>
        )}
        <Text variant="muted">{facts.join(" · ")}</Text>
      </View>
      <View className="items-end">
        <Text
          className={twMerge("font-medium", magnitude <= LIMITING_MAGNITUDES.town && "text-glint")}
        >
          {rateMagnitude(magnitude).word}
        </Text>
        <Text variant="caption">mag {formatNumber(magnitude, 1)}</Text>
      </View>
    </Pressable>
  );
});
