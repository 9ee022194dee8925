import { z } from "zod";

export const Health = z
  .object({
    objects: z.int().describe("Objects in Earth orbit."),
    elementSets: z.int().describe("Those of them that have a published orbit."),
    jobs: z.array(
      z.object({
        name: z.string(),
        ageS: z.int().nullable().describe("Seconds since the job last succeeded, if it ever has."),
        failing: z.boolean().describe("Whether its latest run failed."),
      }),
    ),
  })
  .meta({ id: "Health" });
export type Health = z.infer<typeof Health>;
