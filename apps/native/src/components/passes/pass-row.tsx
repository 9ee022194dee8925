import IconBellFilled from "@tabler/icons-react-native/IconBellFilled";
import IconEye from "@tabler/icons-react-native/IconEye";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useTimeFormat } from "@/hooks/use-clock";
import { useReminder } from "@/hooks/use-passes";
import { formatCompassPoint, formatDegrees, UNKNOWN } from "@/lib/format";
import type { Forecast } from "@/lib/passes/forecast";
import { describePass, formatEnds, formatPassLength, rateSighting } from "@/lib/passes/format";
import { routeOfPass } from "@/lib/passes/identity";

import { PassThumbnail } from "./pass-thumbnail";

interface PassRowProps {
  forecast: Forecast;
  isUp: boolean;
  /** For a list that holds more than one object. */
  named?: boolean;
}

export const PassRow = memo(function PassRow({ forecast, isUp, named }: PassRowProps): ReactNode {
  const times = useTimeFormat();
  const hasReminder = useReminder(forecast) !== undefined;
  const rating = rateSighting(forecast)?.word;
  const { rise, set } = formatEnds(forecast, formatCompassPoint);
  const notes = [named && forecast.name, isUp && "Up now", rating, hasReminder && "Reminder set"];

  return (
    <Pressable
      role="button"
      aria-label={[...notes.filter(Boolean), describePass(forecast, times)].join(". ")}
      onPress={() => router.push(routeOfPass(forecast))}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-2.5"
    >
      <PassThumbnail forecast={forecast} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="row" className="font-medium">
            {forecast.riseMs === null ? UNKNOWN : times.time(forecast.riseMs)}
          </Text>
          {isUp && <Badge label="Up now" tone="good" />}
          {rating && (
            <Badge label={rating} icon={IconEye} tone={rating === "Bright" ? "glint" : "muted"} />
          )}
          {hasReminder && <Icon icon={IconBellFilled} size={14} colour="glint" />}
        </View>
        {named && <Text numberOfLines={1}>{forecast.name}</Text>}
        <Text variant="muted">{`${rise} to ${set} · ${formatPassLength(forecast)}`}</Text>
      </View>
      <View className="items-end">
        <Text variant="section">{formatDegrees(forecast.peakElevationDeg)}</Text>
        <Text variant="caption">peak</Text>
      </View>
    </Pressable>
  );
});
