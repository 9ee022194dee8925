import { requireNativeModule } from "expo";

import { deviceNetwork } from "@/services/network";

const EVENT = "onNetworkStateChanged";

// As NetworkModule.kt sends them.
const NONE = { type: "NONE", isConnected: false, isInternetReachable: false };
const CELLULAR = { type: "CELLULAR", isConnected: true, isInternetReachable: true };
const WIFI = { ...CELLULAR, type: "WIFI" };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };

const native = requireNativeModule("ExpoNetwork");

afterEach(() => native.removeAllListeners(EVENT));

test.each([
  ["a change of signal strength", 0, CELLULAR, [CELLULAR, CELLULAR]],
  ["losing the network", 0, CELLULAR, [NONE]],
  ["regaining the same network", 1, CELLULAR, [NONE, CELLULAR, CELLULAR]],
  ["a handover", 1, CELLULAR, [WIFI, WIFI]],
  ["signing in to a hotel's Wi-Fi", 1, CAPTIVE_WIFI, [WIFI]],
])("%s counts as %d new connections", (_, count, before, states) => {
  const onConnect = jest.fn();
  deviceNetwork.onConnect(onConnect);
  native.emit(EVENT, before);
  onConnect.mockClear();

  for (const state of states) native.emit(EVENT, { ...state });

  expect(onConnect).toHaveBeenCalledTimes(count);
});

test("stopping removes the native listener", () => {
  const stop = deviceNetwork.onConnect(jest.fn());

  stop();

  expect(native.listenerCount(EVENT)).toBe(0);
});
