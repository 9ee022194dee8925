import { z } from "zod";

import {
  type DatePrecision,
  type LaunchStatus,
  SiteCoordinates,
} from "@skyglint/api/events/launches";

import { downloadText, MEGABYTE } from "./download";
import { PRECISION_BY_ID, STATUS_BY_ID } from "./launch-library-ids";
import { FeedText, type Parsed, parseRows, parseWholeList } from "./parse";
import type { FeedContext } from "./settings";

/** What both GCAT and Launch Library say of a launch. */
export interface LaunchFacts {
  id: string;
  designatorPrefix: string | null;
  name: string;
  date: Date;
  precision: DatePrecision;
  status: LaunchStatus;
  vehicle: string;
}

export const LAUNCHES_PER_PAGE = 100;

export interface LibraryLaunch extends LaunchFacts {
  site: string;
  coordinates: SiteCoordinates | null;
  provider: string | null;
  pad: string | null;
  orbit: string | null;
  description: string | null;
}

export interface LibraryPage extends Parsed<LibraryLaunch> {
  /** Those of the skipped rows too. */
  listedIds: string[];
  hasMore: boolean;
}

export type LibraryList = "upcoming" | "previous";

const Identified = z.object({ id: z.guid() });
const Name = FeedText.max(500);
const Named = z.object({ name: Name.nullish() }).nullish();

const Result = z.object({
  ...Identified.shape,
  name: Name.min(1),
  launch_designator: z.string().nullish(),
  net: z.iso.datetime({ offset: true }).regex(/^(?:19|20)/),
  net_precision: z.object({ id: z.int() }).nullish(),
  status: z.object({ id: z.int().refine((id) => id in STATUS_BY_ID) }),
  launch_service_provider: Named,
  rocket: z.object({ configuration: Named }).nullish(),
  mission: z.object({ description: FeedText.nullish(), orbit: Named }).nullish(),
  pad: z
    .object({
      name: Name.nullish(),
      location: Named,
      latitude: z.unknown().optional(),
      longitude: z.unknown().optional(),
    })
    .nullish(),
});
type Result = z.infer<typeof Result>;

/** The field has held typos, so it must have the right form and the launch's own year. */
function readDesignator({ launch_designator: typed, net }: Result): string | null {
  return typed && /^\d{4}-\d{3}$/.test(typed) && typed.startsWith(net.slice(0, 4)) ? typed : null;
}

/** "Unknown", "Unknown Pad", "N/A" and "Details TBD." stand where nothing is known. */
function readKnown(text: string | null | undefined): string | null {
  return text && !/^(?:Unknown(?: Pad)?|N\/A|Details TBD\.?)$/.test(text) ? text : null;
}

/** A launch is worth listing without them. */
function readCoordinates({ pad }: Result): SiteCoordinates | null {
  return SiteCoordinates.safeParse({ latDeg: pad?.latitude, lonDeg: pad?.longitude }).data ?? null;
}

const LaunchResult = Result.transform((result): LibraryLaunch => ({
  id: result.id,
  designatorPrefix: readDesignator(result),
  // The name reads "vehicle | mission", and is there even when `mission` is null.
  name: result.name.replace(/^.*? \| /, ""),
  date: new Date(result.net),
  // A date of unknown precision is taken for a placeholder, as most dates are.
  precision: PRECISION_BY_ID[result.net_precision?.id ?? -1] ?? "month",
  status: STATUS_BY_ID[result.status.id]!,
  vehicle: result.rocket?.configuration?.name || "Unknown vehicle",
  site: result.pad?.location?.name || "Unknown site",
  coordinates: readCoordinates(result),
  provider: readKnown(result.launch_service_provider?.name),
  pad: readKnown(result.pad?.name),
  orbit: readKnown(result.mission?.orbit?.name),
  description: readKnown(result.mission?.description),
}));

const Envelope = z.object({ next: z.string().nullable(), results: z.array(z.unknown()) });

export function parseLibraryPage(text: string): LibraryPage {
  const { next, results } = Envelope.parse(JSON.parse(text));
  const launches = parseWholeList(LaunchResult, results);
  const listedIds = parseRows(Identified, results).rows.map(({ id }) => id);
  return { ...launches, listedIds, hasMore: next !== null };
}

/** Pages by offset, because a reply's `next` names the provider's own host. */
export async function fetchLibraryPage(
  context: FeedContext,
  list: LibraryList,
  offset: number,
): Promise<LibraryPage> {
  const query = `format=json&limit=${LAUNCHES_PER_PAGE}&mode=normal&offset=${offset}`;
  const url = `${context.feeds.launchLibrary.url}/launches/${list}/?${query}`;
  return parseLibraryPage(await downloadText(context, url, { maxBytes: 10 * MEGABYTE }));
}

export async function fetchLibraryLaunch(context: FeedContext, id: string): Promise<LibraryLaunch> {
  const url = `${context.feeds.launchLibrary.url}/launches/${id}/?format=json&mode=normal`;
  const text = await downloadText(context, url, { maxBytes: MEGABYTE, timeoutMs: 15_000 });
  return LaunchResult.parse(JSON.parse(text));
}
