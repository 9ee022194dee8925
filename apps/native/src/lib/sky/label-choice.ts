import { findRows } from "@/lib/catalog/catalog";
import { elevationDegOf, type Vector } from "@skyglint/astro/geometry/vectors";
import { isInside, type ScreenBox } from "@skyglint/astro/pointing/projection";
import { SECOND_MS } from "@skyglint/astro/time";

import {
  type CameraView,
  hasArrow,
  MARKER_KINDS,
  outlineLabel,
  placeLabel,
  type Placement,
} from "./label-placement";
import { type LabelOptions, listMarkers, type Marker } from "./markers";
import type { Sky } from "./sky";

export const LABEL_INTERVAL_MS = 500;

/** Arrows to favourites count among the satellites too. */
const MAX_LABELS = { satellite: 15, aircraft: 10, light: 6, arrow: 3 };
type Quota = keyof typeof MAX_LABELS;

// Hysteresis: every test favours a label that is already showing, so that none flickers.
const MIN_SHOWN_MS = 2 * SECOND_MS;
const GAP_TO_APPEAR = 7;
const GAP_TO_STAY = 1;
const BOTTOM_MARGIN = 20;
const SHOWN_DISTANCE_SHARE = 0.35;
const SHOWN_MAGNITUDE_BONUS = 1;

export interface Label {
  marker: Marker;
  /** In whole degrees. */
  elevationDeg: number;
  shownSinceMs: number;
}

interface Candidate {
  marker: Marker;
  local: Vector;
  outline: ScreenBox;
  isArrow: boolean;
  shown: Label | undefined;
  tier: number;
  rank: number;
}

function rankInTier(
  { magnitude }: Marker,
  { x, y }: Placement,
  shown: Label | undefined,
  { frame, nowMs }: CameraView,
): number {
  if (shown && nowMs - shown.shownSinceMs < MIN_SHOWN_MS) return Number.MIN_SAFE_INTEGER;
  if (magnitude !== undefined) return shown ? magnitude - SHOWN_MAGNITUDE_BONUS : magnitude;
  const distance = Math.hypot(x - frame.viewport.width / 2, y - frame.viewport.height / 2);
  return shown ? distance * SHOWN_DISTANCE_SHARE : distance;
}

function isWellInside(outline: ScreenBox, clear: ScreenBox): boolean {
  return (
    outline.left >= clear.left &&
    outline.right <= clear.right &&
    outline.top >= clear.top &&
    outline.bottom <= clear.bottom - BOTTOM_MARGIN
  );
}

/** Null if the label would be out of view. One that is showing stays for as long as its mark does. */
function toCandidate(marker: Marker, shown: Label | undefined, view: CameraView): Candidate | null {
  const { clear, fontScale } = view.frame;
  const local = marker.locate(view.nowMs);
  const placement = local && placeLabel(marker, local, view.axes, view.frame);
  if (!placement) return null;

  const outline = outlineLabel(marker, placement, fontScale);
  const isInView = shown ? isInside(placement, clear) : isWellInside(outline, clear);
  if (!isInView && !hasArrow(marker)) return null;

  return {
    marker,
    local,
    outline,
    isArrow: placement.turnRad !== null,
    shown,
    tier: MARKER_KINDS.indexOf(marker.kind),
    rank: rankInTier(marker, placement, shown, view),
  };
}

function areWithin(gap: number, a: ScreenBox, b: ScreenBox): boolean {
  return (
    a.top < b.bottom + gap &&
    b.top < a.bottom + gap &&
    a.left < b.right + gap &&
    b.left < a.right + gap
  );
}

function listQuotas({ marker: { kind }, isArrow }: Candidate): Quota[] {
  if (kind === "aircraft" || kind === "light") return [kind];
  return kind === "favourite" && isArrow ? ["satellite", "arrow"] : ["satellite"];
}

function fitOnScreen(candidates: Candidate[]): Candidate[] {
  const left = { ...MAX_LABELS };
  const fitted: Candidate[] = [];
  for (const candidate of candidates) {
    const gap = candidate.shown ? GAP_TO_STAY : GAP_TO_APPEAR;
    if (fitted.some(({ outline }) => areWithin(gap, outline, candidate.outline))) continue;
    const quotas = listQuotas(candidate);
    if (quotas.some((quota) => left[quota] === 0)) continue;
    for (const quota of quotas) left[quota]--;
    fitted.push(candidate);
  }
  return fitted;
}

/** The labels to show from now on, given those that are showing. None overlaps another. */
export function chooseLabels(
  sky: Sky,
  labelOptions: LabelOptions,
  showing: Label[],
  view: CameraView,
): Label[] {
  const shownById = new Map(showing.map((label) => [label.marker.id, label]));
  const shownIds = showing.map(({ marker }) => marker.id).filter((id) => typeof id === "number");
  const shownRows = findRows(sky.catalog, shownIds);
  const candidates = listMarkers(sky, labelOptions, shownRows, view)
    .map((marker) => toCandidate(marker, shownById.get(marker.id), view))
    .filter((candidate) => candidate !== null)
    .sort((a, b) => a.tier - b.tier || a.rank - b.rank);

  return fitOnScreen(candidates).map(({ marker, local, shown }) => ({
    marker,
    elevationDeg: Math.round(elevationDegOf(local)),
    shownSinceMs: shown?.shownSinceMs ?? view.nowMs,
  }));
}
