import IconBellFilled from "@tabler/icons-react-native/IconBellFilled";
import IconEye from "@tabler/icons-react-native/IconEye";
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
import { formatCompassPoint, formatDegrees, UNKNOWN } from "@/lib/format";
import {
  countMinutes,
  describeSighting,
  describeSkyPoint,
  explainUnseen,
  rateMagnitude,
} from "@/lib/passes/describe-sighting";
import { describePass, formatEnds, formatPassLength } from "@/lib/passes/format";
import { routeOfPass } from "@/lib/passes/identity";
import { stageForWatcher, type PassWithSighting } from "@/lib/passes/pass-status";
import type { ObjectPass } from "@/lib/passes/passes";
import { nakedEyeSightingOf } from "@/lib/passes/sightings";

import { PassThumbnail } from "./pass-thumbnail";

function listFacts({ pass, sighting }: PassWithSighting): string[] {
  if (sighting)
    return [upperFirst(describeSkyPoint(sighting.highest)), `${countMinutes(sighting)} min`];
  const { rise, set } = formatEnds(pass, formatCompassPoint);
  return [explainUnseen(pass).word, `${rise} to ${set}`, formatPassLength(pass)];
}

/** One of an object's passes. If it can be seen, the time, place and height are those of the sighting. */
export const PassRow = memo(function PassRow({ pass }: { pass: ObjectPass }): ReactNode {
  const times = useTimeFormat();
  const sighting = nakedEyeSightingOf(pass);
  const isUp = useClockValue((nowMs) => stageForWatcher({ pass, sighting }, nowMs) === "up");
  const hasReminder = useReminder({ kind: "pass", pass }) !== undefined;
  const startMs = sighting?.fromMs ?? pass.riseMs;
  const upLabel = sighting ? "Visible now" : "Up now";
  const spoken = compact([
    isUp && upLabel,
    hasReminder && "Reminder set",
    sighting
      ? `Visible at ${describeSighting(sighting, times)}`
      : `Not visible: ${explainUnseen(pass).word.toLowerCase()}`,
    describePass(pass, times),
  ]);

  return (
    <Pressable
      role="button"
      aria-label={spoken.join(". ")}
      onPress={() => router.push(routeOfPass(pass))}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-2.5"
    >
      <PassThumbnail pass={{ ...pass, sighting }} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="row" className="font-medium">
            {startMs === null ? UNKNOWN : times.time(startMs)}
          </Text>
          {isUp && <Badge label={upLabel} tone={sighting ? "good" : "muted"} />}
          {sighting && (
            <Badge label={rateMagnitude(sighting.magnitude).word} icon={IconEye} tone="glint" />
          )}
          {hasReminder && <Icon icon={IconBellFilled} size={14} colour="glint" />}
        </View>
        <Text variant="muted">{listFacts({ pass, sighting }).join(" · ")}</Text>
      </View>
      <View className="items-end">
        <Text variant="section">
          {formatDegrees(sighting?.highest.elevationDeg ?? pass.peakElevationDeg)}
        </Text>
        <Text variant="caption">high</Text>
      </View>
    </Pressable>
  );
});
