import { fireEvent, render, screen } from "@testing-library/react-native";
import { requireNativeModule } from "expo";

import { deviceCamera } from "@/services/camera";

const native = requireNativeModule("ExpoCamera");

test("the camera can be asked for before its first prompt", async () => {
  native.getCameraPermissionsAsync = async () => ({
    status: "undetermined",
    granted: false,
    canAskAgain: true,
  });

  expect(await deviceCamera.permission.check()).toBe("askable");
});

test("a final refusal at the prompt blocks the camera", async () => {
  native.requestCameraPermissionsAsync = async () => ({
    status: "denied",
    granted: false,
    canAskAgain: false,
  });

  expect(await deviceCamera.permission.request()).toBe("blocked");
});

test("the picture is the back camera's, with its field of view untouched", () => {
  render(<deviceCamera.View onFailure={() => {}} />);

  const { facing, ratio, zoom = 0, selectedLens } = screen.root.props;
  expect({ facing, ratio, zoom, selectedLens }).toEqual({ facing: "back", zoom: 0 });
});

test("a camera that will not start is reported", () => {
  const onFailure = jest.fn();
  render(<deviceCamera.View onFailure={onFailure} />);

  fireEvent(screen.root, "mountError", { nativeEvent: { message: "Camera is in use" } });

  expect(onFailure).toHaveBeenCalledTimes(1);
});
