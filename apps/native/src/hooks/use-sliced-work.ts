import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";

import { runInSlices, type SlicedWork } from "@/lib/slices";

import { useThrowToBoundary } from "./use-throw-to-boundary";

/** Sliced work that may also yield its result so far, to be shown before it ends. */
type Search<Result> = Generator<NoInfer<Result> | void, Result, void>;

interface Progress<Result> {
  /** Undefined until the search for these inputs has given something. */
  result: Result | undefined;
  isDone: boolean;
}

const NOT_STARTED = { result: undefined, isDone: false };

function isSameInputs(a: unknown[] | null, b: unknown[] | null): boolean {
  if (!a || !b) return a === b;
  return a.length === b.length && a.every((input, index) => shallow(input, b[index]));
}

function* reportParts<Result>(
  search: Search<Result>,
  onPart: (part: Result) => void,
): SlicedWork<Result> {
  for (;;) {
    const step = search.next();
    if (step.done) return step.value;
    if (step.value !== undefined) onPart(step.value);
    yield;
  }
}

/**
 * Runs `search(...inputs)` in slices, and again only when an input changes. Each input is compared
 * one level deep, so a span or a list of numbers may be written in place. `search` must be declared
 * outside the component. With null for inputs, nothing runs.
 */
export function useSlicedWork<Inputs extends unknown[], Result>(
  search: (...inputs: Inputs) => Search<Result>,
  inputs: NoInfer<Inputs> | null,
): Progress<Result> {
  const [asked, setAsked] = useState(inputs);
  const [answer, setAnswer] = useState<{ asked: Inputs; progress: Progress<Result> }>();
  const onError = useThrowToBoundary();
  const isCurrent = isSameInputs(asked, inputs);
  if (!isCurrent) setAsked(inputs);

  useEffect(() => {
    if (!asked) return undefined;
    const give = (result: Result, isDone: boolean): void =>
      setAnswer({ asked, progress: { result, isDone } });
    const work = reportParts<Result>(search(...asked), (part) => give(part, false));
    return runInSlices(work, { onDone: (result) => give(result, true), onError });
  }, [asked, onError, search]);

  return isCurrent && answer?.asked === asked ? answer.progress : NOT_STARTED;
}

/** Keeps a result on the screen while its search runs again, unless its subject has changed. */
export function useLastResult<Result>(
  result: Result | undefined,
  subject: unknown,
): Result | undefined {
  const [last, setLast] = useState({ result, subject });
  if (result && result !== last.result) setLast({ result, subject });
  return result ?? (shallow(last.subject, subject) ? last.result : undefined);
}
