import IconAt from "@tabler/icons-react-native/IconAt";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconLock from "@tabler/icons-react-native/IconLock";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SIGN_IN } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import { SavedCopyBanner } from "@/components/ui/query-failure";
import { useMe, useSession } from "@/hooks/use-account";

/** The most pressing thing that a player should know about their account, if there is one. */
export function SessionNotice(): ReactNode {
  const { status } = useSession();
  const query = useMe();

  if (status === "expired") {
    return (
      <Banner
        icon={IconLock}
        tone="warning"
        message="Your session has ended. Sign in again to carry on."
        action={SIGN_IN}
      />
    );
  }
  if (query.isLoadingError) {
    return (
      <Banner
        icon={IconCloudOff}
        tone="warning"
        message="Your points did not load."
        action={{ label: "Retry", onPress: query.refetch }}
      />
    );
  }
  if (query.isSuccess && !query.data.handleChosen) {
    return (
      <Banner
        icon={IconAt}
        tone="glint"
        message="We made up your handle. Pick one that friends will know."
        action={{ label: "Choose", onPress: () => router.push("/profile/handle") }}
      />
    );
  }
  return query.data && <SavedCopyBanner query={query} />;
}
