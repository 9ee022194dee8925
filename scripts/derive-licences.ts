// Gathers the notices that must travel with the bundled assets: npx tsx scripts/derive-licences.ts
import { readFileSync, writeFileSync } from "node:fs";

const OUTPUT = new URL(
  "../apps/native/src/components/about/licences.generated.json",
  import.meta.url,
);

const FILES = {
  "d3-celestial": "d3-celestial/LICENSE",
  "world-atlas": "world-atlas/LICENSE",
  "three-globe": "three-globe/LICENSE",
  "Tabler Icons": "@tabler/icons-react-native/LICENSE",
  "DM Sans": "@expo-google-fonts/dm-sans/LICENSE_FONT",
  "DM Serif Display": "@expo-google-fonts/dm-serif-display/LICENSE_FONT",
  "Geist Mono": "@expo-google-fonts/geist-mono/LICENSE_FONT",
};

/** Joins each paragraph's lines, which were broken for a wider page than a phone's. */
function readNotice(path: string): string {
  return readFileSync(new URL(`../node_modules/${path}`, import.meta.url), "utf8")
    .replace(/-{4,}/g, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

const licences = Object.entries(FILES).map(([name, path]) => ({ name, text: readNotice(path) }));
writeFileSync(OUTPUT, JSON.stringify(licences));
