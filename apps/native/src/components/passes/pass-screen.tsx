import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { CatalogMissing } from "@/components/catalog/catalog-missing";
import { StalePlaceBanner } from "@/components/places/device-location";
import { PassRadio } from "@/components/radio/pass-radio";
import { FindInSkyButton } from "@/components/sky/find-in-sky-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { FormScreen } from "@/components/ui/screen";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useInFront } from "@/hooks/use-focus";
import { useForecast, usePassTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import type { Forecast } from "@/lib/passes/forecast";
import type { PassKey } from "@/lib/passes/identity";
import { stageOfPass } from "@/lib/passes/stage";
import { isStale } from "@skyglint/astro/orbit/orbit";

import { LivePointing } from "./live-pointing";
import { NextPassButton } from "./next-pass-button";
import { PassCountdown } from "./pass-countdown";
import { PassLinks } from "./pass-links";
import { PassTimetable } from "./pass-timetable";
import { PlaceNeeded } from "./place-needed";
import { PolarPlot } from "./polar-plot";
import { RemindButton } from "./remind-button";

function PassSections({ forecast }: { forecast: Forecast }): ReactNode {
  const { clock, system } = useApp();
  const stage = stageOfPass(forecast, usePassTime([forecast]));
  const isUp = stage === "up";
  const isWatched = useInFront() && isUp;
  // Someone who holds a radio and an antenna has no hand free to wake the screen.
  useEffect(() => (isWatched ? system.keepAwake() : undefined), [isWatched, system]);

  return (
    <FormScreen>
      {/* On iOS, a swipe back from anywhere on the screen would take the drags that tune the radio. */}
      <Stack.Screen options={{ title: forecast.name, fullScreenGestureEnabled: false }} />
      <View className="gap-3">
        {isStale(forecast.orbit.elements.epochMs, clock.nowMs()) && (
          <Banner
            icon={IconClockExclamation}
            tone="warning"
            message="This orbit is stale, so the times may be minutes out."
          />
        )}
        <StalePlaceBanner />
        <PassCountdown pass={forecast} />
        <PolarPlot forecast={forecast} isUp={isUp} />
        {stage === "coming" && <RemindButton forecast={forecast} />}
        {stage === "over" && <NextPassButton subject={forecast} />}
        {isUp ? (
          <Card className="py-3">
            <LivePointing subject={forecast} />
          </Card>
        ) : (
          <PassTimetable forecast={forecast} />
        )}
        {isUp && <FindInSkyButton noradId={forecast.noradId} variant="primary" />}
      </View>
      {stage !== "over" && <PassRadio forecast={forecast} />}
      {isUp && <PassTimetable forecast={forecast} />}
      <PassLinks forecast={forecast} />
    </FormScreen>
  );
}

export function PassScreen({ passKey }: { passKey: PassKey }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const forecast = useForecast(passKey);

  if (forecast) return <PassSections forecast={forecast} />;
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
