import type { Secrets } from "@/services/secrets";
import type { Storage } from "@/services/storage";

/** It copies buffers on the way in and out, as real storage does. */
export function createMemoryStorage(): Storage {
  const values = new Map<string, string | ArrayBuffer>();
  return {
    getString(key) {
      const value = values.get(key);
      return typeof value === "string" ? value : undefined;
    },
    getBuffer(key) {
      const value = values.get(key);
      return typeof value === "string" ? undefined : value?.slice(0);
    },
    set: (key, value) => void values.set(key, value.slice(0)),
    remove: (key) => void values.delete(key),
    trim() {},
  };
}

export function createStandInSecrets(storage: Storage): Secrets {
  return {
    get: async (key) => storage.getString(key) ?? null,
    set: async (key, value) => storage.set(key, value),
    remove: async (key) => storage.remove(key),
  };
}
