import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { describeError, unwrap } from "@/lib/api-error";
import { toast } from "@/lib/toast";
import { type PlayerReport, REPORT_REASON_LABELS, ReportReason } from "@skyglint/api/friends";

export function ReportForm({ playerId, onDone }: { playerId: string; onDone(): void }): ReactNode {
  const { api } = useApp();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: PlayerReport) => unwrap(api.POST("/orbit/reports", { body })),
    onSuccess() {
      toast.success("Report sent");
      onDone();
    },
  });

  return (
    <>
      <Text variant="muted">What is wrong? The player will not learn who reported them.</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {ReportReason.options.map((option) => (
          <Chip
            key={option}
            label={REPORT_REASON_LABELS[option]}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <View className="flex-row gap-3">
        <Button label="Back" variant="secondary" onPress={onDone} />
        <Button
          label="Send report"
          busy={isPending}
          disabled={!reason}
          onPress={() => reason && mutate({ playerId, reason })}
          className="flex-1"
        />
      </View>
    </>
  );
}
