import IconInbox from "@tabler/icons-react-native/IconInbox";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { useUnreadCounts } from "@/hooks/use-notifications";
import { formatNumber } from "@/lib/format";

export function InboxButton(): ReactNode {
  const { unread } = useUnreadCounts();
  return (
    <View>
      <IconButton
        icon={IconInbox}
        label={unread > 0 ? `Inbox, ${formatNumber(unread)} unread` : "Inbox"}
        onPress={() => router.push("/inbox")}
      />
      {unread > 0 && (
        <View className="border-ground bg-glint pointer-events-none absolute top-2 right-2 size-3 rounded-full border-2" />
      )}
    </View>
  );
}
