import { useCatalogSync } from "@/hooks/use-catalog-sync";
import { useCheckInSending } from "@/hooks/use-check-in-sending";
import { useNotificationTaps } from "@/hooks/use-open-notification";
import { usePlaceRefresh } from "@/hooks/use-place";
import { useBackgroundSync } from "@/hooks/use-polling";
import { usePushTokenSync } from "@/hooks/use-push-token-sync";
import { useQueryRefresh } from "@/hooks/use-query-refresh";
import { useReminderUpkeep } from "@/hooks/use-reminders";
import { useSavedItemsSync } from "@/hooks/use-saved-items-sync";
import { useServerProbe } from "@/hooks/use-server-probe";
import { useLocalTimeRefresh } from "@/hooks/use-time-format";
import { useFavouritesRadioDownload } from "@/hooks/use-transmitters";
import { finishSignOut } from "@/lib/account/session";
import type { Route } from "@/lib/backoff";

const SIGN_OUT_ROUTES: Route[] = ["/auth/sign-out"];

/** Everything that runs for as long as the app does, whichever screen is open. */
export function BackgroundWork(): null {
  usePlaceRefresh();
  useBackgroundSync(finishSignOut, { routes: SIGN_OUT_ROUTES });
  useLocalTimeRefresh();
  useServerProbe();
  useQueryRefresh();
  useCatalogSync();
  useCheckInSending();
  useSavedItemsSync();
  useReminderUpkeep();
  useFavouritesRadioDownload();
  usePushTokenSync();
  useNotificationTaps();
  return null;
}
