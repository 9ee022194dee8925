import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";

/** For when it is not known whether an object has transmitters. */
export function TransmittersMissing({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <Banner
      icon={IconCloudOff}
      tone="warning"
      message="Transmitters are not downloaded yet."
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
