import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import IconCompass from "@tabler/icons-react-native/IconCompass";
import { compact } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Fact } from "@/components/ui/facts";
import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/list-row";
import { Pressable } from "@/components/ui/pressable";
import { SETTINGS_ROW } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useClockValue, useTimeFormat } from "@/hooks/use-clock";
import { twMerge } from "@/lib/classes";
import { formatDegrees, formatDistance, formatNumber, UNKNOWN } from "@/lib/format";
import { describeShadow, formatBearing, formatPassLength, needsDates } from "@/lib/passes/format";
import { lookAtObject, type ObjectPass, stageOfPass } from "@/lib/passes/passes";
import { sightingOfPass } from "@/lib/passes/sightings";

import { LivePointing } from "./live-pointing";

interface PassEventProps {
  label: string;
  pass: ObjectPass;
  /** Null for an end that is days away. */
  timeMs: number | null;
}

function PassEvent({ label, pass, timeMs }: PassEventProps): ReactNode {
  const times = useTimeFormat();
  const time = timeMs === null ? UNKNOWN : times.exactTime(timeMs);
  const date = timeMs !== null && needsDates(pass) ? times.date(timeMs) : null;
  const look = timeMs === null ? null : lookAtObject(pass, timeMs);
  const bearing = formatBearing(look?.azimuthDeg);
  return (
    <View
      accessible
      aria-label={`${label}: ${compact([date, time, bearing]).join(", ")}`}
      className="flex-1 gap-0.5"
    >
      <Text variant="caption">{label}</Text>
      {date !== null && <Text className="font-medium">{date}</Text>}
      <Text className="font-medium">{time}</Text>
      <Text variant="muted">{bearing}</Text>
    </View>
  );
}

function Figures({ pass }: { pass: ObjectPass }): ReactNode {
  const { riseMs, peakMs, setMs, peakElevationDeg } = pass;
  const times = useTimeFormat();
  const isUp = useClockValue((nowMs) => stageOfPass(pass, nowMs) === "up");
  const sighting = sightingOfPass(pass);
  return (
    <View className="gap-4 p-4">
      {isUp && <LivePointing object={pass} />}
      <View className="flex-row gap-2">
        <PassEvent label="Rises" pass={pass} timeMs={riseMs} />
        <PassEvent
          label={`Peaks at ${formatDegrees(peakElevationDeg, 1)}`}
          pass={pass}
          timeMs={peakMs}
        />
        <PassEvent label="Sets" pass={pass} timeMs={setMs} />
      </View>
      <View className="flex-row flex-wrap gap-y-4">
        <Fact label="Above the horizon" value={formatPassLength(pass)} />
        <Fact
          label="Distance at its peak"
          value={formatDistance(lookAtObject(pass, peakMs)?.rangeKm)}
        />
        {sighting && (
          <Fact label="Magnitude, roughly" value={formatNumber(sighting.magnitude, 1)} />
        )}
        {describeShadow(pass, times).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </View>
    </View>
  );
}

/** The whole pass from horizon to horizon, in figures, behind one row. */
export function PassFigures({ pass }: { pass: ObjectPass }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <RowGroup>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className={twMerge(SETTINGS_ROW, "active:bg-raised")}
      >
        <Icon icon={IconCompass} colour="muted" />
        <Text variant="row" className="flex-1">
          Rise, peak and set
        </Text>
        <Icon icon={isOpen ? IconChevronUp : IconChevronDown} size={16} colour="muted" />
      </Pressable>
      {isOpen && <Figures pass={pass} />}
    </RowGroup>
  );
}
