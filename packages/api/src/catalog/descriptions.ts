import { z } from "zod";

/** What an object's detail carries beyond the catalog's facts. Most objects have none of it. */
export const ObjectDescription = z.object({
  description: z.string().nullable().describe("Plain text from Wikipedia, under CC BY-SA 4.0."),
  articleUrl: z.string().nullable().describe("To be linked wherever the description is shown."),
  imageUrl: z.string().nullable(),
  imageCredit: z.string().nullable().describe("Who made the image, as plain text."),
  imageLicence: z.string().nullable(),
  imagePageUrl: z.string().nullable().describe("The image's page on Wikimedia Commons."),
  descriptionPending: z
    .boolean()
    .describe("The text or the image is still on its way: ask again in a few seconds."),
  modelUrl: z
    .string()
    .nullable()
    .describe("A simplified 3D model as GLB: a path to append to the API's address."),
});
export type ObjectDescription = z.infer<typeof ObjectDescription>;
