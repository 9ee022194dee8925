import { BufferGeometry, Float32BufferAttribute } from "three";

import { subtract, type Vector } from "@skyglint/astro/geometry/vectors";

/**
 * GL's own lines are one pixel wide on a phone, so a line is a ribbon that a shader spreads out.
 * Each point has two vertices with a `heading`. Their `uv` runs from -1 to 1, along and across.
 */
export function createRibbons(paths: Vector[][]): BufferGeometry {
  const positions: number[] = [];
  const headings: number[] = [];
  const uvs: number[] = [];
  const corners: number[] = [];

  for (const path of paths) {
    path.forEach((point, index) => {
      const heading = subtract(path[index + 1] ?? point, path[index - 1] ?? point);
      const along = (2 * index) / (path.length - 1) - 1;
      const left = positions.length / 3;
      positions.push(...point, ...point);
      headings.push(...heading, ...heading);
      uvs.push(along, -1, along, 1);
      if (index > 0) corners.push(left - 2, left - 1, left, left, left - 1, left + 1);
    });
  }

  return new BufferGeometry()
    .setAttribute("position", new Float32BufferAttribute(positions, 3))
    .setAttribute("heading", new Float32BufferAttribute(headings, 3))
    .setAttribute("uv", new Float32BufferAttribute(uvs, 2))
    .setIndex(corners);
}
