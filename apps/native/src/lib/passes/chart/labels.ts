import { areWithin, type ScreenBox, type ScreenPoint } from "@skyglint/astro/pointing/projection";

export const LABEL_SIZE = 12;
/** The mean at that size, with a little to spare. */
const LETTER_WIDTH = 6.4;
const MARK_CLEARANCE = 7;
const GAP = 2;

const ON = { x: 0, y: 0 };
const ABOVE = [0, -1, 1].map((x) => ({ x, y: -1 }));
const BELOW = [0, -1, 1].map((x) => ({ x, y: 1 }));
const BESIDE = [1, -1].map((x) => ({ x, y: 0 }));
/** Where a label is tried around its mark. A track runs mostly across, so its times go above it. */
const SIDES = {
  event: [...BELOW, ...BESIDE, ...ABOVE],
  minute: [...ABOVE, ...BESIDE],
  light: [...BESIDE, ...BELOW, ...ABOVE],
  constellation: [ON],
};

/** Before it is placed, the point is what it names. Afterwards, it is the middle of the text. */
export interface ChartLabel extends ScreenPoint {
  kind: keyof typeof SIDES;
  text: string;
}

function halfWidthOf({ text }: ChartLabel): number {
  return (text.length * LETTER_WIDTH) / 2;
}

function outline(label: ChartLabel): ScreenBox {
  const { x, y } = label;
  const halfWidth = halfWidthOf(label);
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: y - LABEL_SIZE / 2,
    bottom: y + LABEL_SIZE / 2,
  };
}

function listChoices(label: ChartLabel): ChartLabel[] {
  return SIDES[label.kind].map(({ x, y }) => {
    const clearance = MARK_CLEARANCE / Math.max(1, Math.hypot(x, y));
    return {
      ...label,
      x: label.x + x * (halfWidthOf(label) + clearance),
      y: label.y + y * (LABEL_SIZE / 2 + clearance),
    };
  });
}

function isWithinRadius({ left, right, top, bottom }: ScreenBox, radius: number): boolean {
  return Math.hypot(Math.max(-left, right), Math.max(-top, bottom)) <= radius;
}

/** Places labels in order, inside the horizon and clear of `obstacles`. One with no room is left out. */
export function placeChartLabels(
  labels: ChartLabel[],
  obstacles: ScreenPoint[],
  horizonRadius: number,
): ChartLabel[] {
  const taken = obstacles.map(({ x, y }) => ({ left: x, right: x, top: y, bottom: y }));
  const hasRoom = (box: ScreenBox): boolean =>
    isWithinRadius(box, horizonRadius) && !taken.some((other) => areWithin(GAP, box, other));

  return labels.flatMap((label) => {
    const placed = listChoices(label).find((choice) => hasRoom(outline(choice)));
    if (placed) taken.push(outline(placed));
    return placed ?? [];
  });
}
