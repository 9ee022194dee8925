import { z } from "zod";

import { FeedText } from "../parse";

export interface FeedArticle {
  title: string;
  summary: string;
  bodyMd: string;
  /** False if the body is only the summary. */
  fullText: boolean;
  source: string;
  url: string;
  imageUrl: string | null;
  publishedAt: Date;
  /** Launch Library's ids. */
  launchIds: string[];
}

/** Makes an address absolute, and gives null unless it is http or https. */
export function toWebUrl(address: string | null | undefined, base?: string): string | null {
  if (!address || !URL.canParse(address, base)) return null;
  const { protocol, href } = new URL(address, base);
  return protocol === "https:" || protocol === "http:" ? href : null;
}

export const WebUrl = z
  .string()
  .max(2000)
  .transform((address) => toWebUrl(address))
  .pipe(z.string());

export const Line = FeedText.overwrite((text) => text.replace(/\s+/g, " "));

export const PublicationDate = z
  .string()
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date("1957-01-01")).max(new Date("2200-01-01")));

/** WordPress ends an excerpt with an ellipsis in brackets, or with a line that advertises it. */
export function tidySummary(text: string): string {
  return text.replace(/ The post .* appeared first on .*$/, "").replace(/ ?\[(?:…|\.{3})\]$/, "…");
}
