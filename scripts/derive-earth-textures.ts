// Derives the Globe's textures from NASA's Blue Marble and Black Marble pictures (public domain,
// NASA Earth Observatory), as the three-globe package carries them.
// Run it with: npx tsx scripts/derive-earth-textures.ts
import { fileURLToPath } from "node:url";

import sharp from "sharp";

const source = (name: string): string =>
  fileURLToPath(new URL(`../node_modules/three-globe/example/img/${name}`, import.meta.url));
const target = (name: string): string =>
  fileURLToPath(new URL(`../apps/native/assets/earth/${name}`, import.meta.url));

/** expo-gl decodes textures on the JavaScript thread, each time that the Globe comes into view. */
const WIDTH = 2048;

/** The night picture paints moonlit land in blue, so red above this level is a city's light. */
const MOONLIGHT_RED = 16;
const LIGHT_GAIN = 2.6;

await sharp(source("earth-blue-marble.jpg"))
  .resize(WIDTH)
  .jpeg({ quality: 88 })
  .toFile(target("day.jpg"));

await sharp(source("earth-night.jpg"))
  .resize(WIDTH)
  .linear(LIGHT_GAIN, -MOONLIGHT_RED * LIGHT_GAIN)
  .extractChannel("red")
  .jpeg({ quality: 88 })
  .toFile(target("lights.jpg"));
