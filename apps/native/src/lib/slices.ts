/**
 * Long work, written as a generator that yields whenever it has done a slice. A slice is at most a
 * twentieth of propagating the whole catalog once: about 170 new arcs or 1,500 propagations.
 */
export type SlicedWork<Result = void> = Generator<void, Result, void>;

interface SliceHandlers<Result> {
  onDone?(result: Result): void;
  /** Takes what a slice throws, which would otherwise end a release build. */
  onError(error: unknown): void;
}

/** Runs a slice a frame, as that is how often a phone fires timers. Gives a function that cancels it. */
export function runInSlices<Result>(
  work: SlicedWork<Result>,
  { onDone, onError }: SliceHandlers<Result>,
): () => void {
  let timer = setTimeout(runSlice, 0);
  let cancelled = false;

  function runSlice(): void {
    try {
      const step = work.next();
      if (cancelled) return;
      if (step.done) onDone?.(step.value);
      else timer = setTimeout(runSlice, 0);
    } catch (error) {
      onError(error);
    }
  }

  return () => {
    cancelled = true;
    clearTimeout(timer);
  };
}

/** For work that an async function awaits and never cancels. A slice that throws rejects it. */
export async function awaitSlices<Result>(work: SlicedWork<Result>): Promise<Result> {
  for (;;) {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Runs every slice at once, for when the result cannot wait. */
export function runToEnd<Result>(work: SlicedWork<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
