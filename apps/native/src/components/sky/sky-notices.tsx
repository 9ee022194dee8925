import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconCameraOff from "@tabler/icons-react-native/IconCameraOff";
import IconPlaneOff from "@tabler/icons-react-native/IconPlaneOff";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SyncBanner } from "@/components/catalog/sync-banner";
import { StalePlaceBanner } from "@/components/places/device-location";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { useApp } from "@/hooks/use-app";

import { type Backdrop, CAMERA_TROUBLES } from "./use-backdrop";

function CameraNotice({ backdrop: { trouble, chooseCamera } }: { backdrop: Backdrop }): ReactNode {
  const { system } = useApp();
  if (!trouble) return null;

  const { message, label } = CAMERA_TROUBLES[trouble];
  const onPress = (): void =>
    void (trouble === "denied" ? system.openSettings() : chooseCamera(true));
  return (
    <View className="justify-center">
      <Banner
        icon={trouble === "not-asked" ? IconCamera : IconCameraOff}
        message={message}
        action={{ label, onPress }}
        className="pr-11"
      />
      <IconButton
        icon={IconX}
        label="Keep the star chart"
        colour="muted"
        onPress={() => void chooseCamera(false)}
        className="absolute right-0"
      />
    </View>
  );
}

interface SkyNoticesProps {
  backdrop: Backdrop;
  aircraftFailure: string | null;
}

export function SkyNotices({ backdrop, aircraftFailure }: SkyNoticesProps): ReactNode {
  return (
    <>
      <CameraNotice backdrop={backdrop} />
      <SyncBanner />
      <StalePlaceBanner />
      {aircraftFailure !== null && (
        <Banner icon={IconPlaneOff} tone="warning" message={aircraftFailure} />
      )}
    </>
  );
}
