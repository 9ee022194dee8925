import IconArrowsCross from "@tabler/icons-react-native/IconArrowsCross";
import IconMeteor from "@tabler/icons-react-native/IconMeteor";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";

import type { Glyph } from "@/components/ui/icon";
import type { AlertKind } from "@skyglint/api/notifications/subscriptions";

export const KIND_ICONS: Record<AlertKind, Glyph> = {
  conjunction: IconArrowsCross,
  decay: IconMeteor,
  launch: IconRocket,
  new_object: IconSatellite,
};
