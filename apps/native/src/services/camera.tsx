import { Camera as ExpoCamera, CameraView } from "expo-camera";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { adaptPermission, type Permission } from "./permission";

export interface CameraViewProps {
  onFailure(): void;
}

export interface Camera {
  permission: Permission;
  /** Fills its parent with the back camera's picture for as long as it is mounted. One at a time. */
  View: ComponentType<CameraViewProps>;
}

// Setting a ratio, zoom or lens would change the field of view that the sky is drawn for.
function BackCameraView({ onFailure }: CameraViewProps): ReactNode {
  return <CameraView facing="back" style={StyleSheet.absoluteFill} onMountError={onFailure} />;
}

export const deviceCamera: Camera = {
  permission: adaptPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  View: BackCameraView,
};
