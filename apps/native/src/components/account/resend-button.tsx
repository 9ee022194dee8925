import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { requestCode } from "@/lib/account/actions";
import { describeError } from "@/lib/api-error";
import { formatCountdown } from "@/lib/format";
import { toast } from "@/lib/toast";
import { SECOND_MS } from "@skyglint/astro/time";

/** A new code cancels the last, so that one must have time to arrive. */
const RESEND_WAIT_MS = 30 * SECOND_MS;

export function ResendButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { api, clock } = useApp();
  const [sentAtMs, setSentAtMs] = useState(clock.nowMs);
  const waitMs = RESEND_WAIT_MS - Math.max(0, useNow() - sentAtMs);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => requestCode(api, email),
    onSuccess() {
      setSentAtMs(clock.nowMs());
      toast.success("New code sent");
      onSent();
    },
  });

  if (waitMs > 0) {
    return (
      <View className="min-h-12 items-center justify-center">
        <Text variant="muted">
          Send a new code in <Text className="text-muted font-mono">{formatCountdown(waitMs)}</Text>
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        label="Send a new code"
        variant="secondary"
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && <Banner tone="danger" message={describeError(error)} />}
    </>
  );
}
