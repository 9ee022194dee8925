import { z } from "zod";

import { oncePerApp } from "../once-per-app";
import { createStoredState } from "../stored-state";

/** A radio amateur opens Tonight for one list and a sky watcher for the other, every time. */
export const tonightViewStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "tonight-view",
    schema: z.object({ kind: z.enum(["visible", "favourites"]), brightOnly: z.boolean() }),
    initial: { kind: "visible", brightOnly: false },
  }),
);
