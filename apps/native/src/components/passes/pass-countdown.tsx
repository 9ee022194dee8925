import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useTimeFormat } from "@/hooks/use-time-format";
import { formatCountdown, formatRelative } from "@/lib/format/durations";
import { formatPassLength } from "@/lib/format/passes";
import { stageOfPass } from "@/lib/passes/stage";
import { spanOfPass } from "@skyglint/astro/pass-list";
import type { Pass } from "@skyglint/astro/passes";

export function PassCountdown({ pass }: { pass: Pass }): ReactNode {
  const nowMs = useNow();
  const times = useTimeFormat();
  const { fromMs, toMs } = spanOfPass(pass);
  const stage = stageOfPass(pass, nowMs);

  return (
    <View accessible role="timer" className="items-center gap-1">
      {stage === "over" ? (
        <Text variant="figure" className="text-center">
          Ended {formatRelative(toMs, nowMs)}
        </Text>
      ) : (
        <Text variant="figure" className="text-center">
          {stage === "up" ? "Sets in " : "Rises in "}
          <Text variant="figure" className="font-mono">
            {formatCountdown((stage === "up" ? toMs : fromMs) - nowMs)}
          </Text>
        </Text>
      )}
      <Text variant="muted" className="text-center">
        {stage === "up" ? "Up now" : times.dayAndTime(fromMs, nowMs)} · {formatPassLength(pass)} in
        all
      </Text>
    </View>
  );
}
