import { noop } from "es-toolkit";

import type { Lifecycle } from "@/services/lifecycle";

/** About a third of a frame, which leaves the rest to touches and drawing. */
const SLICE_MS = 6;

/** Long work, as a generator that yields after every small step. The runner decides when to pause. */
export type SlicedWork<Result = void> = Generator<void, Result, void>;

interface SliceHandlers<Result> {
  /** After each slice but the last. */
  onProgress?(): void;
  onDone?(result: Result): void;
  /** Takes what a slice throws, which would otherwise end a release build. */
  onError(error: unknown): void;
}

/** Takes steps until the work is done or the deadline has passed. */
export function runSlice<Result>(work: SlicedWork<Result>): IteratorResult<void, Result> {
  const deadlineMs = Date.now() + SLICE_MS;
  let step = work.next();
  while (!step.done && Date.now() < deadlineMs) step = work.next();
  return step;
}

/** Runs a slice a frame, as that is how often a phone fires timers. Gives a function that cancels it. */
export function runInSlices<Result>(
  work: SlicedWork<Result>,
  { onProgress, onDone, onError }: SliceHandlers<Result>,
): () => void {
  let timer = setTimeout(resume, 0);
  let cancelled = false;

  function resume(): void {
    try {
      const step = runSlice(work);
      if (cancelled) return;
      if (step.done) return onDone?.(step.value);
      timer = setTimeout(resume, 0);
      onProgress?.();
    } catch (error) {
      onError(error);
    }
  }

  return () => {
    cancelled = true;
    clearTimeout(timer);
  };
}

/** For work that is never cancelled. */
export function awaitSlices<Result>(work: SlicedWork<Result>): Promise<Result> {
  return new Promise((onDone, onError) => runInSlices(work, { onDone, onError }));
}

/** For when the result cannot wait. */
export function runToEnd<Result>(work: SlicedWork<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/**
 * For work that must get done though the user puts the phone away. Android stops all timers as the
 * app leaves the front, so what is left then runs in one go.
 */
export async function awaitSlicesOrFinish<Result>(
  work: SlicedWork<Result>,
  lifecycle: Lifecycle,
): Promise<Result> {
  let wake = noop;
  const stopListening = lifecycle.onChange(() => wake());
  try {
    while (lifecycle.isActive()) {
      await new Promise<void>((resume) => {
        wake = resume;
        setTimeout(resume, 0);
      });
      const step = runSlice(work);
      if (step.done) return step.value;
    }
    return runToEnd(work);
  } finally {
    stopListening();
  }
}
