import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { Button, TextButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";
import { alignOn } from "@/lib/sky/align";
import type { Sky } from "@/lib/sky/sky";
import { nameInSentence } from "@/lib/sky/visible-lights";
import { toast } from "@/lib/toast";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";

import { PanelBody, SkyPanel } from "./sky-panel";

interface AlignPanelProps {
  sky: Sky;
  references: NaturalLight[];
  chosen: NaturalLight | undefined;
}

function AlignSteps({
  sky,
  references,
  chosen,
}: AlignPanelProps & { chosen: NaturalLight }): ReactNode {
  const { clock, pointing, skyMode } = useApp();
  const [refusal, setRefusal] = useState<string | null>(null);
  useAnnouncement(refusal);

  function choose(light: NaturalLight): void {
    setRefusal(null);
    skyMode.enter({ name: "align", references, chosen: light });
  }

  function align(): void {
    const reason = alignOn(pointing, sky, chosen, clock.nowMs());
    setRefusal(reason);
    if (reason) return haptics.error();
    toast.success("Compass aligned");
    skyMode.leave();
  }

  return (
    <PanelBody>
      <Text variant="muted" className={twMerge(refusal !== null && "text-warning")}>
        {refusal ??
          `Aim at ${nameInSentence(chosen)} in the real sky, not at its marker. Never aim at the Sun.`}
      </Text>
      <View className="flex-row items-center gap-3">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2"
        >
          {references.map((light) => (
            <Chip
              key={light.name}
              label={light.name}
              selected={light === chosen}
              onPress={() => choose(light)}
            />
          ))}
        </ScrollView>
        <Button label="Align" onPress={align} />
      </View>
    </PanelBody>
  );
}

export function AlignPanel({ chosen, ...props }: AlignPanelProps): ReactNode {
  const { pointing, skyMode } = useApp();
  const isAligned = useStore(pointing, ({ offsetDeg }) => offsetDeg !== 0);

  return (
    <SkyPanel
      title="Align the compass"
      aside={
        isAligned && (
          <TextButton label="Reset" onPress={() => pointing.setState({ offsetDeg: 0 })} />
        )
      }
      onClose={() => skyMode.leave()}
    >
      {chosen ? (
        <AlignSteps {...props} chosen={chosen} />
      ) : (
        <PanelBody>
          <Text variant="muted">
            This needs the Moon, a planet or a bright star, and none can be seen now. Try again
            after dark, and never aim at the Sun.
          </Text>
        </PanelBody>
      )}
    </SkyPanel>
  );
}
