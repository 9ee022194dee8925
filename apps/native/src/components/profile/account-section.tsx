import IconAt from "@tabler/icons-react-native/IconAt";
import IconLogout from "@tabler/icons-react-native/IconLogout";
import IconMail from "@tabler/icons-react-native/IconMail";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { useMe } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { confirmDeletion, confirmSignOut, deleteAccount } from "@/lib/account/actions";
import { describeError, isRefusal } from "@/lib/api-error";
import { toast } from "@/lib/toast";

export function AccountSection(): ReactNode {
  const app = useApp();
  const me = useMe().data;
  const deletion = useMutation({
    mutationFn: () => deleteAccount(app),
    onSuccess: () => toast.success("Account deleted"),
  });

  async function askToSignOut(): Promise<void> {
    if (deletion.isPending || !(await confirmSignOut(app))) return;
    await app.session.signOut();
    toast.info("Signed out");
  }

  async function askToDelete(): Promise<void> {
    if (!deletion.isPending && (await confirmDeletion(app))) deletion.mutate();
  }

  function signInAgain(): void {
    deletion.reset();
    SIGN_IN.onPress();
  }

  return (
    <View className="gap-2">
      <SettingsSection title="Account">
        {me && <SettingsRow icon={IconMail} label="Email" description={me.email} />}
        <SettingsRow
          icon={IconAt}
          label="Change handle"
          onPress={() => router.push("/profile/handle")}
        />
        <SettingsRow destructive icon={IconLogout} label="Sign out" onPress={askToSignOut} />
        <SettingsRow
          destructive
          icon={IconTrash}
          label={deletion.isPending ? "Deleting…" : "Delete account"}
          onPress={askToDelete}
        />
      </SettingsSection>
      {deletion.error && (
        <Banner
          tone="danger"
          message={`The deletion could not be confirmed. ${describeError(deletion.error)}`}
          action={
            isRefusal(deletion.error, "signed_out")
              ? { ...SIGN_IN, onPress: signInAgain }
              : undefined
          }
        />
      )}
    </View>
  );
}
