import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import IconShadow from "@tabler/icons-react-native/IconShadow";
import type { ReactNode } from "react";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/list-row";
import { SettingsRow } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useTimeFormat } from "@/hooks/use-clock";
import { formatDegrees, UNKNOWN } from "@/lib/format";
import { type Forecast, lookAtSubject } from "@/lib/passes/forecast";
import { describeLight, describeShadow, formatBearing, needsDates } from "@/lib/passes/format";

interface MomentProps {
  label: string;
  forecast: Forecast;
  /** Null for an end that is days away. */
  timeMs: number | null;
}

function Moment({ label, forecast, timeMs }: MomentProps): ReactNode {
  const times = useTimeFormat();
  const time = timeMs === null ? UNKNOWN : times.exactTime(timeMs);
  const date = timeMs !== null && needsDates(forecast) ? times.date(timeMs) : null;
  const look = timeMs === null ? null : lookAtSubject(forecast, timeMs);
  const bearing = formatBearing(look?.azimuthDeg);
  return (
    <View
      accessible
      aria-label={`${label}: ${[date, time, bearing].filter(Boolean).join(", ")}`}
      className="flex-1 items-center gap-0.5"
    >
      <Text variant="caption">{label}</Text>
      {date !== null && <Text className="text-center font-medium">{date}</Text>}
      <Text className="text-center font-medium">{time}</Text>
      <Text variant="muted" className="text-center">
        {bearing}
      </Text>
    </View>
  );
}

export function PassTimetable({ forecast }: { forecast: Forecast }): ReactNode {
  const times = useTimeFormat();
  const { riseMs, peakMs, setMs, peakElevationDeg, sighting } = forecast;
  const light = describeLight(forecast, times);
  return (
    <RowGroup>
      <View className="flex-row gap-1 px-1 py-3">
        <Moment label="Rises" forecast={forecast} timeMs={riseMs} />
        <Moment
          label={`Peaks at ${formatDegrees(peakElevationDeg, 1)}`}
          forecast={forecast}
          timeMs={peakMs}
        />
        <Moment label="Sets" forecast={forecast} timeMs={setMs} />
      </View>
      <SettingsRow
        icon={sighting ? IconEye : IconEyeOff}
        label={light.headline}
        description={light.detail}
      />
      {describeShadow(forecast, times).map(({ headline, detail }) => (
        <SettingsRow key={headline} icon={IconShadow} label={headline} description={detail} />
      ))}
    </RowGroup>
  );
}
