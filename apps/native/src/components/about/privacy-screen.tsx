import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import { trimEnd } from "es-toolkit";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useOpenLink } from "@/hooks/use-navigation";

/** Whoever changes what the app sends or the server keeps must change this too. */
const PRIVACY_STATEMENT = [
  {
    title: "Your location",
    paragraphs: [
      "The Globe, the Sky and passes are worked out on your phone, which reads its location only while the app is open. The camera’s picture is never recorded or sent.",
      "Your location goes to our server in two cases, rounded to about a kilometre. When you check in, it is kept with the check-in. When you turn on aircraft or ask “What’s that light?”, it is used to find aircraft near you and is not kept. The aircraft provider learns only the nearest whole degree.",
      "A picture that you share names no place, but its chart shows where you are to roughly 50 km. Skyglint never reads your calendar.",
    ],
  },
  {
    title: "Without an account",
    paragraphs: [
      "Your place and the last few that you chose, your favourites, presets, reminders and settings are stored on your phone, and in any backup that you make of it. So are elements that you add, which are never sent to us.",
      "Our server sees your IP address and what the app asks for: the pages that you open, your searches for objects and launches, and your favourites’ close approaches and transmitters. With alerts or reminders on, the closed app also asks it for new orbits and about your launches. It keeps no record of who asked. To limit abuse, it counts some requests under a scrambled form of the IP or email address.",
    ],
  },
  {
    title: "With an account",
    paragraphs: [
      "We keep your email address, which we use only to send you codes, and your handle, points, collection, favourites, presets, friends, blocks, cheers, alert choices and inbox. Each check-in holds its object, time, place and accuracy. If you allow notifications, we keep your phone’s push token.",
      "Anyone can see your handle, points and rank, and so can tell when you score. If you report a player, their handle, the reason and both accounts’ ids are emailed to us.",
      "Friends also see your badges, and each recent check-in’s object, points and day. They are not shown its place. But the object was over you, and a friend who keeps watching can tell when. From about ten check-ins they could work out where you are to roughly 150 km, so add only people whom you trust with that.",
    ],
  },
  {
    title: "Other companies",
    paragraphs: [
      "There are no adverts and no usage analytics.",
      "Pictures load straight from Wikimedia and news publishers, who see your IP address. Alerts travel through Apple’s or Google’s push service.",
      "Crashes and errors may be reported to Google’s Firebase Crashlytics, with your phone’s model, its system version and a random installation id. Reports hold no handle, email address or location.",
    ],
  },
  {
    title: "Deleting your data",
    paragraphs: [
      "Open Profile and choose Delete account. Your account and all that it holds are deleted at once. You can do the same without the app, on our deletion page, with a code sent to your email address.",
      "To clear what is stored on your phone, sign out and remove the app.",
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  const { api } = useApp();
  const openLink = useOpenLink();
  const deletionUrl = `${trimEnd(api.baseUrl, "/")}/delete-account`;
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Privacy" }} />
      {PRIVACY_STATEMENT.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="muted">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Button
        variant="secondary"
        icon={IconExternalLink}
        label="Open the deletion page"
        onPress={() => openLink(deletionUrl)}
      />
    </ScrollScreen>
  );
}
