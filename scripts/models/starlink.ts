import { ball, box, onBothSides, panel, type Part, place, repeat, tube } from "./shapes";

/** The first generation: a flat body of 2.8 by 1.4 m under one upright array, 8.1 m tall. */
export function buildStarlink(): Part[] {
  const array = panel({ width: 2.8, length: 8.1, columns: 2, rows: 12, seam: 0.035 });
  return [
    box("silver", [2.8, 0.2, 1.4], [0, 0, 0.7]),
    // The phased-array antennas face the Earth.
    ...repeat(4, (index) => box("white", [0.58, 0.08, 0.8], [(index - 1.5) * 0.67, -0.13, 0.75])),
    box("charcoal", [0.7, 0.14, 0.6], [-0.8, 0.16, 0.6]),
    box("grey", [0.5, 0.1, 0.7], [0.9, 0.14, 0.6]),
    tube("white", [0.1, 0.14, 0.3], [0.1, 0.14, 1.1], 0.18),
    tube("charcoal", [0, 0, 1.4], [0, 0, 1.56], 0.09, 0.12),
    ...onBothSides((side) => [
      ball("gold", 0.13, [side * 1.22, 0.18, 1.22]),
      tube("white", [side * 1.4, -0.05, 1.1], [side * 1.56, -0.2, 1.1], 0.04, 0.24),
      tube("grey", [side * 0.9, 0, 0], [side * 0.9, 0.55, 0], 0.035),
    ]),
    ...place(array, [0, 0.5, 0], [-90, 0, 0]),
    ...[0.5, 8.6].map((y) => box("silver", [2.84, 0.07, 0.07], [0, y, 0])),
    tube("grey", [0, 0, 0], [0, 8.6, 0], 0.035),
  ];
}
