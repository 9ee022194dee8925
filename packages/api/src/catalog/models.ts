import { z } from "zod";

export const ModelFile = z.enum([
  "cubesat.glb",
  "gps.glb",
  "hubble.glb",
  "iss.glb",
  "starlink.glb",
  "tiangong.glb",
]);
export type ModelFile = z.infer<typeof ModelFile>;

export const ModelParams = z.object({ file: ModelFile });
