import { addNetworkStateListener } from "expo-network";
import { expect, test, vi } from "vitest";

import { deviceNetwork } from "@/services/network";

vi.mock("expo-network", () => ({ addNetworkStateListener: vi.fn(() => ({ remove: vi.fn() })) }));

// As NetworkModule.kt sends them.
const NONE = { type: "NONE", isConnected: false, isInternetReachable: false };
const CELLULAR = { type: "CELLULAR", isConnected: true, isInternetReachable: true };
const WIFI = { ...CELLULAR, type: "WIFI" };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };

test.each([
  ["a change of signal strength", 0, CELLULAR, [CELLULAR, CELLULAR]],
  ["losing the network", 0, CELLULAR, [NONE]],
  ["regaining the same network", 1, CELLULAR, [NONE, CELLULAR, CELLULAR]],
  ["a handover", 1, CELLULAR, [WIFI, WIFI]],
  ["signing in to a hotel's Wi-Fi", 1, CAPTIVE_WIFI, [WIFI]],
])("%s counts as %d new connections", (_, count, before, states) => {
  const onConnect = vi.fn();
  deviceNetwork.onConnect(onConnect);
  const [send] = addNetworkStateListener.mock.lastCall;
  send(before);
  onConnect.mockClear();

  for (const state of states) send({ ...state });

  expect(onConnect).toHaveBeenCalledTimes(count);
});

test("stopping removes the native listener", () => {
  deviceNetwork.onConnect(vi.fn())();

  expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
