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
import { ELLIPSE_ATTRIBUTES, ELLIPSE_FLOATS, type Ellipses } from "@skyglint/astro/orbit/ellipses";

/** A dot has the same index in all of them. */
interface DotArrays {
  /** For a shader that includes `ELLIPSE_GLSL`. */
  ellipses?: Ellipses;
  /** For a shader that includes `ARC_GLSL`. */
  arcs?: Float32Array;
  /** A float attribute each. */
  styles: Record<string, Float32Array>;
}

export interface DotGeometry {
  geometry: BufferGeometry;
  /** Sends the GPU the arcs and styles if it lacks this version of them, and any refitted ellipses. */
  upload(version: number): void;
}

type Layout = readonly { name: string; size: number; offset: number }[];

export function createDotGeometry({ ellipses, arcs, styles }: DotArrays): DotGeometry {
  const geometry = new BufferGeometry();

  function interleave(values: Float32Array, stride: number, layout: Layout): InterleavedBuffer {
    const buffer = new InterleavedBuffer(values, stride);
    for (const { name, size, offset } of layout) {
      geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    }
    return buffer;
  }

  for (const [name, values] of Object.entries(styles)) {
    geometry.setAttribute(name, new BufferAttribute(values, 1).setUsage(DynamicDrawUsage));
  }
  if (arcs) interleave(arcs, ARC_FLOATS, ARC_ATTRIBUTES).setUsage(DynamicDrawUsage);
  const changing = Object.values(geometry.attributes);
  const ellipseBuffer = ellipses && interleave(ellipses.values, ELLIPSE_FLOATS, ELLIPSE_ATTRIBUTES);

  // A browser refuses to draw past the end of a buffer, but a phone's driver may crash.
  const counts = Object.values(geometry.attributes).map(({ count }) => count);
  geometry.setDrawRange(0, Math.min(...counts));

  let uploadedVersion: number | undefined;
  let uploadedFitMs = ellipses?.fittedAtMs;
  return {
    geometry,
    // Each array goes whole, because expo-gl uploads the wrong bytes for a range.
    upload(version) {
      if (ellipseBuffer && uploadedFitMs !== ellipses.fittedAtMs) ellipseBuffer.needsUpdate = true;
      if (uploadedVersion !== version)
        for (const attribute of changing) attribute.needsUpdate = true;
      uploadedFitMs = ellipses?.fittedAtMs;
      uploadedVersion = version;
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
