import { box, onBothSides, panel, type Part, place, repeat, tube } from "./shapes";

function buildBody(): Part[] {
  const equipmentBay = [box("silver", [1.15, 0.2, 1.3], [0, 2.08, -2.25])];
  const door = [tube("silver", [0, -1.5, 0], [0, -1.5, 0.08], 1.55)];
  return [
    tube("grey", [0, 0, -6.7], [0, 0, -6.5], 1.9, 2.1),
    tube("silver", [0, 0, -6.5], [0, 0, -3], 2.1),
    tube("charcoal", [0, 0, -3], [0, 0, -1.5], 2.05),
    ...repeat(10, (index) => place(equipmentBay, [0, 0, 0], [0, 0, index * 36])),
    tube("grey", [0, 0, -1.5], [0, 0, -1.2], 2.1, 1.55),
    tube("silver", [0, 0, -1.2], [0, 0, 6.5], 1.55),
    ...[0.6, 2.5, 4.5].map((z) => tube("grey", [0, 0, z], [0, 0, z + 0.07], 1.59)),
    tube("grey", [0, 0, -4.8], [0, 0, -4.73], 2.14),
    tube("black", [0, 0, 6.5], [0, 0, 6.55], 1.42),
    ...place(door, [0, 1.55, 6.5], [-125, 0, 0]),
    box("grey", [1.2, 0.2, 0.4], [0, 1.58, 6.45]),
  ];
}

function buildHandrails(): Part[] {
  const rails = [
    tube("gold", [0, 2.17, -6.2], [0, 2.17, -3.3], 0.04),
    tube("gold", [0, 1.63, -1], [0, 1.63, 4.3], 0.04),
  ];
  return repeat(4, (index) => place(rails, [0, 0, 0], [0, 0, 45 + index * 90]));
}

/** 13.2 m long and 4.2 m wide, looking along +z, with two arrays of 7.1 by 2.6 m. */
export function buildHubble(): Part[] {
  const half = panel({ width: 2.6, length: 3.4, columns: 3, rows: 4, seam: 0.05, seams: "gold" });
  const array = [...place(half, [0, 0, 0.1]), ...place(half, [0, 0, -3.5])];
  return [
    ...buildBody(),
    ...buildHandrails(),
    tube("silver", [-6, 0, 0], [6, 0, 0], 0.11),
    ...onBothSides((side) => place(array, [side * 4.7, 0, 0], [15, 0, 0])),
    tube("white", [0, -5, 0.3], [0, 5, 0.3], 0.06),
    ...onBothSides((side) => tube("grey", [0, side * 5, 0.3], [0, side * 5.25, 0.45], 0.1, 0.65)),
  ];
}
