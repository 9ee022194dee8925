import IconCheck from "@tabler/icons-react-native/IconCheck";
import { Fragment, type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { ObjectDrawing } from "@/components/drawing/object-drawing";
import { PanelBody } from "@/components/sky/sky-panel";
import { Badge } from "@/components/ui/badge";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useSelectedId } from "@/hooks/use-catalog";
import { useFavouriteRows } from "@/hooks/use-sky";
import { useThrowToBoundary } from "@/hooks/use-throw-to-boundary";
import { findHostOrOwnRow } from "@/lib/catalog/catalog";
import { formatCompassName, formatDegrees } from "@/lib/format";
import type { PastCheckIn } from "@/lib/game/check-ins";
import { listTargets, type SpotTarget } from "@/lib/game/targets";
import type { Sky } from "@/lib/sky/sky";
import { runInSlices } from "@/lib/slices";
import type { Collection } from "@skyglint/api/game/collection";
import { toSkyPoint } from "@skyglint/astro/geometry/vectors";
import { OVERHEAD_DEG } from "@skyglint/astro/pointing/scoring";

interface TargetListProps {
  sky: Sky;
  checkIns: PastCheckIn[];
  collection: Collection | null;
}

/** Null at first. It is brought up to date after each snapshot of the sky. */
function useTargets({ sky, checkIns, collection }: TargetListProps): SpotTarget[] | null {
  const { clock } = useApp();
  const favouriteRows = useFavouriteRows(sky.catalog);
  const selectedId = useSelectedId();
  const [targets, setTargets] = useState<SpotTarget[] | null>(null);
  const showing = useRef<SpotTarget[]>([]);
  const onError = useThrowToBoundary();

  useEffect(() => {
    const selectedRow = selectedId === null ? undefined : findHostOrOwnRow(sky.catalog, selectedId);
    const spotter = { pinnedRows: favouriteRows.concat(selectedRow ?? []), checkIns, collection };
    const list = (): (() => void) =>
      runInSlices(listTargets(sky, spotter, clock.nowMs, showing.current), {
        onDone(listed) {
          showing.current = listed;
          setTargets(listed);
        },
        onError,
      });
    let cancel = list();
    const unsubscribe = sky.snapshot.subscribe(() => {
      cancel();
      cancel = list();
    });
    return () => {
      unsubscribe();
      cancel();
    };
  }, [checkIns, clock, collection, favouriteRows, onError, selectedId, sky]);

  return targets;
}

function TargetRow({
  target: { object, direction, visible, reason, done, gone },
}: {
  target: SpotTarget;
}): ReactNode {
  const { skyMode } = useApp();
  const drawing = <ObjectDrawing object={object} size={36} />;
  if (gone && !done)
    return <ListRow title={object.displayName} facts="Out of reach" leading={drawing} />;

  const { azimuthDeg, elevationDeg } = toSkyPoint(direction);
  const where = `${formatDegrees(elevationDeg)} up, ${formatCompassName(azimuthDeg)}`;
  const bonus = visible && <Badge label="Visible" tone="glint" />;
  return (
    <ListRow
      title={object.displayName}
      subtitle={done ? undefined : reason}
      facts={done ? "Checked in this pass" : where}
      leading={drawing}
      trailing={done ? <Badge label="Done" icon={IconCheck} tone="good" /> : bonus}
      onPress={() => skyMode.pick(object.noradId)}
    />
  );
}

export function TargetList(props: TargetListProps): ReactNode {
  const targets = useTargets(props);
  if (!targets) return <SkeletonRows />;
  if (targets.length === 0) {
    return (
      <PanelBody>
        <Text>{`Nothing is over ${formatDegrees(OVERHEAD_DEG)} up just now. Targets appear here as they rise.`}</Text>
      </PanelBody>
    );
  }
  return (
    <View aria-label="Targets">
      {targets.map((target) => (
        <Fragment key={target.object.noradId}>
          <Hairline />
          <TargetRow target={target} />
        </Fragment>
      ))}
    </View>
  );
}
