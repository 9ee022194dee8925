import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CrashReporter } from "./crash-reporter";
import type { Storage } from "./storage";

interface StoredStateOptions<State> {
  key: string;
  /**
   * It must go on accepting what every earlier release stored. Give a new field a default, and
   * convert an old shape with a union and a transform.
   */
  schema: z.ZodType<State>;
  initial: NoInfer<State>;
}

/** A store that is read from the phone's storage at once, and written back on every change. */
export function createStoredState<State>(
  { storage, crashReporter }: { storage: Storage; crashReporter: CrashReporter },
  { key, schema, initial }: StoredStateOptions<State>,
): StoreApi<State> {
  function write(name: string, text: string): void {
    try {
      storage.set(name, text);
    } catch (error) {
      // The state lives on in memory, and the next change writes all of it again.
      crashReporter.report(error);
    }
  }

  function read(): State {
    const text = storage.getString(key);
    if (!text) return initial;
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      // The app must still open. The copy outlasts the next change, for a later release to recover.
      write(`${key}.unreadable`, text);
      crashReporter.report(new Error(`The stored "${key}" could not be read`));
      return initial;
    }
  }

  const store = createStore(read);
  store.subscribe((state) => write(key, JSON.stringify(state)));
  return store;
}
