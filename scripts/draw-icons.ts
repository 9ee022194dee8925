// Draws the app's icons and splash image: `npx tsx scripts/draw-icons.ts`.
import { mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { readColour } from "@skyglint/native/build-settings";

const FOLDER = fileURLToPath(new URL("../apps/native/assets/images/", import.meta.url));
const GROUND = readColour("ground");
const RAISED = readColour("raised");
const GLINT = readColour("glint");
const AIR = readColour("payload");

const GLINT_AT = "translate(624 372)";
/** A satellite catching the Sun: a four-pointed star whose left ray is the path that it came by. */
const STAR = `M0-232C14-66 48-18 200 0C48 18 14 66 0 232C-10 110-28 38-116 38C-260 38-430 130-554 292
  C-446 122-290 22-140-12C-36-36-12-80 0-232Z`;

const GRADIENTS = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${GROUND}"/><stop offset="0.8" stop-color="${RAISED}"/>
  </linearGradient>
  <radialGradient id="air">
    <stop offset="0.76" stop-color="${AIR}" stop-opacity="0.75"/>
    <stop offset="0.81" stop-color="${AIR}" stop-opacity="0.28"/>
    <stop offset="0.89" stop-color="${AIR}" stop-opacity="0.08"/>
    <stop offset="1" stop-color="${AIR}" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="halo">
    <stop stop-color="${GLINT}" stop-opacity="0.45"/>
    <stop offset="0.5" stop-color="${GLINT}" stop-opacity="0.1"/>
    <stop offset="1" stop-color="${GLINT}" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="star" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="630">
    <stop stop-color="white"/><stop offset="0.15" stop-color="${GLINT}"/>
    <stop offset="0.4" stop-color="${GLINT}"/>
    <stop offset="1" stop-color="${GLINT}" stop-opacity="0.25"/>
  </radialGradient>`;

const MARK = `<g transform="${GLINT_AT}">
  <circle r="300" fill="url(#halo)"/><path d="${STAR}" fill="url(#star)"/></g>`;

const SILHOUETTE = `<path transform="${GLINT_AT}" d="${STAR}" fill="white"/>`;

/** It reaches well past the frame, since Android shows more or less of it with each mask. */
const DUSK = `
  <rect x="-300" y="-300" width="1624" height="1624" fill="url(#sky)"/>
  <circle cx="640" cy="1740" r="1270" fill="url(#air)"/>
  <circle cx="640" cy="1740" r="970" fill="${GROUND}" stroke="${AIR}" stroke-width="7"/>`;

const WHOLE = "0 0 1024 1024";
/** Android's masks keep only the middle two thirds. */
const WITH_MARGIN = "-256 -256 1536 1536";
const ON_THE_MARK = "45 2 800 800";
/** Android cuts the splash image to a circle. */
const AROUND_THE_MARK = "-67 -110 1024 1024";

async function draw(name: string, sizePx: number, viewBox: string, shapes: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${viewBox}"><defs>${GRADIENTS}</defs>${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`${FOLDER}${name}.png`);
}

await mkdir(FOLDER, { recursive: true });
await draw("icon", 1024, WHOLE, DUSK + MARK);
await draw("adaptive-icon", 1024, WITH_MARGIN, DUSK + MARK);
await draw("monochrome-icon", 1024, WITH_MARGIN, SILHOUETTE);
await draw("notification-icon", 96, ON_THE_MARK, SILHOUETTE);
await draw("splash", 1024, AROUND_THE_MARK, MARK);
