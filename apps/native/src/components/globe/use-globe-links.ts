import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/hooks/use-services";
import { type Catalog, findLaunchRows, findRow, hasOrbit, orbitAt } from "@/lib/catalog/catalog";
import { showLaunch } from "@/lib/globe/shown-launch";
import { viewOfObject } from "@/lib/globe/viewpoint";
import { selectObject } from "@/lib/selection";
import { toast } from "@/lib/toast";
import { groundPositionAt } from "@skyglint/astro/ground-position";

import type { CameraControls } from "./use-globe-camera";

type GlobeParams = { focus?: string; launch?: string };

/** Acts on `?focus=25544` and `?launch=2021-006`, then clears them so that they work again. */
export function useGlobeLinks(catalog: Catalog, { glide }: CameraControls): void {
  const services = useServices();
  const navigation = useNavigation<{ setParams(params: GlobeParams): void }>();
  const { focus, launch } = useLocalSearchParams<GlobeParams>();

  function turnTo(row: number | undefined): void {
    const orbit = row === undefined ? null : orbitAt(catalog, row);
    const position = orbit && groundPositionAt(orbit, services.clock.nowMs());
    if (position) glide(viewOfObject(position));
  }

  const focusOn = useEffectEvent((noradId: number) => {
    const row = findRow(catalog, noradId);
    if (row === undefined) toast.info("That object is not in orbit");
    else selectObject(services, noradId);
    turnTo(row);
  });

  const narrowTo = useEffectEvent((designatorPrefix: string) => {
    showLaunch(services, designatorPrefix);
    selectObject(services, null);
    turnTo(findLaunchRows(catalog, designatorPrefix).find((row) => hasOrbit(catalog, row)));
  });

  useEffect(() => {
    if (launch) narrowTo(launch);
    if (focus) focusOn(Number(focus));
    if (launch || focus) navigation.setParams({ focus: undefined, launch: undefined });
  }, [focus, launch, navigation]);
}
