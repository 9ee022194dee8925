import IconLineDotted from "@tabler/icons-react-native/IconLineDotted";
import IconMoon from "@tabler/icons-react-native/IconMoon";
import IconPlane from "@tabler/icons-react-native/IconPlane";
import IconPlanet from "@tabler/icons-react-native/IconPlanet";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import IconSun from "@tabler/icons-react-native/IconSun";
import { useQuery } from "@tanstack/react-query";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import { Fragment, type ReactNode, useEffect } from "react";

import { type Glyph, Icon } from "@/components/ui/icon";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { type Answer, identifyLight, type IdentifyQuery } from "@/lib/sky/identify";
import { aircraftQuery } from "@/lib/sky/queries";
import type { Sky } from "@/lib/sky/sky";
import { isDark } from "@skyglint/astro/light/visibility";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { EarlierRow } from "./earlier-screen";
import { PanelBody, SkyPanel } from "./sky-panel";

/** By then a satellite or an aircraft is in another part of the sky. */
const MAX_ANSWER_AGE_MS = MINUTE_MS;
const AGE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

const ICONS: Record<Answer["kind"], Glyph> = {
  satellite: IconSatellite,
  train: IconLineDotted,
  aircraft: IconPlane,
  sun: IconSun,
  moon: IconMoon,
  planet: IconPlanet,
  star: IconSparkles,
};

const NO_MATCH_BY_NIGHT =
  "Nothing that Skyglint knows is bright enough to see there. Put the crosshair right on the light and ask again, or align the compass.";
const NO_MATCH_BY_DAY =
  "The sky is too bright for most satellites to show, and nothing else that Skyglint knows is there.";

function isMoving({ kind }: Answer): boolean {
  return kind === "satellite" || kind === "train" || kind === "aircraft";
}

interface AnswerRowProps {
  answer: Answer;
  title: string;
  /** What a screen reader says before the name. */
  lead: string;
  isBest: boolean;
}

function AnswerRow({ answer, title, lead, isBest }: AnswerRowProps): ReactNode {
  const { skyMode } = useApp();
  const { id, kind, name, description } = answer;
  const open = (noradId: number): void =>
    kind === "train" ? router.push(`/train/${noradId}`) : skyMode.pick(noradId);
  return (
    <ListRow
      title={title}
      facts={description}
      accessibilityLabel={`${lead}: ${name}. ${description}`}
      leading={<Icon icon={ICONS[kind]} colour={isBest ? "glint" : "muted"} />}
      onPress={typeof id === "number" ? () => open(id) : undefined}
    />
  );
}

function AnswerRows({ answers, condition }: { answers: Answer[]; condition?: string }): ReactNode {
  const [first, ...others] = answers;
  if (!first) return null;
  return (
    <>
      {condition !== undefined && (
        <Text aria-hidden className="border-line border-t px-4 pt-2.5 font-medium">
          {condition}
        </Text>
      )}
      <AnswerRow
        answer={first}
        title={first.name}
        lead={condition ?? "Likeliest"}
        isBest={!condition}
      />
      {others.map((answer) => (
        <Fragment key={answer.id}>
          <Hairline />
          <AnswerRow answer={answer} title={`or ${answer.name}`} lead="Or" isBest={false} />
        </Fragment>
      ))}
    </>
  );
}

/** Grouped by whether the light moves, which the user can see and the app cannot. */
function Answers({ answers }: { answers: Answer[] }): ReactNode {
  const isBestMoving = answers[0] !== undefined && isMoving(answers[0]);
  const [alike, unlike] = partition(answers, (answer) => isMoving(answer) === isBestMoving);
  return (
    <>
      <AnswerRows answers={alike} />
      <AnswerRows
        answers={unlike}
        condition={isBestMoving ? "If it stays still, it is" : "If it moves, it is"}
      />
    </>
  );
}

export function AnswersPanel({ sky, query }: { sky: Sky; query: IdentifyQuery }): ReactNode {
  const { api, clock, skyMode } = useApp();
  const { data: report, isFetchedAfterMount } = useQuery(aircraftQuery(api, clock, sky.observer));
  const answers = identifyLight(sky, query, report?.aircraft ?? []);
  const hasNoMatch = answers.length === 0 && isFetchedAfterMount;
  const hasExpired = useNow(AGE_CHECK_INTERVAL_MS) - query.atMs >= MAX_ANSWER_AGE_MS;

  useEffect(() => {
    if (hasExpired) skyMode.leave();
  }, [hasExpired, skyMode]);

  return (
    <SkyPanel
      title={hasNoMatch ? "No good match" : "That light is probably"}
      mayCoverCrosshair
      aside={!isFetchedAfterMount && <Spinner />}
      onClose={() => skyMode.leave()}
    >
      <Answers answers={answers} />
      {hasNoMatch && (
        <PanelBody>
          <Text variant="muted">
            {isDark(sky.observer, query.atMs) ? NO_MATCH_BY_NIGHT : NO_MATCH_BY_DAY}
          </Text>
        </PanelBody>
      )}
      {isFetchedAfterMount && Boolean(report?.failure) && (
        <PanelBody>
          <Text variant="caption">Aircraft could not be checked. A light that blinks is one.</Text>
        </PanelBody>
      )}
      <Hairline />
      <EarlierRow />
    </SkyPanel>
  );
}
