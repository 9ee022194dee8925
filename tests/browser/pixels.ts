import { range } from "es-toolkit";
import sharp from "sharp";

import { readColour } from "@skyglint/native/build-settings";

export const MIDDLE = { x: 195, y: 422 };

const CANVAS_ONLY =
  "body * { visibility: hidden !important } canvas { visibility: visible !important }";

/** What GL has drawn, without the controls over it, as a list of `{ x, y, rgb }`. */
export async function readPixels(page) {
  const picture = sharp(await page.screenshot({ style: CANVAS_ONLY }));
  const { data, info } = await picture.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return range(info.width * info.height).map((index) => ({
    x: (index % info.width) + 0.5,
    y: Math.floor(index / info.width) + 0.5,
    rgb: [data[3 * index], data[3 * index + 1], data[3 * index + 2]],
  }));
}

/** Which of red, green and blue are lit anywhere in a screenshot of a page or an element. */
export async function listLitChannels(target, screenshotOptions) {
  const { channels } = await sharp(await target.screenshot(screenshotOptions)).stats();
  return ["red", "green", "blue"].filter((_, index) => channels[index].max > 40);
}

/** Those that are close to one of the theme's colours. */
export function pickColoured(pixels, colourName) {
  const wanted = Buffer.from(readColour(colourName, "dark").slice(1), "hex");
  return pixels.filter(({ rgb }) =>
    rgb.every((value, channel) => Math.abs(value - wanted[channel]) < 30),
  );
}
