import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-clock";
import { type Forecast, lookAtSubject } from "@/lib/passes/forecast";
import { formatDial, formatShift } from "@/lib/radio/format";
import type { Tuning } from "@/lib/radio/tuning";
import { listenHz, sendHz } from "@skyglint/astro/orbit/doppler";

interface DialProps {
  label: string;
  frequencyHz: number;
  unshiftedHz: number;
}

function Dial({ label, frequencyHz, unshiftedHz }: DialProps): ReactNode {
  const dial = formatDial(frequencyHz);
  return (
    <View accessible aria-label={`${label} ${dial} MHz`} className="grow">
      <Text variant="caption">{label} (MHz)</Text>
      <Text variant="figure" className="font-mono">
        {dial}
      </Text>
      <Text variant="caption" className="font-mono">
        {formatShift(frequencyHz - unshiftedHz)}
      </Text>
    </View>
  );
}

/** Both links, corrected for this second. Until the rise, they are corrected for the rise. */
export function DopplerDials({
  forecast,
  tuning,
}: {
  forecast: Forecast;
  tuning: Tuning;
}): ReactNode {
  const nowMs = useNow();
  const fromMs = forecast.riseMs ?? nowMs;
  const look = lookAtSubject(forecast, Math.max(nowMs, fromMs));
  if (!look) return null;

  const { downlink, uplink } = tuning;
  return (
    <Card className="gap-2 py-3">
      <View className="flex-row flex-wrap gap-3">
        {downlink !== null && (
          <Dial
            label="Listen on"
            frequencyHz={listenHz(downlink, look.rangeRateKmS)}
            unshiftedHz={downlink}
          />
        )}
        {uplink !== null && (
          <Dial
            label="Send on"
            frequencyHz={sendHz(uplink, look.rangeRateKmS)}
            unshiftedHz={uplink}
          />
        )}
      </View>
      {nowMs < fromMs && (
        <Text variant="caption">Corrected for Doppler at the rise, and live from then on.</Text>
      )}
    </Card>
  );
}
