import { useCatalogSync } from "@/hooks/use-catalog-sync";
import { useCheckInSending } from "@/hooks/use-check-in-sending";
import { useOnForeground } from "@/hooks/use-on-foreground";
import { useNotificationTaps } from "@/hooks/use-open-notification";
import { usePlaceRefresh } from "@/hooks/use-place";
import { usePushTokenSync } from "@/hooks/use-push-token-sync";
import { useQueryRefresh } from "@/hooks/use-query-refresh";
import { useOnServerBack } from "@/hooks/use-reachable";
import { useReminderUpkeep } from "@/hooks/use-reminders";
import { useSavedItemsSync } from "@/hooks/use-saved-items-sync";
import { useServerProbe } from "@/hooks/use-server-probe";
import { useServices } from "@/hooks/use-services";
import { useLocalTimeRefresh } from "@/hooks/use-time-format";
import { useFavouritesRadioDownload } from "@/hooks/use-transmitters";
import { finishSignOut } from "@/lib/session";

/** Everything that runs for as long as the app does, whichever screen is open. */
export function BackgroundWork(): null {
  const services = useServices();
  usePlaceRefresh();
  useOnForeground(() => void finishSignOut(services));
  useOnServerBack(() => void finishSignOut(services));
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
