import { ball, box, onBothSides, panel, type Part, place, tube } from "./shapes";
import { ferry, hull, wingPair } from "./station-parts";

/** Wentian or Mengtian: 17.9 m long, with wings that span 55 m at its far end. */
function buildLaboratory(side: number): Part[] {
  const blanket = panel({
    width: 2.3,
    length: 24.5,
    columns: 1,
    rows: 14,
    seam: 0.1,
    seams: "gold",
  });
  const wing = [
    ...onBothSides((half) => place(blanket, [half * 1.45, 0, 3])),
    tube("silver", [0, 0, 0], [0, 0, 27.5], 0.16),
    ...[2.9, 27.6].map((z) => box("white", [5.3, 0.25, 0.3], [0, 0, z])),
  ];
  const wings = [...wing, ...place(wing, [0, 0, 0], [0, 180, 0])];
  return [
    ...hull("white", [side * 1.3, 0, 0], [side * 11, 0, 0], 2.1),
    ...hull("white", [side * 10.6, 0, 0], [side * 15.8, 0, 0], 2),
    tube("silver", [side * 15.8, 0, 0], [side * 19.6, 0, 0], 0.9),
    ...[12.1, 14.2].map((x) => box("silver", [1.4, 4.4, 1.8], [side * x, 0, 0])),
    box("gold", [1.6, 1.4, 4.3], [side * 13.2, 0, 0]),
    box("red", [1.5, 0.3, 1], [side * 4, 2, 0]),
    ...place(wings, [side * 18.8, 0, 0], [35, 0, 0]),
  ];
}

/** Tianhe, 16.6 m long with its docking hub, and the Tianzhou freighter behind it. */
function buildCore(): Part[] {
  return [
    ball("white", 1.6, [0, 0, 0]),
    ...hull("white", [0, 0, -1.2], [0, 0, -7.6], 1.4),
    ...hull("white", [0, 0, -7], [0, 0, -15.2], 2.1),
    ...place(wingPair({ span: 28, width: 4.4, gap: 2.4 }), [0, 0, -5.8], [35, 0, 0]),
    tube("silver", [0, 2, -13], [0, 4.2, -13], 0.1),
    tube("white", [0, 4.2, -13], [0, 4.6, -12.8], 0.1, 0.8),
    ...hull("white", [0, 0, -15.2], [0, 0, -22.6], 1.7),
    tube("silver", [0, 0, -22.3], [0, 0, -25.8], 1.4),
    ...place(wingPair({ span: 15, width: 2.3, gap: 1.9 }), [0, 0, -24.2], [35, 0, 0]),
  ];
}

/** Three modules in a T, flying towards +z, with a Shenzhou in front and another below. */
export function buildTiangong(): Part[] {
  return [
    ...buildCore(),
    ...onBothSides(buildLaboratory),
    ...place(ferry("silver"), [0, 0, 1.5]),
    ...place(ferry("silver"), [0, -1.5, 0], [90, 0, 0]),
  ];
}
