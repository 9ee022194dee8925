// A component that calls these must be mounted anew for another object.
import { useState } from "react";

import { useClockValue } from "@/hooks/use-clock";
import { useLimitingMagnitude, usePassQuery } from "@/hooks/use-passes";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import { chooseNextSighting, type NextSighting, searchSightings } from "@/lib/passes/next-sighting";
import { type ObjectPass, type ObservedObject, searchPasses } from "@/lib/passes/passes";
import { SIGHTING_WINDOW_MS } from "@/lib/passes/sightings";
import { PASS_WINDOW_MS } from "@skyglint/astro/passes/pass-list";

/** A search runs again on the hour and after a sync, which must not empty the screen meanwhile. */
function useLastResult<Result>({ result }: { result: Result | undefined }): Result | undefined {
  const [last, setLast] = useState(result);
  if (result && result !== last) setLast(result);
  return result ?? last;
}

/** An object's passes of the next three days, however low. Undefined until they are first found. */
export function useComingPasses(object: ObservedObject): ObjectPass[] | undefined {
  const query = usePassQuery(PASS_WINDOW_MS);
  return useLastResult(useSlicedWork(searchPasses, [object, query]));
}

/** When the eye can next see an object. Undefined until that is first found. */
export function useNextSighting(object: ObservedObject): NextSighting | undefined {
  const { fromMs } = usePassQuery(SIGHTING_WINDOW_MS);
  const maxMagnitude = useLimitingMagnitude();
  const sightings = useLastResult(useSlicedWork(searchSightings, [object, fromMs]));
  return useClockValue(
    (nowMs) => sightings && chooseNextSighting(object, sightings, { nowMs, maxMagnitude }),
  );
}
