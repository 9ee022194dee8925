import { download, type DownloadOptions, type Reply, UnexpectedReplyError } from "../download";
import type { Parsed } from "../parse";
import type { FeedContext } from "../settings";

export interface CelestrakRequest<Row> extends Pick<DownloadOptions, "maxBytes" | "headers"> {
  path: string;
  /** A static file, and not a query. */
  isFile: boolean;
  parse(text: string): Promise<Parsed<Row>>;
}

export function sendToCelestrak(
  context: FeedContext,
  { path, maxBytes, headers }: CelestrakRequest<unknown>,
): Promise<Reply> {
  // Redirects count towards CelesTrak's firewall, so one must be noticed and not followed.
  return download(context, context.feeds.celestrak.url + path, {
    maxBytes,
    headers,
    redirect: "manual",
  });
}

/**
 * The rows of a reply, or null when nothing has changed since our last download. The status alone
 * does not tell: a bad query gets a 200, and a query with no match a 200 or a 404.
 */
export async function readCelestrakReply<Row>(
  request: CelestrakRequest<Row>,
  reply: Reply,
): Promise<Parsed<Row> | null> {
  const { status, text } = reply;
  if (status === 403 && /^(Sup)?GP data has not updated/.test(text)) return null;
  if ([200, 404].includes(status) && /^No (Sup)?GP data found/.test(text)) {
    return { rows: [], skipped: 0 };
  }
  if ([200, 206].includes(status) && !text.startsWith("Invalid query")) return request.parse(text);
  throw new UnexpectedReplyError(`CelesTrak's ${request.path}`, reply);
}
