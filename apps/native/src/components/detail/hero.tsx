import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StaleBadge } from "@/components/catalog/stale-badge";
import { TypeDot } from "@/components/catalog/type-dot";
import { Badge } from "@/components/ui/badge";
import { Picture, usePictureUrl } from "@/components/ui/picture";
import { Text } from "@/components/ui/text";
import { useColour } from "@/hooks/use-colours";
import { TYPE_LABELS } from "@/lib/catalog/describe-object";
import type { KnownObject } from "@/lib/catalog/object-detail";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { CreditLink } from "./credit-link";
import { OrbitDrawing } from "./orbit-drawing";

export const HERO_HEIGHT = 230;

/** Melts a picture into the header above it and the page below. */
function Fade(): ReactNode {
  const ground = useColour("ground");
  const clear = `${ground}00`;
  return (
    <LinearGradient
      colors={[ground, clear, clear, ground]}
      locations={[0, 0.15, 0.7, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

function QuietFacts({ object }: { object: KnownObject }): ReactNode {
  const { type, owner, active, decayedAt, orbitStatus, elements } = object;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <TypeDot type={type} />
      <Text className="font-medium">{TYPE_LABELS[type]}</Text>
      <Text variant="muted" className="shrink">
        {nameOwner(owner)}
      </Text>
      {decayedAt ? <Badge label="Decayed" /> : active && <Badge label="In service" tone="good" />}
      {orbitStatus === "probably-down" && <Badge label="Probably down" />}
      {elements && <StaleBadge epochMs={elements.epochMs} />}
    </View>
  );
}

/** A credited picture, or else a drawn orbit, over the object's name. */
export function Hero({ object }: { object: KnownObject }): ReactNode {
  const { name, elements, imageCredit, imageLicence, imagePageUrl } = object;
  const { url, onError } = usePictureUrl(object.imageUrl ?? null);
  const credit = [imageCredit ?? "Wikimedia Commons", imageLicence].filter(Boolean).join(", ");

  return (
    <View>
      <View style={{ height: HERO_HEIGHT }}>
        {url === null ? (
          <OrbitDrawing orbit={elements} />
        ) : (
          <>
            <Picture
              url={url}
              label={`A picture of ${name}`}
              onError={onError}
              className="flex-1"
            />
            <Fade />
          </>
        )}
      </View>
      <View className="gap-2 px-4">
        <Text variant="title" role="heading">
          {name}
        </Text>
        <QuietFacts object={object} />
        {url !== null && <CreditLink credit={`Picture: ${credit}`} url={imagePageUrl ?? url} />}
      </View>
    </View>
  );
}
