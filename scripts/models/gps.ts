import { box, onBothSides, panel, type Part, place, repeat, tube } from "./shapes";

function buildHelixRing(count: number, radius: number): Part[] {
  const helix = [
    tube("white", [radius, 0, 0], [radius, 0, 0.6], 0.08),
    tube("white", [radius, 0, 0.6], [radius, 0, 0.85], 0.08, 0.02),
  ];
  return repeat(count, (index) => place(helix, [0, 0, 0], [0, 0, ((index + 0.5) * 360) / count]));
}

/** The navigation signal comes from twelve helices, in rings of four and eight. */
function buildAntennaDeck(): Part[] {
  return [
    tube("charcoal", [0, 0, 0], [0, 0, 0.08], 0.86),
    ...buildHelixRing(4, 0.26),
    ...buildHelixRing(8, 0.66),
    tube("silver", [0.65, 1.02, 0], [0.65, 1.02, 1.4], 0.05),
    tube("white", [-0.55, -1, 0], [-0.55, -1, 0.25], 0.05, 0.24),
  ];
}

function buildWing(): Part[] {
  const leaf = panel({ width: 2.6, length: 2.6, columns: 4, rows: 4, seam: 0.035 });
  return [
    ...onBothSides((side) => tube("silver", [0, 0, 0.9], [side, 0, 2.1], 0.04)),
    ...place(leaf, [0, 0, 2.1]),
    ...onBothSides((side) => box("silver", [0.1, 0.05, 0.2], [side, 0, 4.76])),
    ...place(leaf, [0, 0, 4.82]),
  ];
}

/** A GPS III: a body of 1.8 by 2.5 by 3.4 m, with the Earth towards +z. */
export function buildGps(): Part[] {
  const wings = onBothSides((side) => place(buildWing(), [0, 0, 0], [0, side * 90, 0]));
  return [
    box("gold", [1.8, 2.5, 3.4]),
    ...onBothSides((side) => box("silver", [1.9, 2.1, 1.35], [0, 0, side * 0.8])),
    ...onBothSides((side) => box("charcoal", [1.1, 2.6, 0.7], [0, 0, side * 0.8])),
    ...place(buildAntennaDeck(), [0, 0, 1.7]),
    tube("grey", [0, 0, -1.7], [0, 0, -1.9], 0.7),
    tube("charcoal", [0, 0, -1.9], [0, 0, -2.4], 0.1, 0.3),
    ...place(wings, [0, 0, 0], [50, 0, 0]),
  ];
}
