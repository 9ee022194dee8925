import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { LocationProblem } from "@/components/places/location-problem";
import { useLocateDevice } from "@/components/places/use-locate-device";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { usePlace } from "@/hooks/use-places";
import { formatCoordinates } from "@/lib/format";
import type { Place } from "@/lib/places/place";

import { PermissionStep } from "./permission-step";
import { DomePicture } from "./pictures/dome-picture";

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
