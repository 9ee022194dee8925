import { expect, test } from "vitest";

import { readColour } from "../build-settings";

const TEXT = ["ink", "muted", "glint", "good", "warning", "danger"];
const GROUNDS = ["ground", "surface", "raised"];
const OTHERS = ["edge", "line", "on-glint", "payload", "rocket-body", "debris", "unknown"];

function readChannels(name, theme) {
  return readColour(name, theme)
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255);
}

/** Relative luminance, as WCAG 2.2 defines it. */
function readLuminance(name, theme) {
  const [red, green, blue] = readChannels(name, theme).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(["dark", "night"])("all text in the %s theme has a contrast of 4.5 or more", (theme) => {
  const pairs = [
    ["glint", "on-glint"],
    ...TEXT.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
  ];

  const faint = pairs.filter(
    ([light, dark]) =>
      (readLuminance(light, theme) + 0.05) / (readLuminance(dark, theme) + 0.05) < 4.5,
  );

  expect(faint).toEqual([]);
});

test("every colour of night mode is red or black", () => {
  const notRed = [...TEXT, ...GROUNDS, ...OTHERS].filter((name) => {
    const [red, green, blue] = readChannels(name, "night");
    return Math.max(green, blue) > 0.35 * red;
  });

  expect(notRed).toEqual([]);
});
