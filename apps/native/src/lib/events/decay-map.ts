import { drawBand, drawSpan } from "@/lib/catalog/ground-track";
import { formatDegrees } from "@/lib/format";
import type { SlicedWork } from "@/lib/slices";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";
import { maxLatitudeDeg, type OrbitElements, stateAt } from "@skyglint/astro/orbit/orbit";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import { type Span, splitSpan } from "@skyglint/astro/passes/spans";
import { HOUR_MS } from "@skyglint/astro/time";

import { createFallingOrbit } from "./decay-passes";

const TRACK_STEP_MS = 2 * HOUR_MS;
const SAMPLE_LAPS_MS = 4.5 * HOUR_MS;

/** All but the caption are SVG paths on the map of the world, and may be empty. */
interface DecayDrawing {
  track: string;
  passes: string;
  /** Every latitude that the object reaches. It stands for the laps that cannot be worked out. */
  band: string;
  caption: string;
}

export function* drawDecay(
  elements: OrbitElements,
  window: Span,
  passes: Pass[],
): SlicedWork<DecayDrawing> {
  const { epochMs } = elements;
  const orbit = createFallingOrbit(elements, window);
  const latDeg = maxLatitudeDeg(elements);
  const band = drawBand(latDeg);
  if (!orbit || !stateAt(orbit, Math.max(window.fromMs, epochMs))) {
    const caption = `Its last laps will be like these, within ${formatDegrees(latDeg)} of the equator.`;
    const track = drawSpan(createOrbitUntilDecay(elements), {
      fromMs: epochMs,
      toMs: epochMs + SAMPLE_LAPS_MS,
    });
    return { track, passes: "", band, caption };
  }

  let track = "";
  for (const step of splitSpan(window, TRACK_STEP_MS)) {
    track += drawSpan(orbit, step);
    yield;
  }
  let highlights = "";
  for (const pass of passes) {
    highlights += drawSpan(orbit, spanOfPass(pass));
    yield;
  }
  const rest = stateAt(orbit, window.toMs)
    ? { band: "", caption: "The path of its last laps." }
    : { band, caption: "Any later laps stay within the band." };
  return { track, passes: highlights, ...rest };
}
