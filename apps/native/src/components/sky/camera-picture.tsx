import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { useApp, useSetting } from "@/hooks/use-app";
import { useInFront } from "@/hooks/use-focus";
import type { CameraViewProps } from "@/services/camera";

function RedFilter(): ReactNode {
  // Android shows the camera through a hole in the window. Nothing can blend with it there, and a
  // blend mode would fill the hole, so the best it allows is a dark red veil.
  if (Platform.OS === "android") return <View className="bg-raised/85 absolute inset-0" />;
  return <View className="bg-muted absolute inset-0" style={{ mixBlendMode: "multiply" }} />;
}

export function CameraPicture({ onFailure }: CameraViewProps): ReactNode {
  const { camera } = useApp();
  const nightMode = useSetting("nightMode");
  if (!useInFront()) return null;
  return (
    <>
      <camera.View onFailure={onFailure} />
      {/* This lets dots show against a daytime sky, and takes the glare out of lamps. */}
      <View className="bg-ground/35 absolute inset-0" />
      {nightMode && <RedFilter />}
    </>
  );
}
