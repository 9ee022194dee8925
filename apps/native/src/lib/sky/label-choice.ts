import { findRows } from "@/lib/catalog/catalog";
import { elevationDegOf, type Vector } from "@skyglint/astro/geometry/vectors";
import { isDark } from "@skyglint/astro/light/visibility";
import { areWithin, isInside, type ScreenBox } from "@skyglint/astro/pointing/projection";

import {
  type CameraView,
  hasArrow,
  type MarkerKind,
  outlineLabel,
  placeLabel,
  type Placement,
} from "./label-placement";
import { type LabelOptions, listMarkers, type Marker } from "./markers";
import type { Sky } from "./sky";

export const LABEL_INTERVAL_MS = 500;

/** Arrows to favourites, and faint objects after dusk, count among the satellites too. */
const MAX_LABELS = {
  satellite: 15,
  aircraft: 10,
  light: 6,
  minute: 6,
  constellation: 4,
  arrow: 3,
  faint: 2,
};
type Quota = keyof typeof MAX_LABELS;

/** Lower comes first. Natural lights and bright satellites compete by their magnitudes. */
const TIERS: Record<MarkerKind, number> = {
  target: 0,
  favourite: 1,
  minute: 2,
  aircraft: 3,
  light: 4,
  bright: 4,
  constellation: 6,
  nearby: 7,
};
/** A faint object that is aimed at comes before a constellation. */
const AIMED_TIER = 5;

// Hysteresis: every test favours a label that is already showing, so that none flickers.
const MIN_TIMES_CHOSEN = 4;
const GAP_TO_APPEAR = 7;
const GAP_TO_STAY = 1;
/** A tag this near the middle may jump to clear the crosshair, and needs the room to do so. */
const CROSSHAIR_REACH = 45;
const GAP_BY_CROSSHAIR = 30;
const BOTTOM_MARGIN = 20;
const SHOWN_DISTANCE_SHARE = 0.35;
const SHOWN_MAGNITUDE_BONUS = 1;

export interface Label {
  marker: Marker;
  /** In whole degrees. */
  elevationDeg: number;
  /** In a row. */
  timesChosen: number;
}

interface Candidate {
  marker: Marker;
  local: Vector;
  outline: ScreenBox;
  isArrow: boolean;
  gapToAppear: number;
  shown: Label | undefined;
  tier: number;
  rank: number;
}

function rankInTier(
  { magnitude }: Marker,
  { x, y }: Placement,
  shown: Label | undefined,
  { frame }: CameraView,
): number {
  if (shown && shown.timesChosen < MIN_TIMES_CHOSEN) return Number.MIN_SAFE_INTEGER;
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
  const { viewport, clear, fontScale } = view.frame;
  const local = marker.locate(view.timeMs);
  const placement = local && placeLabel(marker, local, view.axes, view.frame);
  if (!placement) return null;

  const outline = outlineLabel(marker, placement, fontScale);
  const isInView = shown ? isInside(placement, clear) : isWellInside(outline, clear);
  if (!isInView && !hasArrow(marker)) return null;

  const x = viewport.width / 2;
  const y = viewport.height / 2;
  const isByCrosshair = areWithin(CROSSHAIR_REACH, outline, {
    left: x,
    right: x,
    top: y,
    bottom: y,
  });
  return {
    marker,
    local,
    outline,
    isArrow: placement.turnRad !== null,
    gapToAppear: isByCrosshair ? GAP_BY_CROSSHAIR : GAP_TO_APPEAR,
    shown,
    tier: marker.kind === "nearby" && isByCrosshair ? AIMED_TIER : TIERS[marker.kind],
    rank: rankInTier(marker, placement, shown, view),
  };
}

function collides(candidate: Candidate, other: Candidate): boolean {
  const gap = candidate.shown ? GAP_TO_STAY : Math.max(candidate.gapToAppear, other.gapToAppear);
  return areWithin(gap, candidate.outline, other.outline);
}

function listQuotas({ marker: { kind }, isArrow }: Candidate, isNight: boolean): Quota[] {
  if (kind === "favourite") return isArrow ? ["satellite", "arrow"] : ["satellite"];
  if (kind === "nearby") return isNight ? ["satellite", "faint"] : ["satellite"];
  return kind === "target" || kind === "bright" ? ["satellite"] : [kind];
}

function fitOnScreen(candidates: Candidate[], isNight: boolean): Candidate[] {
  const left = { ...MAX_LABELS };
  const fitted: Candidate[] = [];
  for (const candidate of candidates) {
    const quotas = listQuotas(candidate, isNight);
    if (quotas.some((quota) => left[quota] === 0)) continue;
    if (fitted.some((other) => collides(candidate, other))) continue;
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

  const fitted = fitOnScreen(candidates, isDark(sky.observer, view.timeMs));
  return fitted.map(({ marker, local, shown }) => ({
    marker,
    elevationDeg: Math.round(elevationDegOf(local)),
    timesChosen: (shown?.timesChosen ?? 0) + 1,
  }));
}

/** Where each label goes, by its marker's id. This runs for every reading of the sensors. */
export function placeLabels(
  labels: Label[],
  { axes, frame, timeMs }: CameraView,
): Record<string, Placement | null> {
  const placements: Record<string, Placement | null> = {};
  for (const { marker } of labels) {
    const local = marker.locate(timeMs);
    placements[marker.id] = local && placeLabel(marker, local, axes, frame);
  }
  return placements;
}
