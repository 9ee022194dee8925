// What a release of the app is made of: its two bundles, and the libraries in them or linked to them.
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";

import { uniq } from "es-toolkit";

import { APP_FOLDER, runAutolinking, runExpo } from "./run-expo";

const PLATFORMS = ["ios", "android"];
const ROOT = join(APP_FOLDER, "../..");
const LIBRARY_FOLDER = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;

export interface Bundle {
  platform: string;
  bytes: Buffer;
  /** The files that it was built from, named from the repository's root. */
  sources: string[];
}

export function buildBundles({ asBytecode }: { asBytecode: boolean }): Bundle[] {
  const folder = mkdtempSync(join(tmpdir(), "skyglint-bundles-"));
  try {
    const flags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
    if (!asBytecode) flags.push("--no-bytecode", "--no-minify");
    runExpo(["export", ...flags, "--source-maps", "--output-dir", folder]);
    const { fileMetadata } = JSON.parse(readFileSync(join(folder, "metadata.json"), "utf8"));
    return PLATFORMS.map((platform) => {
      const path = join(folder, fileMetadata[platform].bundle);
      const { sources } = JSON.parse(readFileSync(`${path}.map`, "utf8"));
      return { platform, bytes: readFileSync(path), sources };
    });
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Native code is linked whether or not any JavaScript imports its library. */
function listLinkedPaths(platform: string): string[] {
  const expoModules = JSON.parse(runAutolinking("search", platform));
  const { dependencies } = JSON.parse(runAutolinking("react-native-config", platform));
  return [
    ...Object.values<{ path: string }>(expoModules).map(({ path }) => path),
    ...Object.values<{ root: string }>(dependencies).map(({ root }) => root),
  ].map((path) => relative(ROOT, path));
}

/** Each with its folder, from the repository's root. */
export function listLibraries(bundles: Bundle[]): { name: string; folder: string }[] {
  const paths = bundles.flatMap(({ platform, sources }) => [
    ...sources,
    ...listLinkedPaths(platform),
  ]);
  const folders = uniq(paths.flatMap((path) => LIBRARY_FOLDER.exec(path)?.[1] ?? []));
  return folders.map((folder) => ({ name: folder.split("node_modules/").pop()!, folder }));
}
