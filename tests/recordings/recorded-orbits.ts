import { readFileSync } from "node:fs";
import { join } from "node:path";

import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { parseElements } from "@skyglint/feeds/celestrak/elements";

import { RECORDINGS, REFERENCE } from "./folders";

const { rows } = await parseElements(readFileSync(join(RECORDINGS, "celestrak/gp.csv"), "utf8"));
const indexes = new Map(rows.map(({ noradId }, index) => [noradId, index]));

export const ELEMENT_SETS = rows.map((row) => ({ ...row, epochMs: row.epoch.getTime() }));

export const indexOf = (noradId) => indexes.get(noradId);
export const orbitOf = (noradId) => createOrbit(ELEMENT_SETS[indexOf(noradId)]);
/** What Skyfield 1.54 makes of these elements. */
export const readSkyfield = (name) => JSON.parse(readFileSync(join(REFERENCE, name), "utf8"));
