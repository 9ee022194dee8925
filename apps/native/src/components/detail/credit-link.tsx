import type { ReactNode } from "react";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-navigation";

/** Names where a text or a picture came from, and leads there. */
export function CreditLink({ credit, url }: { credit: string; url: string }): ReactNode {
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
