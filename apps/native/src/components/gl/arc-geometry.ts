import {
  BufferAttribute,
  BufferGeometry,
  DynamicDrawUsage,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from "three";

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
