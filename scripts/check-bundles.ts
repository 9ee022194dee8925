// Builds both release bundles, and looks for faults that neither Jest nor a browser would show.
import assert from "node:assert/strict";

import { difference } from "es-toolkit";

import { notices } from "../apps/native/src/components/about/licences.generated.json";
import { buildBundles, type Bundle, listLibraries } from "./release-contents";

const HERMES_MAGIC = "c61fbc03c103191f";
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";
const NOT_FOR_THE_PHONE = /^\/(dev|tests|bench|apps\/server|packages\/(core|db|feeds))\//;

function checkBundle({ platform, bytes, sources }: Bundle): void {
  const isBytecode = bytes.toString("hex", 0, 8) === HERMES_MAGIC;
  const strays = sources.filter((source) => NOT_FOR_THE_PHONE.test(source));
  const copiesOfThree = sources.filter((source) => source.endsWith("/three.core.js"));

  assert.equal(isBytecode, HAS_HERMES_COMPILER, `${platform}: not Hermes bytecode`);
  assert.ok(sources.includes("/apps/native/index.tsx"), `${platform}: not built from our entry`);
  assert.deepEqual(strays, [], `${platform}: holds ${strays.join(", ")}`);
  assert.equal(copiesOfThree.length, 1, `${platform}: textures load only with one copy of three`);

  const sizeMb = (bytes.length / 1e6).toFixed(1);
  const format = isBytecode ? "Hermes bytecode" : "JavaScript (no Hermes compiler runs here)";
  console.log(`${platform}: ${sizeMb} MB of ${format} from ${sources.length} files`);
}

function checkNotices(bundles: Bundle[]): void {
  const missing = difference(
    listLibraries(bundles).map(({ name }) => name),
    notices.map(({ name }) => name),
  );
  const remedy = "Run: npx tsx scripts/derive-licences.ts";
  assert.deepEqual(missing, [], `About has no notice for ${missing.join(", ")}. ${remedy}`);
}

const bundles = buildBundles({ asBytecode: HAS_HERMES_COMPILER });
bundles.forEach(checkBundle);
checkNotices(bundles);
