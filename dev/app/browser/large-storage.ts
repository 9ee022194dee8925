import { createStore, del, entries, set } from "idb-keyval";

import type { Storage } from "@/services/storage";

import { createMemoryStorage } from "../stand-ins/storage";

export interface LargeStorage extends Storage {
  /** The app reads without waiting, so it must not start before this settles. */
  loaded: Promise<void>;
}

/** For what does not fit in localStorage: it is read from memory, and mirrored in IndexedDB. */
export function openLargeStorage(name: string): LargeStorage {
  const memory = createMemoryStorage();
  const disk = createStore(name, "values");
  return {
    ...memory,
    loaded: entries<string, string | ArrayBuffer>(disk).then((stored) => {
      for (const [key, value] of stored) memory.set(key, value);
    }),
    set(key, value) {
      memory.set(key, value);
      void set(key, value, disk);
    },
    remove(key) {
      memory.remove(key);
      void del(key, disk);
    },
  };
}
