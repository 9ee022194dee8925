import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { twMerge } from "@/lib/classes";
import {
  describePassStatus,
  stageForWatcher,
  type PassWithSighting,
} from "@/lib/passes/pass-status";

/** Larger text would leave a small phone no room for the chart. */
const MAX_PINNED_FONT_SCALE = 1.15;

const LOOKS = {
  coming: { icon: IconEye, colour: "glint", text: "text-glint" },
  up: { icon: IconEye, colour: "good", text: "text-good" },
  over: { icon: IconEyeOff, colour: "muted", text: "text-muted" },
} as const;

/** Whether, when and where to look. It stands above the scroll view, so that it is always in sight. */
export function PassHeader(watched: PassWithSighting): ReactNode {
  const nowMs = useNow();
  const times = useTimeFormat();
  const { timing, countdown, headline, detail } = describePassStatus(watched, times, nowMs);
  const { icon, colour, text } = LOOKS[watched.sighting ? stageForWatcher(watched, nowMs) : "over"];

  return (
    <View className="border-edge gap-0.5 border-b px-4 pt-1 pb-3">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={16} colour={colour} />
        <Text role="timer" className={twMerge("flex-1 font-medium", text)}>
          {timing}
          {countdown !== undefined && (
            <>
              {" "}
              <Text variant="mono" className={text}>
                {countdown}
              </Text>
            </>
          )}
        </Text>
      </View>
      <Text variant="figure" role="heading" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {headline}
      </Text>
      <Text>{detail}</Text>
    </View>
  );
}
