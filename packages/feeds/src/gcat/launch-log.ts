import { groupBy } from "es-toolkit";
import { z } from "zod";

import type { LaunchStatus } from "@skyglint/api/events/launches";

import { downloadText, MEGABYTE } from "../download";
import type { LaunchFacts } from "../launch-library";
import type { Parsed } from "../parse";
import type { FeedContext } from "../settings";
import { nameLaunch } from "./launch-names";
import { Cell, LikelyCell, parseTable } from "./table";

/** Its id is its designator, or a tag such as `1957-F01` if it got none. */
export interface LoggedLaunch extends LaunchFacts {
  /** The vehicle with its version, where `vehicle` leaves that out. */
  fullVehicle: string;
  siteCode: string;
  /** The catalog numbers of the payloads that it carried. */
  payloadIds: number[];
}

const GREEK_LETTERS =
  "ALP BET GAM DEL EPS ZET ETA THE IOT KAP LAM MU NU XI OMI PI RHO SIG TAU UPS PHI CHI PSI OME".split(
    " ",
  );
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

const FIRST_BLOCK_5_BOOSTER = 1046;

const DATE = /^\d{4} (\w{3}) +(\d\d?)(?: (\d\d)(\d\d)(?::(\d\d))?)?(\?)?$/;
const IsoInstant = z.iso.datetime();

/** Until 1962 launches were lettered in Greek, going round again after `A` and after `B`. */
function readTag(tag: string): string | null {
  if (/^(?:19|20)\d\d-[\dA-Z]\d\d$/.test(tag)) return tag;
  const [, year, round = "", letter = ""] = /^(19\d\d) (?:([AB]) )?(\w+)$/.exec(tag) ?? [];
  const place = GREEK_LETTERS.indexOf(letter) + 1;
  if (place === 0) return null;
  const number = ["", "A", "B"].indexOf(round) * GREEK_LETTERS.length + place;
  return `${year}-${String(number).padStart(3, "0")}`;
}

/** Takes the year from the tag, since a date's has been mistyped before. */
function readDate(text: string, tag: string): Pick<LoggedLaunch, "date" | "precision"> | null {
  const [, monthName = "", day = "", hour, minute, second, doubt] = DATE.exec(text) ?? [];
  const month = String(MONTHS.indexOf(monthName) + 1);
  const isoDay = `${tag.slice(0, 4)}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const iso = `${isoDay}T${hour ?? "00"}:${minute ?? "00"}:${second ?? "00"}Z`;
  if (!IsoInstant.safeParse(iso).success) return null;

  const date = new Date(iso);
  if (second) return { date, precision: doubt ? "minute" : "second" };
  if (minute) return { date, precision: doubt ? "hour" : "minute" };
  return { date, precision: "day" };
}

const PayloadRow = z
  .object({
    Launch_Tag: Cell,
    Launch_Date: Cell,
    Name: Cell,
    PLName: Cell,
    JCAT: Cell,
    LV_Type: LikelyCell.overwrite((name) => name || "Unknown vehicle"),
    Flight_ID: Cell,
    Launch_Site: LikelyCell,
    Launch_Code: Cell.min(2),
  })
  .transform((row, check) => {
    const id = readTag(row.Launch_Tag);
    const time = readDate(row.Launch_Date, row.Launch_Tag);
    if (id && time) return { id, time, row };
    check.addIssue("The tag or the date cannot be read");
    return z.NEVER;
  });
type PayloadRow = z.infer<typeof PayloadRow>;

/** A code's second letter is `F` for a failure. One that still reached orbit was partial. */
function readStatus(code: string, reachedOrbit: boolean): LaunchStatus {
  if (code[1] !== "F") return "success";
  return reachedOrbit ? "partial_failure" : "failure";
}

function readCatalogNumber({ row }: PayloadRow): number[] {
  return /^S\d{1,9}$/.test(row.JCAT) ? [Number(row.JCAT.slice(1))] : [];
}

function toLaunch(payloads: PayloadRow[]): LoggedLaunch {
  const { id, time, row } = payloads[0]!;
  const reachedOrbit = /-\d{3}$/.test(id);
  const vehicle = row.LV_Type.replace("Chang Zheng", "Long March")
    .replace("Gushenxing", "Ceres")
    .replace("Shuang Quxian", "Hyperbola")
    .replace("Yinli", "Gravity");
  const booster = Number(/\bB(\d{4})\b/.exec(row.Flight_ID)?.[1]);
  const isBlock5 = vehicle === "Falcon 9" && booster >= FIRST_BLOCK_5_BOOSTER;
  return {
    id,
    designatorPrefix: reachedOrbit ? id : null,
    name: nameLaunch(
      id,
      payloads.map((payload) => payload.row),
    ),
    ...time,
    status: readStatus(row.Launch_Code, reachedOrbit),
    vehicle,
    fullVehicle: isBlock5 ? `${vehicle} Block 5` : vehicle,
    siteCode: row.Launch_Site,
    payloadIds: payloads.flatMap(readCatalogNumber),
  };
}

/** The log has a line for each payload, earliest first. `skipped` counts lines. */
export async function parseLaunchLog(text: string): Promise<Parsed<LoggedLaunch>> {
  const { rows, skipped } = await parseTable(PayloadRow, text);
  return { rows: Object.values(groupBy(rows, (row) => row.id)).map(toLaunch), skipped };
}

export async function fetchLaunchLog(context: FeedContext): Promise<Parsed<LoggedLaunch>> {
  const url = `${context.feeds.gcat.url}/derived/launchlog.tsv`;
  return parseLaunchLog(await downloadText(context, url, { maxBytes: 80 * MEGABYTE }));
}
