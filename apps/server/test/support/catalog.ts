import { expect } from "vitest";

import { createSampleCatalog } from "@skyglint/dev/sample/catalog";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { startOwnServer } from "@skyglint/tests/support/own-server";

const SAMPLE = createSampleCatalog(new Date(TEST_NOW), "small");

export const [HUBBLE, ISS, SO_50, SOYUZ] = [20580, 25544, 27607, 100057].map((noradId) =>
  SAMPLE.find((object) => object.noradId === noradId),
);

export function withElements(object, change) {
  return { ...object, elements: { ...object.elements, ...change } };
}

/** A server that has imported these objects. Its `reimport` has CelesTrak list others. */
export async function startWithObjects(objects, options) {
  const server = await startOwnServer({ catalog: [...objects], jobs: ["catalog"], ...options });
  return {
    ...server,
    read: async (path) => (await server.api.get(path)).body,
    async reimport(next) {
      server.catalog.splice(0, Infinity, ...next);
      expect(await server.runJob("catalog")).toBe("succeeded");
    },
  };
}
