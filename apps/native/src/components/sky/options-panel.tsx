import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconCompass from "@tabler/icons-react-native/IconCompass";
import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconPlane from "@tabler/icons-react-native/IconPlane";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Hairline } from "@/components/ui/hairline";
import { SettingsRow } from "@/components/ui/settings-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAppStore } from "@/hooks/use-app-store";
import { useFilters } from "@/hooks/use-filters";
import { usePlace } from "@/hooks/use-place";
import { useServices } from "@/hooks/use-services";
import { countFilters } from "@/lib/catalog/filters";
import { formatDegrees } from "@/lib/format";
import { leaveMode, startAligning } from "@/lib/sky/mode";
import { changeSkyOptions, skyOptionsStore } from "@/lib/sky/options";
import { alignmentStore } from "@/lib/sky/pointing";
import type { Sky } from "@/lib/sky/sky";

import { SkyPanel } from "./sky-panel";
import { type Backdrop, CAMERA_TROUBLES } from "./use-backdrop";

export function OptionsPanel({ sky, backdrop }: { sky: Sky; backdrop: Backdrop }): ReactNode {
  const services = useServices();
  const place = usePlace();
  const showsAircraft = useAppStore(skyOptionsStore, ({ aircraft }) => aircraft);
  const offsetDeg = useAppStore(alignmentStore, (alignment) => alignment.offsetDeg);
  const filterCount = countFilters(useFilters());

  return (
    <SkyPanel title="Sky options" mayCoverCrosshair onClose={() => leaveMode(services)}>
      <SwitchRow
        icon={IconCamera}
        label="Camera"
        description={
          backdrop.trouble
            ? CAMERA_TROUBLES[backdrop.trouble].message
            : "Turn it off for a star chart."
        }
        value={backdrop.wantsCamera}
        onChange={(wanted) => void backdrop.chooseCamera(wanted)}
      />
      <SwitchRow
        icon={IconPlane}
        label="Aircraft"
        description="Live, from their transponders."
        value={showsAircraft}
        onChange={(aircraft) => changeSkyOptions(services, { aircraft })}
      />
      <Hairline />
      <SettingsRow
        icon={IconCompass}
        label="Align the compass"
        value={offsetDeg === 0 ? undefined : formatDegrees(offsetDeg, 1)}
        onPress={() => startAligning(services, sky)}
      />
      <SettingsRow
        icon={IconFilter}
        label="Filters"
        value={filterCount === 0 ? "None" : `${filterCount} on`}
        onPress={() => router.push("/filters")}
      />
      <SettingsRow
        icon={IconMapPin}
        label="Location"
        value={place?.label}
        onPress={() => router.push("/location")}
      />
    </SkyPanel>
  );
}
