import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { SlidePicture, SlideText, SlideTitle } from "./slide";

interface PermissionStepProps {
  picture: ReactNode;
  title: string;
  text: string;
  /** The buttons. */
  children: ReactNode;
}

export function PermissionStep({ picture, title, text, children }: PermissionStepProps): ReactNode {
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
