import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { summariseObject } from "@/lib/catalog/describe-object";
import type { KnownObject } from "@/lib/catalog/object-detail";

import { CreditLink } from "./credit-link";

const FOLDED_LINES = 4;
/** A text of this many characters overflows those lines on any phone. */
const LONG_TEXT = 320;

export function Description({ object }: { object: KnownObject }): ReactNode {
  const { description, articleUrl } = object;
  const [isOpen, setIsOpen] = useState(false);
  if (!description) return <Text className="leading-5.5">{summariseObject(object)}</Text>;

  const isFolded = description.length > LONG_TEXT && !isOpen;
  return (
    <View className="gap-2">
      <Text numberOfLines={isFolded ? FOLDED_LINES : undefined} className="leading-5.5">
        {description}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-y-4">
        {articleUrl ? <CreditLink credit="From Wikipedia, CC BY-SA 4.0" url={articleUrl} /> : null}
        {isFolded && (
          <TextButton label="Read more" onPress={() => setIsOpen(true)} className="-my-3 -mr-2" />
        )}
      </View>
    </View>
  );
}
