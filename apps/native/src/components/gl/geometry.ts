import {
  BufferAttribute,
  BufferGeometry,
  DynamicDrawUsage,
  Float32BufferAttribute,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from "three";

import { subtract, type Vector } from "@skyglint/astro/geometry/vectors";
import { ARC_ATTRIBUTES, ARC_FLOATS } from "@skyglint/astro/orbit/arcs";

export interface ArcGeometry {
  geometry: BufferGeometry;
  /** Sends the arrays to the GPU again, unless it already has this version of them. */
  upload(version: number): void;
}

/** Points for a shader that includes `ARC_GLSL`, and has a float attribute for each of `styles`. */
export function createArcGeometry(
  arcs: Float32Array,
  styles: Record<string, Float32Array>,
): ArcGeometry {
  const arcBuffer = new InterleavedBuffer(arcs, ARC_FLOATS).setUsage(DynamicDrawUsage);
  const geometry = new BufferGeometry();
  for (const [name, values] of Object.entries(styles)) {
    geometry.setAttribute(name, new BufferAttribute(values, 1).setUsage(DynamicDrawUsage));
  }
  for (const { name, size, offset } of ARC_ATTRIBUTES) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(arcBuffer, size, offset));
  }
  const attributes = Object.values(geometry.attributes);

  // A browser refuses to draw past the end of a buffer, but a phone's driver may crash.
  geometry.setDrawRange(0, Math.min(...attributes.map(({ count }) => count)));

  let uploadedVersion: number | undefined;
  return {
    geometry,
    upload(version) {
      if (uploadedVersion === version) return;
      uploadedVersion = version;
      // Whole, because expo-gl uploads the wrong bytes for a range.
      for (const attribute of attributes) attribute.needsUpdate = true;
    },
  };
}

/**
 * GL's own lines are one pixel wide on a phone, so a line is a ribbon that a shader spreads out.
 * Each point has two vertices with a `pathTangent`. Their `uv` runs from -1 to 1, along and across.
 */
export function createRibbons(paths: Vector[][]): BufferGeometry {
  const positions: number[] = [];
  const tangents: number[] = [];
  const uvs: number[] = [];
  const indexes: number[] = [];

  for (const path of paths) {
    path.forEach((point, index) => {
      const pathTangent = subtract(path[index + 1] ?? point, path[index - 1] ?? point);
      const along = (2 * index) / (path.length - 1) - 1;
      const left = positions.length / 3;
      positions.push(...point, ...point);
      tangents.push(...pathTangent, ...pathTangent);
      uvs.push(along, -1, along, 1);
      if (index > 0) indexes.push(left - 2, left - 1, left, left, left - 1, left + 1);
    });
  }

  return new BufferGeometry()
    .setAttribute("position", new Float32BufferAttribute(positions, 3))
    .setAttribute("pathTangent", new Float32BufferAttribute(tangents, 3))
    .setAttribute("uv", new Float32BufferAttribute(uvs, 2))
    .setIndex(indexes);
}
