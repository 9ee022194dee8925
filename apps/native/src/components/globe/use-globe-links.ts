import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useApp } from "@/hooks/use-app";
import { type Catalog, findRow, findRows, hasOrbit, orbitAt } from "@/lib/catalog/catalog";
import { glideTo, type GlobeCamera } from "@/lib/globe/camera";
import { viewOfObject } from "@/lib/globe/camera-geometry";
import { toast } from "@/lib/toast";
import { groundPositionAt } from "@skyglint/astro/orbit/orbit";

type GlobeParams = { focus?: string; launch?: string; objects?: string };

/**
 * Acts on `?focus=25544` and `?launch=2017-073&objects=43013,43017`, then clears them so that the
 * same link works again.
 */
export function useGlobeLinks(catalog: Catalog, camera: GlobeCamera): void {
  const { clock, globe, selection } = useApp();
  const navigation = useNavigation<{ setParams(params: GlobeParams): void }>();
  const { focus, launch, objects } = useLocalSearchParams<GlobeParams>();

  function turnTo(row: number | undefined): void {
    const orbit = row === undefined ? null : orbitAt(catalog, row);
    const position = orbit && groundPositionAt(orbit, clock.nowMs());
    if (position) glideTo(camera, viewOfObject(position));
  }

  const focusOn = useEffectEvent((noradId: number) => {
    const row = findRow(catalog, noradId);
    if (row === undefined) toast.info("That object is not in orbit");
    else selection.setState({ noradId });
    turnTo(row);
  });

  const narrowTo = useEffectEvent((name: string, noradIds: number[]) => {
    globe.showLaunch({ name, noradIds });
    selection.setState({ noradId: null });
    turnTo(findRows(catalog, noradIds).find((row) => hasOrbit(catalog, row)));
  });

  useEffect(() => {
    if (launch) narrowTo(launch, String(objects).split(",").map(Number));
    if (focus) focusOn(Number(focus));
    if (launch || focus)
      navigation.setParams({ focus: undefined, launch: undefined, objects: undefined });
  }, [focus, launch, navigation, objects]);
}
