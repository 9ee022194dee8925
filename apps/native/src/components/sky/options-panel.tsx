import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconCompass from "@tabler/icons-react-native/IconCompass";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconPlane from "@tabler/icons-react-native/IconPlane";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Hairline } from "@/components/ui/list-row";
import { SettingsRow, SwitchRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { usePlace } from "@/hooks/use-places";
import { countFilters } from "@/lib/catalog/filters";
import { formatDegrees } from "@/lib/format";
import { listReferences } from "@/lib/sky/align";
import type { Sky } from "@/lib/sky/sky";

import { SkyPanel } from "./sky-panel";
import { type Backdrop, CAMERA_PROBLEMS } from "./sky-picture";

export function OptionsPanel({ sky, backdrop }: { sky: Sky; backdrop: Backdrop }): ReactNode {
  const { clock, pointing, skyMode, skyOptions } = useApp();
  const place = usePlace();
  const options = useStore(skyOptions);
  const offsetDeg = useStore(pointing, (alignment) => alignment.offsetDeg);
  const filterCount = countFilters(useFilters());

  function startAligning(): void {
    const references = listReferences(sky, clock.nowMs());
    skyMode.enter({ name: "align", references, chosen: references[0] });
  }

  return (
    <SkyPanel title="Sky options" mayCoverCrosshair onClose={() => skyMode.leave()}>
      <SwitchRow
        icon={IconCamera}
        label="Camera"
        description={
          backdrop.problem
            ? CAMERA_PROBLEMS[backdrop.problem].message
            : "Turn it off for a star chart."
        }
        value={backdrop.wantsCamera}
        onChange={(wanted) => void backdrop.chooseCamera(wanted)}
      />
      <SwitchRow
        icon={IconEye}
        label="Faint objects"
        description="Turn it off after dusk for only what the eye can see."
        value={options.faintObjects}
        onChange={(faintObjects) => skyOptions.setState({ faintObjects })}
      />
      <SwitchRow
        icon={IconPlane}
        label="Aircraft"
        description="Live, from their transponders."
        value={options.aircraft}
        onChange={(aircraft) => skyOptions.setState({ aircraft })}
      />
      <Hairline />
      <SettingsRow
        icon={IconCompass}
        label="Align the compass"
        value={offsetDeg === 0 ? undefined : formatDegrees(offsetDeg, 1)}
        onPress={startAligning}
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
