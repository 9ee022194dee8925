import IconX from "@tabler/icons-react-native/IconX";
import { createContext, type ReactNode, use } from "react";
import { ScrollView, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBackButton } from "@/hooks/use-navigation";

/** The height that there is for a panel below the crosshair. */
export const PanelHeightContext = createContext<number | undefined>(undefined);

interface SkyPanelProps {
  title: string;
  /** Beside the title. */
  aside?: ReactNode;
  onClose(): void;
  /** For a panel that is read with the phone lowered. */
  mayCoverCrosshair?: boolean;
  /** In a row at its foot, where they stay while the rest scrolls. */
  buttons?: ReactNode;
  children: ReactNode;
}

/** A card at the foot of the sky. It scrolls if it has too little room. */
export function SkyPanel({
  title,
  aside,
  onClose,
  mayCoverCrosshair,
  buttons,
  children,
}: SkyPanelProps): ReactNode {
  const maxHeight = use(PanelHeightContext);
  useAnnouncement(title);
  useBackButton(onClose);

  return (
    <Card className="border-line shrink p-0" style={mayCoverCrosshair ? undefined : { maxHeight }}>
      <View className="flex-row items-center gap-2 pt-1 pr-1 pl-4">
        <Text
          variant="section"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {title}
        </Text>
        {aside}
        <IconButton icon={IconX} label="Close" colour="muted" onPress={onClose} />
      </View>
      <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
      {buttons && <View className="border-line flex-row gap-2 border-t px-4 py-3">{buttons}</View>}
    </Card>
  );
}

export function PanelBody({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-3 px-4 pb-4">{children}</View>;
}
