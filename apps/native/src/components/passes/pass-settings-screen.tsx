import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { RemindersRow } from "@/components/reminders/reminders-row";
import { RowGroup } from "@/components/ui/row-group";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { usePlace } from "@/hooks/use-place";

import { PassSettings } from "./pass-settings";

export function PassSettingsScreen(): ReactNode {
  const place = usePlace();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Pass settings" }} />
      <PassSettings />
      <RowGroup>
        <SettingsRow
          icon={IconMapPin}
          label="Location"
          value={place?.label ?? "Not set"}
          onPress={() => router.push("/location")}
        />
        <RemindersRow />
      </RowGroup>
    </ScrollScreen>
  );
}
