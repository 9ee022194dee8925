import { box, disc, star } from "@/components/drawing/paths";
import type { ColourName } from "@/hooks/use-colours";
import type { SetId } from "@skyglint/api/game/sets";

/** A badge's rim and enamel, then its picture: paths within 27 of the origin, from the lowest up. */
interface Emblem {
  rim: string;
  enamel: ColourName;
  lines?: string;
  solid?: string;
  gold: string;
  holes?: string;
}

// A hexagon is for variety, a rosette for going out after dark, and a sunburst for a rare catch.
const HEXAGON = star(0, 0, 47, 3, 1);
const ROSETTE = star(0, 0, 45, 20, 0.91);
const SUNBURST = star(0, 0, 47.5, 8, 0.8);

export const EMBLEMS: Record<SetId, Emblem> = {
  kinds: {
    rim: HEXAGON,
    enamel: "debris",
    solid: `M-12 -6h24l-2 21h-20z${box(-18, 15, 36, 4)}`,
    gold: star(-14, -14, 5) + star(0, -18, 7) + star(14, -14, 5),
    holes: "M-10.7 8h21.4l-0.4 4h-20.6z",
  },
  visible: {
    rim: ROSETTE,
    enamel: "payload",
    solid: "M-18 -18l9 6q9 -3 18 0l9 -6v20a18 18 0 0 1 -36 0z",
    gold: disc(-8, -1, 4) + disc(8, -1, 4),
    holes: `${disc(-8, -1, 7)}${disc(-8, -1, 2.8)}${disc(8, -1, 7)}${disc(8, -1, 2.8)}M-3 7h6l-3 7z`,
  },
  nights: {
    rim: ROSETTE,
    enamel: "debris",
    solid: "M3 -12a12 12 0 1 0 8 17a10.5 10.5 0 0 1 -8 -17z",
    gold: [
      star(0, -21, 5),
      star(16.5, -13, 5),
      star(20.5, 4.5, 5),
      star(9, 19, 5),
      star(-9, 19, 5),
      star(-20.5, 4.5, 5),
      star(-16.5, -13, 5),
    ].join(""),
  },
  twilight: {
    rim: ROSETTE,
    enamel: "rocket-body",
    lines: "M-23 9H23M-14 15H14M-6 21H6M-15 -4l-5 -3M15 -4l5 -3M-8 -10l-3 -5M8 -10l3 -5",
    gold: `M-12 6a12 12 0 0 1 24 0z${star(0, -19, 6)}`,
  },
  orbits: {
    rim: HEXAGON,
    enamel: "payload",
    lines: disc(0, 0, 13) + disc(0, 0, 22),
    solid: disc(0, 0, 6),
    gold: disc(-9.2, 9.2, 4) + disc(15.6, -15.6, 4.5),
  },
  decades: {
    rim: HEXAGON,
    enamel: "rocket-body",
    lines: "M-11 -18c0 13 9 13 9 18s-9 5 -9 18M11 -18c0 13 -9 13 -9 18s9 5 9 18",
    solid: box(-15, -22, 30, 4) + box(-15, 18, 30, 4),
    gold: "M-7 -12h14l-7 8zM-8 16l8 -9l8 9z",
  },
  countries: {
    rim: HEXAGON,
    enamel: "good",
    lines: `${disc(0, 7, 16)}M0 -9a8 16 0 0 0 0 32a8 16 0 0 0 0 -32v-15M-16 7H16`,
    gold: "M1 -25l15 5l-15 6z",
  },
  retired: {
    rim: HEXAGON,
    enamel: "unknown",
    lines: "M-18 1H18",
    solid: "M-13 20v-27a13 13 0 0 1 26 0v27l-6.5 -5l-6.5 5l-6.5 -5z",
    gold: box(-27, -4, 10, 10) + box(17, -4, 10, 10),
    holes: disc(-5, -7, 2.6) + disc(5, -7, 2.6) + disc(0, 2, 2.2),
  },
  rockets: {
    rim: HEXAGON,
    enamel: "danger",
    solid: "M0 -26c8 7 10 20 7 36h-14c-3 -16 -1 -29 7 -36zM-9 -1l-7 8v9l8 -6zM9 -1l7 8v9l-8 -6z",
    gold: "M-5 12h10q0 8 -5 14q-5 -6 -5 -14z",
    holes: disc(0, -8, 3.6),
  },
  purposes: {
    rim: HEXAGON,
    enamel: "good",
    lines: "M-24 0q24 -28 48 0q-24 28 -48 0z",
    gold: disc(0, 0, 10),
    holes: star(0, 0, 7),
  },
  internet: {
    rim: HEXAGON,
    enamel: "payload",
    lines: "M-21 -8a30 30 0 0 1 42 0M-15 -1a21 21 0 0 1 30 0M-8.5 6a12 12 0 0 1 17 0",
    gold: star(0, 16, 8),
  },
  navigation: {
    rim: HEXAGON,
    enamel: "good",
    lines: disc(0, 0, 17),
    gold: star(0, 0, 27),
    holes: "M0 0v-24l5 19zM0 0h24l-19 5zM0 0v24l-5 -19zM0 0h-24l19 -5z",
  },
  brightest: {
    rim: ROSETTE,
    enamel: "danger",
    solid: star(-15, -16, 5) + star(15, -16, 5) + star(0, 21, 5),
    gold: star(0, 0, 20, 5, 0.45),
  },
  break_ups: {
    rim: HEXAGON,
    enamel: "debris",
    solid: "M-22 -13l8 -5l1 9zM9 -23l9 4l-7 6zM24 8l-5 9l-4 -8zM-15 19l2 -7l6 10z",
    gold: star(0, 0, 18, 7, 0.45),
    holes: disc(0, 0, 3),
  },
  amateur: {
    rim: HEXAGON,
    enamel: "rocket-body",
    lines:
      "M-9 22L0 -4L9 22M-6 14H6M-10 -14a12 12 0 0 0 0 14M10 -14a12 12 0 0 1 0 14M-17 -18a19 19 0 0 0 0 22M17 -18a19 19 0 0 1 0 22",
    gold: disc(0, -7, 5.5),
  },
  far_out: {
    rim: SUNBURST,
    enamel: "payload",
    lines: "M-17 17a24 10 -45 0 1 34 -34a24 10 -45 0 1 -34 34z",
    solid: disc(-10, 10, 4.5) + star(-15, -15, 4) + star(15, 16, 5),
    gold: star(16, -16, 10),
  },
  anniversary: {
    rim: SUNBURST,
    enamel: "debris",
    lines: "M0 -8v7M-20 19H20",
    solid: "M-16 16v-13q0 -4 4 -4h24q4 0 4 4v13z",
    gold: star(0, -17, 8),
    holes: "M-16 5q4 5 8 0q4 5 8 0q4 5 8 0q4 5 8 0v3q-4 5 -8 0q-4 5 -8 0q-4 5 -8 0q-4 5 -8 0z",
  },
  train: {
    rim: SUNBURST,
    enamel: "good",
    solid: disc(-20, 15, 1.8) + disc(-15, 8.5, 2.3) + disc(-8, 2, 2.8) + disc(0.5, -4, 3.3),
    gold: star(14, -10, 11),
  },
  last_week: {
    rim: SUNBURST,
    enamel: "danger",
    lines: "M-9 -13l7 -8M14 9l8 -7",
    gold: "M-16 1l21 -20l-3 9l18 -10l-10 18l9 -3l-20 21a10.6 10.6 0 0 1 -15 -15z",
    holes: disc(-8.5, 8.5, 5.5),
  },
  landmarks: {
    rim: SUNBURST,
    enamel: "payload",
    solid: star(-18, -12, 5) + star(0, -20, 6) + star(18, -12, 5) + box(-14, 15, 28, 4),
    gold: "M-14 12l-4 -18l10 7l8 -14l8 14l10 -7l-4 18z",
  },
};
