import { box, onBothSides, type Part, place, repeat, tube } from "./shapes";

/** One unit: a 10 cm cube between four rails, with two solar cells a face and whip antennas. */
export function buildCubeSat(): Part[] {
  const face = onBothSides((side) => [
    box("blueCells", [0.074, 0.036, 0.002], [0, side * 0.022, 0.0505]),
    ...repeat(3, (tab) =>
      box("gold", [0.008, 0.004, 0.002], [(tab - 1) * 0.024, side * 0.043, 0.0505]),
    ),
  ]);
  const wall = [
    ...face,
    box("silver", [0.0085, 0.1135, 0.0085], [0.048, 0, 0.048]),
    tube("gold", [0.03, 0.051, 0.045], [0.03, 0.085, 0.14], 0.001),
  ];
  return [
    box("charcoal", [0.1, 0.1, 0.1]),
    ...repeat(4, (index) => place(wall, [0, 0, 0], [0, index * 90, 0])),
    ...onBothSides((end) => place(face, [0, 0, 0], [end * 90, 0, 0])),
  ];
}
