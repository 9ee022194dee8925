import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { G, Svg } from "react-native-svg";

import { EarthMap, Pin } from "@/components/drawing/earth";
import { Stars } from "@/components/drawing/stars";
import { Text } from "@/components/ui/text";
import { usePlace } from "@/hooks/use-places";
import { formatDistance } from "@/lib/format";
import type { LaunchDetail } from "@skyglint/api/events/launches";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { type GroundPoint, measureGroundDistanceKm } from "@skyglint/astro/geometry/ground";

const WIDTH = 360;
const HEIGHT = 172;
const EARTH_RADIUS = 190;
/** How far below the top of the picture the Earth's centre is. */
const EARTH_DEPTH = 230;
/** The Earth is seen from this far south of the site, which lifts the site into the picture. */
const TILT_DEG = 35;

function SiteOnEarth({ latDeg, lonDeg }: GroundPoint): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="The launch site on the Earth"
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-EARTH_DEPTH} ${WIDTH} ${HEIGHT}`}>
        <Stars width={WIDTH} height={2 * EARTH_DEPTH} count={90} />
        <EarthMap centre={{ latDeg: latDeg - TILT_DEG, lonDeg }} radius={EARTH_RADIUS} />
        <G transform={`translate(0 ${-EARTH_RADIUS * Math.sin(TILT_DEG * RAD_PER_DEG)})`}>
          <Pin scale={0.9} />
        </G>
      </Svg>
    </View>
  );
}

/** Fills the width of a card. */
export function LaunchSite({ launch }: { launch: LaunchDetail }): ReactNode {
  const { site, pad, coordinates } = launch;
  const place = usePlace();
  const distance =
    place && coordinates && formatDistance(measureGroundDistanceKm(place.observer, coordinates));
  const facts = compact([pad, distance && `${distance} from you`]);
  return (
    <>
      {coordinates && <SiteOnEarth {...coordinates} />}
      <View accessible className="gap-0.5 px-4 py-3">
        <Text variant="row" className="font-medium">
          {site}
        </Text>
        {facts.length > 0 && <Text variant="muted">{facts.join(" · ")}</Text>}
      </View>
    </>
  );
}
