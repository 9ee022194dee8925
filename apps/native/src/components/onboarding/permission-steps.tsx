import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { SIGHTING_ALERTS_LABEL } from "@/components/notifications/sighting-alerts";
import { LocationProblem, useLocateDevice } from "@/components/places/device-location";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/settings";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { usePushPermission } from "@/hooks/use-notifications";
import { usePlace } from "@/hooks/use-places";
import { formatCoordinates } from "@/lib/format";
import type { Place } from "@/lib/places/place";

import { DomePicture, ReminderPicture } from "./permission-pictures";
import { SlidePicture, SlideText, SlideTitle } from "./slide";

interface PermissionStepProps {
  picture: ReactNode;
  title: string;
  text: string;
  /** The buttons. */
  children: ReactNode;
}

function PermissionStep({ picture, title, text, children }: PermissionStepProps): ReactNode {
  useAnnouncement(title);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      <SlidePicture>{picture}</SlidePicture>
      <SlideTitle>{title}</SlideTitle>
      <SlideText>{text}</SlideText>
      <View className="gap-2 px-4 pt-6">{children}</View>
    </ScrollView>
  );
}

function choosePlace(): void {
  router.push("/location");
}

function PlaceBanner({ place }: { place: Place }): ReactNode {
  const name = place.source === "manual" ? place.label : formatCoordinates(place.observer);
  return (
    <Banner
      icon={IconMapPin}
      tone="good"
      message={`Watching from ${name}`}
      action={{ label: "Change", onPress: choosePlace }}
    />
  );
}

export function LocationStep({ onDone }: { onDone(): void }): ReactNode {
  const place = usePlace();
  const { locate, busy, problem } = useLocateDevice(onDone);
  return (
    <PermissionStep
      picture={<DomePicture />}
      title="Find your sky"
      text="What passes over, and when, depends on where you are. Your exact location is never sent to our server."
    >
      {place && !busy ? (
        <>
          <PlaceBanner place={place} />
          <Button label="Continue" onPress={onDone} className="mb-14" />
        </>
      ) : (
        <>
          {problem && <LocationProblem problem={problem} />}
          {problem !== "blocked" && (
            <Button
              label={problem === "no-fix" ? "Try again" : "Allow location"}
              busy={busy}
              onPress={locate}
            />
          )}
          <Button variant="secondary" label="Choose a place instead" onPress={choosePlace} />
          <Button variant="plain" label="Not now" onPress={onDone} />
        </>
      )}
    </PermissionStep>
  );
}

export function NotificationsStep({ onDone }: { onDone(): void }): ReactNode {
  const { sightingAlerts } = useApp();
  const { request } = usePushPermission();
  const [wantsSightings, setWantsSightings] = useState(true);
  const { mutate, isPending } = useMutation({
    mutationFn: request,
    onSuccess: (answer) => void sightingAlerts.setOn(wantsSightings && answer === "granted"),
    onSettled: onDone,
  });
  return (
    <PermissionStep
      picture={<ReminderPicture />}
      title="Get a heads-up"
      text="Just before something bright comes over, but not late at night."
    >
      <RowGroup>
        <SwitchRow {...SIGHTING_ALERTS_LABEL} value={wantsSightings} onChange={setWantsSightings} />
      </RowGroup>
      <Button label="Allow notifications" busy={isPending} onPress={() => mutate()} />
      <Button variant="plain" label="Not now" onPress={onDone} />
    </PermissionStep>
  );
}
