import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { withTimeout } from "es-toolkit";
import { type ReactNode, type Ref, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { G, Rect, Svg, Text } from "react-native-svg";
import { ScopedTheme } from "uniwind";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { NightTint } from "@/components/ui/picture";
import { Sheet } from "@/components/ui/sheet";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";
import { createSightingPicture, type SightingPicture } from "@/lib/passes/share";
import type { ObjectSighting } from "@/lib/passes/sightings";
import { toast } from "@/lib/toast";
import { SECOND_MS } from "@skyglint/astro/time";

import { ChartDrawing } from "./chart-drawing";

const WIDTH = 360;
const HEIGHT = 480;
const CHART_SIZE = 336;
const MARGIN = 20;
/** A longer name is set smaller, to fit on its line. */
const MAX_TITLE_LETTERS = 26;
/** SVG text does not wrap. */
const LINE_OF_WORDS = /\S.{0,50}(?=\s|$)/g;
/** What the header, the sheet's margins and the button take of the screen. */
const SURROUND = { width: 34, height: 220 };
const CAPTURE_TIMEOUT_MS = 5 * SECOND_MS;

/** Gives a PNG in base64. iOS can answer with nothing, or not at all. */
async function capture(svg: Svg | null): Promise<string> {
  const draw = (): Promise<string | undefined> => new Promise((done) => svg?.toDataURL(done));
  const base64 = await withTimeout(draw, CAPTURE_TIMEOUT_MS);
  if (!base64) throw new Error("The picture came out empty");
  return base64;
}

function Picture({ picture, ref }: { picture: SightingPicture; ref: Ref<Svg> }): ReactNode {
  const { name, when, sentence, chart } = picture;
  const { ground, ink, muted, glint } = useColours();
  const screen = useWindowDimensions();
  const scale = Math.min(
    (screen.width - SURROUND.width) / WIDTH,
    (screen.height - SURROUND.height) / HEIGHT,
  );
  const titleSize = 24 * Math.min(1, MAX_TITLE_LETTERS / name.length);
  return (
    <Svg ref={ref} width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} fill={ground} />
      <Text x={MARGIN} y={40} fill={ink} fontFamily={FONTS.display} fontSize={titleSize}>
        {name}
      </Text>
      <Text x={MARGIN} y={64} fill={glint} fontFamily={FONTS.medium} fontSize={16}>
        {when}
      </Text>
      {sentence.match(LINE_OF_WORDS)?.map((line, index) => (
        <Text
          key={line}
          x={MARGIN}
          y={86 + 18 * index}
          fill={ink}
          fontFamily={FONTS.sans}
          fontSize={13}
        >
          {line}
        </Text>
      ))}
      <G transform={`translate(${WIDTH / 2} 296)`}>
        <ChartDrawing chart={chart} />
      </G>
      <Text x={MARGIN} y={HEIGHT - MARGIN} fill={muted} fontFamily={FONTS.display} fontSize={16}>
        Skyglint
      </Text>
    </Svg>
  );
}

interface ShareSheetProps {
  sighting: ObjectSighting;
  onClose(): void;
}

/** Shows the picture before it is sent. A phone can capture only a drawing that is on the screen. */
export function ShareSheet({ sighting, onClose }: ShareSheetProps): ReactNode {
  const { system } = useApp();
  const picture = createSightingPicture(sighting, useTimeFormat(), CHART_SIZE);
  const svg = useRef<Svg>(null);
  const [isBusy, setIsBusy] = useState(false);

  function share(): void {
    setIsBusy(true);
    capture(svg.current)
      .then((base64) => system.sharePicture(picture.name, base64))
      .then(onClose, () => toast.error("Could not share the picture"))
      .finally(() => setIsBusy(false));
  }

  return (
    <Sheet name="Share this sighting" dimmed onClose={onClose}>
      <View className="gap-3 p-4">
        <Card
          accessible
          role="img"
          aria-label={`${picture.name}. ${picture.when}. ${picture.sentence}`}
          className="self-center p-0"
          style={{ isolation: "isolate" }}
        >
          {/* What is sent keeps its colours in night mode, where only the view of it is red. */}
          <ScopedTheme theme="dark">
            <Picture ref={svg} picture={picture} />
          </ScopedTheme>
          <NightTint />
        </Card>
        <Button label="Share this picture" icon={IconShare2} busy={isBusy} onPress={share} />
      </View>
    </Sheet>
  );
}
