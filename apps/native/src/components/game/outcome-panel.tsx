import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { SIGN_IN } from "@/components/account/players-only";
import { ObjectDrawing } from "@/components/drawing/object-drawing";
import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/facts";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useCatalogObject } from "@/hooks/use-catalog";
import { formatCount, formatDegrees, formatNumber } from "@/lib/format";
import type { CheckInOutcome, Submission } from "@/lib/game/check-ins";
import { isComplete, listGains, type SetProgress, sortFullestFirst } from "@/lib/game/progress";
import type { Catch } from "@skyglint/api/game/catches";
import { type CheckInResult, MAX_QUEUED_HOURS } from "@skyglint/api/game/check-ins";
import { meetsOpenChallenge } from "@skyglint/api/game/collection";

import { SetBadge, SetTile } from "./set-badge";

const TITLES: Record<CheckInOutcome["kind"], string> = {
  accepted: "Checked in",
  queued: "Saved for later",
  trial: "You would have scored",
  refused: "No points",
};

// Reanimated skips these when the system asks for reduced motion.
const OBJECT_ENTRANCE = ZoomIn.springify();
const BADGE_ENTRANCE = ZoomIn.springify().delay(300);

function ObjectCard({ object }: Pick<Catch, "object">): ReactNode {
  const summary = useCatalogObject(object.noradId)?.summary;
  return (
    <Card
      onPress={() => router.push(`/object/${object.noradId}`)}
      className="bg-ground flex-row items-center gap-3 p-3"
    >
      <Animated.View entering={OBJECT_ENTRANCE}>
        <ObjectDrawing object={object} size={76} />
      </Animated.View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <Text variant="row" className="flex-1 font-medium">
            {object.displayName}
          </Text>
          <Icon icon={IconChevronRight} size={16} colour="muted" />
        </View>
        {Boolean(summary) && <Text variant="muted">{summary}</Text>}
      </View>
    </Card>
  );
}

function BadgeWon(progress: SetProgress): ReactNode {
  const { id, name } = progress.set;
  return (
    <Card
      onPress={() => router.push(`/set/${id}`)}
      className="bg-glint/12 flex-row items-center gap-3 px-3 py-2"
    >
      <Animated.View entering={BADGE_ENTRANCE}>
        <SetBadge {...progress} size={60} />
      </Animated.View>
      <View className="flex-1">
        <Text className="text-glint font-medium">Badge won</Text>
        <Text variant="section">{name}</Text>
      </View>
    </Card>
  );
}

/** A guest has no progress, and is shown the prizes themselves. */
function GainsRow({ gains, isKept }: { gains: SetProgress[]; isKept: boolean }): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
      <View className="flex-row px-2">
        {gains.map(({ set, count }) => (
          <SetTile
            key={set.id}
            set={set}
            count={isKept ? count : undefined}
            size={48}
            className="px-2"
          />
        ))}
      </View>
    </ScrollView>
  );
}

function Totals({ result }: { result: CheckInResult }): ReactNode {
  const { errorDeg, totalPoints, checkInsLeftToday } = result;
  return (
    <View className="flex-row gap-3">
      <Figure label="Off target" value={formatDegrees(errorDeg, 1)} className="flex-1" />
      <Figure label="Total points" value={formatNumber(totalPoints)} className="flex-1" />
      <Figure label="Left today" value={formatNumber(checkInsLeftToday)} className="flex-1" />
    </View>
  );
}

function Win({ checkIn, before, outcome }: Submission & { outcome: CheckInOutcome }): ReactNode {
  const { caught } = checkIn;
  const result = outcome.kind === "accepted" ? outcome.result : null;
  const points = formatCount((result ?? checkIn).points, "point");
  const isKept = outcome.kind !== "trial";
  const isNew = before && !before.noradIds.includes(caught.object.noradId);
  const gains = before ? sortFullestFirst(listGains(before, caught)) : [];
  const [won, advanced] = partition(gains, (gain) => isKept && isComplete(gain));
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="title" className="text-glint pr-1">
          {outcome.kind === "queued" ? `${points} pending` : points}
        </Text>
        {isKept && before && (
          <Badge tone={isNew ? "good" : "muted"} label={isNew ? "New to you" : "Caught before"} />
        )}
        {isKept && before && meetsOpenChallenge(before, caught) && (
          <Badge icon={IconFlag} tone="good" label="Challenge done" />
        )}
        {result && result.bonusPoints > 0 && (
          <Badge
            icon={IconSparkles}
            tone="glint"
            label={`Includes ${formatNumber(result.bonusPoints)} for a visible pass`}
          />
        )}
      </View>
      {won.map((gain) => (
        <BadgeWon key={gain.set.id} {...gain} />
      ))}
      <ObjectCard object={caught.object} />
      {!isKept && (
        <Text>Sign in, free, to keep what you catch next and win badges like these.</Text>
      )}
      {advanced.length > 0 && <GainsRow gains={advanced} isKept={isKept} />}
      {result && <Totals result={result} />}
      {outcome.kind === "queued" && (
        <Text variant="muted">{`It counts if you open Skyglint online within ${MAX_QUEUED_HOURS} hours.`}</Text>
      )}
    </>
  );
}

interface OutcomePanelProps extends Submission {
  onNext(): void;
  onClose(): void;
}

export function OutcomePanel({ outcome, onNext, onClose, ...made }: OutcomePanelProps): ReactNode {
  if (!outcome) {
    return (
      <SkyPanel title="Checking in" aside={<Spinner />} onClose={onNext}>
        <PanelBody>
          <Text variant="muted">You can lower the phone.</Text>
        </PanelBody>
      </SkyPanel>
    );
  }

  const buttons =
    outcome.kind === "trial" ? (
      <>
        <Button label="Try another" variant="secondary" onPress={onNext} className="grow px-3" />
        <Button {...SIGN_IN} className="shrink grow px-3" />
      </>
    ) : (
      <Button label="Next target" onPress={onNext} className="flex-1" />
    );
  return (
    <SkyPanel title={TITLES[outcome.kind]} mayCoverCrosshair buttons={buttons} onClose={onClose}>
      <PanelBody>
        {outcome.kind === "refused" ? (
          <Banner tone="danger" message={outcome.message} />
        ) : (
          <Win {...made} outcome={outcome} />
        )}
      </PanelBody>
    </SkyPanel>
  );
}
