import { range } from "es-toolkit";

import { TWO_PI } from "@skyglint/astro/geometry/angles";
import { toDirection, type Vector } from "@skyglint/astro/geometry/vectors";
import type { CameraAxes } from "@skyglint/astro/pointing/pointing";
import {
  isInside,
  placeEdgeArrow,
  project,
  type ScreenBox,
  type ScreenPoint,
  type Viewport,
} from "@skyglint/astro/pointing/projection";

const TAG_HEIGHT = 20;
/** The mean for catalog names at 12 points. A name that does not fit is cut short. */
const LETTER_WIDTH = 7.5;
const MAX_LETTERS = 22;
const TAG_PADDING = 12;
const ELEVATION_WIDTH = 30;
const TAG_OFFSET = 9;
const ARROW_TAG_OFFSET = 13;
/** The ring that SatSpot draws around the crosshair, and a gap. */
const RING_CLEARANCE = 36;
const MARK_RADIUS = 6;
const ARROW_MARGIN = 20;
const SIDE_MARGIN = 4;
/** The crosshair's arms, and a gap. */
const CROSSHAIR_CLEARANCE = 24;

/** All sixteen, since the screen is only some 35° across. */
export const COMPASS_AZIMUTHS_DEG = range(16).map((index) => index * 22.5);
/** Under the horizon, where no label goes. */
const COMPASS_DIRECTIONS = COMPASS_AZIMUTHS_DEG.map((azimuthDeg) =>
  toDirection({ azimuthDeg, elevationDeg: -2.8 }),
);
/** Lets a name slide wholly off the screen before it is hidden. */
const COMPASS_MARGIN = 24;
/** No more than this many to either side of the one ahead fit on a screen. */
const COMPASS_REACH = 2;

export type MarkerKind =
  | "target"
  | "favourite"
  | "minute"
  | "aircraft"
  | "light"
  | "bright"
  | "constellation"
  | "nearby";

export interface LabelContent {
  kind: MarkerKind;
  name: string;
}

export interface SkyFrame {
  viewport: Viewport;
  /** The part of the viewport that no control covers. */
  clear: ScreenBox;
  fontScale: number;
}

export interface CameraView {
  axes: CameraAxes;
  frame: SkyFrame;
  /** The time shown. */
  timeMs: number;
}

/** A label is a mark at `x` and `y`, under a tag that holds its words. */
export interface Placement extends ScreenPoint {
  tagLeft: number;
  tagTop: number;
  /** Set when the marker is out of view, and the mark is an arrow that leads to it. */
  turnRad: number | null;
}

/** A caption names a place in the sky and not a thing, so it has no elevation and takes no tap. */
export function isCaption({ kind }: Pick<LabelContent, "kind">): boolean {
  return kind === "minute" || kind === "constellation";
}

export function measureTag(
  content: LabelContent,
  fontScale: number,
): { width: number; height: number } {
  const nameWidth = Math.min(content.name.length, MAX_LETTERS) * LETTER_WIDTH;
  return {
    width: (nameWidth + TAG_PADDING + (isCaption(content) ? 0 : ELEVATION_WIDTH)) * fontScale,
    height: TAG_HEIGHT * fontScale,
  };
}

export function hasArrow({ kind }: Pick<LabelContent, "kind">): boolean {
  return kind === "target" || kind === "favourite";
}

/** Moves a tag that would touch the crosshair to just above it, or below if its mark lies that way. */
function clearCrosshair(
  placement: Placement,
  { width, height }: { width: number; height: number },
  viewport: Viewport,
  clearance: number,
): Placement {
  const middleY = viewport.height / 2;
  const left = placement.tagLeft - viewport.width / 2;
  const top = placement.tagTop - middleY;
  const touches =
    left < clearance && left + width > -clearance && top < clearance && top + height > -clearance;
  if (!touches) return placement;

  const tagTop =
    placement.y < middleY + clearance
      ? middleY - clearance - height
      : placement.y + ARROW_TAG_OFFSET;
  return { ...placement, tagTop };
}

/** Its tag stays whole on the screen, and its mark becomes an arrow at the edge. */
function placeWithArrow(
  marker: LabelContent,
  local: Vector,
  axes: CameraAxes,
  frame: SkyFrame,
): Placement {
  const { viewport, clear, fontScale } = frame;
  const size = measureTag(marker, fontScale);
  const { width, height } = size;
  const box: ScreenBox = {
    left: clear.left + ARROW_MARGIN,
    right: clear.right - ARROW_MARGIN,
    top: clear.top + height + ARROW_MARGIN,
    bottom: clear.bottom - ARROW_MARGIN,
  };
  const point = project(local, axes, viewport);
  const { x, y, turnRad } =
    point && isInside(point, box)
      ? { x: point.x, y: point.y, turnRad: null }
      : placeEdgeArrow(local, axes, viewport, box);
  const isTarget = marker.kind === "target";
  const offset = isTarget && turnRad === null ? RING_CLEARANCE : ARROW_TAG_OFFSET;
  const rightmost = clear.right - SIDE_MARGIN - width;
  const placement = {
    x,
    y,
    turnRad,
    tagLeft: Math.max(clear.left + SIDE_MARGIN, Math.min(x - width / 2, rightmost)),
    tagTop: Math.max(clear.top, y - offset - height),
  };
  return clearCrosshair(placement, size, viewport, isTarget ? RING_CLEARANCE : CROSSHAIR_CLEARANCE);
}

/** Null for what is behind the camera and has no arrow. */
export function placeLabel(
  marker: LabelContent,
  local: Vector,
  axes: CameraAxes,
  frame: SkyFrame,
): Placement | null {
  if (hasArrow(marker)) return placeWithArrow(marker, local, axes, frame);
  const point = project(local, axes, frame.viewport);
  if (!point) return null;
  const { x, y } = point;
  const size = measureTag(marker, frame.fontScale);
  const tagLeft = x - size.width / 2;
  const placement = { x, y, turnRad: null, tagLeft, tagTop: y - TAG_OFFSET - size.height };
  return clearCrosshair(placement, size, frame.viewport, CROSSHAIR_CLEARANCE);
}

/** The box around a label's tag and mark. */
export function outlineLabel(
  marker: LabelContent,
  placement: Placement,
  fontScale: number,
): ScreenBox {
  const { width, height } = measureTag(marker, fontScale);
  return {
    left: placement.tagLeft,
    right: placement.tagLeft + width,
    top: Math.min(placement.tagTop, placement.y - MARK_RADIUS),
    bottom: Math.max(placement.tagTop + height, placement.y + MARK_RADIUS),
  };
}

/** Those in view, by their index in `COMPASS_AZIMUTHS_DEG`. */
export function placeCompassPoints(
  axes: CameraAxes,
  { viewport, clear }: SkyFrame,
): Record<number, ScreenPoint> {
  const box = {
    left: -COMPASS_MARGIN,
    top: -COMPASS_MARGIN,
    right: clear.right + COMPASS_MARGIN,
    bottom: clear.bottom,
  };
  const points: Record<number, ScreenPoint> = {};
  const count = COMPASS_DIRECTIONS.length;
  const ahead = Math.round((Math.atan2(axes.forward[0], axes.forward[1]) / TWO_PI) * count);
  for (let step = -COMPASS_REACH; step <= COMPASS_REACH; step++) {
    const index = (ahead + step + count) % count;
    const point = project(COMPASS_DIRECTIONS[index]!, axes, viewport);
    if (point && isInside(point, box)) points[index] = point;
  }
  return points;
}
