import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";

interface StoredStateOptions<State> {
  key: string;
  /** Raise it to discard what earlier releases stored. A new field needs only a default. */
  version: number;
  schema: z.ZodType<State>;
  initial: NoInfer<State>;
}

function parseStored<State>(text: string, options: StoredStateOptions<State>): State {
  try {
    const { version, state } = JSON.parse(text);
    return version === options.version ? options.schema.parse(state) : options.initial;
  } catch {
    // A damaged value must not stop the app from opening.
    return options.initial;
  }
}

/** A store that is read from the phone's storage at once, and written back on every change. */
export function createStoredState<State>(
  { storage, crashReporter }: Pick<Services, "storage" | "crashReporter">,
  options: StoredStateOptions<State>,
): StoreApi<State> {
  const { key, version, initial } = options;
  const stored = storage.getString(key);
  const store = createStore<State>(() => (stored ? parseStored(stored, options) : initial));

  store.subscribe((state) => {
    try {
      storage.set(key, JSON.stringify({ version, state }));
    } catch (error) {
      // The state lives on in memory, and the next change writes all of it again.
      crashReporter.report(error);
    }
  });
  return store;
}
