import IconAntenna from "@tabler/icons-react-native/IconAntenna";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/list-row";
import { SettingsRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow } from "@/hooks/use-clock";
import { usePlace } from "@/hooks/use-places";
import { type PassKey, routeOfRadio } from "@/lib/passes/identity";
import { findObservedObject, lookAtObject } from "@/lib/passes/passes";
import { transmittersQuery } from "@/lib/radio/queries";
import { isTunable } from "@/lib/radio/tuning";
import { isGeosynchronous } from "@skyglint/astro/orbit/orbit";
import { HOUR_MS } from "@skyglint/astro/time";

/** The way from a pass to its operating screen. Shows nothing for an object with no known frequency. */
export function RadioRow({ passKey }: { passKey: PassKey }): ReactNode {
  const { radio } = useApp();
  const { data: transmitters } = useQuery(transmittersQuery(radio, passKey.noradId));
  if (!transmitters?.some(isTunable)) return null;
  return (
    <RowGroup>
      <SettingsRow
        icon={IconAntenna}
        label="Work it by radio"
        description="Frequencies, and where to point an antenna"
        onPress={() => router.push(routeOfRadio(passKey))}
      />
    </RowGroup>
  );
}

/** The same way in for an object that never sets, such as QO-100, and so has no pass to open. */
export function AlwaysUpRadioRow({ noradId }: { noradId: number }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const nowMs = useNow(HOUR_MS);
  const object = catalog && place && findObservedObject(catalog, noradId, place.observer);
  if (!object || !isGeosynchronous(object.orbit.elements)) return null;
  const isUp = (lookAtObject(object, nowMs)?.elevationDeg ?? 0) > 0;
  return isUp && <RadioRow passKey={{ noradId, peakMs: nowMs }} />;
}
