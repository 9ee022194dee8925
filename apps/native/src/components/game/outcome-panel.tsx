import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Figure } from "@/components/ui/facts";
import { Spinner } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { formatCount, formatDegrees, formatNumber } from "@/lib/format";
import type { CheckInOutcome, Submission } from "@/lib/game/check-ins";
import { type CheckInResult, MAX_QUEUED_HOURS } from "@skyglint/api/game/check-ins";

const TITLES: Record<CheckInOutcome["kind"], string> = {
  accepted: "Checked in",
  queued: "Saved for later",
  refused: "No points",
};

function Winnings({ points, name }: { points: string; name: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="title" className="text-glint">
        {points}
      </Text>
      <Text variant="muted">{name}</Text>
    </View>
  );
}

function Accepted({ result }: { result: CheckInResult }): ReactNode {
  const { object, points, bonusPoints, errorDeg, totalPoints, checkInsLeftToday } = result;
  return (
    <>
      <Winnings points={formatCount(points, "point")} name={object.name} />
      {bonusPoints > 0 && (
        <Badge
          icon={IconSparkles}
          tone="glint"
          label={`Includes ${formatNumber(bonusPoints)} for a visible pass`}
          className="self-start"
        />
      )}
      <View className="flex-row gap-3">
        <Figure label="Off target" value={formatDegrees(errorDeg, 1)} className="flex-1" />
        <Figure label="Total points" value={formatNumber(totalPoints)} className="flex-1" />
        <Figure label="Left today" value={formatNumber(checkInsLeftToday)} className="flex-1" />
      </View>
    </>
  );
}

interface OutcomePanelProps extends Submission {
  onNext(): void;
  onClose(): void;
}

export function OutcomePanel({ checkIn, outcome, onNext, onClose }: OutcomePanelProps): ReactNode {
  if (!outcome) {
    return (
      <SkyPanel title="Checking in" aside={<Spinner />} onClose={onNext}>
        <PanelBody>
          <Text variant="muted">You can lower the phone.</Text>
        </PanelBody>
      </SkyPanel>
    );
  }
  const { name, points } = checkIn;
  return (
    <SkyPanel title={TITLES[outcome.kind]} mayCoverCrosshair onClose={onClose}>
      <PanelBody>
        {outcome.kind === "accepted" && <Accepted result={outcome.result} />}
        {outcome.kind === "refused" && <Banner tone="danger" message={outcome.message} />}
        {outcome.kind === "queued" && (
          <>
            <Winnings points={`${formatCount(points, "point")} pending`} name={name} />
            <Text>{`The server has not confirmed it yet. Skyglint will keep trying for ${MAX_QUEUED_HOURS} hours, whenever it is open.`}</Text>
          </>
        )}
        <Button label="Next target" onPress={onNext} />
      </PanelBody>
    </SkyPanel>
  );
}
