import IconCalendarPlus from "@tabler/icons-react-native/IconCalendarPlus";
import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import IconShadow from "@tabler/icons-react-native/IconShadow";
import { clamp } from "es-toolkit";
import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { RemindButton, RemindersRow } from "@/components/notifications/reminder-controls";
import { PlaceNeeded, StalePlaceBanner } from "@/components/places/device-location";
import { RadioRow } from "@/components/radio/radio-row";
import { FindInSkyButton } from "@/components/sky/find-in-sky-button";
import { ViewButtons } from "@/components/time/view-buttons";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { RowGroup } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useApp, useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useClockValue, useNow, useTimeFormat } from "@/hooks/use-clock";
import { useInFront } from "@/hooks/use-focus";
import { useObjectPass, usePassTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { toLabel } from "@/lib/catalog/catalog";
import { formatCountdown, formatDegrees, formatRelative, UNKNOWN } from "@/lib/format";
import { createCalendarFile } from "@/lib/passes/calendar";
import {
  describeShadow,
  describeVisibility,
  formatBearing,
  formatPassLength,
  needsDates,
} from "@/lib/passes/format";
import { type PassKey, routeOfPass } from "@/lib/passes/identity";
import {
  lookAtObject,
  type ObjectPass,
  type ObservedObject,
  stageOfPass,
} from "@/lib/passes/passes";
import { toast } from "@/lib/toast";
import { isStale } from "@skyglint/astro/orbit/orbit";
import { findNextPass, spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { LivePointing } from "./live-pointing";
import { PolarPlot } from "./polar-plot";

function CountdownText({ pass, nowMs }: { pass: Pass; nowMs: number }): ReactNode {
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

function PassCountdown({ pass }: { pass: Pass }): ReactNode {
  const nowMs = useNow();
  const times = useTimeFormat();
  const isUp = stageOfPass(pass, nowMs) === "up";
  const when = isUp ? "Up now" : times.dayAndTime(pass.riseMs ?? pass.peakMs, nowMs);

  return (
    <View accessible role="timer" className="items-center gap-1">
      <Text variant="figure" className="text-center">
        <CountdownText pass={pass} nowMs={nowMs} />
      </Text>
      <Text variant="muted" className="text-center">
        {when} · {formatPassLength(pass)} in all
      </Text>
    </View>
  );
}

/** Shows nothing if there is no pass in the next three days. */
function NextPassButton({ object }: { object: ObservedObject }): ReactNode {
  const { noradId, orbit, observer } = object;
  const nowMs = useNow(MINUTE_MS);
  const times = useTimeFormat();
  const next = findNextPass(orbit, observer, nowMs, useSetting("leastPeakElevationDeg"));
  if (!("pass" in next)) return null;
  return (
    <Button
      label={`Next pass: ${times.dayAndTime(spanOfPass(next.pass).fromMs, nowMs)}`}
      onPress={() => router.replace(routeOfPass({ noradId, peakMs: next.pass.peakMs }))}
    />
  );
}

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

function PassTimetable({ pass }: { pass: ObjectPass }): ReactNode {
  const times = useTimeFormat();
  const { riseMs, peakMs, setMs, peakElevationDeg, sighting } = pass;
  const visibility = describeVisibility(pass, times);
  return (
    <RowGroup>
      <View className="flex-row gap-1 px-1 py-3">
        <PassEvent label="Rises" pass={pass} timeMs={riseMs} />
        <PassEvent
          label={`Peaks at ${formatDegrees(peakElevationDeg, 1)}`}
          pass={pass}
          timeMs={peakMs}
        />
        <PassEvent label="Sets" pass={pass} timeMs={setMs} />
      </View>
      <SettingsRow
        icon={sighting ? IconEye : IconEyeOff}
        label={visibility.headline}
        description={visibility.detail}
      />
      {describeShadow(pass, times).map(({ headline, detail }) => (
        <SettingsRow key={headline} icon={IconShadow} label={headline} description={detail} />
      ))}
    </RowGroup>
  );
}

function PassLinks({ pass }: { pass: ObjectPass }): ReactNode {
  const { clock, system } = useApp();
  const times = useTimeFormat();

  function share(): void {
    const file = createCalendarFile(pass, times, clock.nowMs());
    system.shareFile(file).catch(() => toast.error("Could not share this pass"));
  }

  return (
    <RowGroup>
      {pass.riseMs !== null && pass.setMs !== null && (
        <SettingsRow icon={IconCalendarPlus} label="Share to a calendar" onPress={share} />
      )}
      <SettingsRow
        icon={IconSatellite}
        label={`About ${toLabel(pass)}`}
        onPress={() => router.push(`/object/${pass.noradId}`)}
      />
      <RemindersRow />
    </RowGroup>
  );
}

/** When it is highest while it can be seen, or else its peak. */
function findHighestMs({ peakMs, sighting }: ObjectPass): number {
  return sighting ? clamp(peakMs, sighting.fromMs + SECOND_MS, sighting.toMs - SECOND_MS) : peakMs;
}

function PassSections({ pass }: { pass: ObjectPass }): ReactNode {
  const { system } = useApp();
  const stage = stageOfPass(pass, usePassTime([pass]));
  const isUp = stage === "up";
  const hasStaleOrbit = useClockValue((nowMs) => isStale(pass.orbit.elements.epochMs, nowMs));
  const isWatched = useInFront() && isUp;
  // Someone who holds a radio and an antenna has no hand free to wake the screen.
  useEffect(() => (isWatched ? system.keepAwake() : undefined), [isWatched, system]);

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: toLabel(pass) }} />
      <View className="gap-3">
        {hasStaleOrbit && (
          <Banner
            icon={IconClockExclamation}
            tone="warning"
            message="This orbit is stale, so the times may be minutes out."
          />
        )}
        <StalePlaceBanner />
        <PassCountdown pass={pass} />
        <PolarPlot pass={pass} isUp={isUp} />
        {stage === "coming" && <RemindButton subject={{ kind: "pass", pass }} />}
        {stage === "over" && <NextPassButton object={pass} />}
        {isUp ? (
          <Card className="py-3">
            <LivePointing object={pass} />
          </Card>
        ) : (
          <PassTimetable pass={pass} />
        )}
        {isUp ? (
          <FindInSkyButton noradId={pass.noradId} variant="primary" />
        ) : (
          <ViewButtons noradId={pass.noradId} timeMs={findHighestMs(pass)} isUp />
        )}
      </View>
      {stage !== "over" && <RadioRow passKey={pass} />}
      {isUp && <PassTimetable pass={pass} />}
      <PassLinks pass={pass} />
    </ScrollScreen>
  );
}

export function PassScreen({ passKey }: { passKey: PassKey }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const pass = useObjectPass(passKey);

  if (pass) return <PassSections pass={pass} />;
  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;
  return (
    <EmptyState
      icon={IconSatelliteOff}
      title="No pass at that time"
      message="The orbit or your location has changed, and the object no longer rises then."
      action={{
        label: "See its passes",
        onPress: () => router.replace(`/object/${passKey.noradId}`),
      }}
    />
  );
}
