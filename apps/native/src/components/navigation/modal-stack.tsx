import IconX from "@tabler/icons-react-native/IconX";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/icon-button";

import { useHeaderOptions } from "./use-header-options";

function renderCloseButton(): ReactNode {
  return <IconButton icon={IconX} label="Close" onPress={router.back} />;
}

/** One modal holds every detail: the first has a close button, and those opened from it go back. */
export function ModalStack(): ReactNode {
  const headerOptions = useHeaderOptions();
  return (
    <Stack
      screenOptions={({ route, navigation }) => {
        const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
        return { ...headerOptions, headerLeft: depth > 0 ? undefined : renderCloseButton };
      }}
    />
  );
}
