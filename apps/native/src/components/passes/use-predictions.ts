import { useClockValue, useStartOf } from "@/hooks/use-clock";
import { useLimitingMagnitude, usePassQuery } from "@/hooks/use-passes";
import { useLastResult, useSlicedWork } from "@/hooks/use-sliced-work";
import { chooseNextSighting, type NextSighting } from "@/lib/passes/next-sighting";
import { type ObjectPass, type ObservedObject, searchPasses } from "@/lib/passes/passes";
import { searchSightings } from "@/lib/passes/sightings";
import { PASS_WINDOW_MS } from "@skyglint/astro/passes/pass-list";
import { HOUR_MS } from "@skyglint/astro/time";

/** An object's passes of the next three days, however low. Undefined until they are first found. */
export function useComingPasses(object: ObservedObject): ObjectPass[] | undefined {
  const query = usePassQuery(PASS_WINDOW_MS);
  return useLastResult(useSlicedWork(searchPasses, [object, query]).result, object.noradId);
}

/** When the eye can next see an object. Undefined until that is first found. */
export function useNextSighting(object: ObservedObject): NextSighting | undefined {
  const fromMs = useStartOf(HOUR_MS);
  const maxMagnitude = useLimitingMagnitude();
  const { result } = useSlicedWork(searchSightings, [object, fromMs]);
  const sightings = useLastResult(result, object.noradId);
  return useClockValue(
    (nowMs) => sightings && chooseNextSighting(object, sightings, { nowMs, maxMagnitude }),
  );
}
