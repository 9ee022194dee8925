import {
  BufferAttribute,
  BufferGeometry,
  DynamicDrawUsage,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  type TypedArray,
} from "three";

import { ARC_ATTRIBUTES, ARC_FLOATS } from "@skyglint/astro/orbit/arcs";

export interface ArcGeometry {
  geometry: BufferGeometry;
  /** Sends the arrays to the GPU again, unless it already has this version of them. */
  upload(version: number): void;
}

/** Points for a shader that includes `ARC_GLSL`, each with a `style` of `styleSize` numbers. */
export function createArcGeometry(
  arcs: Float32Array,
  styles: TypedArray,
  styleSize: number,
): ArcGeometry {
  const arcBuffer = new InterleavedBuffer(arcs, ARC_FLOATS).setUsage(DynamicDrawUsage);
  const styleBuffer = new BufferAttribute(styles, styleSize).setUsage(DynamicDrawUsage);
  const geometry = new BufferGeometry().setAttribute("style", styleBuffer);
  for (const { name, size, offset } of ARC_ATTRIBUTES) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(arcBuffer, size, offset));
  }

  // A browser refuses to draw past the end of a buffer, but a phone's driver may crash.
  geometry.setDrawRange(0, Math.min(arcBuffer.count, styleBuffer.count));

  let uploadedVersion: number | undefined;
  return {
    geometry,
    upload(version) {
      if (uploadedVersion === version) return;
      uploadedVersion = version;
      // Whole, because expo-gl uploads the wrong bytes for a range.
      arcBuffer.needsUpdate = true;
      styleBuffer.needsUpdate = true;
    },
  };
}
