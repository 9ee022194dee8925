import { Vector3 } from "three";

import type { Finish } from "./finishes";
import { ball, onBothSides, panel, type Part, place, type Triple, tube } from "./shapes";

/** A pressurised module: a banded cylinder that narrows to a hatch at each end. */
export function hull(finish: Finish, from: Triple, to: Triple, radius: number): Part[] {
  const at = (share: number): Triple =>
    new Vector3(...from).lerp(new Vector3(...to), share).toArray();
  return [
    tube("grey", from, at(0.09), radius * 0.5, radius),
    tube(finish, at(0.09), at(0.48), radius),
    tube("grey", at(0.48), at(0.52), radius),
    tube(finish, at(0.52), at(0.91), radius),
    tube("grey", at(0.91), to, radius, radius * 0.5),
  ];
}

/** Two solar wings along x, each starting `gap` from the centre. */
export function wingPair({
  span,
  width,
  gap,
}: {
  span: number;
  width: number;
  gap: number;
}): Part[] {
  const wing = panel({ width, length: span / 2 - gap, columns: 2, rows: 5, seam: width / 35 });
  return [
    tube("grey", [-gap, 0, 0], [gap, 0, 0], 0.15),
    ...onBothSides((side) => place(wing, [side * gap, 0, 0], [0, side * 90, 0])),
  ];
}

/** A Soyuz, Progress or Shenzhou, docked at the origin and lying along +z. */
export function ferry(finish: Finish): Part[] {
  return [
    ball(finish, 1.2, [0, 0, 1.1]),
    tube(finish, [0, 0, 2.1], [0, 0, 4.2], 0.75, 1.2),
    tube("white", [0, 0, 4.2], [0, 0, 7.4], 1.2, 1.35),
    ...place(wingPair({ span: 11, width: 1.6, gap: 1.5 }), [0, 0, 6]),
  ];
}
