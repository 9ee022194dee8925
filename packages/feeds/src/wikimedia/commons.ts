import { truncate } from "es-toolkit/compat";
import { z } from "zod";

import { downloadText, MEGABYTE } from "../download";
import { FeedText, toPlainText } from "../parse";
import type { FeedContext } from "../settings";

/** Commons makes thumbnails only at certain widths, and this is one of them. */
const IMAGE_WIDTH_PX = 960;
const MAX_CREDIT_LENGTH = 200;

export interface CreditedImage {
  imageUrl: string;
  imageCredit: string;
  imageLicence: string;
  imagePageUrl: string;
}

const Field = z.object({ value: FeedText.nullish() }).nullish();

const ImageInfo = z.object({
  thumburl: FeedText.pipe(z.url()),
  descriptionurl: FeedText.pipe(z.httpUrl()),
  extmetadata: z.object({ Artist: Field, LicenseShortName: Field }),
});

const Envelope = z.object({
  query: z.object({
    pages: z.record(z.string(), z.object({ imageinfo: z.array(ImageInfo).optional() })),
  }),
});

function toCredit(artistHtml: string): string {
  const artist = toPlainText(artistHtml);
  return truncate(artist, { length: MAX_CREDIT_LENGTH, omission: "…" }) || "Wikimedia Commons";
}

/** Null for a file that is gone, or that states no licence. */
export function parseImage(text: string): CreditedImage | null {
  const [page] = Object.values(Envelope.parse(JSON.parse(text)).query.pages);
  if (!page) throw new Error("Commons sent an empty reply");
  const info = page.imageinfo?.[0];
  const licence = info?.extmetadata.LicenseShortName?.value;
  if (!licence) return null;
  return {
    imageUrl: info.thumburl,
    imageCredit: toCredit(info.extmetadata.Artist?.value ?? ""),
    imageLicence: licence,
    imagePageUrl: info.descriptionurl,
  };
}

export async function fetchImage(
  context: FeedContext,
  file: string,
): Promise<CreditedImage | null> {
  const query = new URLSearchParams({
    action: "query",
    prop: "imageinfo",
    iiprop: "url|extmetadata",
    iiurlwidth: String(IMAGE_WIDTH_PX),
    format: "json",
    titles: `File:${file}`,
  });
  const url = `${context.feeds.wikimedia.commonsUrl}?${query}`;
  return parseImage(await downloadText(context, url, { maxBytes: MEGABYTE, timeoutMs: 10_000 }));
}
