import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TypeDot } from "@/components/catalog/type-dot";
import { OVER_SCENE } from "@/components/gl/scene-canvas";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useShownCount } from "@/hooks/use-globe";
import { usePlaceLabel } from "@/hooks/use-places";
import { TYPE_LABELS } from "@/lib/catalog/describe-object";
import { twMerge } from "@/lib/classes";
import { formatCount } from "@/lib/format";
import { zoom } from "@/lib/globe/camera";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";

import type { CameraControls } from "./use-globe-camera";

const ZOOM_STEP = 2;

function ObjectCount(): ReactNode {
  const count = formatCount(useShownCount(), "object");
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens them as a list."
      onPress={() => router.push("/objects")}
      className={twMerge(
        "min-h-11 flex-row items-center gap-1 self-start active:opacity-70",
        OVER_SCENE,
      )}
    >
      <Text variant="title">{count}</Text>
      <Icon icon={IconChevronRight} colour="muted" />
    </Pressable>
  );
}

function Legend(): ReactNode {
  return (
    <View aria-hidden pointerEvents="none" className="flex-row flex-wrap gap-x-3">
      {OBJECT_TYPES.map((type) => (
        <View key={type} className="flex-row items-center gap-1">
          <TypeDot type={type} />
          <Text variant="caption">{TYPE_LABELS[type]}</Text>
        </View>
      ))}
    </View>
  );
}

export function GlobeFooter({ camera, recentre }: CameraControls): ReactNode {
  const placeLabel = usePlaceLabel();
  return (
    <View pointerEvents="box-none" className="px-4 pb-3">
      <ObjectCount />
      <Legend />
      <View className={twMerge("mt-2.5 flex-row items-center gap-1", OVER_SCENE)}>
        <View className="flex-1 items-start">
          <Chip
            icon={IconMapPin}
            label={placeLabel ?? "Set location"}
            onPress={() => router.push("/location")}
          />
        </View>
        <IconButton
          variant="floating"
          icon={IconMinus}
          label="Zoom out"
          repeatable
          onPress={() => zoom(camera, 1 / ZOOM_STEP)}
        />
        <IconButton
          variant="floating"
          icon={IconPlus}
          label="Zoom in"
          repeatable
          onPress={() => zoom(camera, ZOOM_STEP)}
        />
        <IconButton
          variant="floating"
          icon={IconCurrentLocation}
          label="Recentre"
          onPress={recentre}
        />
      </View>
    </View>
  );
}
