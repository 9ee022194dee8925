// Gathers the notices of the assets and libraries in the app: npx tsx scripts/derive-licences.ts
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

import { countBy, sortBy, uniq, uniqBy } from "es-toolkit";

import { buildBundles, listLibraries } from "./release-contents";

const ROOT = new URL("../", import.meta.url);
const OUTPUT = new URL("apps/native/src/components/about/licences.generated.json", ROOT);

/** What the app holds that is no library's code. */
const ASSETS: Source[] = [
  { name: "d3-celestial", folder: "node_modules/d3-celestial" },
  { name: "three-globe", folder: "node_modules/three-globe" },
  ...["DM Sans", "DM Serif Display", "Geist Mono"].map((name) => ({
    name,
    folder: `node_modules/@expo-google-fonts/${name.toLowerCase().replaceAll(" ", "-")}`,
    file: "LICENSE_FONT",
    licence: "OFL-1.1",
  })),
];

const LICENCE_FILE = /^(mit-)?(licen[cs]e|copying|notice)([.-].*)?$/i;

interface Source {
  name: string;
  folder: string;
  /** These two are found in the folder, unless they are given. */
  file?: string;
  licence?: string;
}

interface Notice {
  name: string;
  licence: string;
  author: string | undefined;
  paragraphs: string[];
}

function readText(path: string): string {
  return readFileSync(new URL(path, ROOT), "utf8");
}

/** Joins each paragraph's lines, which were broken for a wider page than a phone's. */
function toParagraphs(text: string): string[] {
  return text
    .replace(/[-=]{4,}/g, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim());
}

function readNotice({ name, folder, file, licence }: Source): Notice {
  const { author, license } = JSON.parse(readText(`${folder}/package.json`));
  const files = file
    ? [file]
    : readdirSync(new URL(folder, ROOT)).filter((each) => LICENCE_FILE.test(each));
  return {
    name,
    licence: licence ?? license,
    author: (author?.name ?? author)?.replace(/\s*[<(].*/, ""),
    paragraphs: files.flatMap((each) => toParagraphs(readText(`${folder}/${each}`))),
  };
}

/** Some libraries name their licence but ship no copy. Its terms are what most other copies share. */
function writeMissingNotice({ name, licence, author }: Notice, all: Notice[]): string[] {
  const copies = all.filter((other) => other.licence === licence && other.paragraphs.length > 0);
  const copied = copies.flatMap((copy) => uniq(copy.paragraphs));
  const counts = countBy(copied, (paragraph) => paragraph);
  const terms = uniq(copied).filter((each) => counts[each]! > Math.max(copies.length / 2, 1));
  if (terms.length === 0) throw new Error(`No text was found for ${name}'s licence, ${licence}`);
  return [`By ${author ?? `the authors of ${name}`}, under the ${licence} licence.`, ...terms];
}

const libraries = listLibraries(buildBundles({ asBytecode: false }));
const sources = uniqBy([...ASSETS, ...libraries], ({ name }) => name);
const read = sortBy(sources, [({ name }) => name.replace("@", "").toLowerCase()]).map(readNotice);
const texts = read.map((notice) =>
  notice.paragraphs.length > 0 ? notice.paragraphs : writeMissingNotice(notice, read),
);
// Most notices differ only in their copyright line, so each paragraph is stored once.
const paragraphs = uniq(texts.flat());
const notices = read.map(({ name, licence }, index) => ({
  name,
  licence,
  paragraphIndexes: texts[index]!.map((paragraph) => paragraphs.indexOf(paragraph)),
}));
writeFileSync(OUTPUT, JSON.stringify({ notices, paragraphs }));
