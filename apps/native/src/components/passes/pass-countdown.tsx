import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { formatCountdown, formatRelative } from "@/lib/format";
import { formatPassLength } from "@/lib/passes/format";
import { stageOfPass } from "@/lib/passes/stage";
import type { Pass } from "@skyglint/astro/passes/passes";

function Headline({ pass, nowMs }: { pass: Pass; nowMs: number }): ReactNode {
  const stage = stageOfPass(pass, nowMs);
  const endMs = stage === "coming" ? pass.riseMs : pass.setMs;
  if (endMs === null) return "Stays up for days";
  if (stage === "over") return `Ended ${formatRelative(endMs, nowMs)}`;
  return (
    <>
      {stage === "up" ? "Sets in " : "Rises in "}
      <Text variant="figure" className="font-mono">
        {formatCountdown(endMs - nowMs)}
      </Text>
    </>
  );
}

export function PassCountdown({ pass }: { pass: Pass }): ReactNode {
  const nowMs = useNow();
  const times = useTimeFormat();
  const isUp = stageOfPass(pass, nowMs) === "up";
  const when = isUp ? "Up now" : times.dayAndTime(pass.riseMs ?? pass.peakMs, nowMs);

  return (
    <View accessible role="timer" className="items-center gap-1">
      <Text variant="figure" className="text-center">
        <Headline pass={pass} nowMs={nowMs} />
      </Text>
      <Text variant="muted" className="text-center">
        {when} · {formatPassLength(pass)} in all
      </Text>
    </View>
  );
}
