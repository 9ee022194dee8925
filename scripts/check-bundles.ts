// Builds both release bundles, and looks for faults that neither Jest nor a browser would show.
import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { runExpo } from "./run-expo";

const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC = "c61fbc03c103191f";
/** Source maps name files from the repository's root. */
const NOT_FOR_THE_PHONE = /^\/(dev|tests|bench|apps\/server|packages\/(core|db|feeds))\//;

function checkBundle(folder: string, platform: string): void {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, "metadata.json"), "utf8"));
  const path = join(folder, fileMetadata[platform].bundle);
  const bytecode = readFileSync(path);
  const sources: string[] = JSON.parse(readFileSync(`${path}.map`, "utf8")).sources;
  const strays = sources.filter((source) => NOT_FOR_THE_PHONE.test(source));
  const copiesOfThree = sources.filter((source) => source.endsWith("/three.core.js"));

  assert.equal(bytecode.toString("hex", 0, 8), HERMES_MAGIC, `${platform}: not Hermes bytecode`);
  assert.ok(sources.includes("/apps/native/index.tsx"), `${platform}: not built from our entry`);
  assert.deepEqual(strays, [], `${platform}: holds ${strays.join(", ")}`);
  assert.equal(copiesOfThree.length, 1, `${platform}: textures load only with one copy of three`);

  const sizeMb = (bytecode.length / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB of Hermes bytecode from ${sources.length} files`);
}

const output = mkdtempSync(join(tmpdir(), "skyglint-bundles-"));
try {
  const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  runExpo(["export", ...platformFlags, "--source-maps", "--output-dir", output]);
  for (const platform of PLATFORMS) checkBundle(output, platform);
} finally {
  rmSync(output, { recursive: true, force: true });
}
