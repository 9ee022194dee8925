import { z } from "zod";

import { downloadText, MEGABYTE } from "../download";
import type { Parsed } from "../parse";
import type { FeedContext } from "../settings";
import { Cell, parseTable } from "./table";

export interface Organisation {
  code: string;
  name: string;
  /** It was closed, sold or renamed, so it runs nothing under this name. */
  isDefunct: boolean;
}

/**
 * GCAT has an owner's legal name at the time, down to the department. These are the names that
 * people know, by its own code or by the one that it keeps through its renamings.
 */
const USUAL_NAMES = new Map([
  ["AERO", "Aerospace Corporation"],
  ["AMAZ", "Amazon"],
  ["AMNA", "AMSAT"],
  ["ASTS", "AST SpaceMobile"],
  ["B1440", "Bureau 1440 (Russia)"],
  ["CASC", "China Aerospace Science and Technology Corporation"],
  ["CMSEO", "China Manned Space Agency"],
  ["CNES", "French space agency CNES"],
  ["COPERN", "European Union"],
  ["COSMOG", "Planet"],
  ["DARPA", "DARPA"],
  ["ESA", "European Space Agency"],
  ["EUMET", "EUMETSAT"],
  ["EUTEL", "Eutelsat"],
  ["GEESP", "Geespace (China)"],
  ["GLOB", "Globalstar"],
  ["GMS", "Soviet weather service"],
  ["GSAEU", "European Union"],
  ["INMAR", "Inmarsat"],
  ["INTEL", "Intelsat"],
  ["INTELD", "Intelsat"],
  ["IRID", "Iridium"],
  ["ISRO", "Indian Space Research Organisation"],
  ["KS", "Russian Satellite Communications"],
  ["MSVYAZ", "Soviet Ministry of Communications"],
  ["NASA", "NASA"],
  ["NASDA", "Japan’s space agency"],
  ["NOAA", "NOAA"],
  ["NPOPM", "Reshetnev (Russia)"],
  ["NRL", "US Naval Research Laboratory"],
  ["NRO", "US National Reconnaissance Office"],
  ["ONEWEB", "Eutelsat OneWeb"],
  ["RGMS", "Russia’s weather service"],
  ["RKA", "Roscosmos"],
  ["SDA", "US Space Development Agency"],
  ["SES", "SES"],
  ["SKYBOX", "Planet"],
  ["SPX", "SpaceX"],
  ["SPXS", "SpaceX"],
  ["URUGUS", "Satellogic"],
  ["USN", "US Navy"],
  ["USSF", "US Space Force"],
  ["YUANX", "Shanghai Spacecom"],
  ["ZXW", "China SatNet"],
]);

/** Bodies whose centres and branches go by their name. */
const PARENT_CODES = new Set(["AMAZ", "NASA", "SES", "USN", "USSF"]);

/** These countries' satellites pass between many commands, whose names tell a reader little. */
const MILITARY_NAMES = new Map([
  ["CN", "Chinese military"],
  ["RU", "Russian military"],
  ["SU", "Soviet military"],
  ["US", "US military"],
]);

const LEGAL_FORM =
  /^(?:OAO|OOO|ZAO|AO|PT|Joint Stock Corp\.) |(?:[ .](?:AB|AG|AS|ASA|BV|Co|Corp|GmbH|Inc|LLC|LP|Ltd|Oy|PLC|PrJsc|Pte|Pty|Pvt|S\.?A|SAS|S\.?L|SpA|S\.?r\.?l)\.?)+$/gi;

const OrganisationRow = z.object({
  Code: Cell.min(1),
  UCode: Cell,
  StateCode: Cell,
  Class: Cell,
  TStop: Cell,
  Name: Cell.min(1),
  Parent: Cell,
  ShortEName: Cell,
  EName: Cell,
});
type OrganisationRow = z.infer<typeof OrganisationRow>;

function findUsualName(row: OrganisationRow): string | undefined {
  const codes = PARENT_CODES.has(row.Parent) ? [row.Code, row.Parent] : [row.Code, row.UCode];
  const usual = codes.map((code) => USUAL_NAMES.get(code));
  return usual.find(Boolean) ?? (row.Class === "D" ? MILITARY_NAMES.get(row.StateCode) : undefined);
}

/** Drops accents written in TeX, remarks in brackets, a town after a comma, and the legal form. */
function shortenName(name: string): string {
  return name
    .replace(/\\\W|[{}]| *\([^)]*\)?|, (?!.* and ).*/g, "")
    .replace(/,$/, "")
    .replace(LEGAL_FORM, "");
}

function toOrganisation(row: OrganisationRow, country: string | undefined): Organisation {
  const usualName = findUsualName(row);
  if (usualName)
    return { code: row.Code, name: usualName, isDefunct: usualName.startsWith("Soviet") };
  const name = shortenName(row.EName || row.Name);
  // Four letters are enough to find Italy in "Italian Space Agency".
  const needsCountry = country && !name.includes(country.slice(0, 4));
  return {
    code: row.Code,
    name: needsCountry ? `${name} (${country})` : name,
    isDefunct: /^\d/.test(row.TStop),
  };
}

/** `I-` is international, and bodies that outlived the Soviet Union still have its code. */
function isCountryShown(code: string): boolean {
  return !code.startsWith("I-") && code !== "SU";
}

/** Countries are rows of the same table. */
export async function parseOrganisations(text: string): Promise<Parsed<Organisation>> {
  const { rows, skipped } = await parseTable(OrganisationRow, text);
  const countries = new Map(
    rows
      .filter((row) => isCountryShown(row.Code))
      .map((row) => [row.Code, shortenName(row.ShortEName)]),
  );
  const known = rows.filter((row) => !row.Name.startsWith("Unknown"));
  return { rows: known.map((row) => toOrganisation(row, countries.get(row.StateCode))), skipped };
}

export async function fetchOrganisations(context: FeedContext): Promise<Parsed<Organisation>> {
  const url = `${context.feeds.gcat.url}/tables/orgs.tsv`;
  return parseOrganisations(await downloadText(context, url, { maxBytes: 10 * MEGABYTE }));
}
