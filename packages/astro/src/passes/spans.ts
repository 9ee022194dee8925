const ROOT_TOLERANCE_MS = 200;
const MAX_ROOT_STEPS = 30;

export interface Span {
  fromMs: number;
  toMs: number;
}

/** `count` times from one end of a span to the other, both included. */
export function sampleTimes({ fromMs, toMs }: Span, count: number): number[] {
  return Array.from({ length: count }, (_, i) => fromMs + ((toMs - fromMs) * i) / (count - 1));
}

/** Consecutive spans of `stepMs`, the last of which may be shorter. */
export function splitSpan(span: Span, stepMs: number): Span[] {
  const steps: Span[] = [];
  for (let fromMs = span.fromMs; fromMs < span.toMs; fromMs += stepMs) {
    steps.push({ fromMs, toMs: Math.min(fromMs + stepMs, span.toMs) });
  }
  return steps;
}

/** When a smooth measure is zero, given opposite signs at a span's ends (the Illinois method). */
export function findRootMs(
  measure: (timeMs: number) => number,
  span: Span,
  fromValue: number,
  toValue: number,
): number {
  let farMs = span.fromMs;
  let farValue = fromValue;
  let lastMs = span.toMs;
  let lastValue = toValue;
  for (let step = 0; step < MAX_ROOT_STEPS; step++) {
    const guessMs = lastMs - (lastValue * (lastMs - farMs)) / (lastValue - farValue);
    if (Math.abs(guessMs - lastMs) < ROOT_TOLERANCE_MS) return Math.round(guessMs);
    const value = measure(guessMs);
    if (value * lastValue < 0) {
      farMs = lastMs;
      farValue = lastValue;
    } else if (step > 0) {
      farValue /= 2;
    }
    lastMs = guessMs;
    lastValue = value;
  }
  return Math.round(lastMs);
}

/** The parts of a span in which a measure is positive. A part or gap shorter than a step may be missed. */
export function findPositiveSpans(
  measure: (timeMs: number) => number,
  { fromMs, toMs }: Span,
  stepMs: number,
): Span[] {
  const spans: Span[] = [];
  let startMs = fromMs;
  let before = measure(fromMs);
  for (let timeMs = fromMs; timeMs < toMs; timeMs += stepMs) {
    const step = { fromMs: timeMs, toMs: Math.min(timeMs + stepMs, toMs) };
    const after = measure(step.toMs);
    if (before <= 0 && after > 0) startMs = findRootMs(measure, step, before, after);
    if (before > 0 && after <= 0) {
      spans.push({ fromMs: startMs, toMs: findRootMs(measure, step, before, after) });
    }
    before = after;
  }
  if (before > 0) spans.push({ fromMs: startMs, toMs });
  return spans;
}
