import IconMoon from "@tabler/icons-react-native/IconMoon";
import IconPlane from "@tabler/icons-react-native/IconPlane";
import IconPlanet from "@tabler/icons-react-native/IconPlanet";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { Fragment, type ReactNode } from "react";

import { Hairline } from "@/components/ui/hairline";
import { type Glyph, Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { type Answer, answerQuestion, type Question } from "@/lib/sky/identify";
import { leaveMode, pickObject } from "@/lib/sky/mode";
import type { Sky } from "@/lib/sky/sky";
import { isDark } from "@skyglint/astro/visibility";

import { PanelBody, SkyPanel } from "./sky-panel";
import { useAircraftQuery } from "./use-aircraft";

const ICONS: Record<Answer["kind"], Glyph> = {
  satellite: IconSatellite,
  aircraft: IconPlane,
  moon: IconMoon,
  planet: IconPlanet,
  star: IconSparkles,
};

const NO_MATCH_BY_NIGHT =
  "Nothing that Skyglint knows is bright enough to see there. Put the crosshair right on the light and ask again, or align the compass.";
const NO_MATCH_BY_DAY =
  "The sky is too bright for satellites to show, and nothing else that Skyglint knows is there.";

function AnswerRow({ answer, isBest }: { answer: Answer; isBest: boolean }): ReactNode {
  const services = useServices();
  const { id, kind, name, description } = answer;
  return (
    <ListRow
      title={isBest ? name : `or ${name}`}
      facts={description}
      accessibilityLabel={`${isBest ? "Likeliest" : "Or"}: ${name}. ${description}`}
      leading={<Icon icon={ICONS[kind]} colour={isBest ? "glint" : "muted"} />}
      onPress={typeof id === "number" ? () => pickObject(services, id) : undefined}
    />
  );
}

export function AnswersPanel({ sky, question }: { sky: Sky; question: Question }): ReactNode {
  const services = useServices();
  const { data: report, isFetchedAfterMount } = useAircraftQuery(sky.observer, true);
  const answers = answerQuestion(sky, question, report?.aircraft ?? []);
  const hasNoMatch = answers.length === 0 && isFetchedAfterMount;

  return (
    <SkyPanel
      title={hasNoMatch ? "No good match" : "That light is probably"}
      aside={!isFetchedAfterMount && <Spinner />}
      onClose={() => leaveMode(services)}
    >
      {answers.map((answer, index) => (
        <Fragment key={answer.id}>
          {index > 0 && <Hairline />}
          <AnswerRow answer={answer} isBest={index === 0} />
        </Fragment>
      ))}
      {hasNoMatch && (
        <PanelBody>
          <Text variant="muted">
            {isDark(sky.observer, question.atMs) ? NO_MATCH_BY_NIGHT : NO_MATCH_BY_DAY}
          </Text>
        </PanelBody>
      )}
      {isFetchedAfterMount && Boolean(report?.failure) && (
        <PanelBody>
          <Text variant="caption">Aircraft could not be checked. A light that blinks is one.</Text>
        </PanelBody>
      )}
    </SkyPanel>
  );
}
