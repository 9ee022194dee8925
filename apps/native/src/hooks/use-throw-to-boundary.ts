import { useState } from "react";

/**
 * An error thrown in a timer or a frame ends a release build. The function that this gives hands
 * it to the nearest error boundary instead.
 */
export function useThrowToBoundary(): (error: unknown) => void {
  const [failure, setFailure] = useState<{ error: unknown }>();
  if (failure) throw failure.error;
  return (error) => setFailure({ error });
}
