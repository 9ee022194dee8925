import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useCatalog } from "@/hooks/use-catalog";
import { useTimeFormat } from "@/hooks/use-clock";
import { usePassQuery, usePassTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { formatDegrees } from "@/lib/format";
import { groupByDay } from "@/lib/passes/days";
import { findSubject, type Forecast, forecastPasses, type Subject } from "@/lib/passes/forecast";
import { dropEnded, stageOfPass } from "@/lib/passes/stage";
import { findNextPass, PASS_WINDOW_MS } from "@skyglint/astro/passes/pass-list";

import { LivePointing } from "./live-pointing";
import { PassRow } from "./pass-row";

const SHOWN_AT_FIRST = 5;
const SETTINGS = { label: "Settings", onPress: () => router.push("/pass-settings") };

function PassDays({ forecasts, nowMs }: { forecasts: Forecast[]; nowMs: number }): ReactNode {
  const times = useTimeFormat();
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  return (
    <Section title="Passes" action={SETTINGS}>
      {groupByDay(forecasts.slice(0, shownCount), times, nowMs).map((day) => (
        <SettingsSection key={day.heading} title={day.heading}>
          {day.forecasts.map((pass) => (
            <PassRow key={pass.peakMs} forecast={pass} isUp={stageOfPass(pass, nowMs) === "up"} />
          ))}
        </SettingsSection>
      ))}
      {forecasts.length > shownCount && (
        <Button
          label={`Show all ${forecasts.length} in three days`}
          variant="secondary"
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </Section>
  );
}

function SubjectPasses({ subject }: { subject: Subject }): ReactNode {
  const query = usePassQuery(PASS_WINDOW_MS);
  const found = useMemo(() => forecastPasses(subject, query), [query, subject]);
  const nowMs = usePassTime(found);
  const forecasts = dropEnded(found, nowMs);
  if (forecasts.length > 0) return <PassDays forecasts={forecasts} nowMs={nowMs} />;

  // The card above has said why there are none. Only two of the reasons leave something to do.
  const { kind } = findNextPass(subject.orbit, subject.observer, nowMs, query.minPeakDeg);
  if (kind === "always-up") {
    return (
      <Section title="Where to aim">
        <Card>
          <LivePointing subject={subject} />
        </Card>
      </Section>
    );
  }
  if (kind !== "stays-low") return null;
  return (
    <Section title="Passes" action={SETTINGS}>
      <Text variant="muted">
        None reaches {formatDegrees(query.minPeakDeg)} in the next three days. Lower the least peak
        elevation to see the rest.
      </Text>
    </Section>
  );
}

/** Shows nothing without a place or an orbit. */
export function PassesSection({ noradId }: { noradId: number }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const subject = useMemo(
    () => catalog && place && findSubject(catalog, noradId, place.observer),
    [catalog, noradId, place],
  );
  return subject && <SubjectPasses subject={subject} />;
}
