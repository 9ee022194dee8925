import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings";
import { usePlaceLabel } from "@/hooks/use-places";

import { PassSettings } from "./pass-settings";
import { RemindersRow } from "./reminders-row";

export function PassSettingsScreen(): ReactNode {
  const placeLabel = usePlaceLabel();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Pass settings" }} />
      <PassSettings />
      <RowGroup>
        <SettingsRow
          icon={IconMapPin}
          label="Location"
          value={placeLabel ?? "Not set"}
          onPress={() => router.push("/location")}
        />
        <RemindersRow />
      </RowGroup>
    </ScrollScreen>
  );
}
