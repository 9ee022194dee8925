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
import { useReminder } from "@/hooks/use-notifications";
import { formatCompassPoint, formatDegrees, UNKNOWN } from "@/lib/format";
import { describePass, formatEnds, formatPassLength, rateBrightness } from "@/lib/passes/format";
import { routeOfPass } from "@/lib/passes/identity";
import type { ObjectPass } from "@/lib/passes/passes";

import { PassThumbnail } from "./polar-plot";

interface PassRowProps {
  pass: ObjectPass;
  isUp: boolean;
  /** For a list that holds more than one object. */
  named?: boolean;
}

export const PassRow = memo(function PassRow({ pass, isUp, named }: PassRowProps): ReactNode {
  const times = useTimeFormat();
  const hasReminder = useReminder({ kind: "pass", pass }) !== undefined;
  const rating = rateBrightness(pass)?.word;
  const { rise, set } = formatEnds(pass, formatCompassPoint);
  const notes = [
    named && pass.displayName,
    isUp && "Up now",
    rating,
    hasReminder && "Reminder set",
  ];

  return (
    <Pressable
      role="button"
      aria-label={[...notes.filter(Boolean), describePass(pass, times)].join(". ")}
      onPress={() => router.push(routeOfPass(pass))}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-2.5"
    >
      <PassThumbnail pass={pass} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="row" className="font-medium">
            {pass.riseMs === null ? UNKNOWN : times.time(pass.riseMs)}
          </Text>
          {isUp && <Badge label="Up now" tone="good" />}
          {rating && (
            <Badge label={rating} icon={IconEye} tone={rating === "Bright" ? "glint" : "muted"} />
          )}
          {hasReminder && <Icon icon={IconBellFilled} size={14} colour="glint" />}
        </View>
        {named && <Text numberOfLines={1}>{pass.displayName}</Text>}
        <Text variant="muted">{`${rise} to ${set} · ${formatPassLength(pass)}`}</Text>
      </View>
      <View className="items-end">
        <Text variant="section">{formatDegrees(pass.peakElevationDeg)}</Text>
        <Text variant="caption">peak</Text>
      </View>
    </Pressable>
  );
});
