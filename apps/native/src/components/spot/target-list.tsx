import IconCheck from "@tabler/icons-react-native/IconCheck";
import { Fragment, type ReactNode, useEffect, useState } from "react";

import { TypeDot } from "@/components/objects/type-dot";
import { PanelBody } from "@/components/sky/sky-panel";
import { useFavouriteRows } from "@/components/sky/use-sky";
import { Badge } from "@/components/ui/badge";
import { Hairline } from "@/components/ui/hairline";
import { ListRow } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { formatDegrees, formatNumber } from "@/lib/format/numbers";
import { describeSkyPoint } from "@/lib/sky/describe-course";
import { pickObject } from "@/lib/sky/mode";
import type { Sky } from "@/lib/sky/sky";
import { runInSlices } from "@/lib/slices";
import { listTargets, type PastCheckIn, type SpotTarget } from "@/lib/spot/targets";
import { OVERHEAD_DEG, VISIBLE_BONUS } from "@skyglint/astro/scoring";
import { toSkyPoint } from "@skyglint/astro/vectors";

interface TargetListProps {
  sky: Sky;
  checkIns: PastCheckIn[];
}

/** Null at first. It is made again after each survey of the sky. */
function useTargets({ sky, checkIns }: TargetListProps): SpotTarget[] | null {
  const { clock } = useServices();
  const favouriteRows = useFavouriteRows(sky.catalog);
  const [targets, setTargets] = useState<SpotTarget[] | null>(null);

  useEffect(() => {
    const list = (): (() => void) =>
      runInSlices(listTargets(sky, favouriteRows, checkIns, clock.nowMs), setTargets);
    let cancel = list();
    const unsubscribe = sky.survey.subscribe(() => {
      cancel();
      cancel = list();
    });
    return () => {
      unsubscribe();
      cancel();
    };
  }, [checkIns, clock, favouriteRows, sky]);

  return targets;
}

function TargetRow({
  target: { object, direction, visible, done },
}: {
  target: SpotTarget;
}): ReactNode {
  const services = useServices();
  const bonus = visible && (
    <Badge label={`Visible ×${formatNumber(VISIBLE_BONUS, 1)}`} tone="glint" />
  );
  return (
    <ListRow
      title={object.name}
      facts={done ? "Checked in this pass" : describeSkyPoint(toSkyPoint(direction))}
      leading={<TypeDot type={object.type} />}
      trailing={done ? <Badge label="Done" icon={IconCheck} tone="good" /> : bonus}
      onPress={() => pickObject(services, object.noradId)}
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
  return targets.map((target) => (
    <Fragment key={target.object.noradId}>
      <Hairline />
      <TargetRow target={target} />
    </Fragment>
  ));
}
