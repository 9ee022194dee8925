import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { G, Path, Svg } from "react-native-svg";

import { type ColourName, useColours } from "@/hooks/use-colours";
import { HUBBLE_ID, type SpaceObject } from "@skyglint/api/catalog/objects";

import { box, disc } from "./paths";

/** Until about then, a satellite was a ball or a drum with whip aerials. */
const FIRST_WINGED_DATE = "1966";
const FLAT_FLEETS = ["starlink", "kuiper", "qianfan"];
const CELL_GAP = 0.9;

type DrawnObject = Pick<SpaceObject, "noradId" | "type"> &
  Partial<Pick<SpaceObject, "groups" | "launchDate">>;

/** Paths within 50 of the origin, from the lowest layer up. `tinted` takes the hue of the type. */
interface Drawing {
  hue: ColourName;
  struts: string;
  tinted: string;
  hull: string;
  foil: string;
  shade: string;
}

/** A solar panel of square cells, centred on a point. */
function panel(x: number, y: number, columns: number, rows: number, cell: number): string {
  const left = x - (columns * cell - CELL_GAP) / 2;
  const top = y - (rows * cell - CELL_GAP) / 2;
  const side = cell - CELL_GAP;
  return range(columns)
    .flatMap((column) =>
      range(rows).map((row) => box(left + column * cell, top + row * cell, side, side)),
    )
    .join("");
}

const DRAWINGS = {
  satellite: {
    hue: "payload",
    struts: "M-16 0H16M0 12v6M0 24v7M-4 -13v-12",
    tinted: panel(-31, 0, 4, 3, 7.5) + panel(31, 0, 4, 3, 7.5),
    hull: `M-11 25a11 9 0 0 1 22 0z${disc(-4, -26, 1.8)}${box(-10, -14, 20, 4)}`,
    foil: box(-10, -10, 20, 23),
    shade: box(4, -14, 6, 27) + disc(-3, 1, 3.2),
  },
  relay: {
    hue: "payload",
    struts: "M-15 0H15M0 -18V18M-15 -5L-8 0L-15 5M15 -5L8 0L15 5",
    tinted: panel(-31.5, 0, 5, 2, 6.8) + panel(31.5, 0, 5, 2, 6.8),
    hull: disc(0, -23, 10.5) + disc(0, 23, 10.5),
    foil: box(-8, -9, 16, 18),
    shade: box(3, -9, 5, 18) + disc(1, -22, 7) + disc(1, 24, 7),
  },
  flat: {
    hue: "payload",
    struts: "M-8 20l8 8l8 -8",
    tinted: panel(0, -11, 3, 8, 8),
    hull: "M-20 27h40l5 8h-50z",
    foil: box(-25, 35, 50, 3.5),
    shade: box(-16, 30, 8, 3) + box(-4, 30, 8, 3) + box(8, 30, 8, 3),
  },
  sphere: {
    hue: "payload",
    struts: "M-32 -32L32 32M-32 32L32 -32M0 -40V40",
    tinted: `${box(-21, -4, 42, 8)}${box(-4, -21, 8, 42)}`,
    hull: disc(0, 0, 18),
    foil: panel(-4, -3, 2, 2, 5.5),
    shade: "M9 -15.6A18 18 0 1 1 -14 11.3A19 19 0 0 0 9 -15.6z",
  },
  station: {
    hue: "payload",
    struts: "M-40 -1.2H40M-40 1.2H40",
    tinted: [-35, -23, 23, 35].map((x) => panel(x, -16, 2, 5, 5) + panel(x, 16, 2, 5, 5)).join(""),
    hull:
      box(-3.5, -20, 7, 42) +
      box(-12, -17, 24, 6) +
      panel(-11, 10, 1, 3, 5) +
      panel(11, 10, 1, 3, 5),
    foil: `M-2.5 22h5v6l-2.5 3l-2.5 -3z${box(-2, -24, 4, 4)}`,
    shade: box(1, -20, 2.5, 42),
  },
  telescope: {
    hue: "payload",
    struts: "M-19 4H19",
    tinted: panel(-25, 4, 2, 7, 6.5) + panel(25, 4, 2, 7, 6.5),
    hull: "M-9 -30h18v38l3 3v25h-24v-25l3 -3z",
    foil: `M-9 -31l13 -13l2 2l-11 11z${box(-12, 12, 24, 5)}`,
    shade: `M4 -30h5v38l3 3v25h-8z${box(-9, -30, 13, 4)}`,
  },
  stage: {
    hue: "rocket-body",
    struts: "M-9 20l5 8M9 20l-5 8",
    tinted: `M-13 -32l4 -9h18l4 9z${box(-13, -9, 26, 30)}`,
    hull: `${box(-13, -31, 26, 21)}M-4 26h8q6 7 7 17h-22q1 -10 7 -17z`,
    foil: "M-10 22h20q-10 8 -20 0z",
    shade: `M4 -41h5l4 9v53h-7v-53zM2 26h2q6 7 7 17h-6z${box(-8, -5, 2, 22)}`,
  },
  fragment: {
    hue: "debris",
    struts: "M14 -8l14 -9l3 -10M-12 16l-9 12",
    tinted: "M-26 -24h36l-3 8l14 3l-6 9l9 7l-15 4l2 12l-13 -4l-6 14l-7 -9l-11 3z",
    hull: "M27 17l12 3l-8 10zM-38 9l7 -3l1 9z",
    foil: "M12 -39l8 2l-5 6zM-6 30l8 3l-3 7l-6 -3z",
    shade: `M7 -16l14 3l-6 9l9 7l-15 4l2 12l-13 -4l-6 14l-7 -9z${[-18, -8, 2, 12].map((y) => disc(-20, y, 1.8)).join("")}`,
  },
  unidentified: {
    hue: "unknown",
    struts: "M0 -26v-14M22 13l13 8",
    tinted: "M-23 -13L0 0L23 -13V13L0 27L-23 13z",
    hull: "M0 -27L22 -14L0 -1.5L-22 -14z",
    foil: "M-17 -2l11 6v9l-11 -6z",
    shade: "M0 0L23 -13V13L0 27z",
  },
} satisfies Record<string, Drawing>;

function chooseDrawing({ noradId, type, groups = [], launchDate }: DrawnObject): Drawing {
  if (type === "rocket_body") return DRAWINGS.stage;
  if (type === "debris") return DRAWINGS.fragment;
  if (type !== "payload") return DRAWINGS.unidentified;
  if (noradId === HUBBLE_ID) return DRAWINGS.telescope;
  if (groups.includes("stations")) return DRAWINGS.station;
  if (groups.includes("geostationary")) return DRAWINGS.relay;
  if (groups.some((id) => FLAT_FLEETS.includes(id))) return DRAWINGS.flat;
  return launchDate && launchDate < FIRST_WINGED_DATE ? DRAWINGS.sphere : DRAWINGS.satellite;
}

/** An object of this kind, not a likeness. Its groups and launch date, if given, narrow the kind. */
export function ObjectDrawing({ object, size }: { object: DrawnObject; size: number }): ReactNode {
  const colours = useColours();
  const { hue, struts, tinted, hull, foil, shade } = chooseDrawing(object);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <G transform="rotate(28)">
        <Path
          d={struts}
          fill="none"
          stroke={colours.muted}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path d={tinted} fill={colours[hue]} />
        <Path d={hull} fill={colours.ink} />
        <Path d={foil} fill={colours.glint} />
        <Path d={shade} fill={colours.ground} opacity={0.28} />
      </G>
    </Svg>
  );
}
