import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { StaleBadge } from "@/components/catalog/object-status";
import { TextButton } from "@/components/ui/button";
import { Fact, FactGrid } from "@/components/ui/facts";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-clock";
import { describeOrbit } from "@/lib/catalog/describe-object";
import { formatDegrees, formatDistance, formatNumber, formatRelative } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import { type OrbitElements, orbitShape } from "@skyglint/astro/orbit/orbit";
import { MINUTE_MS } from "@skyglint/astro/time";

function Term({ name, meaning, value }: Record<"name" | "meaning" | "value", string>): ReactNode {
  return (
    <ListRow
      title={name}
      facts={meaning}
      trailing={<Text variant="section">{value}</Text>}
      accessibilityLabel={`${name}: ${value}. ${meaning}.`}
    />
  );
}

function Age({ epochMs }: { epochMs: number }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Text variant="muted" className="shrink">
        From orbital elements dated {formatRelative(epochMs, nowMs)}.
      </Text>
      <StaleBadge epochMs={epochMs} />
    </View>
  );
}

function Elements({ elements }: { elements: OrbitElements }): ReactNode {
  const { epochMs, meanMotion, eccentricity, inclination, raan, argPerigee, meanAnomaly, bstar } =
    elements;
  return (
    <FactGrid>
      <Fact
        label="Epoch"
        value={`${UTC_FORMAT.date(epochMs)}, ${UTC_FORMAT.exactTime(epochMs)}`}
        className="w-full"
      />
      <Fact label="Revolutions a day" value={formatNumber(meanMotion, 7)} mono />
      <Fact label="Eccentricity" value={formatNumber(eccentricity, 7)} mono />
      <Fact label="Inclination" value={formatDegrees(inclination, 4)} mono />
      <Fact label="Ascending node" value={formatDegrees(raan, 4)} mono />
      <Fact label="Argument of perigee" value={formatDegrees(argPerigee, 4)} mono />
      <Fact label="Mean anomaly" value={formatDegrees(meanAnomaly, 4)} mono />
      <Fact label="Drag term, B*" value={bstar.toExponential(4)} mono />
    </FactGrid>
  );
}

export function OrbitSection({ elements }: { elements: OrbitElements }): ReactNode {
  const { periodMs, perigeeKm, apogeeKm } = orbitShape(elements);
  const [showsElements, setShowsElements] = useState(false);
  return (
    <Section title="Orbit">
      <Text>{describeOrbit(elements)}</Text>
      <SettingsSection footnote="Heights are taken over the equator. The Earth is flatter towards its poles, so the live altitude can be a little higher.">
        <Term
          name="Period"
          meaning="Once round the Earth"
          value={`${formatNumber(periodMs / MINUTE_MS, 1)} min`}
        />
        <Term name="Perigee" meaning="The lowest point" value={formatDistance(perigeeKm)} />
        <Term name="Apogee" meaning="The highest point" value={formatDistance(apogeeKm)} />
        <Term
          name="Inclination"
          meaning="The tilt from the equator"
          value={formatDegrees(elements.inclination, 1)}
        />
      </SettingsSection>
      <View className="flex-row items-center gap-3">
        <Age epochMs={elements.epochMs} />
        <TextButton
          label={showsElements ? "Hide elements" : "Show elements"}
          onPress={() => setShowsElements(!showsElements)}
          className="-mr-2"
        />
      </View>
      {showsElements && <Elements elements={elements} />}
    </Section>
  );
}
