import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { OwnBadge, StaleBadge, TypeDot } from "@/components/catalog/object-status";
import { TrainLink } from "@/components/passes/train-row";
import { Badge } from "@/components/ui/badge";
import { TextButton } from "@/components/ui/button";
import { Picture, usePictureUrl } from "@/components/ui/picture";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useColour } from "@/hooks/use-colours";
import { useOpenLink } from "@/hooks/use-navigation";
import { TYPE_LABELS } from "@/lib/catalog/describe-object";
import type { ObjectDetail } from "@/lib/catalog/object-detail";
import { isOwnObject } from "@/lib/catalog/own-elements";
import { nameOwner } from "@skyglint/api/catalog/owners";
import type { Orbit } from "@skyglint/astro/orbit/orbit";

import { GroundTrack } from "./ground-track";

export const HERO_HEIGHT = 230;

const COLLAPSED_LINES = 4;
/** A text of this many characters overflows those lines on any phone. */
const LONG_TEXT_LENGTH = 320;

/** Names where a text or a picture came from, and leads there. */
function CreditLink({ credit, url }: { credit: string; url: string }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Pressable
      role="link"
      onPress={() => openLink(url)}
      className="-my-3 min-h-11 justify-center active:opacity-60"
    >
      <Text variant="caption" className="py-3 underline">
        {credit}
      </Text>
    </Pressable>
  );
}

/** Fades a picture into the header above it and the page below. */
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

function StatusLine({ object }: { object: ObjectDetail }): ReactNode {
  const { noradId, type, owner, decayedAt, orbitStatus, elements } = object;
  const isInService = object.active && !isOwnObject(noradId);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <TypeDot type={type} />
      <Text className="font-medium">{TYPE_LABELS[type]}</Text>
      <Text variant="muted" className="shrink">
        {nameOwner(owner)}
      </Text>
      {decayedAt ? (
        <Badge label="Came down" />
      ) : (
        isInService && <Badge label="In service" tone="good" />
      )}
      {orbitStatus === "probably-down" && <Badge label="Probably down" />}
      <OwnBadge noradId={noradId} />
      {elements && <StaleBadge epochMs={elements.epochMs} />}
    </View>
  );
}

/** A credited picture, or else the ground track, over the object's name and summary. */
export function Hero({ object, orbit }: { object: ObjectDetail; orbit: Orbit | null }): ReactNode {
  const { displayName, summary, imageCredit, imageLicence, imagePageUrl } = object;
  const { url, onError } = usePictureUrl(object.imageUrl ?? null);
  const credit = [imageCredit ?? "Wikimedia Commons", imageLicence].filter(Boolean).join(", ");

  return (
    <View>
      <View style={{ height: HERO_HEIGHT }}>
        {url === null ? (
          <GroundTrack orbit={orbit} />
        ) : (
          <>
            <Picture
              url={url}
              label={`A picture of ${displayName}`}
              onError={onError}
              className="flex-1"
            />
            <Fade />
          </>
        )}
      </View>
      <View className="gap-2 px-4">
        <Text variant="title" role="heading">
          {displayName}
        </Text>
        {summary ? <Text variant="row">{summary}</Text> : null}
        <StatusLine object={object} />
        <TrainLink noradId={object.noradId} />
        {url !== null && <CreditLink credit={`Picture: ${credit}`} url={imagePageUrl ?? url} />}
      </View>
    </View>
  );
}

export function Description({ object }: { object: ObjectDetail }): ReactNode {
  const { description, articleUrl } = object;
  const [isOpen, setIsOpen] = useState(false);
  if (!description) return null;

  const isCollapsed = description.length > LONG_TEXT_LENGTH && !isOpen;
  return (
    <View className="gap-2">
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINES : undefined} className="leading-5.5">
        {description}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-y-4">
        {articleUrl ? <CreditLink credit="From Wikipedia, CC BY-SA 4.0" url={articleUrl} /> : null}
        {isCollapsed && (
          <TextButton label="Read more" onPress={() => setIsOpen(true)} className="-my-3 -mr-2" />
        )}
      </View>
    </View>
  );
}
