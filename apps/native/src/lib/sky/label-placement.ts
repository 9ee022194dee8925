import type { Vector } from "@skyglint/astro/geometry/vectors";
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
/** The padding and the elevation. */
const TAG_EXTRA_WIDTH = 42;
const TAG_OFFSET = 9;
const ARROW_TAG_OFFSET = 13;
/** Clears the ring that SatSpot draws around the crosshair. */
const TARGET_TAG_OFFSET = 36;
const MARK_RADIUS = 6;
const ARROW_MARGIN = 20;
const SIDE_MARGIN = 4;

/** Highest priority first. */
export const MARKER_KINDS = [
  "target",
  "favourite",
  "aircraft",
  "bright",
  "light",
  "nearby",
] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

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
  nowMs: number;
}

/** A label is a mark at `x` and `y`, under a tag that holds its words. */
export interface Placement extends ScreenPoint {
  tagLeft: number;
  tagTop: number;
  /** Set when the marker is out of view, and the mark is an arrow that leads to it. */
  turnRad: number | null;
}

export function measureTag(
  { name }: Pick<LabelContent, "name">,
  fontScale: number,
): { width: number; height: number } {
  return {
    width: (Math.min(name.length, MAX_LETTERS) * LETTER_WIDTH + TAG_EXTRA_WIDTH) * fontScale,
    height: TAG_HEIGHT * fontScale,
  };
}

export function hasArrow({ kind }: Pick<LabelContent, "kind">): boolean {
  return kind === "target" || kind === "favourite";
}

/** Its tag stays whole on the screen, and its mark becomes an arrow at the edge. */
function placeWithArrow(
  marker: LabelContent,
  local: Vector,
  axes: CameraAxes,
  frame: SkyFrame,
): Placement {
  const { viewport, clear, fontScale } = frame;
  const { width, height } = measureTag(marker, fontScale);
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
  const offset =
    marker.kind === "target" && turnRad === null ? TARGET_TAG_OFFSET : ARROW_TAG_OFFSET;
  const rightmost = clear.right - SIDE_MARGIN - width;
  return {
    x,
    y,
    turnRad,
    tagLeft: Math.max(clear.left + SIDE_MARGIN, Math.min(x - width / 2, rightmost)),
    tagTop: Math.max(clear.top, y - offset - height),
  };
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
  const { width, height } = measureTag(marker, frame.fontScale);
  return { x, y, turnRad: null, tagLeft: x - width / 2, tagTop: y - TAG_OFFSET - height };
}

/** The box around a label's tag and mark. */
export function outlineLabel(
  marker: LabelContent,
  placement: Placement,
  fontScale: number,
): ScreenBox {
  return {
    left: placement.tagLeft,
    right: placement.tagLeft + measureTag(marker, fontScale).width,
    top: placement.tagTop,
    bottom: placement.y + MARK_RADIUS,
  };
}
