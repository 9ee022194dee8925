// npx tsx scripts/models/build.ts writes the simplified spacecraft in apps/server/assets/models.
import { mkdir, writeFile } from "node:fs/promises";

import {
  type Accessor,
  Document,
  type Material,
  NodeIO,
  type Primitive,
  type TypedArray,
} from "@gltf-transform/core";
import { type BufferGeometry, Color } from "three";
import { mergeGeometries, mergeVertices } from "three/addons/utils/BufferGeometryUtils.js";

import type { ModelFile } from "@skyglint/api/catalog/models";

import { buildCubeSat } from "./cubesat";
import { type Finish, FINISHES } from "./finishes";
import { buildGps } from "./gps";
import { buildHubble } from "./hubble";
import { buildIss } from "./iss";
import type { Part } from "./shapes";
import { buildStarlink } from "./starlink";
import { buildTiangong } from "./tiangong";

const FOLDER = new URL("../../apps/server/assets/models/", import.meta.url);

const BUILDERS: Record<ModelFile, () => Part[]> = {
  "cubesat.glb": buildCubeSat,
  "gps.glb": buildGps,
  "hubble.glb": buildHubble,
  "iss.glb": buildIss,
  "starlink.glb": buildStarlink,
  "tiangong.glb": buildTiangong,
};

function createMaterial(gltf: Document, finish: Finish): Material {
  const { colour, metallic, roughness } = FINISHES[finish];
  const { r, g, b } = new Color(colour);
  return gltf
    .createMaterial(finish)
    .setBaseColorFactor([r, g, b, 1])
    .setMetallicFactor(metallic)
    .setRoughnessFactor(roughness)
    .setDoubleSided(true);
}

function createPrimitive(gltf: Document, geometries: BufferGeometry[]): Primitive {
  const merged = mergeVertices(mergeGeometries(geometries).deleteAttribute("uv"));
  const store = (type: "SCALAR" | "VEC3", values: TypedArray): Accessor =>
    gltf.createAccessor().setType(type).setArray(values);
  return gltf
    .createPrimitive()
    .setAttribute(
      "POSITION",
      store("VEC3", new Float32Array(merged.getAttribute("position").array)),
    )
    .setAttribute("NORMAL", store("VEC3", new Float32Array(merged.getAttribute("normal").array)))
    .setIndices(store("SCALAR", new Uint16Array(merged.index!.array)));
}

/** Parts of one finish are merged, so that a model takes about ten draw calls. */
function encodeModel(parts: Part[]): Promise<Uint8Array> {
  const gltf = new Document();
  gltf.createBuffer();
  const mesh = gltf.createMesh();
  for (const finish of new Set(parts.map((part) => part.finish))) {
    const geometries = parts.filter((part) => part.finish === finish).map((part) => part.geometry);
    mesh.addPrimitive(createPrimitive(gltf, geometries).setMaterial(createMaterial(gltf, finish)));
  }
  gltf.getRoot().setDefaultScene(gltf.createScene().addChild(gltf.createNode().setMesh(mesh)));
  return new NodeIO().writeBinary(gltf);
}

await mkdir(FOLDER, { recursive: true });
for (const [file, build] of Object.entries(BUILDERS)) {
  const bytes = await encodeModel(build());
  await writeFile(new URL(file, FOLDER), bytes);
  console.log(`${file}: ${Math.round(bytes.length / 1000)} KB`);
}
