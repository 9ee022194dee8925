import { FlashList } from "@shopify/flash-list";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import { xor } from "es-toolkit";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import { Icon } from "@/components/ui/icon";
import { Hairline } from "@/components/ui/list-row";
import { Pressable } from "@/components/ui/pressable";
import { SETTINGS_ROW } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useScrollProps } from "@/hooks/use-insets";
import { twMerge } from "@/lib/classes";

// The router loads a screen's file when it is first opened, so these cost nothing at start-up.
import licences from "./licences.generated.json";

interface NoticeRowProps {
  notice: (typeof licences.notices)[number];
  isOpen: boolean;
  onPress(): void;
}

function NoticeRow({ notice, isOpen, onPress }: NoticeRowProps): ReactNode {
  const { name, licence, paragraphIndexes } = notice;
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={onPress}
        className={twMerge(SETTINGS_ROW, "active:bg-raised")}
      >
        <Text variant="row" className="flex-1">
          {name}
        </Text>
        <Text variant="muted">{licence}</Text>
        <Icon icon={isOpen ? IconChevronUp : IconChevronDown} size={16} colour="muted" />
      </Pressable>
      {isOpen && (
        <Text variant="caption" selectable className="px-4 pb-4">
          {paragraphIndexes.map((index) => licences.paragraphs[index]).join("\n\n")}
        </Text>
      )}
    </>
  );
}

export function LicencesScreen(): ReactNode {
  const scrollProps = useScrollProps();
  const [openNames, setOpenNames] = useState<string[]>([]);
  return (
    <>
      <Stack.Screen options={{ title: "Licence texts" }} />
      <FlashList
        {...scrollProps}
        data={licences.notices}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <NoticeRow
            notice={item}
            isOpen={openNames.includes(item.name)}
            onPress={() => setOpenNames(xor(openNames, [item.name]))}
          />
        )}
        ItemSeparatorComponent={Hairline}
      />
    </>
  );
}
