import { ball, box, onBothSides, panel, type Part, place, repeat, tube } from "./shapes";
import { ferry, hull, wingPair } from "./station-parts";

const BAY_M = 4;
/** Where along the truss an aft wing has a roll-out array. Every forward wing has one. */
const AFT_ROLL_OUTS_M = [-48.5, 33.5];

function buildTruss(): Part[] {
  const bay = [
    box("grey", [BAY_M - 0.9, 2.4, 2.4]),
    ...repeat(4, (face) =>
      place(
        [
          box("silver", [0.25, 3.6, 0.25], [BAY_M / 2, 0, 1.8]),
          ...place([box("silver", [5.3, 0.2, 0.2])], [0, 0, 1.8], [0, 0, 42]),
        ],
        [0, 0, 0],
        [face * 90, 0, 0],
      ),
    ),
  ];
  return [
    ...repeat(12, (index) => place(bay, [(index - 5.5) * BAY_M, 0, 0])),
    ...onBothSides((y) => onBothSides((z) => box("silver", [48, 0.3, 0.3], [0, y * 1.8, z * 1.8]))),
    ...onBothSides((side) => tube("white", [side * 24, 0, 0], [side * 26, 0, 0], 2.2)),
    ...[-21, -9, 14, 21].map((x) => box("white", [3, 2, 3], [x, 2.8, 0])),
  ];
}

/** One of the eight 35 by 12 m wings. Six have a smaller roll-out array in front of them. */
function buildWing(hasRollOut: boolean): Part[] {
  const blanket = panel({
    width: 4.8,
    length: 33,
    columns: 1,
    rows: 16,
    seam: 0.12,
    cells: "amberCells",
    seams: "gold",
  });
  const rollOut = panel({ width: 6, length: 18, columns: 2, rows: 7, seam: 0.12 });
  return [
    ...onBothSides((side) => place(blanket, [side * 3.4, 0, 4])),
    tube("white", [0, 0, 0], [0, 0, 4], 0.7),
    tube("silver", [0, 0, 4], [0, 0, 37], 0.25),
    ...[3.8, 37.2].map((z) => box("white", [11.8, 0.4, 0.5], [0, 0, z])),
    ...(hasRollOut ? place(rollOut, [0, 0.8, 4], [-10, 0, 0]) : []),
  ];
}

function buildRadiator(length: number): Part[] {
  return panel({
    width: 3.4,
    length,
    columns: 1,
    rows: 8,
    seam: 0.14,
    cells: "white",
    seams: "grey",
  });
}

/** Everything beyond a rotary joint, which turns as one to follow the Sun. */
function buildOuterTruss(side: number): Part[] {
  return [
    box("grey", [25, 1.6, 1.6], [side * 38, 0, 0]),
    ...[33.5, 48.5].flatMap((x) => [
      box("silver", [6, 2.8, 2.8], [side * (x - 1.5), 0, 0]),
      ...place(buildWing(true), [side * x, 0, 0]),
      ...place(buildWing(AFT_ROLL_OUTS_M.includes(side * x)), [side * x, 0, 0], [0, 180, 0]),
      ...place(buildRadiator(13), [side * (x - 4), -1.4, 0], [90, 90, 0]),
    ]),
  ];
}

/** Harmony, Destiny and Unity in line; Columbus, Kibo, Tranquility and Quest across; a Dragon. */
function buildForwardModules(): Part[] {
  return [
    ...hull("silver", [0, 0, 7], [0, 0, 14.2], 2.2),
    ...hull("silver", [0, 0, -2.2], [0, 0, 7], 2.2),
    ...hull("silver", [0, 0, -7.7], [0, 0, -2.2], 2.3),
    ...hull("silver", [-2, 0, 11], [-8.9, 0, 11], 2.25),
    ...hull("silver", [2, 0, 11], [13.2, 0, 11], 2.2),
    ...hull("silver", [10.5, 2, 11], [10.5, 6.2, 11], 2.1),
    box("white", [5.2, 1.4, 5], [16, -0.8, 11]),
    ...hull("silver", [2, 0, -5], [8.7, 0, -5], 2.2),
    ball("charcoal", 1.3, [6.5, -2.2, -5]),
    ...hull("white", [-2, 0, -5], [-7.5, 0, -5], 1.8),
    tube("charcoal", [0, 0, 14.2], [0, 0, 16], 1, 0.8),
    tube("white", [0, 0, 16], [0, 0, 19.5], 0.9, 2),
    tube("white", [0, 0, 19.5], [0, 0, 23], 1.85),
  ];
}

/** Zarya and Zvezda in line; Nauka, Poisk and Rassvet across; a Progress and a Soyuz. */
function buildAftModules(): Part[] {
  return [
    tube("charcoal", [0, 0, -9.5], [0, 0, -7.7], 1),
    ...hull("cream", [0, 0, -22], [0, 0, -9.5], 2.05),
    ...hull("cream", [0, 0, -28], [0, 0, -22], 1.5),
    ...hull("white", [0, 0, -35], [0, 0, -27.5], 2.1),
    ...place(wingPair({ span: 29.7, width: 3.3, gap: 2.4 }), [0, 0, -27]),
    ...hull("cream", [0, -1.2, -23.5], [0, -14, -23.5], 2),
    ...hull("white", [0, 1.2, -23.5], [0, 5.3, -23.5], 1.3),
    ...hull("white", [0, -1.8, -11.5], [0, -7.8, -11.5], 1.2),
    ...place(ferry("grey"), [0, 0, -35], [0, 180, 0]),
    ...place(ferry("grey"), [0, -7.8, -11.5], [90, 0, 0]),
  ];
}

/** The 109 m truss lies along x, and the station flies towards +z. */
export function buildIss(): Part[] {
  const radiators = repeat(3, (index) => place(buildRadiator(22), [(index - 1) * 3.9, 0, 0]));
  return [
    ...buildTruss(),
    ...onBothSides((side) => place(buildOuterTruss(side), [0, 0, 0], [30, 0, 0])),
    ...onBothSides((side) => place(radiators, [side * 14.7, 0, -2], [0, 180, side * 25])),
    ...place([...buildForwardModules(), ...buildAftModules()], [0, -4.2, 0]),
    tube("white", [-4, 1.8, 2], [-6, 9, 6], 0.28),
    tube("white", [-6, 9, 6], [-3, 5, 13], 0.28),
  ];
}
