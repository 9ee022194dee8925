import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium } from "playwright-core";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const SOFTWARE_GL = ["--use-angle=swiftshader", "--enable-unsafe-swiftshader"];
/** The rest of the page costs a tenth as much when it is not drawn through software GL as well. */
const GL_FOR_CANVAS_ONLY = ["--disable-gpu-compositing", "--disable-gpu-rasterization"];
const NO_BACKGROUND_TRAFFIC = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    PROGRAM_NAMES.map((name) => join(folder, name)),
  );
  const program = process.env.CHROMIUM_PATH || onPath.find((path) => existsSync(path));
  if (!program) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return program;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...SOFTWARE_GL, ...GL_FOR_CANVAS_ONLY, ...NO_BACKGROUND_TRAFFIC],
  });
}

/** A page the size of a phone, with a phone's status bar and home bar as its safe-area insets. */
export async function openPhonePage(
  browser,
  { width = 390, height = 844, scale = 1, insets = { top: 47, bottom: 34 } } = {},
) {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: scale,
    locale: "en-GB",
    timezoneId: "Europe/Amsterdam",
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  return page;
}
