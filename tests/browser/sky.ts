import { magneticDeclinationDeg } from "@skyglint/astro/pointing/pointing";

import { TEST_NOW } from "../support/now";

export const HOME = { latDeg: 52, lonDeg: 5, heightM: 0 };

/** Waits for Sky, and turns the phone to a true direction. */
export async function pointAt(page, { azimuthDeg, elevationDeg, rollDeg = 0 }) {
  const magneticDeg = azimuthDeg - magneticDeclinationDeg(HOME, Date.parse(TEST_NOW));
  await page.getByRole("img", { name: "Camera view of the sky" }).waitFor();
  await page.evaluate((pose) => window.services.motion.aim(pose), {
    azimuthDeg: magneticDeg,
    elevationDeg,
    rollDeg,
  });
}

export async function flipOption(page, name) {
  await page.getByRole("button", { name: "Sky options" }).click();
  await page.getByRole("switch", { name }).click();
  await page.getByRole("button", { name: "Close" }).click();
}
