import IconAntenna from "@tabler/icons-react-native/IconAntenna";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/list-row";
import { SettingsRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { type PassKey, routeOfRadio } from "@/lib/passes/identity";
import { transmittersQuery } from "@/lib/radio/queries";
import { isTunable } from "@/lib/radio/tuning";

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
