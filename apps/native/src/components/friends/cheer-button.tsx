import IconConfetti from "@tabler/icons-react-native/IconConfetti";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { isRefusal, unwrap } from "@/lib/api-error";
import { twMerge } from "@/lib/classes";
import { formatCount, formatNumber } from "@/lib/format";
import { invalidateFriendFeed } from "@/lib/friends/queries";
import { haptics } from "@/lib/haptics";
import { toast } from "@/lib/toast";
import type { FriendCheckIn } from "@skyglint/api/friends";

export function CheerButton({ checkIn }: { checkIn: FriendCheckIn }): ReactNode {
  const { api } = useApp();
  const client = useQueryClient();
  const refreshFeed = (): Promise<void> => invalidateFriendFeed(client);
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in their order.
    scope: { id: `cheer ${checkIn.id}` },
    mutationFn(isCheering: boolean) {
      const path = "/orbit/cheers/{checkInId}";
      const params = { path: { checkInId: checkIn.id } };
      return unwrap(isCheering ? api.PUT(path, { params }) : api.DELETE(path, { params }));
    },
    onSuccess: refreshFeed,
    onError(error) {
      toast.error("That did not go through");
      if (isRefusal(error, "not_found")) void refreshFeed();
    },
  });

  // It answers the tap at once, without waiting for the server.
  const cheered = isPending ? variables : checkIn.cheered;
  const cheers = checkIn.cheers - Number(checkIn.cheered) + Number(cheered);

  return (
    <Pressable
      role="button"
      aria-label={`Cheer ${checkIn.player.handle} for ${checkIn.object.name}, ${formatCount(cheers, "cheer")}`}
      aria-selected={cheered}
      onPress={() => {
        haptics.tap();
        mutate(!cheered);
      }}
      className="min-h-14 min-w-14 items-center justify-center gap-0.5 active:opacity-60"
    >
      <View className={twMerge("rounded-full p-1.5", cheered ? "bg-glint" : "bg-raised")}>
        <Icon icon={IconConfetti} colour={cheered ? "on-glint" : "muted"} />
      </View>
      <Text variant="caption">{cheers > 0 ? formatNumber(cheers) : "Cheer"}</Text>
    </Pressable>
  );
}
