import { type ReactNode, useRef, useState } from "react";
import { View, type ViewToken } from "react-native";
import Swiper from "react-native-onboarding-swiper";
import { useReducedMotion } from "react-native-reanimated";

import { Button } from "@/components/ui/button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHasMotion } from "@/hooks/use-sky";
import { twMerge } from "@/lib/classes";

import { GlobePicture, TargetPicture, ViewfinderPicture } from "./intro-pictures";
import { BackButtonHandler, SlidePicture, SlideText, SlideTitle } from "./slide";

const CARDS = [
  {
    picture: <GlobePicture />,
    title: "Know when to look",
    text: "Some 30,000 objects circle the Earth. See which come over you tonight, and where.",
  },
  {
    picture: <ViewfinderPicture />,
    title: "What’s that light?",
    text: "Hold your phone up to the sky to name whatever is passing over, or ask about something that you saw earlier.",
  },
  {
    picture: <TargetPicture />,
    title: "Aim, hold, score",
    text: "Catch satellites in your crosshair to collect them. The truer your aim, the higher you climb among your friends.",
  },
];

const PAGES = CARDS.map(({ picture, title, text }) => ({
  image: <SlidePicture>{picture}</SlidePicture>,
  title: <SlideTitle>{title}</SlideTitle>,
  subtitle: <SlideText>{text}</SlideText>,
}));

function PageDots({ current }: { current: number }): ReactNode {
  return (
    <View
      accessible
      aria-label={`Page ${current + 1} of ${CARDS.length}`}
      className="flex-row justify-center gap-1.5 py-4"
    >
      {CARDS.map(({ title }, index) => (
        <View
          key={title}
          className={twMerge(
            "h-1.5 rounded-full",
            index === current ? "bg-glint w-5" : "bg-muted/40 w-1.5",
          )}
        />
      ))}
    </View>
  );
}

export function IntroCards({ onDone }: { onDone(): void }): ReactNode {
  const swiper = useRef<Swiper>(null);
  const [current, setCurrent] = useState(0);
  const [height, setHeight] = useState<number>();
  const isAnimated = !useReducedMotion();
  // Every card but the first is about pointing the phone.
  const pages = useHasMotion() ? PAGES : PAGES.slice(0, 1);
  const isLast = current >= pages.length - 1;
  useAnnouncement(CARDS[current]!.title);

  function turnTo(index: number): void {
    setCurrent(index);
    swiper.current?.goToPage(index, isAnimated);
  }

  // The swiper calls its `pageIndexCallback` while it renders, when no other state may be set.
  const followSwipe = ({ viewableItems }: { viewableItems: ViewToken[] }): void => {
    setCurrent((previous) => viewableItems[0]?.index ?? previous);
  };

  return (
    <>
      <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <Swiper
          ref={swiper}
          pages={pages}
          showPagination={false}
          controlStatusBar={false}
          // Left to itself, the swiper makes each page as high as the whole window.
          containerStyles={{ maxHeight: height }}
          imageContainerStyles={{ flex: 1, paddingBottom: 0 }}
          flatlistProps={{ onViewableItemsChanged: followSwipe, initialNumToRender: CARDS.length }}
        />
      </View>
      {pages.length > 1 ? <PageDots current={current} /> : <View className="h-8" />}
      <View className="gap-1 px-4">
        <Button
          label={isLast ? "Get started" : "Next"}
          onPress={isLast ? onDone : () => turnTo(current + 1)}
        />
        <View className="min-h-12">
          {!isLast && <Button variant="plain" label="Skip" onPress={onDone} />}
        </View>
      </View>
      {current > 0 && <BackButtonHandler onBack={() => turnTo(current - 1)} />}
    </>
  );
}
