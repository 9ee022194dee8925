import { requireNativeModule } from "expo";

import { deviceSecrets } from "@/services/secrets";

const native = requireNativeModule("ExpoSecureStore");

beforeEach(() => {
  const keychain = new Map();
  native.getValueWithKeyAsync = async (key) => keychain.get(key) ?? null;
  native.setValueWithKeyAsync = async (value, key) => keychain.set(key, value);
  native.deleteValueWithKeyAsync = async (key) => keychain.delete(key);
});

test("a secret is read back", async () => {
  await deviceSecrets.set("session-token", "abc.def=");

  expect(await deviceSecrets.get("session-token")).toBe("abc.def=");
});

test("a removed secret is null", async () => {
  await deviceSecrets.set("session-token", "abc.def=");

  await deviceSecrets.remove("session-token");

  expect(await deviceSecrets.get("session-token")).toBeNull();
});

test("a locked phone rejects, and does not pass for one with no secret", async () => {
  native.getValueWithKeyAsync = () => Promise.reject(new Error("User interaction is not allowed."));

  await expect(deviceSecrets.get("session-token")).rejects.toThrow("not allowed");
});
