import { join } from "node:path";

import { inject } from "vitest";

export const RECORDINGS = join(inject("realDataFolder"), "recordings");
export const REFERENCE = join(inject("realDataFolder"), "reference");
