import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { runExpo } from "./run-expo";

// Builds both release bundles, and looks for faults that neither Jest nor a browser would show.

const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC = "c61fbc03c103191f";
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";
/** Source maps name files from the repository's root. */
const NOT_FOR_THE_PHONE = /^\/(dev|tests|bench|apps\/server|packages\/(core|db|feeds))\//;

function checkBundle(folder: string, platform: string): void {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, "metadata.json"), "utf8"));
  const path = join(folder, fileMetadata[platform].bundle);
  const bundle = readFileSync(path);
  const isBytecode = bundle.toString("hex", 0, 8) === HERMES_MAGIC;
  const sources: string[] = JSON.parse(readFileSync(`${path}.map`, "utf8")).sources;
  const strays = sources.filter((source) => NOT_FOR_THE_PHONE.test(source));
  const copiesOfThree = sources.filter((source) => source.endsWith("/three.core.js"));

  assert.equal(isBytecode, HAS_HERMES_COMPILER, `${platform}: not Hermes bytecode`);
  assert.ok(sources.includes("/apps/native/index.tsx"), `${platform}: not built from our entry`);
  assert.deepEqual(strays, [], `${platform}: holds ${strays.join(", ")}`);
  assert.equal(copiesOfThree.length, 1, `${platform}: textures load only with one copy of three`);

  const sizeMb = (bundle.length / 1e6).toFixed(1);
  const format = isBytecode ? "Hermes bytecode" : "JavaScript (no Hermes compiler runs here)";
  console.log(`${platform}: ${sizeMb} MB of ${format} from ${sources.length} files`);
}

const output = mkdtempSync(join(tmpdir(), "skyglint-bundles-"));
try {
  const flags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  if (!HAS_HERMES_COMPILER) flags.push("--no-bytecode");
  runExpo(["export", ...flags, "--source-maps", "--output-dir", output]);
  for (const platform of PLATFORMS) checkBundle(output, platform);
} finally {
  rmSync(output, { recursive: true, force: true });
}
