import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useTimeFormat } from "@/hooks/use-clock";
import { usePassTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { formatDegrees } from "@/lib/format";
import {
  dropEnded,
  findObservedObject,
  groupByDay,
  type ObjectPass,
  type ObservedObject,
} from "@/lib/passes/passes";
import { chooseNextPass } from "@skyglint/astro/passes/pass-list";
import { isAlwaysUp } from "@skyglint/astro/passes/passes";

import { LivePointing } from "./live-pointing";
import { PassRow } from "./pass-row";
import { PlaceLine } from "./place-line";
import { useComingPasses } from "./use-predictions";

const INITIAL_ROW_COUNT = 5;
const SETTINGS = { label: "Settings", onPress: () => router.push("/pass-settings") };

function PassDays({ passes, nowMs }: { passes: ObjectPass[]; nowMs: number }): ReactNode {
  const times = useTimeFormat();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title="Passes" action={SETTINGS}>
      <PlaceLine />
      {groupByDay(passes.slice(0, shownCount), times, nowMs).map((day) => (
        <SettingsSection key={day.heading} title={day.heading}>
          {day.passes.map((pass) => (
            <PassRow key={pass.peakMs} pass={pass} />
          ))}
        </SettingsSection>
      ))}
      {passes.length > shownCount && (
        <Button
          label={`Show all ${passes.length} in three days`}
          variant="secondary"
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </Section>
  );
}

function ObjectPasses({ object }: { object: ObservedObject }): ReactNode {
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const found = useComingPasses(object) ?? [];
  const nowMs = usePassTime(found);
  const passes = dropEnded(found, nowMs).filter(
    (pass) => !isAlwaysUp(pass) && pass.peakElevationDeg >= minPeakDeg,
  );
  if (passes.length > 0) return <PassDays passes={passes} nowMs={nowMs} />;

  // The card above has said why there are none. Only two of the reasons leave something to do.
  const { kind } = chooseNextPass(found, nowMs, minPeakDeg);
  if (kind === "always-up") {
    return (
      <Section title="Where to aim">
        <Card>
          <LivePointing object={object} />
        </Card>
      </Section>
    );
  }
  if (kind !== "stays-low") return null;
  return (
    <Section title="Passes" action={SETTINGS}>
      <Text variant="muted">
        None reaches {formatDegrees(minPeakDeg)} in the next three days. Settings can list lower
        ones.
      </Text>
    </Section>
  );
}

/** Shows nothing without a place or an orbit. */
export function PassesSection({ noradId }: { noradId: number }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const object = catalog && place && findObservedObject(catalog, noradId, place.observer);
  return object && <ObjectPasses object={object} />;
}
